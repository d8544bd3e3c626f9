// Dates and times in zones other than this device's.
import { lightFormat } from 'date-fns/lightFormat';
import { DAY_MS, HOUR_MS } from './dates.js';

export const LONGEST_ZONE = 64;

const formats = new Map();

/** Null for a name that this engine does not know. */
function formatIn(timeZone) {
  // Names are matched without case, so this keeps the map as small as the list of zones.
  const name = timeZone.toLowerCase();
  if (formats.has(name)) return formats.get(name);
  try {
    const fields = {
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    };
    formats.set(name, new Intl.DateTimeFormat('en-US', { timeZone, ...fields }));
    return formats.get(name);
  } catch {
    return null;
  }
}

/** A zone's name as this engine spells it, or null. */
export const knownZone = (name) => formatIn(name)?.resolvedOptions().timeZone ?? null;

export const deviceTimeZone = () => new Intl.DateTimeFormat().resolvedOptions().timeZone;

/** The { date, time } in a zone at an instant; without a zone, on this device. */
export function clockIn(timeZone, instant) {
  const [format, moment] = [timeZone && formatIn(timeZone), new Date(instant)];
  const text = format ? format.format(moment) : lightFormat(moment, 'MM dd yyyy HH mm');
  const [month, day, year, hour, minute] = text.match(/\d+/g);
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

export const dateIn = (timeZone, instant) => clockIn(timeZone, instant).date;

const asIfUtc = ({ date, time }) => Date.parse(`${date}T${time}Z`);

/** When a zone's clocks read so, in milliseconds. A time that they repeat or skip takes the earlier offset. */
export function instantIn(timeZone, date, time) {
  const wanted = asIfUtc({ date, time });
  const readingAt = (instant) => asIfUtc(clockIn(timeZone, instant));
  const byOffsetAt = (instant) => wanted - (readingAt(instant) - instant);
  const early = byOffsetAt(wanted - DAY_MS);
  if (readingAt(early) === wanted) return early;
  const late = byOffsetAt(wanted + DAY_MS);
  return readingAt(late) === wanted ? late : early;
}

/** "New York", of America/New_York. */
export const placeOf = (timeZone) => timeZone.split('/').at(-1).replaceAll('_', ' ');

/** The earliest and the latest date that it is anywhere at an instant. */
export function datesOnEarth(instant) {
  const at = (hours) => new Date(Date.parse(instant) + hours * HOUR_MS).toISOString().slice(0, 10);
  return { earliest: at(-12), latest: at(14) };
}
