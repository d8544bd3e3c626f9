import { createSelector } from '@reduxjs/toolkit';
import { nextTryAt, nudgedLately, sentBy, waitingFor } from '../../../../core/nudges/cards.js';
import { openTodosOf } from '../../../../core/nudges/rules.js';
import { selectNow, selectToday } from '../deviceSlice.js';
import { nudgeWrites } from '../outbox/nudgeWrites.js';
import { selectPendingWrites } from '../outbox/outboxSlice.js';
import { selectQuietMembers } from '../progressSelectors.js';
import { selectCurrentRoomId, selectRoomList, selectRoomState } from '../roomSelectors.js';
import { selectUserId } from '../sessionSlice.js';

function withAnswer(nudges, { type, id, body }) {
  if (!nudgeWrites[type]) return nudges;
  const answer = nudgeWrites[type].preview(body);
  return nudges.map((nudge) => (nudge.id === id ? { ...nudge, ...answer } : nudge));
}

/** Of all rooms, oldest first, with waiting answers on top. */
export const selectNudges = createSelector(
  [(state) => state.notifications.nudges, selectPendingWrites],
  (nudges, pending) => pending.reduce(withAnswer, nudges),
);

const inOpenRoom = [selectUserId, selectNudges, (state) => selectRoomState(state)];

export const selectWaitingNudges = createSelector(inOpenRoom, waitingFor);
export const selectSentNudges = createSelector(inOpenRoom, sentBy);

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

/** The longest silent teammate whom nobody has nudged lately. */
export function selectSuggestedMember(state) {
  return selectQuietMembers(state).find(
    ({ id }) =>
      id !== selectUserId(state) &&
      state.notifications.skipped[id] !== selectToday(state) &&
      nudgedLately(id, selectNudges(state), selectNow(state)).length === 0,
  );
}

export const selectOpenTodosOf = createSelector(
  [(state) => selectRoomState(state), (_, userId) => userId],
  openTodosOf,
);
