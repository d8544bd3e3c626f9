import { Refusal } from '../../../../core/refusal.js';
import { decideWrite, ROOM_WRITES } from '../../../../core/writes/catalog.js';

const LASTING_REFUSALS = ['not_found', 'invalid', 'file_gone', 'too_large'];

/** Whether sending a refused write again could work. A room's own rules say, as it stands now. */
export function canRetry(write, roomState) {
  if (!ROOM_WRITES[write.type]) return !LASTING_REFUSALS.includes(write.refusal.code);
  try {
    decideWrite(roomState, write, { actor: write.actor, now: write.queuedAt });
    return true;
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return false;
  }
}
