import { createSelector } from '@reduxjs/toolkit';
import { gather } from '../../../../core/lists.js';
import { cheerable, cheersFor, deedOf } from '../../../../core/nudges/cheers.js';
import { withSeen } from '../outbox/nudgeWrites.js';
import { selectPendingWrites } from '../outbox/outboxSlice.js';
import { selectOpenRoom, selectRoomState } from '../roomSelectors.js';
import { selectUserId } from '../sessionSlice.js';
import { selectMutedIds } from './nudgeSelectors.js';

const NONE = [];

/** Those of the open room whose deed still stands, oldest first, with waiting writes on top. */
const selectCheers = createSelector(
  [(state) => state.notifications.cheers, selectPendingWrites, selectOpenRoom, selectMutedIds],
  (stored, pending, room, mutedIds) => {
    function withWrite(cheers, write) {
      if (write.type === 'cheer.see') return withSeen(cheers, write);
      if (write.type !== 'cheer.give' || write.roomId !== room.room?.id) return cheers;
      return [...cheers, ...cheersFor(write.actor.id, write.body, room, write.queuedAt)];
    }
    return pending
      .reduce(withWrite, stored)
      .filter((cheer) => !mutedIds.includes(cheer.fromId) && deedOf(cheer, room));
  },
);

const selectByTarget = createSelector([selectCheers], (cheers) =>
  gather(cheers, ({ targetId }) => targetId),
);

const cheersAt = (state, targetId, date) =>
  (selectByTarget(state).get(targetId) ?? NONE).filter((cheer) => cheer.date === date);

export const selectUnseenCheers = createSelector([selectCheers, selectUserId], (cheers, userId) =>
  cheers.filter(({ toId, seenAt }) => toId === userId && !seenAt),
);

/** For a cheer's body: 'open' while a teammate in it has none from the user, 'given', or null. */
export function selectCheerState(state, body) {
  const userId = selectUserId(state);
  const deeds = cheerable(userId, body, selectRoomState(state));
  if (deeds.length === 0) return null;
  const isGiven = ({ toId, targetId, date }) =>
    cheersAt(state, targetId, date).some((cheer) => cheer.fromId === userId && cheer.toId === toId);
  return deeds.every(isGiven) ? 'given' : 'open';
}

/** Who has cheered the user for a to-do, or for a routine's day. */
export const selectCheererIds = (state, targetId, date = null) =>
  cheersAt(state, targetId, date)
    .filter(({ toId }) => toId === selectUserId(state))
    .map(({ fromId }) => fromId);
