import { lockUser } from './queries.js';

export const ROWS_PER_STEP = 500;
// What piles up with every write, and can go early because nobody misses it should the rest fail.
const PILES = { notifications: 'id', idempotencyKeys: 'key' };

async function clearSome(tx, userId, table, column) {
  await lockUser(tx, userId);
  const some = tx.db.selectFrom(table).select(column).where('userId', '=', userId);
  const removal = tx.db.deleteFrom(table).where('userId', '=', userId);
  const result = await removal.where(column, 'in', some.limit(ROWS_PER_STEP)).executeTakeFirst();
  return result.numDeletedRows >= ROWS_PER_STEP;
}

/** Empties an account in short steps before its deletion, which then holds nobody up for long. */
export async function clearBacklog({ transact }, userId) {
  for (const [table, column] of Object.entries(PILES)) {
    while (await transact((tx) => clearSome(tx, userId, table, column)));
  }
}
