import { createSlice } from '@reduxjs/toolkit';
import { withSeen } from '../outbox/nudgeWrites.js';
import { writeConfirmed } from '../outbox/outboxSlice.js';
import { signedIn } from '../sessionEvents.js';

// `prompt` is 'asked' or 'declined' once notifications were offered on this device.
// `skipped` has, for each teammate, the date on which the suggestion to nudge them was put off.
const initialState = {
  nudges: [],
  cheers: [],
  mutedIds: [],
  pushToken: null,
  prompt: null,
  skipped: {},
};

function store(records, record) {
  const index = records.findIndex(({ id }) => id === record.id);
  records[index < 0 ? records.length : index] = record;
}

const slice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    /** Replaces `nudges`, `cheers` or `mutedIds`. */
    listLoaded(state, { payload: { name, list } }) {
      state[name] = list;
    },
    nudgeStored: (state, { payload: nudge }) => store(state.nudges, nudge),
    cheerStored: (state, { payload: cheer }) => store(state.cheers, cheer),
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
      .addCase(writeConfirmed, (state, { payload: { write, nudge, cheers, mutedIds } }) => {
        if (nudge) store(state.nudges, nudge);
        cheers?.forEach((cheer) => store(state.cheers, cheer));
        if (mutedIds) state.mutedIds = mutedIds;
        if (write.type === 'cheer.see') state.cheers = withSeen(state.cheers, write);
      }),
});

export const notificationsReducer = slice.reducer;
export const {
  listLoaded,
  nudgeStored,
  cheerStored,
  pushTokenMade,
  promptAnswered,
  suggestionSkipped,
} = slice.actions;

export const selectPrompt = (state) => state.notifications.prompt;
