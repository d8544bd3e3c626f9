import { membersOf } from '../roomState.js';
import { isAwayOn } from './presence.js';
import { byDueDate, isDone } from './todoFacts.js';

const leastBy = (list, compare) =>
  list.reduce((least, item) => (compare(item, least) < 0 ? item : least));

/** The load that dealing `count` more can bring everyone up to, and how many are then left over. */
function evenLevel(hands, count) {
  let level = leastBy(hands, (a, b) => a.load - b.load).load;
  let spare = count;
  for (;;) {
    const step = hands.filter(({ load }) => load <= level).length;
    if (step > spare) return { level, leftOver: spare };
    spare -= step;
    level += 1;
  }
}

/**
 * Deals `items` (anything with an optional `dueDate`, saved or not) among the room's members, and
 * returns a member's id for each, in the same order. Open loads end as level as they can, each item
 * goes to whoever has the least due by then, and nobody gets one that is due while they are away.
 */
export function splitEvenly(state, items) {
  const hands = membersOf(state).map((member) => ({ member, load: 0, dueSoFar: 0 }));
  if (hands.length === 0) return items.map(() => null);

  const handOf = new Map(hands.map((hand) => [hand.member.id, hand]));
  const held = state.todos
    .filter((todo) => !isDone(todo) && handOf.has(todo.assigneeId))
    .map(({ dueDate, assigneeId }) => ({ dueDate, holder: handOf.get(assigneeId) }));
  for (const { holder } of held) holder.load += 1;

  const { level, leftOver } = evenLevel(hands, items.length);
  let spare = leftOver;
  const hasRoom = ({ load }) => load < level || (load === level && spare > 0);
  function takerOf(dueDate) {
    const present = hands.filter(({ member }) => !isAwayOn(member, dueDate ?? state.room.endDate));
    const able = present.length > 0 ? present : hands;
    const withRoom = able.filter(hasRoom);
    return withRoom.length > 0
      ? leastBy(withRoom, (a, b) => a.dueSoFar - b.dueSoFar || a.load - b.load)
      : leastBy(able, (a, b) => a.load - b.load);
  }

  const assigneeIds = new Array(items.length);
  const toDeal = items.map(({ dueDate }, index) => ({ dueDate, index }));
  for (const { dueDate, holder, index } of [...held, ...toDeal].sort(byDueDate)) {
    const hand = holder ?? takerOf(dueDate);
    hand.dueSoFar += 1;
    if (holder) continue;
    if (hand.load >= level) spare -= 1;
    hand.load += 1;
    assigneeIds[index] = hand.member.id;
  }
  return assigneeIds;
}

/** Who would get each of the room's unassigned open to-dos: [{ todo, to }], soonest due first. */
export function splitPreview(state) {
  const todos = state.todos.filter((todo) => !todo.assigneeId && !isDone(todo)).sort(byDueDate);
  return splitEvenly(state, todos).map((to, index) => ({ todo: todos[index], to }));
}

/** Whether a team that still has time has more unassigned work than one to-do each. */
export const isWorthSplitting = ({ members, unassigned, period }) =>
  period.phase !== 'ended' && members.length > 1 && unassigned.open > members.length;
