import { createSelector } from '@reduxjs/toolkit';
import isEqual from 'react-fast-compare';
import { memoizeByObject } from '../../../core/memoize.js';
import { Refusal } from '../../../core/refusal.js';
import {
  applyChange,
  byId,
  isMember,
  membersOf,
  nameOf,
  NO_ROOM,
  sortCategories,
} from '../../../core/roomState.js';
import { decideWrite, ROOM_WRITES } from '../../../core/writes/catalog.js';
import { selectUserId } from './sessionSlice.js';

// Every write renews these, and the server does so by its own clock.
const unstamped = (record) => ({ ...record, updatedAt: null, lastActiveAt: null });

function holdsAlready(state, { room = state.room, put = {}, remove = {} }) {
  const holds = (name) => (record) =>
    isEqual(unstamped(record), unstamped(byId(state[name]).get(record.id)));
  return (
    room === state.room &&
    Object.values(remove).flat().length === 0 &&
    Object.entries(put).every(([name, records]) => records.every(holds(name)))
  );
}

/** The room after a queued write, or a thrown Refusal. Remembered, so a new write replays only itself. */
export const replay = memoizeByObject((state) =>
  memoizeByObject((write) => {
    const change = decideWrite(state, write, { actor: write.actor, now: write.queuedAt });
    // The stream tells of a write before its answer does, which then has nothing to redraw.
    return holdsAlready(state, change) ? state : applyChange(state, change);
  }),
);

/** Every room by id as the user sees it: confirmed, with waiting writes on top. */
const selectRoomStates = createSelector(
  [(state) => state.rooms.byId, (state) => state.outbox.pending, selectUserId],
  (confirmed, pending, userId) => {
    const states = { ...confirmed };
    for (const write of pending.filter(({ type }) => ROOM_WRITES[type])) {
      try {
        states[write.roomId] = replay(states[write.roomId] ?? NO_ROOM)(write);
      } catch (error) {
        // It is in the confirmed state already, or the server is about to refuse it too.
        if (!(error instanceof Refusal)) throw error;
      }
    }
    return Object.fromEntries(Object.entries(states).filter(([, room]) => isMember(room, userId)));
  },
);

/** Room states, the nearest end first. */
export const selectRoomList = createSelector([selectRoomStates], (states) =>
  Object.values(states).sort(
    ({ room: a }, { room: b }) => a.endDate.localeCompare(b.endDate) || a.id.localeCompare(b.id),
  ),
);

/** False until the list has come from the server once. */
export const selectRoomsLoaded = (state) => state.rooms.loaded;

/** The open room unless another is named. Without one, its `room` is null and its lists empty. */
export function selectRoomState(state, roomId = state.rooms.currentId) {
  return selectRoomStates(state)[roomId] ?? NO_ROOM;
}

/** For createSelector, which would hand selectRoomState any second argument as a room's id. */
export const selectOpenRoom = (state) => selectRoomState(state);

/** A room as the server last told of it, without the waiting writes. */
export const selectConfirmedRoom = (state, roomId) => state.rooms.byId[roomId] ?? NO_ROOM;

export const selectRoom = (state) => selectRoomState(state).room;
export const selectCurrentRoomId = (state) => selectRoom(state)?.id ?? null;
export const selectMembers = (state) => membersOf(selectRoomState(state));
export const selectCategories = (state) => sortCategories(selectRoomState(state).categories);
export const selectName = (state, userId) => nameOf(selectRoomState(state), userId);

export function selectRecord(state, collection, id) {
  return byId(selectRoomState(state)[collection]).get(id);
}
