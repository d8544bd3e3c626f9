// Who has yet to do an Everyone to-do, or a routine today.
import { isAwayOn } from '../progress/presence.js';
import { byId, membersOf } from '../roomState.js';
import { todayFor } from '../routines/attendance.js';
import { routinesOn } from '../routines/routinesOn.js';
import { nextTryAt } from './cards.js';
import { nameList } from './nudgeWords.js';
import { openTodoOf } from './rules.js';

/**
 * What a nudge about `todoId` or `routineId` says to one person: their own copy, or their own day.
 * Null where they have nothing to do. The `calendar` serves where their time zone is unknown.
 */
export function subjectFor(state, userId, { todoId, routineId }, calendar) {
  if (!todoId && !routineId) return {};
  if (todoId) {
    const todo = openTodoOf(state, userId, todoId);
    return todo ? { todoId: todo.id } : null;
  }
  const { now, today, timeZone } = calendar;
  const date = todayFor(byId(state.people).get(userId), now, today);
  const days = routinesOn(state, userId, date, timeZone);
  const isOpen = days.some((day) => day.routine.id === routineId && day.state === 'open');
  return isOpen ? { routineId, date } : null;
}

/** The teammates of `userId` who have it open, each with `away` and the `retryAt` of their limit. */
export const theRest = (userId, nudges, state, now, today, about) =>
  membersOf(state)
    .filter(({ id }) => id !== userId && subjectFor(state, id, about, { now, today }))
    .map((member) => ({
      ...member,
      away: isAwayOn(member, today),
      retryAt: nextTryAt(userId, member.id, nudges, now),
    }));

/** Who will not be reminded, and why. Empty when all can be reminded. */
export function leftOutSentence(rest) {
  const groups = {
    Away: rest.filter(({ away }) => away),
    'Nudged by you in the last 6 hours': rest.filter(({ away, retryAt }) => !away && retryAt),
  };
  return Object.entries(groups)
    .filter(([, people]) => people.length > 0)
    .map(
      ([why, people]) =>
        `${why}: ${nameList(
          people.map(({ displayName }) => displayName),
          Infinity,
        )}.`,
    )
    .join(' ');
}
