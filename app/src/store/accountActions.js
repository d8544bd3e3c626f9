import { conflict } from '../../../core/refusal.js';
import { selectIsOnline } from './deviceSlice.js';
import { queueImage } from './mediaUploads.js';
import { discardWrite, queueWrite } from './outbox/outboxActions.js';
import { selectIsPending, selectRefusedWrites } from './outbox/outboxSlice.js';
import { forgetSession } from './sessionActions.js';
import { selectToken, selectUserId } from './sessionSlice.js';
import { shareEnded } from './shareSlice.js';
import { until } from './sync/watch.js';

const ANSWER_WAIT_MS = 8000;

async function eraseUnsent(userId, { storage, queuedFiles }) {
  await Promise.all([storage.clearWrites(userId), queuedFiles.clear(userId)]);
  await storage.markDeleting(userId, false);
}

/** False if no answer came. A refused session means that an earlier try went through. */
const askToDelete = (api, token) =>
  // Other calls may meet the ended session before this reply arrives.
  api.request('DELETE', '/me', { token, outlivesSession: true }).then(
    () => true,
    (error) => {
      if (error.status !== 401 && error.code !== 'offline') throw error;
      return error.status === 401;
    },
  );

/** Resolves with false where the server did not say whether it is done. Rejects with a Refusal. */
export const deleteAccount = () => async (dispatch, getState, services) => {
  const [userId, token] = [selectUserId(getState()), selectToken(getState())];
  // Noted in case the reply is lost. A full device must still be able to delete its account.
  await services.storage.markDeleting(userId, true).catch(() => {});
  const ask = () => askToDelete(services.api, token);
  if (!(await ask()) && !(await ask())) return false;
  dispatch(shareEnded());
  if (selectUserId(getState()) === userId) await dispatch(forgetSession());
  await eraseUnsent(userId, services);
  return true;
};

/** Signs out. After a deletion that got no reply, the refusal is the news that it went through. */
export const endRefusedSession = () => async (dispatch, getState, services) => {
  const userId = selectUserId(getState());
  await dispatch(forgetSession());
  if (await services.storage.isDeleting(userId)) await eraseUnsent(userId, services);
};

/**
 * Resolves with true once the server has the inquiry, or false if it is left waiting in the outbox.
 * A refused one rejects and leaves the outbox, since the form still holds it.
 */
export async function sendInquiry(store, { screenshotUri, ...fields }) {
  const upload = screenshotUri && (await store.dispatch(queueImage(screenshotUri)));
  const body = { ...fields, screenshotKey: upload ? upload.id : null };
  const inquiry = store.dispatch(queueWrite('inquiry.create', { body }));
  const isWaiting = (state) => selectIsPending(state, inquiry);

  const patience = new AbortController();
  const timer = setTimeout(() => patience.abort(), ANSWER_WAIT_MS);
  await until(store, (state) => !isWaiting(state) || !selectIsOnline(state), patience.signal);
  clearTimeout(timer);

  const state = store.getState();
  // Signing out empties the outbox too, but sends nothing.
  if (isWaiting(state) || !selectUserId(state)) return false;
  const keys = [upload?.key, inquiry.key];
  const refused = selectRefusedWrites(state).filter(({ key }) => keys.includes(key));
  if (refused.length === 0) return true;
  await Promise.all(refused.map((write) => store.dispatch(discardWrite(write))));
  throw conflict(refused[0].refusal.code, refused[0].refusal.message);
}
