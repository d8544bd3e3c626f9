import { invalid } from '../../../../core/refusal.js';
import { compileOnce } from '../../../platform/db/compileOnce.js';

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

const claimKey = compileOnce((db, row) =>
  db
    .insertInto('idempotencyKeys')
    .values(row)
    .onConflict((clash) => clash.doNothing())
    .returning('key'),
);
const readOutcome = compileOnce((db, key) =>
  db
    .selectFrom('idempotencyKeys')
    .select('outcome')
    .where((eb) => eb.and(key)),
);
const storeOutcome = compileOnce((db, { outcome, ...key }) =>
  db
    .updateTable('idempotencyKeys')
    .set({ outcome })
    .where((eb) => eb.and(key)),
);

async function runOnce(app, tx, key, work) {
  // Claiming first makes a simultaneous repeat wait here for the first one's outcome.
  const [claimed] = await claimKey(tx.db, { ...key, createdAt: tx.now });
  if (!claimed) {
    const [stored] = await readOutcome(tx.db, key);
    const first = JSON.parse(stored.outcome);
    if (first.roomId) await app.rooms.enter(tx, first.roomId, key.userId);
    return first;
  }

  const { change, ...outcome } = await work();
  const stored = JSON.stringify({ ...outcome, revision: change?.revision });
  await storeOutcome(tx.db, { ...key, outcome: stored });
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
