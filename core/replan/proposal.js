import { addDays, daysBetween } from '../dates.js';
import { gather } from '../lists.js';
import { byId } from '../roomState.js';
import { handOver } from './handOvers.js';
import { plannedDays, soonestDays } from './newDates.js';
import { leaverOf } from './offer.js';
import { firstPlanDay, handsOf, inOrder, piecesOf, setLatestDays } from './pieces.js';

const limitOf = ({ deadline, end }) => Math.min(deadline, end);

/** Undated work is expected evenly, so whoever is short of that stays behind until it has dates. */
function withDatesForUndated(pieces, { members, unassigned }) {
  const isShort = (id) => {
    const line = byId(members).get(id) ?? unassigned;
    return line.behindBy > line.overdue;
  };
  const holderIds = ({ todo, hands }) =>
    todo.groupId ? hands.map(({ id }) => id) : [todo.assigneeId];
  const undated = pieces.filter(
    (piece) => piece.own === Infinity && piece.due >= 0 && holderIds(piece).some(isShort),
  );
  const runs = gather(undated, ({ todo, due }) => `${todo.groupId ? '' : todo.assigneeId} ${due}`);
  for (const run of runs.values()) {
    run.forEach((piece, index) => {
      piece.due = Math.ceil(((piece.due + 1) * (index + 1)) / run.length) - 1;
      piece.own = piece.due;
    });
  }
  return pieces.sort(inOrder);
}

/** The dates under a limit that has moved are spread over the time that there now is. */
function wishOf(piece, moved, start) {
  const { todo, own, due, deadline, end } = piece;
  const isUnder = moved?.categoryId ? todo.categoryId === moved.categoryId : deadline >= end;
  if (!moved || !isUnder || !todo.dueDate || due < 0) return due;
  const before = daysBetween(start, moved.from);
  const limitBefore = moved.categoryId ? Math.min(before, end) : before;
  if (own > limitBefore) return due;
  return Math.ceil(((own + 1) * (limitOf(piece) + 1)) / (limitBefore + 1)) - 1;
}

/** Moves each limit that `needsMoving` to the last of the `days` of the pieces under it. */
function moveLimits(pieces, days, needsMoving) {
  const deadlines = new Map();
  let end = -Infinity;
  pieces.forEach(({ todo: { categoryId }, deadline }, index) => {
    deadlines.set(categoryId, Math.max(deadlines.get(categoryId) ?? deadline, days[index]));
    end = Math.max(end, days[index]);
  });
  for (const piece of pieces) {
    if (needsMoving(piece.deadline)) piece.deadline = deadlines.get(piece.todo.categoryId);
    if (needsMoving(piece.end)) piece.end = Math.max(piece.end, end);
  }
}

function limitLines(state, pieces, dateOf) {
  const deadlines = new Map(pieces.map(({ todo, deadline }) => [todo.categoryId, deadline]));
  const lines = state.categories
    .filter(({ id, dueDate }) => dueDate && deadlines.has(id))
    .map(({ id, dueDate }) => ({ categoryId: id, from: dueDate, to: dateOf(deadlines.get(id)) }));
  if (pieces.length > 0) {
    lines.push({ categoryId: null, from: state.room.endDate, to: dateOf(pieces[0].end) });
  }
  return lines.filter(({ from, to }) => from !== to);
}

function moveOf(state, piece, day, dateOf) {
  const { todo, hands, own, due } = piece;
  const fromDate = todo.dueDate ?? null;
  // Under a limit that has passed, no date of its own would count.
  const getsDate = limitOf(piece) >= 0 && (own !== Infinity || due < 0);
  // Work that the team left open to anyone takes someone's time in the plan, and stays open.
  const isDealt = !todo.groupId && (todo.assigneeId || due < 0 || leaverOf(state, todo));
  const to = isDealt ? hands[0].id : todo.assigneeId;
  const toDate = getsDate ? dateOf(day) : fromDate;
  const isSame = to === todo.assigneeId && toDate === fromDate;
  return isSame ? [] : { id: todo.id, from: todo.assigneeId, to, fromDate, toDate };
}

function dealtPieces(state, progress, hands, prepare) {
  const pieces = prepare(piecesOf(state, hands, progress.period));
  setLatestDays(pieces);
  handOver(pieces, hands);
  return pieces;
}

/**
 * The body of a 'room.replan' write: `moves` of to-dos, soonest first, and `limits`. A deadline or
 * the end is among the limits only with `movesLimits`, and only if the work cannot meet it.
 * `moved` is { categoryId, from } for a deadline, or with null the end, that has just been moved.
 * `withoutId` is a member who is not counted on: the others get their to-dos.
 */
export function proposePlan(state, progress, { moved, movesLimits, withoutId } = {}) {
  const start = firstPlanDay(state.room, progress.period.today);
  const dateOf = (day) => addDays(start, day);
  const hands = handsOf(state, progress.period.today)
    .filter(({ id }) => id !== withoutId)
    .map((hand) => ({ ...hand, isQuiet: byId(progress.members).get(hand.id).quiet }));

  let pieces = dealtPieces(state, progress, hands, (all) => withDatesForUndated(all, progress));
  const gainedDates = pieces.some(({ todo, own }) => !todo.dueDate && own !== Infinity);
  // A date that nobody asked for must not be what keeps the work from fitting.
  if (gainedDates && soonestDays(pieces).some((day, index) => day > pieces[index].latest)) {
    pieces = dealtPieces(state, progress, hands, (all) => all);
  }
  for (const piece of pieces) piece.wish = wishOf(piece, moved, start);

  if (movesLimits) {
    moveLimits(pieces, soonestDays(pieces), (day) => day >= 0);
    setLatestDays(pieces);
  }
  const days = plannedDays(pieces);
  if (movesLimits) moveLimits(pieces, days, (day) => day < 0);

  return {
    moves: pieces.flatMap((piece, index) => moveOf(state, piece, days[index], dateOf)),
    limits: limitLines(state, pieces, dateOf),
  };
}
