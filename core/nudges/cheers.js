// A cheer is { id, roomId, fromId, toId, targetId, date, createdAt, seenAt }. Its target is a
// finished to-do, or with a `date`, a routine. Only its two people know of it.
import { creditedTo, isDone } from '../progress/todoFacts.js';
import { byId, isMember } from '../roomState.js';
import { entryOn } from '../routines/log.js';
import { derivedId } from '../writes/derivedId.js';

export const CHEER_DAYS = 30;

/** The to-do or routine that a cheer is for, as long as its person has done it. */
export function deedOf({ toId, targetId, date }, state) {
  if (date) {
    const { isDone: didIt } = entryOn(state, { routineId: targetId, userId: toId, date });
    return didIt ? byId(state.routines).get(targetId) : undefined;
  }
  const todo = byId(state.todos).get(targetId);
  return todo && isDone(todo) && creditedTo(todo) === toId ? todo : undefined;
}

/** { toId, targetId, date } for each teammate of `fromId` who did what a cheer's body names. */
export function cheerable(fromId, { todoId, routineId, date = null, toIds = [] }, state) {
  const todo = byId(state.todos).get(todoId);
  const named = todo
    ? [{ toId: creditedTo(todo), targetId: todoId, date: null }]
    : [...new Set(toIds)].map((toId) => ({ toId, targetId: routineId, date }));
  return named.filter(
    (each) => each.toId !== fromId && isMember(state, each.toId) && deedOf(each, state),
  );
}

/** Their ids follow from what they are for, so cheering twice, or on two devices, makes one. */
export const cheersFor = (fromId, body, state, now) =>
  cheerable(fromId, body, state).map((each) => ({
    id: derivedId('cheer', fromId, each.toId, each.targetId, each.date),
    roomId: state.room.id,
    fromId,
    ...each,
    createdAt: now,
    seenAt: null,
  }));

/** Who cheered and for what, each once and the latest first. `cheers` is oldest first. */
export function gatherCheers(cheers, state) {
  const distinct = (valueOf) => [...new Set([...cheers].reverse().map(valueOf))];
  return {
    fromIds: distinct(({ fromId }) => fromId),
    titles: distinct((cheer) => deedOf(cheer, state).title),
  };
}
