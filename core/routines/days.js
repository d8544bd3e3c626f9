// One person's days of one routine. Days are numbers here, as a year of a full room has 36,500.
import { dayNumber, daysBetween, weekdayOf } from '../dates.js';
import { FILL_IN_DAYS } from '../limits.js';
import { memoizeByObject } from '../memoize.js';
import { byId } from '../roomState.js';
import { dateFor, staysOf } from './attendance.js';
import { entryAt, logsOf, NO_ENTRY } from './log.js';
import { allTerms, includes } from './schedule.js';

const numberOr = (date, otherwise) => (date ? dayNumber(date) : otherwise);
const numbered = (spans) =>
  spans.map(([first, last]) => [dayNumber(first), numberOr(last, Infinity)]);
const isWithin = (spans, day) => spans.some(([first, last]) => first <= day && day <= last);

const knownSpans = memoizeByObject(() => new Map());

/** Nobody is asked for a day from before the routine was made, or on which they were not there. */
function spansOf(person, routine, elseZone) {
  if (!person) return { stays: [], aways: [], madeDay: Infinity };
  const known = knownSpans(person);
  const key = `${routine.createdAt} ${elseZone}`;
  if (!known.has(key)) {
    known.set(key, {
      stays: numbered(staysOf(person, elseZone)),
      aways: numbered(person.awaySpans ?? []),
      madeDay: dayNumber(dateFor(person, routine.createdAt, elseZone)),
    });
  }
  return known.get(key);
}

/**
 * { first, last, at(day) }. Nothing counts outside first to last. `at` gives the day's `entry`,
 * its `timesPerWeek` if it lies in such a week, and its `kind`:
 * - outside: the routine did not run, or not for them;
 * - off: not one of its weekdays;
 * - absent, away: it asks nothing, but counts if done;
 * - on: it counts.
 */
export function daysOf(state, routine, userId, elseZone) {
  const { stays, aways, madeDay } = spansOf(byId(state.people).get(userId), routine, elseZone);
  const start = dayNumber(routine.startDate);
  const logs = logsOf(state, routine.id, userId).map((log) => [dayNumber(log.from), log]);
  const terms = allTerms(routine, state.room).map((each) => ({
    ...each,
    until: numberOr(each.until, Infinity),
    lastDay: includes(each, userId) ? dayNumber(each.lastDay) : -Infinity,
  }));

  function kindOf(day, { lastDay, weekdays }) {
    if (day < start || day > lastDay) return 'outside';
    if (weekdays && !weekdays.includes(weekdayOf(day))) return 'off';
    if (day < madeDay || !isWithin(stays, day)) return 'absent';
    return isWithin(aways, day) ? 'away' : 'on';
  }

  function at(day) {
    const held = terms.find(({ until }) => day <= until);
    const found = logs.find(([from, { days }]) => from <= day && day < from + days.length);
    const entry = found ? entryAt(found[1], day - found[0]) : NO_ENTRY;
    return { kind: kindOf(day, held), entry, timesPerWeek: held.timesPerWeek };
  }

  return {
    first: Math.max(start, Math.min(madeDay, ...logs.map(([from]) => from))),
    last: Math.max(...terms.map(({ until, lastDay }) => Math.min(until, lastDay))),
    at,
  };
}

function stateOf({ kind, entry, timesPerWeek }, daysAgo) {
  if (entry.isDone) return 'done';
  if (entry.mark === 'skipped') return 'skipped';
  if (kind !== 'on') return kind === 'away' ? 'away' : 'off';
  if (daysAgo > 0) return timesPerWeek ? 'free' : 'missed';
  return daysAgo === 0 ? 'open' : 'upcoming';
}

/**
 * A day as people see it, from what daysOf gave. Its `state` is done, skipped, missed, open (today),
 * upcoming, away, off, or free: an unused day of an n-times week. `today` is that person's.
 */
export function describeDay(days, date, today) {
  const day = days.at(dayNumber(date));
  const { mark, hasNote, hasPhoto } = day.entry;
  return {
    date,
    state: stateOf(day, dayNumber(today) - dayNumber(date)),
    isFilledIn: mark === 'filledIn',
    isTheirs: day.kind !== 'outside',
    isScheduled: day.kind !== 'outside' && day.kind !== 'off',
    hasNote,
    hasPhoto,
  };
}

/** Whether the app lets its owner change a day that describeDay gave. */
export function isChangeable({ date, state, isTheirs, isScheduled }, today) {
  const isInReach = date <= today && daysBetween(date, today) <= FILL_IN_DAYS;
  return isInReach && (isScheduled || (isTheirs && state === 'done'));
}
