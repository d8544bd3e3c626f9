// Each of these queues what keptOf gives, or throws a Refusal before it has queued anything.
import { NO_ROOM } from '../../../../core/roomState.js';
import { requireSpace } from '../../../../core/writes/roomSpace.js';
import { queueWrite } from '../outbox/outboxActions.js';
import { selectRoomState } from '../roomSelectors.js';

const batchOf = ({ todos, deadlines }) => ({
  todos,
  categories: deadlines.map(({ name, dueDate }) => ({ name, dueDate })),
});

const queueRoutines = (roomId, routines) => (dispatch) =>
  routines.forEach((body) => dispatch(queueWrite('routine.create', { roomId, body })));

/** Returns the write that makes the room. */
export const createRoomWithPlan = (fields, kept) => (dispatch) => {
  requireSpace(NO_ROOM, { put: { routines: kept.routines } });
  const write = dispatch(queueWrite('room.create', { body: { ...fields, ...batchOf(kept) } }));
  dispatch(queueRoutines(write.id, kept.routines));
  return write;
};

/** The room moves to `endDate`. */
export const addPlan =
  (roomId, kept, { endDate }) =>
  (dispatch, getState) => {
    const queue = (type, target) => dispatch(queueWrite(type, { roomId, ...target }));
    const state = selectRoomState(getState(), roomId);
    requireSpace(state, { put: { routines: kept.routines } });
    if (kept.todos.length + kept.deadlines.length > 0) {
      queue('todo.createMany', { body: batchOf(kept) });
    }
    for (const { moves, dueDate } of kept.deadlines) {
      if (moves) queue('category.update', { id: moves.id, body: { dueDate } });
    }
    if (endDate && endDate !== state.room.endDate) queue('room.update', { body: { endDate } });
    dispatch(queueRoutines(roomId, kept.routines));
    return true;
  };
