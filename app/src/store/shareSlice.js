// What another app shared, kept through sign-in until it is saved or dismissed.
import { createSlice } from '@reduxjs/toolkit';
import { findLink } from '../../../core/links/address.js';

const slice = createSlice({
  name: 'share',
  initialState: { count: 0, current: null },
  reducers: {
    shareReceived: ({ count }, { payload: text }) => ({
      count: count + 1,
      current: { number: count + 1, url: findLink(text) },
    }),
    shareEnded(share) {
      share.current = null;
    },
  },
});

export const shareReducer = slice.reducer;
export const { shareReceived, shareEnded } = slice.actions;

/** Null, or { number, url }, where url is null when the shared text held no link. */
export const selectShare = (state) => state.share.current;
