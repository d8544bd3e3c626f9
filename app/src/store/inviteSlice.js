// The code of an invite link, kept through sign-in and restarts until it is used or dismissed.
import { createSlice } from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'invite',
  initialState: { code: null },
  reducers: {
    codeSet: (_, { payload: code }) => ({ code }),
    codeRestored: (invite, { payload: code }) => ({ code: invite.code ?? code }),
  },
});

export const inviteReducer = slice.reducer;
export const selectPendingInvite = (state) => state.invite.code;

/** Takes a code, or null to forget it. */
export const keepInvite =
  (code) =>
  (dispatch, _, { storage, reportError }) => {
    dispatch(slice.actions.codeSet(code));
    return storage.saveInvite(code).catch(reportError);
  };

export const restoreInvite =
  () =>
  async (dispatch, _, { storage }) => {
    dispatch(slice.actions.codeRestored(await storage.loadInvite()));
  };
