// A write is { key, type, roomId, id, body, subject, actor, queuedAt, sequence }, and a refused one
// also has refusal: { code, message }.
import { createSlice } from '@reduxjs/toolkit';
import { signedIn } from '../sessionEvents.js';

const without = (writes, key) => writes.filter((write) => write.key !== key);

const slice = createSlice({
  name: 'outbox',
  initialState: { pending: [], refused: [], deviceFull: false },
  reducers: {
    writeQueued(outbox, { payload: write }) {
      outbox.refused = without(outbox.refused, write.key);
      outbox.pending.push(write);
    },
    /** { write, answer, change }: other slices store the result in this same action. */
    writeConfirmed(outbox, { payload: { write } }) {
      outbox.pending = without(outbox.pending, write.key);
      if (outbox.pending.length === 0) outbox.deviceFull = false;
    },
    writeRefused(outbox, { payload: write }) {
      outbox.pending = without(outbox.pending, write.key);
      outbox.refused.push(write);
    },
    writeDiscarded(outbox, { payload: key }) {
      outbox.refused = without(outbox.refused, key);
    },
    storingFailed(outbox) {
      outbox.deviceFull = outbox.pending.length > 0;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(signedIn, (_, { payload: { writes } }) => ({
      pending: writes.filter((write) => !write.refusal),
      refused: writes.filter((write) => write.refusal),
      deviceFull: false,
    })),
});

export const outboxReducer = slice.reducer;
export const { writeQueued, writeConfirmed, writeRefused, writeDiscarded, storingFailed } =
  slice.actions;

export const selectPendingWrites = (state) => state.outbox.pending;
export const selectIsPending = (state, { key }) =>
  selectPendingWrites(state).some((write) => write.key === key);
export const selectRefusedWrites = (state) => state.outbox.refused;
/** True while a waiting write is held only in memory, because the device had no space for it. */
export const selectIsDeviceFull = (state) => state.outbox.deviceFull;
