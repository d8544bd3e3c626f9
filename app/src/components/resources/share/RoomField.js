import { useFormikContext } from 'formik';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectRoomList } from '../../../store/roomSelectors.js';
import SelectField from '../../../ui/forms/SelectField.js';
import OptionSheet from '../../../ui/overlays/OptionSheet.js';

export default function RoomField() {
  const rooms = useSelector(selectRoomList);
  const { values, setValues } = useFormikContext();
  const [isChoosing, setIsChoosing] = useState(false);
  const stateOf = (roomId) => rooms.find(({ room }) => room.id === roomId);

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
        options={rooms.map(({ room }) => ({ value: room.id, title: room.name }))}
        value={values.roomId}
        onSelect={handleSelect}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
