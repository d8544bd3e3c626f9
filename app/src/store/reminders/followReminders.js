import { createSelector } from '@reduxjs/toolkit';
import { LATEST_MS, planReminders } from '../../../../core/reminders/planReminders.js';
import { selectIsVisible, selectNow, selectToday } from '../deviceSlice.js';
import { selectPrompt } from '../notifications/notificationsSlice.js';
import { selectNudges } from '../notifications/nudgeSelectors.js';
import { selectRoomList, selectRoomsLoaded } from '../roomSelectors.js';
import { selectSessionStatus, selectUser } from '../sessionSlice.js';
import { onAbort, watch } from '../sync/watch.js';

// Planning waits for a pause, so it never stands between a tap and its frame.
const PAUSE_MS = 1000;

function planFor(state, settings, now) {
  if (!selectRoomsLoaded(state)) return null;
  const { id: userId, notifyPrefs } = selectUser(state);
  return planReminders({
    rooms: selectRoomList(state),
    userId,
    nudges: selectNudges(state),
    settings: { ...settings, event: settings.event && notifyPrefs.event },
    // Android may hold a reminder past its time. One that it still holds must not be cancelled.
    now: now - LATEST_MS,
  });
}

/** Makes the device's schedule match the store, unless it is no longer `isCurrent` by then. */
export const scheduleReminders =
  (isCurrent = () => true) =>
  (_, getState, { reminders, now }) =>
    reminders.schedule((settings) => (isCurrent() ? planFor(getState(), settings, now()) : null));

/** A new object whenever the plan may differ. */
const selectGrounds = createSelector(
  [
    selectRoomList,
    selectRoomsLoaded,
    selectNudges,
    (state) => selectUser(state)?.notifyPrefs.event,
    selectPrompt,
    selectToday,
    (state) => new Date(selectNow(state)).getTimezoneOffset(),
  ],
  (...grounds) => grounds,
);

/** Keeps reminders scheduled during a `turn`: in a browser, only the tab with the stream has one. */
export function followReminders({ store, services }, turn) {
  let timer = null;

  function flush() {
    clearTimeout(timer);
    timer = null;
    store.dispatch(scheduleReminders(() => !turn.aborted)).catch(services.reportError);
  }

  function plan() {
    // A hidden app's timers may never run.
    if (!selectIsVisible(store.getState())) return flush();
    clearTimeout(timer);
    timer = setTimeout(flush, PAUSE_MS);
  }

  watch(store, selectGrounds, turn, plan);
  watch(store, selectIsVisible, turn, (isVisible) => !isVisible && timer && flush());
  onAbort(turn, () => {
    clearTimeout(timer);
    services.reminders.release().catch(services.reportError);
  });
}

/** Also when the app starts signed out, in case it was ended before it had cleared them. */
export function clearRemindersAtSignOut(store, { reminders, reportError }, signal) {
  watch(store, selectSessionStatus, signal, (status) => {
    if (status === 'signedOut') reminders.clear().catch(reportError);
  });
}
