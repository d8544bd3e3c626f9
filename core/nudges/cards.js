// What home shows of a user's nudges in one room. `nudges` is oldest first.
import { isDone } from '../progress/todoFacts.js';
import { byId, isMember } from '../roomState.js';
import { hoursAfter, isWaiting, LATELY_HOURS, retryAtOf } from './rules.js';

/** The newest nudge for each value of `party`, which is 'fromId' or 'toId'. */
export function latestBy(party, nudges) {
  return [...new Map(nudges.map((nudge) => [nudge[party], nudge])).values()];
}

/** Newest first. Answering a sender's nudge answers their earlier ones. */
export function waitingFor(userId, nudges, state) {
  const answered = new Set();
  return nudges
    .filter(({ roomId, toId }) => toId === userId && roomId === state.room?.id)
    .reverse()
    .filter((nudge) => {
      if (nudge.reply) answered.add(nudge.fromId);
      return !answered.has(nudge.fromId) && !nudge.dismissed && isWaiting(nudge, state);
    });
}

export function sentBy(userId, nudges, state) {
  const sent = nudges.filter(
    ({ roomId, fromId }) => fromId === userId && roomId === state.room?.id,
  );
  return latestBy('toId', sent).filter(
    ({ dismissed, toId }) => !dismissed && isMember(state, toId),
  );
}

export function nudgedLately(toId, nudges, now) {
  const since = hoursAfter(now, -LATELY_HOURS);
  return nudges.filter((nudge) => nudge.toId === toId && nudge.createdAt > since);
}

/** When one may nudge this person again, or null for now. The server's clock has the last word. */
export function nextTryAt(fromId, toId, nudges, now) {
  const last = nudges.findLast((nudge) => nudge.fromId === fromId && nudge.toId === toId);
  return last && retryAtOf(last) > now ? retryAtOf(last) : null;
}

/**
 * What came of a nudge: its `todo` if it has one, how many of the person's to-dos are `doneSince`,
 * and a `stage`: sent, a reply, taken (the to-do is someone else's now) or done.
 */
export function outcomeOf(nudge, { todos }) {
  const { toId, createdAt, reply } = nudge;
  const todo = byId(todos).get(nudge.helpTodoId ?? nudge.todoId);
  const isDoneSince = (each) => each.assigneeId === toId && each.doneAt > createdAt;
  const doneSince = todo ? 0 : todos.filter(isDoneSince).length;
  if (todo && isDone(todo)) return { stage: 'done', todo, doneSince };
  if (todo?.assigneeId && todo.assigneeId !== toId) return { stage: 'taken', todo, doneSince };
  return { stage: reply ?? 'sent', todo, doneSince };
}
