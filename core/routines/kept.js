// Kept is days done of days due. Both it and the streak are worked out from the days, never stored.
import { dateOfDay, dayNumber, weekdayOf } from '../dates.js';
import { memoizeLatest } from '../memoize.js';
import { byId, isMember } from '../roomState.js';
import { daysOf } from './days.js';
import { logsOf } from './log.js';
import { includes, runsOn, termsOn } from './schedule.js';

const WEEK_DAYS = 7;
const MISSES_TO_RISK = 2;

function lapse(count, days, lastDay) {
  count.due += days;
  count.dayStreak = 0;
  count.weekStreak = 0;
  count.lastMissedDay = lastDay;
}

/** Adds the days of one week to `count`, and returns how that week stands. */
function countWeek(count, days, monday, today) {
  const week = { done: 0, doneFreely: 0, share: 0, chances: 0, toCome: 0, hasMiss: false };
  for (let day = monday; day < monday + WEEK_DAYS; day += 1) {
    const { kind, entry, timesPerWeek } = days.at(day);
    if (kind === 'outside' || kind === 'off') continue;
    if (!entry.isDone && (kind !== 'on' || entry.mark === 'skipped')) continue;
    week.share += timesPerWeek ?? 0;
    if (entry.isDone) {
      count.kept += 1;
      count.due += 1;
      count.dayStreak += 1;
      count.missedInARow = 0;
      week.done += 1;
      if (timesPerWeek) week.doneFreely += 1;
    } else if (day >= today) {
      week[timesPerWeek ? 'chances' : 'toCome'] += 1;
    } else if (!timesPerWeek) {
      lapse(count, 1, day);
      count.missedInARow += 1;
      week.hasMiss = true;
    }
  }

  // Each day that could be used asks for a seventh of the week's number.
  const target = Math.round(week.share / WEEK_DAYS);
  const needed = Math.max(0, target - week.doneFreely);
  const short = needed - week.chances;
  if (short > 0) lapse(count, short, Math.min(monday + WEEK_DAYS, today) - 1);
  else if (week.done > 0 && needed + week.toCome === 0 && !week.hasMiss) count.weekStreak += 1;
  return { done: week.doneFreely, target, needed, daysLeft: week.chances };
}

function riskOf({ missedInARow }, week) {
  if (week) return week.needed > week.daysLeft ? 'weekLost' : null;
  return missedInARow >= MISSES_TO_RISK ? 'missedDays' : null;
}

function workOutLine(state, routine, userId, today, elseZone) {
  const days = daysOf(state, routine, userId, elseZone);
  const todayNumber = dayNumber(today);
  const count = { kept: 0, due: 0, dayStreak: 0, weekStreak: 0, missedInARow: 0 };
  // A device that is ahead of the others may have ticked tomorrow.
  const last = Math.min(days.last, todayNumber + 1);
  let thisWeek = null;
  for (let monday = days.first - weekdayOf(days.first) + 1; monday <= last; monday += WEEK_DAYS) {
    const week = countWeek(count, days, monday, todayNumber);
    if (monday <= todayNumber && todayNumber < monday + WEEK_DAYS) thisWeek = week;
  }

  const terms = termsOn(routine, state.room, today);
  const isRunning =
    isMember(state, userId) && includes(terms, userId) && runsOn(routine, state.room, today);
  const week = isRunning && terms.timesPerWeek ? thisWeek : null;
  return {
    id: userId,
    routineId: routine.id,
    today,
    kept: count.kept,
    due: count.due,
    streak: terms.timesPerWeek ? count.weekStreak : count.dayStreak,
    streakUnit: terms.timesPerWeek ? 'week' : 'day',
    missedInARow: count.missedInARow,
    lastMissed: count.lastMissedDay ? dateOfDay(count.lastMissedDay) : null,
    week,
    isRunning,
    risk: isRunning && days.at(todayNumber).kind !== 'away' ? riskOf(count, week) : null,
  };
}

const forRoutine = memoizeLatest();

/**
 * How one person has kept one routine, on the date that is `today` for them. A line keeps its
 * identity until something that it was made from changes, so a tick costs one line, not the room's.
 */
export function routineLine(state, routine, userId, today, elseZone) {
  const person = byId(state.people).get(userId);
  const inputs = [
    person,
    state.room.endDate,
    today,
    elseZone,
    ...logsOf(state, routine.id, userId),
  ];
  return forRoutine(routine, userId, inputs, () =>
    workOutLine(state, routine, userId, today, elseZone),
  );
}
