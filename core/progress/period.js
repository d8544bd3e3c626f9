import { addDays, DAY_MS, daysBetween, MINUTE_MS, weekOf } from '../dates.js';
import { dateIn } from '../timeZones.js';
import { percentOf } from './percent.js';

// Every zone's midnight falls on a quarter of an hour.
const QUARTER_MS = 15 * MINUTE_MS;

const clamp = (value, low, high) => Math.min(high, Math.max(low, value));

/**
 * Where `now` falls in a room's period. Days are numbered from the start date (day 0), so that the
 * rules compare integers instead of doing calendar arithmetic for each to-do. The calendar is this
 * device's; the server passes the `timeZone`, and perhaps the `today`, of whoever asks.
 */
export function periodOf({ startDate, endDate }, now, calendar = {}) {
  const { timeZone } = calendar;
  const today = calendar.today ?? addDays(startDate, dayNumbering({ startDate, timeZone })(now));
  const days = daysBetween(startDate, endDate) + 1;
  const todayIndex = daysBetween(startDate, today);
  const daysGone = clamp(todayIndex, 0, days);
  return {
    startDate,
    endDate,
    timeZone,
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

function numberingIn(timeZone, startDate) {
  // Reading a zone's clock is slow, and to-dos are mostly made together.
  const known = new Map();
  return (instant) => {
    const quarter = Math.floor(new Date(instant) / QUARTER_MS);
    if (!known.has(quarter)) known.set(quarter, daysBetween(startDate, dateIn(timeZone, instant)));
    return known.get(quarter);
  };
}

/** From an instant to its day number, without spelling out a date for each to-do. */
export function dayNumbering({ startDate, timeZone }) {
  if (timeZone) return numberingIn(timeZone, startDate);
  const start = Date.parse(startDate);
  return (instant) => {
    const moment = new Date(instant);
    return (Date.UTC(moment.getFullYear(), moment.getMonth(), moment.getDate()) - start) / DAY_MS;
  };
}

/** The share, from 0 to 1, of the days from `firstDay` to `lastDay` that are wholly past. */
export function shareGone(firstDay, lastDay, { todayIndex }) {
  if (todayIndex > lastDay) return 1;
  const from = Math.max(0, firstDay);
  return Math.max(0, todayIndex - from) / Math.max(1, lastDay + 1 - from);
}
