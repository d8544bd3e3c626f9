import { memoizeByObject } from '../../../core/memoize.js';
import { gather } from '../../../core/progress/gather.js';
import { selectRoomState } from './roomSelectors.js';

const startOf = ({ startTime }) => startTime ?? '';

const groupByDate = memoizeByObject((events) => {
  const days = {};
  for (const event of [...events].sort((a, b) => startOf(a).localeCompare(startOf(b)))) {
    (days[event.date] ??= []).push(event);
  }
  return days;
});

/** From each date that has events to those events: all-day ones first, then by their start. */
export const selectEventsByDate = (state) => groupByDate(selectRoomState(state).events);

const groupByDeadline = memoizeByObject((categories) => {
  const withDeadlines = categories.filter(({ dueDate }) => dueDate);
  return Object.fromEntries(gather(withDeadlines, ({ dueDate }) => dueDate));
});

/** From each date that is a deadline to the categories due on it. */
export const selectDeadlinesByDate = (state) => groupByDeadline(selectRoomState(state).categories);
