// A status is nothing, onTrack, atRisk, behind or done. Before the start nobody is behind or at risk.
import { addDays } from '../dates.js';
import { sumOf } from '../lists.js';
import { daysThere } from './presence.js';
import { HOURS_A_DAY, totalHours } from './sizes.js';
import { figuresOf, SOON_DAYS } from './tally.js';
import { isDone } from './todoFacts.js';

// Shares such as 3 × ⅓ add up to just under a whole number.
const ROUNDING_SLACK = 1e-9;
const wholePart = (value) => Math.max(0, Math.floor(value + ROUNDING_SLACK));
const shortfallOf = ({ expected, done }) => wholePart(expected - done);

/** A routine that is running is something still to do, whatever the to-dos say. */
function withStatus(tally, behindBy, isAtRisk, routines) {
  const { total, done, expected } = tally;
  const status =
    (done === total && !routines?.running && (total === 0 ? 'nothing' : 'done')) ||
    (behindBy > 0 && 'behind') ||
    (isAtRisk ? 'atRisk' : 'onTrack');
  const aheadBy = behindBy > 0 ? 0 : wholePart(done - expected);
  return { ...figuresOf(tally), behindBy, aheadBy, status };
}

const behindByOf = (tally, { phase }, shortfall = shortfallOf(tally)) =>
  phase === 'before' ? 0 : Math.max(tally.overdue, shortfall);

/** The first day, up to three from now, by which more chosen hours are due than a member has time for. */
function overloadOf(member, work, { today, todayIndex }) {
  const sized = work.filter(({ todo }) => todo.size && !isDone(todo));
  for (let ahead = 0; ahead <= SOON_DAYS; ahead += 1) {
    const riskDate = addDays(today, ahead);
    const due = sized.filter(({ dueDay }) => dueDay <= todayIndex + ahead);
    const riskHours = totalHours(due.map(({ todo }) => todo));
    if (riskHours > HOURS_A_DAY * daysThere(member, today, riskDate)) {
      return { risk: 'overloaded', riskHours, riskDate };
    }
  }
  return null;
}

function riskOf(member, tally, work, period) {
  const hasNotBegun = tally.done === 0 && tally.started === 0;
  if (hasNotBegun && tally.runningOut > 0) return { risk: 'notStarted' };
  return overloadOf(member, work, period) ?? (member.routines.atRisk && { risk: 'routine' });
}

/** For a category, or someone who has left. */
export const standingOf = (tally, period) => withStatus(tally, behindByOf(tally, period), false);

export function memberStanding(member, tally, work, period) {
  const behindBy = behindByOf(tally, period);
  const canBeAtRisk = behindBy === 0 && period.phase !== 'before';
  const risk = canBeAtRisk ? riskOf(member, tally, work, period) : null;
  return { ...withStatus(tally, behindBy, Boolean(risk), member.routines), risk: null, ...risk };
}

/** Ticking takes a to-do out of Unassigned, so its undated work is judged by the room as a whole. */
export function unassignedStanding(tally, whole, period) {
  const shortfall = Math.min(Math.ceil(tally.expected), shortfallOf(whole));
  return withStatus(tally, behindByOf(tally, period, shortfall), false);
}

/** The worst of the room's lines. */
export function teamStanding(whole, lines, routines) {
  const behindBy = sumOf(lines, (line) => line.behindBy);
  const isAtRisk = lines.some(({ status }) => status === 'atRisk');
  return withStatus(whole, behindBy, isAtRisk, routines);
}
