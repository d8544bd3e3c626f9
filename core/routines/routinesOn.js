import { daysOf, describeDay } from './days.js';
import { routineLine } from './kept.js';

/**
 * One routine on the day that is `today` for a person: { routine, line, isNeeded } and all that
 * describeDay says. `isNeeded` is false where an n-times week can be met without today.
 */
export function routineOn(state, routine, userId, today, elseZone) {
  const day = describeDay(daysOf(state, routine, userId, elseZone), today, today);
  const line = routineLine(state, routine, userId, today, elseZone);
  const isNeeded = day.state === 'open' && (!line.week || line.week.needed >= line.week.daysLeft);
  return { ...day, routine, line, isNeeded };
}

// A week too short to ask for any day still offers one, so that a new routine shows at once.
const isAsked = ({ state, line: { week } }) =>
  state === 'open' && (!week || week.needed > 0 || week.done === 0);

/** A person's routines for a day: those that it asks for, and those done or skipped on it. */
export function routinesOn(state, userId, today, elseZone) {
  return state.routines
    .map((routine) => routineOn(state, routine, userId, today, elseZone))
    .filter((day) => day.isTheirs && (isAsked(day) || ['done', 'skipped'].includes(day.state)));
}
