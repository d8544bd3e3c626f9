import { randomBytes } from 'node:crypto';
import { compileOnce } from '../../../platform/db/compileOnce.js';
import { idOfSecret } from '../../../platform/secrets.js';

export async function startSession(tx, userId, token = randomBytes(32).toString('base64url')) {
  const session = { id: idOfSecret(token), userId, createdAt: tx.now, lastUsedAt: tx.now };
  await tx.db.insertInto('sessions').values(session).execute();
  return token;
}

const readSession = compileOnce((db, { id }) =>
  db.selectFrom('sessions').select(['id', 'userId', 'lastUsedAt']).where('id', '=', id),
);

export async function findSession(db, token) {
  const [session] = await readSession(db, { id: idOfSecret(token) });
  return session;
}

export const hasEnded = async (db, sessionId) =>
  (await readSession(db, { id: sessionId })).length === 0;

export function markSessionUsed(tx, sessionId) {
  const update = tx.db.updateTable('sessions').set({ lastUsedAt: tx.now });
  return update.where('id', '=', sessionId).execute();
}

/** Ends one session, or all of the user's, and closes their streams. */
export async function endSessions(tx, userId, sessionId) {
  const removal = tx.db.deleteFrom('sessions').where('userId', '=', userId);
  await (sessionId ? removal.where('id', '=', sessionId) : removal).execute();
  tx.publish({ close: { owner: userId, pass: sessionId } });
}
