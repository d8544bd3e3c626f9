import { createHmac, randomBytes } from 'node:crypto';
import { idOfSecret } from '../../platform/secrets.js';

/** With an Idempotency-Key it follows from the session's token, so a repeat needs nothing stored. */
export function secretFor({ headers }) {
  const seed = headers['idempotency-key'] || randomBytes(32);
  return createHmac('sha256', headers.authorization).update(seed).digest('base64url');
}

export const removeAddress = (db, userId) =>
  db.deleteFrom('calendarAddresses').where('userId', '=', userId).execute();

export async function replaceAddress({ db, now }, userId, secret) {
  await removeAddress(db, userId);
  const address = { id: idOfSecret(secret), userId, createdAt: now };
  await db.insertInto('calendarAddresses').values(address).execute();
}

const findBy = (db, column, value) =>
  db.selectFrom('calendarAddresses').selectAll().where(column, '=', value).executeTakeFirst();

export const addressOfUser = (db, userId) => findBy(db, 'userId', userId);
export const addressWithSecret = (db, secret) => findBy(db, 'id', idOfSecret(secret));
