import { chatMessage } from '../../../../core/nudges/nudgeWords.js';
import { Refusal } from '../../../../core/refusal.js';
import { byId } from '../../../../core/roomState.js';
import { selectCurrentRoomId, selectRecord, selectRoomState } from '../roomSelectors.js';
import { roomOpened } from '../roomsSlice.js';
import { selectPublicUrl } from '../sessionSlice.js';
import { refreshRoom } from '../sync/catchUp.js';
import { nudgeStored, nudgesLoaded } from './notificationsSlice.js';

/** For work that the next connection does again anyway. */
export const ignoreRefusal = (error) => {
  if (!(error instanceof Refusal)) throw error;
};

export const refreshNudges =
  () =>
  async (dispatch, getState, { api }) => {
    const before = getState().notifications.nudges;
    const nudges = await api.get('/me/nudges');
    // What was stored meanwhile may be newer than this answer.
    if (getState().notifications.nudges !== before) return dispatch(refreshNudges());
    dispatch(nudgesLoaded(nudges));
  };

/** Needs a connection. Resolves with the Nudge, or rejects with a Refusal. */
export const sendNudge =
  (body) =>
  async (dispatch, getState, { api }) => {
    const nudge = await api.post(`/rooms/${selectCurrentRoomId(getState())}/nudges`, body);
    dispatch(nudgeStored(nudge));
    return nudge;
  };

export const chatMessageFor =
  (nudge) =>
  (_, getState, { api }) => {
    const todo = selectRecord(getState(), 'todos', nudge.todoId);
    return chatMessage(nudge, todo?.title, selectPublicUrl(getState()) ?? api.baseUrl);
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
