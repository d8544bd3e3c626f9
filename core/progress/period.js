import { dateOf, DAY_MS, daysBetween, weekOf } from '../dates.js';
import { percentOf } from './percent.js';

const clamp = (value, low, high) => Math.min(high, Math.max(low, value));

/**
 * Where `now` falls in a room's period. Days are numbered from the start date (day 0), so that the
 * rules compare integers instead of doing calendar arithmetic for each to-do.
 */
export function periodOf({ startDate, endDate }, now) {
  const today = dateOf(now);
  const days = daysBetween(startDate, endDate) + 1;
  const todayIndex = daysBetween(startDate, today);
  const daysGone = clamp(todayIndex, 0, days);
  return {
    startDate,
    endDate,
    today,
    days,
    todayIndex,
    mondayIndex: daysBetween(startDate, weekOf(today)[0]),
    daysGone,
    daysLeft: days - daysGone,
    percentGone: percentOf(daysGone, days),
    phase: todayIndex < 0 ? 'before' : todayIndex < days ? 'running' : 'ended',
  };
}

/** From an instant to its day number on this device, without spelling out a date for each to-do. */
export function dayNumbering({ startDate }) {
  const start = Date.parse(startDate);
  return (instant) => {
    const moment = new Date(instant);
    return (Date.UTC(moment.getFullYear(), moment.getMonth(), moment.getDate()) - start) / DAY_MS;
  };
}

/** The share, from 0 to 1, of the days from `firstDay` to the end that are wholly past. */
export function shareGoneSince(firstDay, { days, todayIndex }) {
  const from = Math.max(0, firstDay);
  return clamp((todayIndex - from) / Math.max(1, days - from), 0, 1);
}
