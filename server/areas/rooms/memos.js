// Memos have a table of their own, because SQLite rewrites a whole row to change any part of it.
import { sql } from 'kysely';
import { insertRows } from '../../platform/db/insertRows.js';

export const selectTodos = (db) =>
  db
    .selectFrom('todos')
    .leftJoin('memos', 'memos.todoId', 'todos.id')
    .selectAll('todos')
    .select((eb) => eb.fn.coalesce('memo', sql.lit('')).as('memo'));

/** Takes [stored, new] pairs of to-dos that have their rows. An empty memo has none. */
export async function saveMemos(db, todos) {
  const changed = todos.filter(([stored, { memo }]) => memo !== (stored?.memo ?? ''));
  const outdated = changed.filter(([stored]) => stored?.memo).map(([{ id }]) => id);
  if (outdated.length > 0) await db.deleteFrom('memos').where('todoId', 'in', outdated).execute();
  const rows = changed.flatMap(([, { id, memo }]) => (memo ? { todoId: id, memo } : []));
  await insertRows(db, 'memos', rows);
}
