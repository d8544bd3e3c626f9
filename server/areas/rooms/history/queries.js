import { HISTORY_PAGE_SIZE } from '../../../../core/history/lines.js';
import { toRecord } from '../rows.js';

const newestFirst = (db, roomId) =>
  db.selectFrom('history').where('roomId', '=', roomId).orderBy('at', 'desc');

/** In milliseconds; 0 for a room without history. */
export async function lastLineTime(db, roomId) {
  const row = await newestFirst(db, roomId).select('at').limit(1).executeTakeFirst();
  return row ? Date.parse(row.at) : 0;
}

export async function countLinesSince(db, roomId, instant) {
  const recent = db.selectFrom('history').where('roomId', '=', roomId).where('at', '>', instant);
  return Number((await recent.select((eb) => eb.fn.countAll().as('n')).executeTakeFirst()).n);
}

/** The room's list tells of an Everyone to-do once; a copy's own list is whole. */
export async function listHistory(db, roomId, { todoId, before }) {
  let query = newestFirst(db, roomId).selectAll().limit(HISTORY_PAGE_SIZE);
  query = todoId ? query.where('todoId', '=', todoId) : query.where('isEcho', '=', 0);
  if (before) query = query.where('at', '<', before);
  return (await query.execute()).map((row) => toRecord('history', row));
}
