// A key remembers how its write ended and which records it named, never what they held.
import { invalid } from '../../../../core/refusal.js';
import { compileOnce } from '../../../platform/db/compileOnce.js';
import { insertRows } from '../../../platform/db/insertRows.js';

const MAX_KEY_LENGTH = 200;

export function readKey({ headers, user, method, routeOptions, params }) {
  const key = headers['idempotency-key'];
  if (!key) return null;
  if (key.length > MAX_KEY_LENGTH) {
    throw invalid({ 'Idempotency-Key': `Use a key of ${MAX_KEY_LENGTH} characters or fewer.` });
  }
  const route = [method, routeOptions.url, ...Object.values(params)].join(' ');
  return { userId: user.id, key, route };
}

const selectOutcome = compileOnce((db, key) =>
  db
    .selectFrom('idempotencyKeys')
    .select('outcome')
    .where((eb) => eb.and(key)),
);

const idsIn = (body = []) => [body].flat().map((record) => record.id ?? record.key);

/** Fails when the key was used before. */
export function spendKey(tx, key, { status, body, ids = idsIn(body), roomId, change }) {
  const outcome = JSON.stringify({ status, roomId, revision: change?.revision, ids });
  return insertRows(tx.db, 'idempotencyKeys', [{ createdAt: tx.now, outcome, ...key }]);
}

/** { status, roomId?, revision?, ids } of the write that used the key, if one did. */
export async function findOutcome(db, key) {
  const [row] = await selectOutcome(db, key);
  return row && JSON.parse(row.outcome);
}
