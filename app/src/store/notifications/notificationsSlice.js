import { createSlice } from '@reduxjs/toolkit';
import { writeConfirmed } from '../outbox/outboxSlice.js';
import { signedIn } from '../sessionEvents.js';

// `prompt` is 'asked' or 'declined' once notifications were offered on this device.
// `skipped` has, for each teammate, the date on which the suggestion to nudge them was put off.
const initialState = { nudges: [], pushToken: null, prompt: null, skipped: {} };

function store({ nudges }, nudge) {
  const index = nudges.findIndex(({ id }) => id === nudge.id);
  nudges[index < 0 ? nudges.length : index] = nudge;
}

const slice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    nudgesLoaded(state, { payload: nudges }) {
      state.nudges = nudges;
    },
    nudgeStored: (state, { payload: nudge }) => store(state, nudge),
    pushTokenMade(state, { payload: token }) {
      state.pushToken = token;
    },
    promptAnswered(state, { payload: prompt }) {
      state.prompt = prompt;
    },
    suggestionSkipped(state, { payload: { userId, today } }) {
      state.skipped[userId] = today;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedIn, (_, { payload: { cache } }) => ({
        ...initialState,
        ...cache.notifications,
      }))
      .addCase(writeConfirmed, (state, { payload: { nudge } }) => {
        if (nudge) store(state, nudge);
      }),
});

export const notificationsReducer = slice.reducer;
export const { nudgesLoaded, nudgeStored, pushTokenMade, promptAnswered, suggestionSkipped } =
  slice.actions;

export const selectPrompt = (state) => state.notifications.prompt;
