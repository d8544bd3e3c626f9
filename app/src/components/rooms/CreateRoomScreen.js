import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectToday } from '../../store/deviceSlice.js';
import { useSave } from '../shared/useSave.js';
import RoomPlanCard from '../suggestions/RoomPlanCard.js';
import { lastDayOf } from './periodPresets.js';
import RoomForm from './RoomForm.js';
import { useEnterRoom } from './useEnterRoom.js';

const USUAL_WEEKS = 4;

export default function CreateRoomScreen() {
  const save = useSave();
  const enterRoom = useEnterRoom();
  const today = useSelector(selectToday);
  const [todos, setTodos] = useState([]);

  return (
    <RoomForm
      initialValues={{
        name: '',
        goal: '',
        startDate: today,
        endDate: lastDayOf(USUAL_WEEKS, today),
      }}
      submitTitle="Create room"
      // The form has checked its own fields, so a refusal is about the plan and goes in a toast.
      onSave={(values) => save('room.create', { body: { ...values, todos } })}
      onSaved={(write) => enterRoom(write.id)}
    >
      {({ goal, startDate, endDate }, scrollTo) => (
        <RoomPlanCard
          goal={goal}
          startDate={startDate}
          endDate={endDate}
          onChange={setTodos}
          onReveal={scrollTo}
        />
      )}
    </RoomForm>
  );
}
