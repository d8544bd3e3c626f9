import { createSelector } from '@reduxjs/toolkit';
import { memoizeLatest } from '../../../core/memoize.js';
import { todayAcross, todayIn } from '../../../core/today/today.js';
import { selectToday } from './deviceSlice.js';
import { selectNudges } from './notifications/nudgeSelectors.js';
import { selectCurrentRoomId, selectRoomList, selectRoomState } from './roomSelectors.js';
import { selectUserId } from './sessionSlice.js';

// A tick works out its own room's day again, and no other's.
const forRoom = memoizeLatest();
const rememberedDayIn = (roomState, userId, date, promises) =>
  forRoom(roomState, 'day', [userId, date, ...promises], () =>
    todayIn(roomState, userId, date, promises),
  );

const selectPromises = createSelector([selectNudges], (nudges) => nudges.filter(({ by }) => by));

export const selectTodayHere = (state) =>
  rememberedDayIn(
    selectRoomState(state),
    selectUserId(state),
    selectToday(state),
    selectPromises(state),
  );

export const selectTodayEverywhere = createSelector(
  [selectRoomList, selectUserId, selectToday, selectPromises],
  (rooms, userId, date, promises) =>
    todayAcross(rooms, userId, date, (room) => rememberedDayIn(room, userId, date, promises)),
);

/** How many things the other rooms hold today, in how many `rooms`, and the first one's `name`. */
export function selectTodayElsewhere(state) {
  const hereId = selectCurrentRoomId(state);
  const items = selectTodayEverywhere(state).items.filter(
    ({ roomId, kind, isLeft }) => roomId !== hereId && (isLeft || kind === 'event'),
  );
  return {
    count: items.length,
    rooms: new Set(items.map(({ roomId }) => roomId)).size,
    name: items[0] && selectRoomState(state, items[0].roomId).room.name,
  };
}
