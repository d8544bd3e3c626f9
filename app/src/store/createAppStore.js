import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { abuseReportReducer } from './abuseReportSlice.js';
import { deviceReducer } from './deviceSlice.js';
import { draftsReducer } from './draftsSlice.js';
import { feedReducer } from './feedSlice.js';
import { inviteReducer } from './inviteSlice.js';
import { notificationsReducer } from './notifications/notificationsSlice.js';
import { olderNotesReducer } from './olderNotesSlice.js';
import { outboxReducer } from './outbox/outboxSlice.js';
import { replanReducer } from './replanSlice.js';
import { roomsReducer } from './roomsSlice.js';
import { signedIn, signedOut } from './sessionEvents.js';
import { sessionReducer } from './sessionSlice.js';
import { shareReducer } from './shareSlice.js';

const combined = combineReducers({
  device: deviceReducer,
  invite: inviteReducer,
  share: shareReducer,
  session: sessionReducer,
  rooms: roomsReducer,
  feeds: feedReducer,
  olderNotes: olderNotesReducer,
  outbox: outboxReducer,
  drafts: draftsReducer,
  replan: replanReducer,
  abuseReport: abuseReportReducer,
  notifications: notificationsReducer,
});

// Nothing of one user outlives their session.
function reducer(state, action) {
  if (!signedIn.match(action) && !signedOut.match(action)) return combined(state, action);
  const { device, invite, share } = state;
  return combined({ device, invite, share }, action);
}

/** Thunks receive `services` as their third argument; see deviceServices.js. */
export function createAppStore(services) {
  return configureStore({
    reducer,
    devTools: false,
    middleware: (defaults) =>
      // The development checks walk the whole state on every action.
      defaults({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
