import { createSelector } from '@reduxjs/toolkit';
import { memoizeByObject } from '../../../../core/memoize.js';
import { isOutdated, PUSH_DETAILS } from '../../../../core/nudges/pushTruth.js';
import { hoursAfter, LATELY_HOURS } from '../../../../core/nudges/rules.js';
import { selectNow, selectWakings } from '../deviceSlice.js';
import { selectRoomList, selectRoomState } from '../roomSelectors.js';
import { selectUserId } from '../sessionSlice.js';
import { selectAllWaitingNudges, selectMutedIds, selectNudges } from './nudgeSelectors.js';

const idsNeedingHelp = memoizeByObject((todos) =>
  todos.filter(({ needsHelp }) => needsHelp).map(({ id }) => id),
);

/** Text that changes whenever a raised notification may have stopped being true. */
export const selectTrayNews = createSelector(
  [
    selectUserId,
    selectNudges,
    selectAllWaitingNudges,
    selectRoomList,
    selectMutedIds,
    selectNow,
    selectWakings,
  ],
  (userId, nudges, waiting, rooms, mutedIds, now, wakings) => {
    const repliesIn = (room) =>
      nudges
        .filter(
          ({ roomId, fromId, reply }) => reply && fromId === userId && roomId === room.room.id,
        )
        .map((nudge) => !nudge.dismissed && PUSH_DETAILS.nudge_reply({ nudge }, room, now));
    return JSON.stringify([
      wakings,
      mutedIds,
      nudges.length,
      waiting.map(({ id }) => id),
      rooms.map((room) => [idsNeedingHelp(room.todos), repliesIn(room)]),
    ]);
  },
);

/** A device that has yet to hear of the push's change, or of its nudge, knows no better than the push. */
export function selectIsOutdated(state, push) {
  if (selectMutedIds(state).includes(push.fromId)) return true;
  const room = selectRoomState(state, push.roomId);
  if (!room.room || room.room.revision < push.revision) return false;
  const now = selectNow(state);
  const nudge = selectNudges(state).find(({ id }) => id === push.nudgeId);
  const isUnheard = push.nudgeId && !nudge && push.createdAt > hoursAfter(now, -LATELY_HOURS);
  const isAhead = push.type === 'nudge_reply' && nudge && !(nudge.repliedAt >= push.createdAt);
  return !isUnheard && !isAhead && isOutdated(push, nudge, room, now);
}
