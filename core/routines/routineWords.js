import { shortDate, weekdayName, WEEKDAYS } from '../dates.js';
import { membersOf, nameOf } from '../roomState.js';
import { factsLine, plural } from '../text.js';
import { includes, lastDayOf, phaseOf } from './schedule.js';

const NAMED_DAYS = {
  1234567: 'Every day',
  12345: 'Weekdays',
  67: 'Weekends',
  1: 'Mondays',
  2: 'Tuesdays',
  3: 'Wednesdays',
  4: 'Thursdays',
  5: 'Fridays',
  6: 'Saturdays',
  7: 'Sundays',
};
const NAMED_TIMES = { 1: 'Once', 2: 'Twice' };

/** "Weekdays", "Mon, Wed, Fri" or "3 times a week". */
export function scheduleLabel({ weekdays, timesPerWeek }) {
  if (timesPerWeek) return `${NAMED_TIMES[timesPerWeek] ?? `${timesPerWeek} times`} a week`;
  return NAMED_DAYS[weekdays.join('')] ?? weekdays.map((day) => WEEKDAYS[day - 1]).join(', ');
}

/** "12 of 14 kept". */
export const keptLabel = ({ kept, due }) =>
  due > 0 ? `${kept} of ${due} kept` : 'Nothing due yet';

export const routinesLabel = (totals) => `Routines: ${keptLabel(totals)}`;

/** "5 in a row" or "3 weeks in a row", or null until there are two. */
export const streakLabel = ({ streak, streakUnit }) =>
  streak > 1 ? `${streak} ${streakUnit === 'week' ? 'weeks ' : ''}in a row` : null;

/** "2 of 3 this week", for a line of an n-times routine whose week asks for any. */
export const weekLabel = ({ week }) =>
  week?.target > 0 ? `${week.done} of ${week.target} this week` : null;

/** Why a routine puts someone at risk, from a line with the routine's `title`. */
export function routineRiskReason({ title, risk, missedInARow, week }) {
  if (risk === 'missedDays') return `“${title}” was missed ${missedInARow} times in a row.`;
  const left = week.daysLeft > 0 ? `only ${plural(week.daysLeft, 'day')}` : 'no day';
  return `“${title}” needs ${week.needed} more this week, with ${left} left.`;
}

const DAY_STATES = {
  done: 'Done',
  skipped: 'Skipped',
  missed: 'Missed',
  open: 'Not yet',
  upcoming: 'Still to come',
  away: 'Away',
  off: 'Not due',
  free: 'Not done',
};

/** For what describeDay gives. */
export const dayStateLabel = ({ state, isFilledIn }) =>
  isFilledIn ? 'Done, filled in later' : DAY_STATES[state];

export const dayLabel = (date, today) =>
  date === today ? 'Today' : `${weekdayName(date)} ${shortDate(date, today)}`;

/** A cell of the grid, for a screen reader: "Mon 1 Mar, Done, with a photo". */
export function spokenDay(day, today) {
  const extras = [day.hasNote && 'with a note', day.hasPhoto && 'with a photo'];
  return [dayLabel(day.date, today), dayStateLabel(day), ...extras].filter(Boolean).join(', ');
}

/** "Starts 8 Mar" or "Ended", and null while it runs. */
function phaseLabel(routine, room, today) {
  const labels = { before: `Starts ${shortDate(routine.startDate, today)}`, ended: 'Ended' };
  return labels[phaseOf(routine, room, today)] ?? null;
}

/** "Weekdays · Everyone · 1 Mar to 23 May · With a photo". */
export function termsLabel(routine, state, today) {
  const names = membersOf(state).flatMap((each) =>
    includes(routine, each.id) ? each.displayName : [],
  );
  const dates = [routine.startDate, lastDayOf(routine, state.room)];
  return factsLine(
    scheduleLabel(routine),
    routine.memberIds ? names.join(', ') : 'Everyone',
    dates[0] <= dates[1] && dates.map((date) => shortDate(date, today)).join(' to '),
    routine.wantsPhoto && 'With a photo',
  );
}

/** The line under a routine's title, from what routineOn gives. It leads with kept. */
export function factsOfDay({ routine, line, date, state, isTheirs, hasPhoto }, room) {
  const today = {
    done: routine.wantsPhoto && !hasPhoto && 'Add a photo',
    skipped: 'Skipped today',
    away: 'You are away',
  };
  return factsLine(
    line.due > 0 && keptLabel(line),
    phaseLabel(routine, room, date) ?? (!isTheirs && 'For others'),
    today[state] || weekLabel(line) || scheduleLabel(routine),
  );
}

/** What stands beside one person's kept. */
export const factsOfLine = (routine, line, room) =>
  factsLine(
    phaseLabel(routine, room, line.today),
    weekLabel(line) ?? scheduleLabel(routine),
    line.isRunning && streakLabel(line),
  );

/** For one of a room's `progress.routines`. */
export function factsOfTeam({ routine, people, ...totals }, room, today) {
  const atRisk = people.filter(({ risk }) => risk).length;
  return factsLine(
    keptLabel(totals),
    phaseLabel(routine, room, today) ?? scheduleLabel(routine),
    atRisk > 0 && `${atRisk} at risk`,
  );
}

/** What follows the first name in the feed: "and 2 others did “Words”". */
export function deedOfDay(state, { title }, otherIds) {
  const others = otherIds.length === 1 ? nameOf(state, otherIds[0]) : `${otherIds.length} others`;
  return `${otherIds.length > 0 ? `and ${others} ` : ''}did “${title}”`;
}
