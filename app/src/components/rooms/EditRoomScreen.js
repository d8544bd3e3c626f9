import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectRoom } from '../../store/roomSelectors.js';
import { useSave } from '../../store/useSave.js';
import RoomForm from './RoomForm.js';

export default function EditRoomScreen({ navigation }) {
  const save = useSave();
  const { id, name, goal, startDate, endDate } = useSelector(selectRoom) ?? {};
  const [roomId] = useState(id);
  const [opened] = useState({ name, goal, startDate, endDate });

  // Only what was changed is sent, so a teammate's edit of another field stands.
  function handleSave(values, setErrors) {
    const edits = Object.entries(values).filter(([field, value]) => value !== opened[field]);
    return (
      edits.length === 0 ||
      save('room.update', { roomId, body: Object.fromEntries(edits) }, setErrors)
    );
  }

  return (
    <RoomForm
      initialValues={opened}
      submitTitle="Save"
      onSave={handleSave}
      onSaved={() => navigation.goBack()}
    />
  );
}
