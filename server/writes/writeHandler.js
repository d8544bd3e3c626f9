import { invalid } from '../../core/refusal.js';

const MAX_KEY_LENGTH = 200;

function readKey({ headers, user, method, routeOptions, params }) {
  const key = headers['idempotency-key'];
  if (!key) return null;
  if (key.length > MAX_KEY_LENGTH) {
    throw invalid({ 'Idempotency-Key': `Use a key of ${MAX_KEY_LENGTH} characters or fewer.` });
  }
  const route = [method, routeOptions.url, ...Object.values(params)].join(' ');
  return { userId: user.id, key, route };
}

async function runOnce(app, tx, key, work) {
  const isKey = (eb) => eb.and(key);
  // Claiming first makes a simultaneous repeat wait here for the first one's outcome.
  const claim = await tx.db
    .insertInto('idempotencyKeys')
    .values({ ...key, createdAt: tx.now })
    .onConflict((clash) => clash.doNothing())
    .executeTakeFirst();

  if (claim.numInsertedOrUpdatedRows === 0n) {
    const query = tx.db.selectFrom('idempotencyKeys').select('outcome').where(isKey);
    const first = JSON.parse((await query.executeTakeFirstOrThrow()).outcome);
    if (first.roomId) await app.rooms.enter(tx, first.roomId, key.userId);
    return first;
  }

  const { change, ...outcome } = await work();
  const stored = JSON.stringify({ ...outcome, revision: change?.revision });
  await tx.db.updateTable('idempotencyKeys').set({ outcome: stored }).where(isKey).execute();
  return { ...outcome, change };
}

/**
 * A route handler that runs work(tx, request) in one transaction, once for each Idempotency-Key.
 * `work` returns { status?, body?, roomId?, change? }; with roomId, a repeat needs membership.
 */
export function writeHandler(app, work) {
  return async (request, reply) => {
    const key = readKey(request);
    const { status, body, roomId, change, revision } = await app.database.transact((tx) =>
      key ? runOnce(app, tx, key, () => work(tx, request)) : work(tx, request),
    );
    // The app asks for the change itself. A repeat gives only its revision, to be fetched.
    if (request.headers.prefer === 'return=change' && (change || revision)) {
      return change ?? { roomId, revision };
    }
    return reply.code(status ?? (body === undefined ? 204 : 200)).send(body);
  };
}
