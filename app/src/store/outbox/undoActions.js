import { undoBetween } from '../../../../core/writes/undoSteps.js';
import { selectRoomState } from '../roomSelectors.js';
import { until } from '../sync/watch.js';
import { discardWrite, queueWrite } from './outboxActions.js';
import { selectIsPending, selectRefusedWrites } from './outboxSlice.js';

// For this long after a tap, its author can be expected to be looking still.
const WATCHED_MS = 10_000;

/** Queues a write to a room. Returns it, with the body of the 'room.undo' that takes it back, if any. */
export const queueUndoable = (type, target) => (dispatch, getState) => {
  const before = selectRoomState(getState(), target.roomId);
  const write = dispatch(queueWrite(type, target));
  return { write, undo: undoBetween(before, selectRoomState(getState(), write.roomId)) };
};

/**
 * Resolves once the server has answered a write: with its refusal, if it has one. A prompt refusal
 * is the caller's to tell. A late one stays in "Couldn't save" too.
 */
export const answerTo =
  (store, { key, queuedAt }) =>
  async (dispatch, getState, { now }) => {
    await until(store, (state) => !selectIsPending(state, { key }), new AbortController().signal);
    const refused = selectRefusedWrites(getState()).find((write) => write.key === key);
    if (refused && now() - Date.parse(queuedAt) < WATCHED_MS) dispatch(discardWrite(refused));
    return refused?.refusal;
  };
