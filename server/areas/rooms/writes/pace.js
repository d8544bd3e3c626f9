// One write can rewrite a whole room, and everyone waits while it does. Counting requests misses
// that, so writes are also paced by how much they change.
import { setTimeout as sleep } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';
import { Refusal } from '../../../../core/refusal.js';
import { recordBytes } from '../../../../core/roomSize.js';

const PACE = { bytesPerSecond: 4e6, burstBytes: 20e6, longestWaitMs: 15_000 };
// Storing a record takes about as long as storing this much text.
const RECORD_BYTES = 1000;

function weigh({ put, remove }) {
  const records = Object.values(put).flat();
  const count = records.length + Object.values(remove).flat().length;
  return records.reduce((sum, record) => sum + recordBytes(record), count * RECORD_BYTES);
}

/** Delays the writes of a user who is ahead of the pace. Returns a check for inside a transaction. */
export function paceWrites(app) {
  if (!app.settings.rateLimits) return () => {};
  // Tests lower these through `settings.pace`.
  const { bytesPerSecond, burstBytes, longestWaitMs } = { ...PACE, ...app.settings.pace };
  const inMs = (bytes) => (bytes / bytesPerSecond) * 1000;
  const paidUpAt = new LRUCache({ max: 10_000 });
  const owedMs = (userId) => Math.max(0, (paidUpAt.get(userId) ?? 0) - performance.now());
  const waitMs = (userId) => owedMs(userId) - inMs(burstBytes);

  function refuseIfFarAhead(userId) {
    if (waitMs(userId) <= longestWaitMs) return;
    throw new Refusal(429, 'too_often', 'This account is changing too much at once.');
  }

  app.rooms.onChange((_, { change, actorId }) => {
    if (actorId) paidUpAt.set(actorId, performance.now() + owedMs(actorId) + inMs(weigh(change)));
  });

  // Before the body is read, so that a waiting write holds no memory.
  app.addHook('onRequest', async ({ user, method }) => {
    if (!user || method === 'GET' || waitMs(user.id) <= 0) return;
    refuseIfFarAhead(user.id);
    await sleep(waitMs(user.id), null, { ref: false });
  });

  // Writes that arrive together all pass the hook before any has been weighed.
  return refuseIfFarAhead;
}
