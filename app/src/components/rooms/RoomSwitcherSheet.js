import { useDispatch, useSelector } from 'react-redux';
import { dDayLabel } from '../../../../core/dateLabels.js';
import { selectToday } from '../../store/deviceSlice.js';
import { selectCurrentRoomId } from '../../store/roomSelectors.js';
import { roomOpened } from '../../store/roomsSlice.js';
import { KeyRoundIcon, PlusIcon } from '../../ui/icons.js';
import OptionSheet from '../../ui/overlays/OptionSheet.js';
import { selectListedRooms } from '../shared/listedRooms.js';
import WaitingDot from '../shared/WaitingDot.js';

export default function RoomSwitcherSheet({ navigation, onClose }) {
  const dispatch = useDispatch();
  const rooms = useSelector(selectListedRooms);
  const currentId = useSelector(selectCurrentRoomId);
  const today = useSelector(selectToday);

  const options = [
    ...rooms.map(({ id, name, endDate }) => ({
      value: id,
      title: name,
      subtitle: dDayLabel(endDate, today),
      ...(id !== currentId && { right: <WaitingDot roomId={id} /> }),
    })),
    {
      title: 'Create room',
      icon: PlusIcon,
      divider: true,
      onPress: () => navigation.navigate('CreateRoom'),
    },
    { title: 'Join by code', icon: KeyRoundIcon, onPress: () => navigation.navigate('Join') },
  ];
  return (
    <OptionSheet
      visible
      title="Switch room"
      options={options}
      value={currentId}
      onSelect={(id) => dispatch(roomOpened(id))}
      onClose={onClose}
    />
  );
}
