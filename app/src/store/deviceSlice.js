import { createSlice } from '@reduxjs/toolkit';
import { dateOf } from '../../../core/dates.js';

const slice = createSlice({
  name: 'device',
  initialState: { online: true, visible: true, wakings: 0, now: null, today: null },
  reducers: {
    reachabilityChanged(device, { payload: online }) {
      device.online = online;
    },
    visibilityChanged(device, { payload: visible }) {
      if (visible && !device.visible) device.wakings += 1;
      device.visible = visible;
    },
    networkChanged(device) {
      device.wakings += 1;
    },
    clockTicked(device, { payload: now }) {
      device.now = new Date(now).toISOString();
      device.today = dateOf(now);
    },
  },
});

export const deviceReducer = slice.reducer;
export const { reachabilityChanged, visibilityChanged, networkChanged, clockTicked } =
  slice.actions;

/** Whether the last call reached our server. */
export const selectIsOnline = (state) => state.device.online;
export const selectIsVisible = (state) => state.device.visible;
/** Rises whenever open connections may have died: on return to the app, or on a new network. */
export const selectWakings = (state) => state.device.wakings;
/** An instant, renewed each minute. */
export const selectNow = (state) => state.device.now;
export const selectToday = (state) => state.device.today;
