import { memoizeLatest } from '../../../core/memoize.js';
import { byId } from '../../../core/roomState.js';
import { daysOf, describeDay } from '../../../core/routines/days.js';
import { routineOn } from '../../../core/routines/routinesOn.js';
import { includes, phaseOf } from '../../../core/routines/schedule.js';
import { selectToday } from './deviceSlice.js';
import { selectProgress } from './progressSelectors.js';
import { selectRoomState } from './roomSelectors.js';
import { selectUserId } from './sessionSlice.js';

const forRoom = memoizeLatest();

function forMeToday(state, roomId, name, compute) {
  const roomState = selectRoomState(state, roomId);
  const inputs = [selectUserId(state), selectToday(state)];
  return forRoom(roomState, name, inputs, () => compute(roomState, ...inputs));
}

/** What routineOn gives for me on this device's date. Undefined once it is deleted. */
export const selectMyRoutineToday = (state, roomId, routineId) =>
  forMeToday(state, roomId, routineId, (roomState, userId, today) => {
    const routine = byId(roomState.routines).get(routineId);
    return routine && routineOn(roomState, routine, userId, today);
  });

/** { routine, phase, people, kept, due } of one of the open room's routines. */
export const selectRoutineProgress = (state, routineId) =>
  selectProgress(state)?.routines.find(({ id }) => id === routineId);

export const selectHasRoutines = (state) => selectRoomState(state).routines.length > 0;

/** Any day of mine, as describeDay gives it. */
export function selectMyDay(state, routine, date) {
  const roomState = selectRoomState(state, routine.roomId);
  const days = roomState.room && daysOf(roomState, routine, selectUserId(state));
  return days && describeDay(days, date, selectToday(state));
}

/** The ids of the open room's routines: `current`, with mine first, and `ended`. */
export const selectRoutineIds = (state, onlyMine) =>
  forMeToday(state, undefined, `ids ${onlyMine}`, ({ room, routines }, userId, today) => {
    const [mine, others] = [true, false].map((isMine) =>
      routines.filter((routine) => includes(routine, userId) === isMine),
    );
    const listed = onlyMine ? mine : [...mine, ...others];
    const [current, ended] = [false, true].map((isEnded) =>
      listed
        .filter((each) => (phaseOf(each, room, today) === 'ended') === isEnded)
        .map(({ id }) => id),
    );
    return { current, ended };
  });
