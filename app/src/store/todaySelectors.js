import { createSelector } from '@reduxjs/toolkit';
import { memoizeLatest } from '../../../core/memoize.js';
import { todayAcross, todayIn } from '../../../core/today/today.js';
import { selectToday } from './deviceSlice.js';
import { selectCurrentRoomId, selectRoomList, selectRoomState } from './roomSelectors.js';
import { selectUserId } from './sessionSlice.js';

// A tick works out its own room's day again, and no other's.
const forRoom = memoizeLatest();
const rememberedDayIn = (roomState, userId, date) =>
  forRoom(roomState, 'day', [userId, date], () => todayIn(roomState, userId, date));

export const selectTodayHere = (state) =>
  rememberedDayIn(selectRoomState(state), selectUserId(state), selectToday(state));

export const selectTodayEverywhere = createSelector(
  [selectRoomList, selectUserId, selectToday],
  (rooms, userId, date) => todayAcross(rooms, userId, date, rememberedDayIn),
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
