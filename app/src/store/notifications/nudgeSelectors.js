import { createSelector } from '@reduxjs/toolkit';
import {
  latestSent,
  nextTryAt,
  nudgedLately,
  sentBy,
  waitingFor,
} from '../../../../core/nudges/cards.js';
import { openPromises, promiseOffer } from '../../../../core/nudges/promises.js';
import { openTodosOf } from '../../../../core/nudges/rules.js';
import { suggestNudges } from '../../../../core/nudges/suggestions.js';
import { theRest } from '../../../../core/nudges/theRest.js';
import { selectNow, selectToday } from '../deviceSlice.js';
import { nudgeWrites } from '../outbox/nudgeWrites.js';
import { selectPendingWrites } from '../outbox/outboxSlice.js';
import { selectProgress } from '../progressSelectors.js';
import { selectCurrentRoomId, selectOpenRoom, selectRoomList } from '../roomSelectors.js';
import { selectUserId } from '../sessionSlice.js';

function withAnswer(nudges, write) {
  const answer = nudgeWrites[write.type]?.preview?.(write);
  if (!answer) return nudges;
  return nudges.map((nudge) => (nudge.id === write.id ? { ...nudge, ...answer } : nudge));
}

const withMute = (mutedIds, { type, body }) =>
  type === 'mute.set'
    ? [...mutedIds.filter((id) => id !== body.userId), ...(body.muted ? [body.userId] : [])]
    : mutedIds;

export const selectMutedIds = createSelector(
  [(state) => state.notifications.mutedIds, selectPendingWrites],
  (mutedIds, pending) => pending.reduce(withMute, mutedIds),
);

/** Of all rooms, oldest first, with waiting answers on top. */
export const selectNudges = createSelector(
  [(state) => state.notifications.nudges, selectPendingWrites, selectMutedIds],
  (stored, pending, mutedIds) => {
    const nudges = pending.reduce(withAnswer, stored);
    if (mutedIds.length === 0) return nudges;
    return nudges.map((nudge) =>
      mutedIds.includes(nudge.fromId) ? { ...nudge, dismissed: true } : nudge,
    );
  },
);

const inOpenRoom = [selectUserId, selectNudges, selectOpenRoom];

export const selectWaitingNudges = createSelector(inOpenRoom, waitingFor);
export const selectSentNudges = createSelector([...inOpenRoom, selectNow], sentBy);
export const selectLatestSent = createSelector(
  [selectSentNudges, selectOpenRoom, selectNow],
  latestSent,
);
/** { nudges, todo } after a plain On it, while a date can be added in one tap. */
export const selectPromiseOffer = createSelector([...inOpenRoom, selectNow], promiseOffer);

const selectOpenPromises = createSelector([selectNudges, selectOpenRoom], openPromises);

/** The open promises about a to-do that the user made or was given. */
export const selectPromisesAbout = (state, todoId) =>
  selectOpenPromises(state).filter(({ promiseTodoId }) => promiseTodoId === todoId);

export const selectAllWaitingNudges = createSelector(
  [selectUserId, selectNudges, selectRoomList],
  (userId, nudges, rooms) => rooms.flatMap((room) => waitingFor(userId, nudges, room)),
);

/** In this room, or without one, in any but the open room. */
export function selectIsNudgeWaiting(state, roomId) {
  return selectAllWaitingNudges(state).some((nudge) =>
    roomId ? nudge.roomId === roomId : nudge.roomId !== selectCurrentRoomId(state),
  );
}

export const selectNextTryAt = (state, toId) =>
  nextTryAt(selectUserId(state), toId, selectNudges(state), selectNow(state));

/** The latest nudge that this person had in the open room from someone else, if it is recent. */
export function selectOthersNudge(state, toId) {
  return nudgedLately(toId, selectNudges(state), selectNow(state)).findLast(
    ({ roomId, fromId }) => roomId === selectCurrentRoomId(state) && fromId !== selectUserId(state),
  );
}

const selectSuggestions = createSelector(
  [...inOpenRoom, (state) => selectProgress(state), selectNow],
  (userId, nudges, room, progress, now) =>
    progress ? suggestNudges(userId, nudges, room, progress, now) : [],
);

/** The nudge that would help most, of those not put off today. See suggestNudges. */
export const selectSuggestion = (state) =>
  selectSuggestions(state).find(
    ({ member }) => state.notifications.skipped[member.id] !== selectToday(state),
  );

export const selectOpenTodosOf = createSelector(
  [selectOpenRoom, (_, userId) => userId],
  openTodosOf,
);

/** Takes a `todoId` and a `routineId`, one of them undefined. */
export const selectTheRest = createSelector(
  [...inOpenRoom, selectNow, selectToday, (_, todoId) => todoId, (_, __, routineId) => routineId],
  (userId, nudges, room, now, today, todoId, routineId) =>
    theRest(userId, nudges, room, now, today, { todoId, routineId }),
);

/** Those whom one of the user's rooms can name. */
export const selectMutedPeople = createSelector([selectMutedIds, selectRoomList], (ids, rooms) =>
  ids.flatMap(
    (id) => rooms.flatMap(({ people }) => people).find((person) => person.id === id) ?? [],
  ),
);
