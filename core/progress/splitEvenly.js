import { daysBetween } from '../dates.js';
import { gather, leastBy } from '../lists.js';
import { membersOf } from '../roomState.js';
import { dueDayOf, soonestFirst } from './dueDay.js';
import { daysThere, isAwayOn } from './presence.js';
import { hoursOf } from './sizes.js';
import { byDueDate, isDone } from './todoFacts.js';

const later = (a, b) => (a > b ? a : b);

/** Largest first, each piece goes where it leaves the fewest hours a day. */
function levelHours(pieces, hands, from) {
  function give(piece, hand) {
    piece.hand = hand;
    hand.hours += piece.hours;
    hand.urgency += piece.hours / (daysBetween(from, piece.dueDate) + 1);
  }
  for (const piece of pieces) if (piece.hand) give(piece, piece.hand);
  for (const piece of pieces.filter(({ hand }) => !hand).sort((a, b) => b.hours - a.hours)) {
    const there = hands.filter(({ member }) => !isAwayOn(member, piece.dueDate));
    const perDay = ({ hours, days }) => (hours + piece.hours) / days;
    give(
      piece,
      leastBy(there.length > 0 ? there : hands, perDay, ({ urgency }) => urgency),
    );
    piece.kind = `${piece.hours} hours, open to ${there.length}`;
  }
}

/** Pieces of a kind can change places without changing a load, so that nobody gets all the early ones. */
function spreadDates(pieces) {
  const dealt = pieces.filter(({ kind }) => kind);
  const owed = new Map(
    [...gather(dealt, ({ kind }) => kind)].map(([kind, some]) => [
      kind,
      gather(some, ({ hand }) => hand),
    ]),
  );
  for (const piece of pieces) {
    const takers = owed.get(piece.kind);
    if (takers) {
      piece.hand = leastBy([...takers.keys()], ({ dueSoFar, days }) => dueSoFar / days);
      takers.get(piece.hand).pop();
      if (takers.get(piece.hand).length === 0) takers.delete(piece.hand);
    }
    piece.hand.dueSoFar += piece.hours;
  }
}

/**
 * Deals `items` (anything with an optional `dueDate`, `size` and `categoryId`, saved or not) among
 * the room's members, and returns a member's id for each, in the same order. It levels open hours
 * over the days that each is there, and nobody gets an item that is due while they are away.
 */
export function splitEvenly(state, items, today) {
  if (membersOf(state).length === 0) return items.map(() => null);
  const from = later(today, state.room.startDate);
  const hands = membersOf(state).map((member) => ({
    member,
    days: Math.max(1, daysThere(member, from, state.room.endDate)),
    hours: 0,
    urgency: 0,
    dueSoFar: 0,
  }));
  const handOf = new Map(hands.map((hand) => [hand.member.id, hand]));
  const pieceOf = (item, hand) => ({
    hand,
    hours: hoursOf(item),
    dueDate: later(from, dueDayOf(state, item)),
  });
  const held = state.todos
    .filter((todo) => !isDone(todo) && handOf.has(todo.assigneeId))
    .map((todo) => pieceOf(todo, handOf.get(todo.assigneeId)));
  const dealt = items.map((item) => pieceOf(item, null));
  const pieces = [...held, ...dealt].sort(byDueDate);

  levelHours(pieces, hands, from);
  spreadDates(pieces);
  return dealt.map(({ hand }) => hand.member.id);
}

/** Who would get each of the room's unassigned open to-dos: [{ todo, to }], soonest due first. */
export function splitPreview(state, today) {
  const free = state.todos.filter((todo) => !todo.assigneeId && !isDone(todo));
  const todos = soonestFirst(state, free);
  return splitEvenly(state, todos, today).map((to, index) => ({ todo: todos[index], to }));
}

/** Whether a team that still has time has more unassigned work than one to-do each. */
export const isWorthSplitting = ({ members, unassigned, period }) =>
  period.phase !== 'ended' && members.length > 1 && unassigned.open > members.length;
