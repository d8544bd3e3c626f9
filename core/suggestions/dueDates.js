import { addDays, daysBetween } from '../dates.js';
import { hoursOf, SIZE_HOURS, totalHours } from '../progress/sizes.js';

const lengthOf = ({ first, last }) => daysBetween(first, last) + 1;

/** The day by which this share of a span has gone. */
export const dayAt = (span, share) =>
  addDays(span.first, Math.max(1, Math.ceil(lengthOf(span) * Math.min(1, share))) - 1);

/** The days that are left to plan in, or null when there are none or no end was given. */
export function daysLeft({ startDate, endDate, today }) {
  const first = [startDate, today].filter(Boolean).sort().at(-1);
  return first && endDate && first <= endDate ? { first, last: endDate } : null;
}

/** The days that lead up to a deadline: from the one before it, or else from `firstDay`. */
export function spanBefore(dueDate, deadlines, firstDay) {
  if (!dueDate) return null;
  const starts = deadlines.filter((other) => other && other < dueDate).map((d) => addDays(d, 1));
  const first = [firstDay, ...starts].sort().at(-1);
  return { first: first < dueDate ? first : dueDate, last: dueDate };
}

/** A date for each to-do, in order. Each takes the share of the span that its size is of theirs. */
export function datesBySize(todos, span) {
  const hours = totalHours(todos);
  return todos.map((_, at) => span && dayAt(span, totalHours(todos.slice(0, at + 1)) / hours));
}

/**
 * The same for to-dos that are still being written: returns a function of a to-do and the number
 * to come, which count as medium. So the last falls on the last day.
 */
export function createScheduler(span) {
  let shareLeft = 1;
  return (todo, toCome) => {
    const later = toCome * SIZE_HOURS.medium;
    shareLeft *= later / (later + hoursOf(todo));
    return span && dayAt(span, 1 - shareLeft);
  };
}
