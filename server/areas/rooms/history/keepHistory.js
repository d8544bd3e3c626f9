import { DAY_MS } from '../../../../core/dates.js';
import { historyLines } from '../../../../core/history/lines.js';
import { conflict } from '../../../../core/refusal.js';
import { insertRows } from '../../../platform/db/insertRows.js';
import { toRow } from '../rows.js';
import { countLinesSince, lastLineTime } from './queries.js';

export const LINES_A_DAY = 100_000;
const FEW_LINES = 20;

// Kept beside the cached state, so that a tick costs one insert and no read.
const lastTimes = new WeakMap();

/** History is never pruned, so changes in bulk could fill a disk. Joining and leaving always work. */
async function requireAllowance(tx, roomId, lines, cause) {
  if (lines.length <= FEW_LINES || cause === 'join' || cause === 'leave') return;
  const dayAgo = new Date(Date.parse(tx.now) - DAY_MS).toISOString();
  if ((await countLinesSince(tx.db, roomId, dayAgo)) < LINES_A_DAY) return;
  throw conflict('history_limit', 'Too much has changed here today. Change fewer to-dos at once.');
}

/** Runs inside every change to a room. `at` strictly increases, so paging by it loses nothing. */
export async function keepHistory(tx, { before, state, change, actorId, cause = null }, settings) {
  const roomId = state.room.id;
  const lines = historyLines(before, { cause, ...change });
  if (settings.rateLimits) await requireAllowance(tx, roomId, lines, cause);
  const last = lastTimes.get(before) ?? (await lastLineTime(tx.db, roomId));
  const first = Math.max(Date.parse(tx.now), last + 1);
  const rows = lines.map((line, index) =>
    toRow({ roomId, actorId, cause, at: new Date(first + index).toISOString(), ...line }),
  );
  await insertRows(tx.db, 'history', rows);
  lastTimes.set(state, rows.length > 0 ? first + rows.length - 1 : last);
}
