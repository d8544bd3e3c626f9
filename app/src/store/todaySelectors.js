import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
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

const KEEP_IF_ALIKE = { memoizeOptions: { resultEqualityCheck: shallowEqual } };

const selectPromises = createSelector(
  [selectNudges],
  (nudges) => nudges.filter(({ by }) => by),
  KEEP_IF_ALIKE,
);

export const selectTodayHere = (state) =>
  rememberedDayIn(
    selectRoomState(state),
    selectUserId(state),
    selectToday(state),
    selectPromises(state),
  );

const dayAcross = (rooms, userId, date, promises) =>
  todayAcross(rooms, userId, date, (room) => rememberedDayIn(room, userId, date, promises));

const OF_MY_DAY = [selectUserId, selectToday, selectPromises];

export const selectTodayEverywhere = createSelector([selectRoomList, ...OF_MY_DAY], dayAcross);

const selectOtherRooms = createSelector(
  [selectRoomList, selectCurrentRoomId],
  (rooms, hereId) => rooms.filter(({ room }) => room.id !== hereId),
  KEEP_IF_ALIKE,
);

/** How many things the other rooms hold today, in how many `rooms`, and the first one's `name`. */
export const selectTodayElsewhere = createSelector(
  [selectOtherRooms, ...OF_MY_DAY],
  (rooms, ...ofMyDay) => {
    const items = dayAcross(rooms, ...ofMyDay).items.filter(
      ({ kind, isLeft }) => isLeft || kind === 'event',
    );
    return {
      count: items.length,
      rooms: new Set(items.map(({ roomId }) => roomId)).size,
      name: rooms.find(({ room }) => room.id === items[0]?.roomId)?.room.name,
    };
  },
);
