import { ROOM_WRITES } from '../../../../core/writes/catalog.js';
import { closeGapBefore } from '../sync/catchUp.js';

// Leaving is answered with nothing.
async function settle(change, dispatch) {
  if (!change) return {};
  await dispatch(closeGapBefore(change));
  return { change };
}

const forOutbox = (write) => ({
  ...write,
  headers: { Prefer: 'return=change' },
  wantsItGone: write.method === 'DELETE' || write.leaves || write.isUnasked,
  settle,
});

export const roomWrites = Object.fromEntries(
  Object.entries(ROOM_WRITES).map(([type, write]) => [type, forOutbox(write)]),
);
