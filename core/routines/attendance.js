// When a person was in the room, away, and in which time zone. What is over is kept as spans, so
// that coming back, joining again or travelling never changes a past day.
import { addDays } from '../dates.js';
import { dateIn } from '../timeZones.js';

const NEVER_ABSENT = { timeZone: null, earlierZones: [], earlierStays: [], awaySpans: [] };

/** The date of an instant where the person then was. `elseZone` serves until a device has said. */
export function dateFor(person, instant, elseZone) {
  const earlier = person.earlierZones?.find(([until]) => instant < until);
  return dateIn(earlier?.[1] ?? person.timeZone ?? elseZone, instant);
}

/** Their date now. Until one of their devices has named its zone, it is `elseToday`. */
export const todayFor = (person, now, elseToday) =>
  person.timeZone ? dateIn(person.timeZone, now) : elseToday;

/** [first day, last day or null] of each time in the room. The day of leaving asks nothing. */
export function staysOf(person, elseZone) {
  const lastDay = person.leftAt ? addDays(dateFor(person, person.leftAt, elseZone), -1) : null;
  return [...(person.earlierStays ?? []), [dateFor(person, person.joinedAt, elseZone), lastDay]];
}

/** What someone who joins brings along from their earlier times in the room, if any. */
export function attendanceOnJoining(person) {
  if (!person) return NEVER_ABSENT;
  const { timeZone, earlierZones, awaySpans } = { ...NEVER_ABSENT, ...person };
  const earlierStays = staysOf(person, 'UTC').filter(([first, last]) => first <= last);
  return { timeZone, earlierZones, earlierStays, awaySpans };
}

/** Away from `today` to `awayUntil`, or with null, back from `today`. */
export function withAway(person, awayUntil, today) {
  const yesterday = addDays(today, -1);
  const awaySpans = (person.awaySpans ?? [])
    .filter(([first]) => first < today)
    .map(([first, last]) => [first, last < today ? last : yesterday]);
  if (awayUntil && awayUntil >= today) {
    const first = awaySpans.at(-1)?.[1] === yesterday ? awaySpans.pop()[0] : today;
    awaySpans.push([first, awayUntil]);
  }
  return { ...person, awayUntil, awaySpans };
}

/** An earlier zone is remembered only while it gives the date of a joining or of a new routine. */
export function inTimeZone(person, timeZone, { routines }, now) {
  if (!timeZone || timeZone === person.timeZone) return person;
  const spans = person.timeZone ? [...person.earlierZones, [now, person.timeZone]] : [];
  const instants = [person.joinedAt, ...routines.map(({ createdAt }) => createdAt)];
  const used = instants.map((instant) => spans.find(([until]) => instant < until));
  return { ...person, timeZone, earlierZones: spans.filter((span) => used.includes(span)) };
}
