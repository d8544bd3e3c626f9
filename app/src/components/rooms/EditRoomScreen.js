import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectRoom } from '../../store/roomSelectors.js';
import { useReplan } from '../shared/useReplan.js';
import { useSave } from '../shared/useSave.js';
import { changedFields } from '../../utils/changedFields.js';
import RoomForm from './RoomForm.js';
import TeammatesEdits from './TeammatesEdits.js';

export default function EditRoomScreen({ navigation }) {
  const save = useSave();
  const replan = useReplan();
  const { id, name, goal, startDate, endDate } = useSelector(selectRoom) ?? {};
  const [roomId] = useState(id);
  const room = useMemo(
    () => ({ name, goal, startDate, endDate }),
    [name, goal, startDate, endDate],
  );
  const [opened] = useState(room);

  function handleSave(values, setErrors) {
    const body = changedFields(room, values);
    if (Object.keys(body).length === 0) return true;
    const write = save('room.update', { roomId, body }, setErrors);
    if (write && body.endDate) replan.offer({ categoryId: null, from: endDate, to: body.endDate });
    return write;
  }

  return (
    <RoomForm
      initialValues={opened}
      submitTitle="Save"
      onSave={handleSave}
      onSaved={() => navigation.goBack()}
    >
      {() => id === roomId && <TeammatesEdits room={room} />}
    </RoomForm>
  );
}
