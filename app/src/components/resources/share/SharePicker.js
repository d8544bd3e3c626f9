import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsOnline } from '../../../store/deviceSlice.js';
import { selectRoomsLoaded, selectRoomState } from '../../../store/roomSelectors.js';
import { roomOpened } from '../../../store/roomsSlice.js';
import { showToast } from '../../../ui/feedback/toast.js';
import { selectListedRooms } from '../../shared/listedRooms.js';
import LinkSheet from '../LinkSheet.js';
import ShareNotice, { SHARE_TITLE } from './ShareNotice.js';

const selectIsLoading = (state) => !selectRoomsLoaded(state) && selectIsOnline(state);

// Rooms arrive one by one, so the first of the list is known only once all have.
function selectLikelyRoom(state) {
  const open = selectRoomState(state);
  if (open.room || selectIsLoading(state)) return open;
  return selectRoomState(state, selectListedRooms(state)[0]?.id);
}

export default function SharePicker({ url, onClose }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const likely = useSelector(selectLikelyRoom);
  const isLoading = useSelector(selectIsLoading);

  function handleSaved({ roomId, body: { folderId } }) {
    dispatch(roomOpened(roomId));
    navigation.navigate('Room', { screen: 'Resources' }, { pop: true });
    navigation.navigate('Folder', { folderId });
    showToast({ title: 'Link saved' });
  }

  if (likely.room) {
    return (
      <LinkSheet
        title={SHARE_TITLE}
        link={{ url, roomId: likely.room.id, folderId: likely.folders[0]?.id }}
        asksForRoom
        onSaved={handleSaved}
        onClose={onClose}
      />
    );
  }
  return isLoading ? null : (
    <ShareNotice
      message="Create or join a room first."
      detail="You can then choose a folder for this link."
      waitTitle="Continue"
      onClose={onClose}
    />
  );
}
