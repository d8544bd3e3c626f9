import { historyLines } from '../../../../core/history/lines.js';
import { insertRows } from '../../../platform/db/insertRows.js';
import { toRow } from '../rows.js';
import { lastLineTime } from './queries.js';

// Kept beside the cached state, so that a tick costs one insert and no read.
const lastTimes = new WeakMap();

/** Runs inside every change to a room. `at` strictly increases, so paging by it loses nothing. */
export async function keepHistory(tx, { before, state, change, actorId, cause = null }) {
  const roomId = state.room.id;
  const lines = historyLines(before, { ...change, cause });
  const last = lastTimes.get(before) ?? (await lastLineTime(tx.db, roomId));
  const first = Math.max(Date.parse(tx.now), last + 1);
  const rows = lines.map((line, index) =>
    toRow({ ...line, roomId, actorId, cause, at: new Date(first + index).toISOString() }),
  );
  await insertRows(tx.db, 'history', rows);
  lastTimes.set(state, rows.length > 0 ? first + rows.length - 1 : last);
}
