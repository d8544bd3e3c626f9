import { createSelector, createSlice } from '@reduxjs/toolkit';
import { writeConfirmed } from './outbox/outboxSlice.js';
import { signedIn, signedOut } from './sessionEvents.js';

const slice = createSlice({
  name: 'session',
  initialState: { status: 'loading', token: null, user: null, publicUrl: null },
  reducers: {
    accountLoaded(session, { payload: { user, publicUrl = null } }) {
      Object.assign(session, { user, publicUrl });
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedIn, (_, { payload: { token, user, cache } }) => ({
        status: 'signedIn',
        token,
        user: cache.user ?? user,
        publicUrl: cache.publicUrl ?? null,
      }))
      .addCase(signedOut, (session) => {
        session.status = 'signedOut';
      })
      .addCase(writeConfirmed, (session, { payload: { write, answer } }) => {
        if (write.type === 'me.update') session.user = answer;
      }),
});

export const sessionReducer = slice.reducer;
export const { accountLoaded } = slice.actions;

/** 'loading', 'signedOut' or 'signedIn'. */
export const selectSessionStatus = (state) => state.session.status;
export const selectToken = (state) => state.session.token;
export const selectUserId = (state) => state.session.user?.id ?? null;
export const selectPublicUrl = (state) => state.session.publicUrl;

function withProfileEdit(user, { type, body }) {
  if (type !== 'me.update') return user;
  return { ...user, ...body, notifyPrefs: { ...user.notifyPrefs, ...body.notifyPrefs } };
}

/** With waiting profile edits on top. */
export const selectUser = createSelector(
  [(state) => state.session.user, (state) => state.outbox.pending],
  (user, pending) => pending.reduce(withProfileEdit, user),
);
