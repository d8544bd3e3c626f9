// One write can rewrite a whole room, and everyone waits while it does. Counting requests misses
// that, so writes are also paced by how much they send and change.
import { setTimeout as sleep } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';
import { Refusal } from '../../../../core/refusal.js';
import { changeSize } from '../changeSize.js';

const PACE = { bytesPerSecond: 4e6, burstBytes: 20e6, longestWaitMs: 15_000 };
// A body costs time to read even when it is refused. A small one is left to the rate limits.
const SMALL_BODY = 16_000;
// Long enough for a write that has come meanwhile to be read and stored.
const GAP_MS = 2;

// A chunked body does not say its length, so until it is read it weighs the most that it may.
function weighBody(request) {
  const { headers, jsonLength } = request;
  if (!headers['content-type']?.includes('json')) return 0;
  const isChunked = 'transfer-encoding' in headers;
  const length = isChunked ? (jsonLength ?? Infinity) : Number(headers['content-length']);
  return length > SMALL_BODY ? Math.min(length, request.routeOptions.bodyLimit) : 0;
}

/** Delays the writes of a user who is ahead of the pace. Returns a check for inside a transaction. */
export function paceWrites(app) {
  if (!app.settings.rateLimits) return () => {};
  // Tests lower these through `settings.pace`.
  const { bytesPerSecond, burstBytes, longestWaitMs } = { ...PACE, ...app.settings.pace };
  const inMs = (bytes) => (bytes / bytesPerSecond) * 1000;
  const paidUpAt = new LRUCache({ max: 10_000 });
  const owedMs = (payer) => Math.max(0, (paidUpAt.get(payer) ?? 0) - performance.now());
  const waitMs = (payer) => owedMs(payer) - inMs(burstBytes);
  const charge = (payer, bytes) =>
    paidUpAt.set(payer, performance.now() + owedMs(payer) + inMs(bytes));

  function refuseIfFarAhead(payer) {
    if (waitMs(payer) <= longestWaitMs) return;
    throw new Refusal(429, 'too_often', 'Too much was sent at once. Try again in a minute.');
  }

  app.rooms.onChange((_, { change, actorId }) => {
    if (actorId) charge(actorId, changeSize(change));
  });

  app.decorateRequest('charged', null);

  // Before the body is read, so that a waiting write holds no memory.
  app.addHook('onRequest', async (request) => {
    const bytes = weighBody(request);
    // Signed out, only a large body waits, so that others at that address can still sign in.
    const payer = request.user?.id ?? (bytes > 0 && request.ip);
    if (!payer || request.method === 'GET') return;
    refuseIfFarAhead(payer);
    const wait = waitMs(payer);
    if (bytes > 0) {
      charge(payer, bytes);
      request.charged = { payer, bytes };
    }
    if (wait > 0) await sleep(wait, null, { ref: false });
  });

  app.addHook('preValidation', (request, _, done) => {
    const { charged } = request;
    if (charged) charge(charged.payer, weighBody(request) - charged.bytes);
    done();
  });

  // Reading, checking and storing a large body are three short waits for others, and not one long.
  for (const step of ['preValidation', 'preHandler']) {
    app.addHook(step, (request, _, done) => {
      if (weighBody(request) > 0) setTimeout(done, GAP_MS);
      else done();
    });
  }

  // Writes that arrive together all pass the hook before any has been weighed.
  return refuseIfFarAhead;
}
