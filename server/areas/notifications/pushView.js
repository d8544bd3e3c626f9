import { PUSH_DETAILS } from '../../../core/nudges/pushTruth.js';
import { isMember, nameOf } from '../../../core/roomState.js';

/** The toggle in notifyPrefs that governs each type. */
export const TOGGLES = {
  nudge: 'nudge',
  nudge_reply: 'nudge',
  promise_kept: 'nudge',
  help: 'nudge',
  help_taken: 'nudge',
  assigned: 'assigned',
  replan: 'assigned',
  event: 'event',
};

/** The push of the API, or null when it is stale. The inbox holds only ids, never names or titles. */
export function pushView(entry, state, now) {
  const { id, type, roomId, revision, userId, actorId, nudge, createdAt } = entry;
  const details = isMember(state, userId) && PUSH_DETAILS[type](entry, state, now);
  if (!details) return null;
  return {
    id,
    type,
    roomId,
    revision,
    roomName: state.room.name,
    fromId: actorId,
    fromName: nameOf(state, actorId),
    nudgeId: nudge?.id,
    createdAt,
    ...details,
  };
}
