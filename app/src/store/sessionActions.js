import { keepInvite } from './inviteSlice.js';
import { signedIn, signedOut } from './sessionEvents.js';
import { selectToken, selectUserId } from './sessionSlice.js';
import { shareEnded } from './shareSlice.js';

const SIGN_OUT_WAIT_MS = 3000;

const enterSession =
  ({ token, user }) =>
  async (dispatch, _, { api, storage }) => {
    const [cache, writes] = await Promise.all([
      storage.loadCache(user.id),
      storage.loadWrites(user.id),
    ]);
    api.setToken(token);
    dispatch(signedIn({ token, user, cache, writes }));
  };

const leaveSession =
  () =>
  async (dispatch, getState, { api, storage }) => {
    const userId = selectUserId(getState());
    api.setToken(null);
    dispatch(signedOut());
    // An invite that this user left unanswered is not for the next one.
    if (userId) await Promise.all([storage.clearCache(userId), dispatch(keepInvite(null))]);
  };

/** Takes up whichever session the device holds, or none. */
export const restoreSession =
  () =>
  async (dispatch, _, { savedSession, reportError }) => {
    const session = await savedSession.load().catch(reportError);
    await dispatch(session ? enterSession(session) : leaveSession());
  };

/** `provider` is 'email' or 'apple'. Rejects with a Refusal. */
export const signIn =
  (provider, credentials) =>
  async (dispatch, _, { api, savedSession }) => {
    const session = await api.post(`/auth/${provider}`, credentials);
    await savedSession.save(session);
    await dispatch(enterSession(session));
  };

/** Unsent writes stay on the device, and go out when the same user signs in again. */
export const forgetSession =
  () =>
  async (dispatch, getState, { savedSession }) => {
    if (!selectUserId(getState())) return;
    await Promise.all([dispatch(leaveSession()), savedSession.clear()]);
  };

/** Needs a connection; rejects with a Refusal. */
export const changePassword =
  (body) =>
  (_, __, { api }) =>
    api.post('/me/password', body);

/** Resolves with whether the server is known to have ended the session. */
export const endSession =
  (token) =>
  (_, __, { api }) =>
    api
      .post('/auth/sign-out', {}, { token, outlivesSession: true, timeout: SIGN_OUT_WAIT_MS })
      .then(
        () => true,
        (error) => error.status === 401,
      );

export const signOut =
  () =>
  async (dispatch, getState, { savedSession, reportError }) => {
    const token = selectToken(getState());
    if (!(await dispatch(endSession(token)))) {
      await savedSession
        .loadUnended()
        .then((tokens) => savedSession.saveUnended([...tokens, token]))
        .catch(reportError);
    }
    dispatch(shareEnded());
    await dispatch(forgetSession());
  };
