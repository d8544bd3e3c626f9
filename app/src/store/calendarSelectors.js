import { createSelector } from '@reduxjs/toolkit';
import { eventsByDate } from '../../../core/events/ownTimes.js';
import { gather } from '../../../core/lists.js';
import { memoizeByObject } from '../../../core/memoize.js';
import { followingEvents } from '../../../core/writes/events.js';
import { selectRoomState } from './roomSelectors.js';

const selectEvents = (state) => selectRoomState(state).events;

/** From each date of this device that has events to its [{ event, own }], in order. */
export const selectEventsByDate = createSelector([selectEvents], eventsByDate);

export const selectHasFollowing = (state, event) =>
  followingEvents(selectEvents(state), event).length > 0;

const groupByDeadline = memoizeByObject((categories) => {
  const withDeadlines = categories.filter(({ dueDate }) => dueDate);
  return Object.fromEntries(gather(withDeadlines, ({ dueDate }) => dueDate));
});

/** From each date that is a deadline to the categories due on it. */
export const selectDeadlinesByDate = (state) => groupByDeadline(selectRoomState(state).categories);
