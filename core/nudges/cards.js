// What home shows of a user's nudges in one room. `nudges` is oldest first.
import { lastOfEach } from '../lists.js';
import { isDone } from '../progress/todoFacts.js';
import { byId, isMember } from '../roomState.js';
import { openPromises } from './promises.js';
import {
  FOLLOW_UP_HOURS,
  hoursAfter,
  isWaiting,
  LATELY_HOURS,
  replyNow,
  retryAtOf,
  routineMarkOf,
  subjectIdOf,
} from './rules.js';

/** The newest nudge for each value of `party`, which is 'fromId' or 'toId'. */
export function latestBy(party, nudges) {
  return [...lastOfEach(nudges, (nudge) => nudge[party]).values()];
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

const newsAtOf = (nudge) => nudge.keptAt ?? nudge.repliedAt ?? nudge.createdAt;

/** The latest to each person, for three days after its last news or while its promise is open. */
export function sentBy(userId, nudges, state, now) {
  const sent = nudges.filter(
    ({ roomId, fromId }) => fromId === userId && roomId === state.room?.id,
  );
  const since = hoursAfter(now, -FOLLOW_UP_HOURS);
  const promises = openPromises(sent, state);
  const isFollowed = (nudge) => newsAtOf(nudge) > since || promises.includes(nudge);
  return latestBy('toId', sent).filter(
    (nudge) => !nudge.dismissed && isMember(state, nudge.toId) && isFollowed(nudge),
  );
}

/**
 * Of what sentBy gives, the card to show: { nudges, newsAt, isFresh }, or null. It has the latest news, and
 * with a reminder to several, all of them who have neither answered nor done it.
 */
export function latestSent(sent, state, now) {
  const [latest] = [...sent].sort((a, b) => newsAtOf(b).localeCompare(newsAtOf(a)));
  if (!latest) return null;
  const together = latest.reply
    ? [latest]
    : sent.filter(({ reply, createdAt }) => !reply && createdAt === latest.createdAt);
  const waiting = together.filter((nudge) => isWaiting(nudge, state));
  const isFresh = newsAtOf(latest) > hoursAfter(now, -LATELY_HOURS);
  return { nudges: waiting.length > 0 ? waiting : together, newsAt: newsAtOf(latest), isFresh };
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
 * its `answer` as replyNow gives it, and a `stage`: sent, that answer, taken (the to-do is someone
 * else's now) or done.
 */
export function outcomeOf(nudge, state, today) {
  const { toId, createdAt, routineId } = nudge;
  const todo = byId(state.todos).get(subjectIdOf(nudge));
  const isDoneSince = (each) => each.assigneeId === toId && each.doneAt > createdAt;
  const doneSince = todo || routineId ? 0 : state.todos.filter(isDoneSince).length;
  const answer = replyNow(nudge, state, today);
  const isFinished =
    routineId && !nudge.helpTodoId
      ? ['done', 'filledIn'].includes(routineMarkOf(nudge, state))
      : todo && isDone(todo);
  const isTaken = todo?.assigneeId && todo.assigneeId !== toId;
  const stage = (isFinished && 'done') || (isTaken && 'taken') || (answer.reply ?? 'sent');
  return { stage, todo, doneSince, answer };
}
