import { WEEKDAYS } from '../dates.js';
import { plural } from '../text.js';

const NAMED_DAYS = { 1234567: 'Every day', 12345: 'Weekdays', 67: 'Weekends' };
const NAMED_TIMES = { 1: 'Once', 2: 'Twice' };

/** "Weekdays", "Mon, Wed, Fri" or "3 times a week". */
export function scheduleLabel({ weekdays, timesPerWeek }) {
  if (timesPerWeek) return `${NAMED_TIMES[timesPerWeek] ?? `${timesPerWeek} times`} a week`;
  return NAMED_DAYS[weekdays.join('')] ?? weekdays.map((day) => WEEKDAYS[day - 1]).join(', ');
}

/** "12 of 14 kept". */
export const keptLabel = ({ kept, due }) =>
  due > 0 ? `${kept} of ${due} kept` : 'Nothing due yet';

/** "5-day streak", or null until there are two in a row. */
export const streakLabel = ({ streak, streakUnit }) =>
  streak > 1 ? `${streak}-${streakUnit} streak` : null;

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
