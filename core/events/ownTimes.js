// An event's date and times are those of its maker's zone. Without a zone they read alike everywhere.
import { addDays, clockLabel, weekdayName } from '../dates.js';
import { gather } from '../lists.js';
import { memoizeByObject } from '../memoize.js';
import { clockIn, instantIn, placeOf } from '../timeZones.js';

function workOutTimes({ date, startTime, endTime = startTime, timeZone }) {
  if (!startTime) return { date, startTime: null, endTime: null, startsAt: null };
  const startsAt = instantIn(timeZone, date, startTime);
  if (!timeZone) return { date, startTime, endTime, startsAt };
  const start = clockIn(null, startsAt);
  const end = clockIn(null, instantIn(timeZone, date, endTime));
  return { date: start.date, startTime: start.time, endTime: end.time, startsAt };
}

// Asking for a zone's offset is slow. The device's own may change while the app runs.
const knownTimes = memoizeByObject(() => new Map());

/** { date, startTime, endTime } on this device's clock, and the instant it `startsAt`, or null. */
export function ownTimes(event) {
  const [known, offset] = [knownTimes(event), new Date(event.date).getTimezoneOffset()];
  if (!known.has(offset)) known.set(offset, workOutTimes(event));
  return known.get(offset);
}

export const span = ({ startTime, endTime }) => `${clockLabel(startTime)}–${clockLabel(endTime)}`;

/** "11:00–12:00 your time", or null where this device's clock reads as the event does. */
export function ownTimeLabel(event) {
  const own = ownTimes(event);
  if (!own.startTime || (own.date === event.date && span(own) === span(event))) return null;
  return `${own.date === event.date ? '' : `${weekdayName(own.date)} `}${span(own)} your time`;
}

/** "All day", "19:00–20:00", or "19:00–20:00 in Seoul · 11:00–12:00 your time". */
export function timeLabel(event) {
  if (event.allDay) return 'All day';
  const own = ownTimeLabel(event);
  if (!own) return span(event);
  const day = ownTimes(event).date === event.date ? '' : `${weekdayName(event.date)} `;
  return `${day}${span(event)} in ${placeOf(event.timeZone)} · ${own}`;
}

/** From each date on this device to its [{ event, own }]: all-day ones first, then by their start. */
export function eventsByDate(events) {
  const placed = events
    .map((event) => ({ event, own: ownTimes(event) }))
    .sort((a, b) => a.own.startsAt - b.own.startsAt);
  return Object.fromEntries(gather(placed, ({ own }) => own.date));
}

// Zones lie up to 26 hours apart.
const NEAR_DAYS = 2;

/** One date of the above, without reading every event's zone. */
export function eventsOn(events, date) {
  const [first, last] = [addDays(date, -NEAR_DAYS), addDays(date, NEAR_DAYS)];
  return (
    eventsByDate(events.filter((event) => first <= event.date && event.date <= last))[date] ?? []
  );
}
