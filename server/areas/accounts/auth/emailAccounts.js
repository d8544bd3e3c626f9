import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { conflict, Refusal } from '../../../../core/refusal.js';
import { createUser, findUserBySubject, userView } from '../users/queries.js';
import { startSession } from './sessions.js';
import { requireNotSuspended } from './suspension.js';

export const emailSubject = (email) => `email:${email}`;
export const signInFailed = () => new Refusal(401, 'sign_in_failed', 'Sign-in failed, try again');

// The library's defaults are argon2id with OWASP's minimum of 19 MiB and two passes.
export const hashPassword = (password) => hash(password);

let decoyHash;

export async function signedIn(tx, userId) {
  await requireNotSuspended(tx, userId);
  const token = await startSession(tx, userId);
  return { token, user: await userView(tx.db, userId) };
}

export async function signUp(database, { email, password, displayName }) {
  const passwordHash = await hashPassword(password);
  return database.transact(async (tx) => {
    const id = await createUser(tx, {
      authSubject: emailSubject(email),
      passwordHash,
      displayName,
    });
    if (id) return signedIn(tx, id);
    const message = 'This address has an account already. Sign in instead.';
    throw conflict('email_taken', message, { fields: { email: message } });
  });
}

export async function signIn(database, { email, password }) {
  const user = await findUserBySubject(database.db, emailSubject(email));
  // An unknown address takes as long as a wrong password.
  const expected = user?.passwordHash ?? (await (decoyHash ??= hashPassword(randomUUID())));
  if (!(await verify(expected, password))) throw signInFailed();
  return database.transact(async (tx) => {
    // The password may have been reset, or the account deleted, while the hash was checked.
    const current = await findUserBySubject(tx.db, emailSubject(email), tx.locking);
    if (current?.passwordHash !== expected) throw signInFailed();
    return signedIn(tx, user.id);
  });
}
