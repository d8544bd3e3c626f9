import { addDays } from '../dates.js';
import { estimateFinish } from './finishEstimate.js';

export const DAYS_NEEDED = 3;
export const DONE_NEEDED = 3;
// Older days weigh nothing, and a date further past the end than this says nothing.
const HORIZON_DAYS = 365;
const STALL = { idleDays: 21, missedTodos: 5 };

/** Three idle weeks are a stall only for a team whose pace should have filled them. */
function hasStalled(counts, pace) {
  const idleDays = counts.length - 1 - counts.findLastIndex((count) => count > 0);
  return idleDays >= STALL.idleDays && idleDays * pace >= STALL.missedTodos;
}

function countsByDay(doneDays, todayIndex) {
  const firstWorked = doneDays.reduce((first, day) => Math.min(first, day), 0);
  const firstDay = Math.max(firstWorked, todayIndex - HORIZON_DAYS);
  const counts = new Array(todayIndex - firstDay + 1).fill(0);
  for (const day of doneDays) if (day >= firstDay) counts[day - firstDay] += 1;
  return counts;
}

/**
 * When the room will finish. `kind` is one of:
 * empty, finished (on `finish`), tooEarly (to say), stalled (no date worth giving), or dated
 * (`finish` between `earliest` and `latest`; `latest` is null when it is out of sight).
 */
export function forecastOf({ doneDays, open }, period, settings) {
  const { days, daysLeft, startDate, todayIndex } = period;
  const pointAt = (day) => ({ day, date: addDays(startDate, day), daysLate: day - (days - 1) });

  if (open === 0 && doneDays.length === 0) return { kind: 'empty', paceNeeded: null };
  if (open === 0) {
    const lastDay = doneDays.reduce((last, day) => Math.max(last, day));
    return { kind: 'finished', paceNeeded: null, finish: pointAt(lastDay) };
  }

  const paceNeeded = daysLeft > 0 ? open / daysLeft : null;
  if (todayIndex < DAYS_NEEDED || doneDays.length < DONE_NEEDED) {
    return { kind: 'tooEarly', paceNeeded };
  }

  const counts = countsByDay(doneDays, todayIndex);
  const { pace, likely, earliest, latest } = estimateFinish(
    { counts, open, daysToEnd: daysLeft - 1, shareLeft: daysLeft / days },
    settings,
  );
  const inSight = (daysAhead) => daysAhead <= daysLeft + HORIZON_DAYS;
  if (!inSight(likely) || hasStalled(counts, pace)) return { kind: 'stalled', paceNeeded };
  return {
    kind: 'dated',
    paceNeeded,
    pace,
    finish: pointAt(todayIndex + Math.round(likely)),
    earliest: pointAt(todayIndex + Math.floor(earliest)),
    latest: inSight(latest) ? pointAt(todayIndex + Math.ceil(latest)) : null,
  };
}
