// What routines add to a room's progress. Each person's days end at their own midnight.
import { addDays } from '../dates.js';
import { sumOf } from '../lists.js';
import { memoizeLatest } from '../memoize.js';
import { percentOf } from '../progress/percent.js';
import { byId, membersOf } from '../roomState.js';
import { dateFor, todayFor } from './attendance.js';
import { routineLine } from './kept.js';
import { keeperIds } from './log.js';
import { routinesOn } from './routinesOn.js';
import { allTerms, includes, phaseOf } from './schedule.js';

// Whoever asks the server may name any day as today, and each day until then takes time to count.
const MOST_DAYS_AHEAD = 366;

function totalsOf(lines) {
  const [kept, due] = [sumOf(lines, (line) => line.kept), sumOf(lines, (line) => line.due)];
  return { kept, due, percent: percentOf(kept, due) };
}

/** Whether a room stands by its routines alone. */
export const hasOnlyRoutines = ({ team, routines }) => team.total === 0 && routines.length > 0;

function routineFigures(state, routine, todays, period) {
  const terms = allTerms(routine, state.room);
  const members = membersOf(state).filter(({ id }) => terms.some((each) => includes(each, id)));
  const memberIds = members.map(({ id }) => id);
  const people = [...new Set([...memberIds, ...keeperIds(state, routine.id)])]
    .map((id) => routineLine(state, routine, id, todays.get(id) ?? period.today, period.timeZone))
    .filter(({ id, due }) => due > 0 || (memberIds.includes(id) && includes(routine, id)));
  const phase = phaseOf(routine, state.room, period.today);
  return { id: routine.id, routine, phase, people, ...totalsOf(people) };
}

function workOutMember(state, member, lines, today, timeZone) {
  const running = lines.filter(({ isRunning }) => isRunning);
  const days = routinesOn(state, member.id, today, timeZone);
  const missed = running.filter(({ lastMissed }) => lastMissed);
  const activeOn = missed.length > 0 && dateFor(member, member.lastActiveAt, timeZone);
  const atRisk = running.find(({ risk }) => risk);
  return {
    lines,
    ...totalsOf(lines),
    running: running.length,
    atRisk: atRisk ? { ...atRisk, title: byId(state.routines).get(atRisk.routineId).title } : null,
    // A day has fallen due since they were last here.
    isAwaited: missed.some(({ lastMissed }) => lastMissed >= activeOn),
    isDoneToday: days.some((day) => day.state === 'done') && !days.some((day) => day.isNeeded),
  };
}

const forMember = memoizeLatest();

// The same object while their lines are, so that one person's tick redraws one person.
function memberFigures(state, member, routines, today, { timeZone }) {
  const lines = routines.flatMap(({ people }) => people.filter(({ id }) => id === member.id));
  return forMember(member, null, lines, () => workOutMember(state, member, lines, today, timeZone));
}

/** `routines`, each with a line for each of its `people`; `byMember`, a Map; and the totals. */
export function routineProgress(state, now, { today, timeZone }) {
  const furthest = addDays(new Date(now).toISOString().slice(0, 10), MOST_DAYS_AHEAD);
  const period = { timeZone, today: today < furthest ? today : furthest };
  const people = state.routines.length > 0 ? state.people : [];
  const todays = new Map(people.map((person) => [person.id, todayFor(person, now, period.today)]));
  const routines = state.routines.map((routine) => routineFigures(state, routine, todays, period));
  const byMember = new Map(
    membersOf(state).map((member) => [
      member.id,
      memberFigures(state, member, routines, todays.get(member.id), period),
    ]),
  );
  const running = routines.filter(({ phase }) => phase === 'running').length;
  return { routines, byMember, totals: { ...totalsOf(routines), running } };
}
