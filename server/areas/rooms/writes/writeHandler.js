import { sendJson } from '../../../platform/http/sendJson.js';
import { notSignedIn } from '../../accounts/auth/requireSignIn.js';
import { hasEnded } from '../../accounts/auth/sessions.js';
import { lockUser } from '../../accounts/users/queries.js';
import { findOutcome, readKey, spendKey } from './idempotencyKeys.js';

/**
 * A route handler that runs work(tx, request, prepared) in one transaction, once for each
 * Idempotency-Key. `work` returns { status?, body?, roomId?, change?, ids? }, where `ids` are by
 * default those of the body's records.
 *
 * - `recall({ ids, state, request })` gives a repeat the body as it now stands, or nothing for a
 *   record that has gone. With a roomId, a repeat needs membership, and `state` is that room.
 * - `around(request, reply, store)` does slow work outside the transaction, and returns
 *   `store(prepared)`.
 * - Locks go in one order: the account, rooms by id, images by key. `inOneRoom` skips the first for
 *   work that begins by entering a room, because deleting an account waits for its rooms too.
 */
export function writeHandler(app, work, { recall, around, inOneRoom = false } = {}) {
  const { db, transact } = app.database;

  // The key comes last, as one statement. A repeat is rare, so it does the work and is rolled back.
  const store = (request, key, prepared) =>
    transact(async (tx) => {
      if (!inOneRoom) await lockUser(tx, request.user.id);
      app.requirePace(request.user.id);
      const outcome = await work(tx, request, prepared);
      outcome.status ??= outcome.body === undefined ? 204 : 200;
      if (key) await spendKey(tx, key, outcome);
      return outcome;
    });

  async function repeatOrFail(request, key, error) {
    if (await hasEnded(db, request.sessionId)) throw notSignedIn();
    const first = key && (await findOutcome(db, key));
    if (!first) throw error;
    const { status, roomId, ids } = first;
    const state = roomId && (await app.rooms.read(roomId, request.user.id));
    if (status === 204) return first;
    return { ...first, body: (await recall?.({ ids, state, request })) ?? { id: ids[0] } };
  }

  return async (request, reply) => {
    const key = readKey(request);
    const attempt = around
      ? around(request, reply, (prepared) => store(request, key, prepared))
      : store(request, key);
    const { status, body, roomId, change, revision } = await attempt.catch((error) =>
      repeatOrFail(request, key, error),
    );
    // The app asks for the change itself. A repeat gives only its revision, to be fetched.
    if (request.headers.prefer === 'return=change' && (change || revision)) {
      return sendJson(reply, change ?? { roomId, revision });
    }
    reply.code(status);
    return body === undefined ? reply.send() : sendJson(reply, body);
  };
}
