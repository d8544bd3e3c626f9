import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectToday } from '../../store/deviceSlice.js';
import { NOTHING_KEPT } from '../../store/suggestions/review.js';
import { createRoomWithPlan } from '../../store/suggestions/saving.js';
import { unlessRefused } from '../shared/useSave.js';
import RoomPlanCard from '../suggestions/RoomPlanCard.js';
import { lastDayOf } from './periodPresets.js';
import RoomForm from './RoomForm.js';
import { useEnterRoom } from './useEnterRoom.js';

const USUAL_WEEKS = 4;

export default function CreateRoomScreen() {
  const dispatch = useDispatch();
  const enterRoom = useEnterRoom();
  const today = useSelector(selectToday);
  const [{ kept, hasInput }, setPlan] = useState({ kept: NOTHING_KEPT });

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
      onSave={(values) => unlessRefused(() => dispatch(createRoomWithPlan(values, kept)))}
      hasMore={hasInput}
      onSaved={(write) => enterRoom(write.id)}
    >
      {({ values: { goal, startDate, endDate }, setFieldValue, scrollTo }) => (
        <RoomPlanCard
          goal={goal}
          startDate={startDate}
          endDate={endDate}
          onChange={setPlan}
          onEndChange={(date) => setFieldValue('endDate', date)}
          onReveal={scrollTo}
        />
      )}
    </RoomForm>
  );
}
