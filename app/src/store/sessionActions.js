import { signedIn, signedOut } from './sessionEvents.js';
import { selectUserId } from './sessionSlice.js';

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
    if (userId) await storage.clearCache(userId);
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

export const signOut =
  () =>
  async (dispatch, _, { api }) => {
    // Offline the server cannot be told, but the token still leaves the device.
    await api.post('/auth/sign-out', {}, { timeout: SIGN_OUT_WAIT_MS }).catch(() => {});
    await dispatch(forgetSession());
  };
