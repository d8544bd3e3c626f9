import { createSelector } from '@reduxjs/toolkit';
import { selectToday } from '../../store/deviceSlice.js';
import { selectRoomList } from '../../store/roomSelectors.js';

/** Rooms under way with the nearest end first, then ended ones with the latest first. */
export const selectListedRooms = createSelector([selectRoomList, selectToday], (states, today) => {
  const rooms = states.map(({ room }) => room);
  const hasEnded = ({ endDate }) => endDate < today;
  return [...rooms.filter((room) => !hasEnded(room)), ...rooms.filter(hasEnded).reverse()];
});
