// Dates in zones other than this device's.
import { dateOf, HOUR_MS } from './dates.js';

export const LONGEST_ZONE = 64;

const formats = new Map();

/** Null for a name that this engine does not know. */
function formatIn(timeZone) {
  // Names are matched without case, so this keeps the map as small as the list of zones.
  const name = timeZone.toLowerCase();
  if (formats.has(name)) return formats.get(name);
  try {
    const fields = { year: 'numeric', month: '2-digit', day: '2-digit' };
    formats.set(name, new Intl.DateTimeFormat('en-US', { timeZone, ...fields }));
    return formats.get(name);
  } catch {
    return null;
  }
}

/** A zone's name as this engine spells it, or null. */
export const knownZone = (name) => formatIn(name)?.resolvedOptions().timeZone ?? null;

export const deviceTimeZone = () => new Intl.DateTimeFormat().resolvedOptions().timeZone;

/** The date in a zone at an instant; without a zone, on this device. */
export function dateIn(timeZone, instant) {
  const format = timeZone && formatIn(timeZone);
  if (!format) return dateOf(instant);
  const [month, day, year] = format.format(new Date(instant)).match(/\d+/g);
  return `${year}-${month}-${day}`;
}

/** The earliest and the latest date that it is anywhere at an instant. */
export function datesOnEarth(instant) {
  const at = (hours) => new Date(Date.parse(instant) + hours * HOUR_MS).toISOString().slice(0, 10);
  return { earliest: at(-12), latest: at(14) };
}
