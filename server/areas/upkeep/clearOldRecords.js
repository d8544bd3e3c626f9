import { DAY_MS } from '../../../core/dates.js';
import { IDEMPOTENCY_KEY_DAYS } from '../../../core/limits.js';
import { pagesOf } from '../../platform/db/batches.js';
import { removeUnusedMedia } from '../media/cleanUp.js';

export const UNUSED_SESSION_DAYS = 180;
const UNREAD_PUSH_DAYS = 90;
const USERS_PER_STEP = 20;

// Going by user needs no further index, and keeps each transaction short.
async function clearFor(tx, userIds) {
  const daysAgo = (days) => new Date(Date.parse(tx.now) - days * DAY_MS).toISOString();
  // Accounts first, as their deletion does.
  const accounts = tx.db.selectFrom('users').select('id').where('id', 'in', userIds);
  await tx.locking(accounts.orderBy('id')).execute();
  const theirs = (table) => tx.db.deleteFrom(table).where('userId', 'in', userIds);
  await theirs('idempotencyKeys').where('createdAt', '<', daysAgo(IDEMPOTENCY_KEY_DAYS)).execute();
  await theirs('notifications').where('createdAt', '<', daysAgo(UNREAD_PUSH_DAYS)).execute();
  await theirs('sessions').where('lastUsedAt', '<', daysAgo(UNUSED_SESSION_DAYS)).execute();
}

/** May be cut off at any point, and may run on several servers at once. */
export async function clearOldRecords(app) {
  const { db, transact } = app.database;
  for await (const users of pagesOf(db.selectFrom('users').select('id'), 'id', USERS_PER_STEP)) {
    const userIds = users.map(({ id }) => id);
    await transact((tx) => clearFor(tx, userIds));
  }
  await removeUnusedMedia(app);
}
