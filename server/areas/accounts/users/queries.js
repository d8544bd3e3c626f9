import { randomUUID } from 'node:crypto';
import { notSignedIn } from '../auth/requireSignIn.js';

/** The name of an account that has none of its own. */
export const UNNAMED = 'New member';

const EVERYTHING_ON = JSON.stringify({ nudge: true, assigned: true, event: true });

const selectUser = (db, id) =>
  db
    .selectFrom('users')
    .select(['id', 'authSubject', 'displayName', 'avatarUrl', 'notifyPrefs', 'createdAt'])
    .where('id', '=', id);

async function readUser(query) {
  const row = await query.executeTakeFirst();
  if (!row) throw notSignedIn();
  return { ...row, notifyPrefs: JSON.parse(row.notifyPrefs) };
}

/** The new user's id, or undefined when the subject has an account already. */
export async function createUser(tx, fields) {
  const created = await tx.db
    .insertInto('users')
    .values({ id: randomUUID(), notifyPrefs: EVERYTHING_ON, createdAt: tx.now, ...fields })
    .onConflict((clash) => clash.column('authSubject').doNothing())
    .returning('id')
    .executeTakeFirst();
  return created?.id;
}

export function findUserBySubject(db, authSubject, locking = (query) => query) {
  const query = db.selectFrom('users').select(['id', 'passwordHash']);
  return locking(query.where('authSubject', '=', authSubject)).executeTakeFirst();
}

/** Holds the account until the transaction ends. Lock it before any room. */
export function lockUser(tx, id) {
  return readUser(tx.locking(selectUser(tx.db, id)));
}

/** The User of the API, for that user's eyes only. */
export async function userView(db, id) {
  const user = await readUser(selectUser(db, id));
  const tokens = await db
    .selectFrom('pushTokens')
    .innerJoin('sessions', 'sessions.id', 'pushTokens.sessionId')
    .select('token')
    .distinct()
    .where('userId', '=', id)
    .execute();
  return { ...user, pushTokens: tokens.map(({ token }) => token) };
}
