import { membersOf, sortCategories } from '../roomState.js';
import { forecastOf } from './forecast.js';
import { dayNumbering, periodOf, shareGoneSince } from './period.js';
import { presenceOf } from './presence.js';
import { addToTally, emptyTally, standingOf } from './tally.js';
import { isDone, isOverdue } from './todoFacts.js';

const talliesFor = (records) => new Map(records.map(({ id }) => [id, emptyTally()]));

function expectedOf(todo, period, dayOf) {
  if (todo.dueDate) return Number(todo.dueDate < period.today);
  return shareGoneSince(dayOf(todo.assignedAt ?? todo.createdAt), period);
}

/** Every figure of a room at `now`, from one pass over its to-dos. */
export function roomProgress(state, now) {
  const period = periodOf(state.room, now);
  const dayOf = dayNumbering(period);
  const members = membersOf(state);
  const byMember = talliesFor(members);
  const byCategory = talliesFor(state.categories);
  const unassigned = emptyTally();
  const whole = emptyTally();
  const doneDays = [];

  for (const todo of state.todos) {
    const done = isDone(todo);
    // A teammate's clock may run ahead of this device's.
    if (done) doneDays.push(Math.min(dayOf(todo.doneAt), period.todayIndex));
    const part = {
      total: 1,
      done: Number(done),
      overdue: Number(isOverdue(todo, period.today)),
      doneThisWeek: Number(done && doneDays.at(-1) >= period.mondayIndex),
      needsHelp: Number(!done && Boolean(todo.needsHelp)),
      expected: expectedOf(todo, period, dayOf),
    };
    addToTally(whole, part);
    addToTally(byMember.get(todo.assigneeId) ?? unassigned, part);
    if (byCategory.has(todo.categoryId)) addToTally(byCategory.get(todo.categoryId), part);
  }

  const team = standingOf(whole, period);
  return {
    period,
    team,
    members: members.map((member) => {
      const standing = standingOf(byMember.get(member.id), period);
      return { ...member, ...standing, ...presenceOf(member, standing.open, period, now) };
    }),
    unassigned: standingOf(unassigned, period),
    categories: sortCategories(state.categories)
      .map((category) => ({ ...category, ...standingOf(byCategory.get(category.id), period) }))
      .filter(({ total }) => total > 0),
    forecast: forecastOf({ doneDays, open: team.open }, period),
  };
}
