import { useFormikContext } from 'formik';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { dDayLabel } from '../../../../../core/dateLabels.js';
import { selectToday } from '../../../store/deviceSlice.js';
import { selectRoomList } from '../../../store/roomSelectors.js';
import SelectField from '../../../ui/forms/SelectField.js';
import OptionSheet from '../../../ui/overlays/OptionSheet.js';
import { selectListedRooms } from '../../shared/listedRooms.js';

export default function RoomField() {
  const states = useSelector(selectRoomList);
  const rooms = useSelector(selectListedRooms);
  const today = useSelector(selectToday);
  const { values, setValues } = useFormikContext();
  const [isChoosing, setIsChoosing] = useState(false);
  const stateOf = (roomId) => states.find(({ room }) => room.id === roomId);

  function handleSelect(roomId) {
    if (roomId === values.roomId) return;
    setValues({ ...values, roomId, folderId: stateOf(roomId)?.folders[0]?.id });
  }

  return (
    <>
      <SelectField
        label="Room"
        text={stateOf(values.roomId)?.room.name}
        onPress={() => setIsChoosing(true)}
      />
      <OptionSheet
        visible={isChoosing}
        title="Choose a room"
        options={rooms.map(({ id, name, endDate }) => ({
          value: id,
          title: name,
          subtitle: dDayLabel(endDate, today),
        }))}
        value={values.roomId}
        onSelect={handleSelect}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
