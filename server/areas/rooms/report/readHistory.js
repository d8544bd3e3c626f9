import { setImmediate as nextTurn } from 'node:timers/promises';
import { REPORTED_FIELDS } from '../../../../core/report/report.js';
import { manyRows } from '../../../platform/db/manyRows.js';

const LINES_REPORTED = 200_000;
const LINES_AT_ONCE = 1000;

const COLUMNS = [
  ...['at', 'actorId', 'cause', 'todoId', 'categoryId', 'ownerId'],
  ...['field', 'from', 'to', 'doneAt', 'forEveryone'],
];

/** The history that reportOf takes. It is read a page at a time, to let other requests in between. */
export async function readHistory(db, room, signal, most = LINES_REPORTED) {
  const newestFirst = db
    .selectFrom('history')
    .select(COLUMNS)
    .where('roomId', '=', room.id)
    .where('field', 'in', REPORTED_FIELDS)
    .orderBy('at', 'desc');
  const lines = [];
  while (lines.length < most) {
    const size = Math.min(LINES_AT_ONCE, most - lines.length);
    const older = lines.length > 0 ? newestFirst.where('at', '<', lines.at(-1).at) : newestFirst;
    const page = await manyRows(older.limit(size)).execute();
    lines.push(...page);
    await nextTurn();
    signal?.throwIfAborted();
    if (page.length < size) return { lines: lines.reverse(), from: room.historyFrom };
  }
  return { from: lines.at(-1).at, lines: lines.reverse() };
}
