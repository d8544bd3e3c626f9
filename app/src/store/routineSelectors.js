import { memoizeLatest } from '../../../core/memoize.js';
import { byId } from '../../../core/roomState.js';
import { routineOn, routinesOn } from '../../../core/routines/routinesOn.js';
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

/** What routinesOn gives for me on this device's date, in the open room unless another is named. */
export const selectMyRoutinesToday = (state, roomId) =>
  forMeToday(state, roomId, 'all', routinesOn);

/** The same for one routine, whether or not today asks for it. Undefined once it is deleted. */
export const selectMyRoutineToday = (state, roomId, routineId) =>
  forMeToday(state, roomId, routineId, (roomState, userId, today) => {
    const routine = byId(roomState.routines).get(routineId);
    return routine && routineOn(roomState, routine, userId, today);
  });

/** { routine, phase, people, kept, due } of one of the open room's routines. */
export const selectRoutineProgress = (state, routineId) =>
  selectProgress(state)?.routines.find(({ id }) => id === routineId);
