import { dateOf, daysBetween, shortDate } from './dates.js';
import { plural } from './text.js';

export function dDayLabel(endDate, today) {
  const daysLeft = daysBetween(today, endDate);
  if (daysLeft === 0) return 'D-Day';
  return daysLeft > 0 ? `D-${daysLeft}` : `Ended +${-daysLeft}`;
}

/** For an open to-do. */
export function dueLabel(dueDate, today) {
  const daysLeft = daysBetween(today, dueDate);
  if (daysLeft < 0) return `${plural(-daysLeft, 'day')} overdue`;
  if (daysLeft === 0) return 'Due today';
  return daysLeft === 1 ? 'Due tomorrow' : `Due ${shortDate(dueDate, today)}`;
}

export function timeAgo(instant, now) {
  const minutes = Math.floor((new Date(now) - new Date(instant)) / 60_000);
  if (minutes < 1) return 'just now';
  if (minutes < 60) return `${minutes} min ago`;
  const days = daysBetween(dateOf(instant), dateOf(now));
  if (minutes < 24 * 60 || days === 0) return `${plural(Math.floor(minutes / 60), 'hour')} ago`;
  if (days === 1) return 'yesterday';
  return days < 7 ? `${days} days ago` : shortDate(dateOf(instant), dateOf(now));
}
