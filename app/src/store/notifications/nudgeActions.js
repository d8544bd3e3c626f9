import { chatMessage } from '../../../../core/nudges/nudgeWords.js';
import { Refusal } from '../../../../core/refusal.js';
import { byId } from '../../../../core/roomState.js';
import { selectCurrentRoomId, selectRecord, selectRoomState } from '../roomSelectors.js';
import { roomOpened } from '../roomsSlice.js';
import { selectPublicUrl } from '../sessionSlice.js';
import { refreshRoom } from '../sync/catchUp.js';
import { listLoaded, nudgeStored } from './notificationsSlice.js';

/** For work that the next connection does again anyway. */
export const ignoreRefusal = (error) => {
  if (!(error instanceof Refusal)) throw error;
};

const refreshList =
  (name, path, listIn = (answer) => answer) =>
  async (dispatch, getState, { api }) => {
    const before = getState().notifications[name];
    const list = listIn(await api.get(path));
    // What was stored meanwhile may be newer than this answer.
    if (getState().notifications[name] !== before) return dispatch(refreshList(name, path, listIn));
    dispatch(listLoaded({ name, list }));
  };

/** All that is between the user and single teammates: nudges, cheers and mutes. */
export const refreshNudges = () => (dispatch) =>
  Promise.all([
    dispatch(refreshList('nudges', '/me/nudges')),
    dispatch(refreshList('cheers', '/me/cheers')),
    dispatch(refreshList('mutedIds', '/me/mutes', ({ userIds }) => userIds)),
  ]);

const post =
  (path, body, key) =>
  (_, getState, { api }) =>
    api.post(`/rooms/${selectCurrentRoomId(getState())}/${path}`, body, {
      headers: key && { 'Idempotency-Key': key },
    });

/**
 * Needs a connection. Resolves with the Nudge, or rejects with a Refusal. A second try with the
 * same `key` gets the nudge whose answer was lost.
 */
export const sendNudge = (body, key) => async (dispatch) => {
  const nudge = await dispatch(post('nudges', body, key));
  dispatch(nudgeStored(nudge));
  return nudge;
};

/** The same for several people. Resolves with { sent, waiting }. */
export const sendNudges = (body, key) => async (dispatch) => {
  const answer = await dispatch(post('nudges/batch', body, key));
  answer.sent.forEach((nudge) => dispatch(nudgeStored(nudge)));
  return answer;
};

export const chatMessageFor =
  (nudge) =>
  (_, getState, { api }) => {
    const todo = selectRecord(getState(), 'todos', nudge.todoId);
    const routine = selectRecord(getState(), 'routines', nudge.routineId);
    return chatMessage(nudge, (todo ?? routine)?.title, selectPublicUrl(getState()) ?? api.baseUrl);
  };

/** Opens a push's room, and resolves with what of it is still there: { room, todo }. */
export const openRoomOf =
  ({ roomId, todoId }) =>
  async (dispatch, getState) => {
    const find = () => {
      const { room, todos } = selectRoomState(getState(), roomId);
      return { room, todo: byId(todos).get(todoId) };
    };
    if (!find().room || (todoId && !find().todo)) {
      await dispatch(refreshRoom(roomId)).catch(ignoreRefusal);
    }
    if (find().room) dispatch(roomOpened(roomId));
    return find();
  };
