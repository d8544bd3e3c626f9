import { countAsSeen } from '../copies.js';
import { gather } from '../lists.js';
import { dueDayOf } from '../progress/dueDay.js';
import { isAwayOn } from '../progress/presence.js';
import { isDone } from '../progress/todoFacts.js';
import { byId } from '../roomState.js';
import { plural } from '../text.js';

/** Who held a to-do until they left, while nobody has touched it since. */
export const leaverOf = (state, todo) =>
  todo.assigneeId ? undefined : state.people.find(({ leftAt }) => leftAt === todo.updatedAt);

/** A deadline's date, or with null the room's end. */
export const limitDate = (state, categoryId) =>
  categoryId ? byId(state.categories).get(categoryId)?.dueDate : state.room.endDate;

const todosAre = (todos) =>
  countAsSeen(todos) === 1 ? '1 to-do is' : `${countAsSeen(todos)} to-dos are`;

function firstPersonWith(todos, personOf) {
  const found = [...gather(todos, personOf)].find(([person]) => person);
  return found && { person: found[0], todos: found[1] };
}

function leftBehind(state, open) {
  const first = firstPersonWith(open, (todo) => leaverOf(state, todo));
  return first && `${first.person.displayName} left ${plural(first.todos.length, 'to-do')} open`;
}

function dueWhileAway(state, open, today) {
  const awayHolder = (todo) => {
    const holder = !todo.groupId && byId(state.people).get(todo.assigneeId);
    return holder && isAwayOn(holder, today) && isAwayOn(holder, dueDayOf(state, todo)) && holder;
  };
  const first = firstPersonWith(open, awayHolder);
  return first && `${todosAre(first.todos)} due while ${first.person.displayName} is away`;
}

function datedTooLate(state, open) {
  const late = open.filter((todo) => todo.dueDate > dueDayOf(state, todo));
  return late.length > 0 && `${todosAre(late)} dated after a deadline or the end`;
}

/** Why a re-plan would help, in a few words, or null. */
export function replanReason(state, { team, period }) {
  if (period.phase === 'ended') return null;
  const open = state.todos.filter((todo) => !isDone(todo));
  return (
    leftBehind(state, open) ||
    dueWhileAway(state, open, period.today) ||
    (period.phase !== 'before' && team.overdue > 0 && 'New dates for what is overdue') ||
    datedTooLate(state, open) ||
    (team.status === 'behind' && 'Dates and a fair share for what is left') ||
    null
  );
}
