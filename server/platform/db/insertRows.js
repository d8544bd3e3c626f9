import { batchesOf } from './batches.js';
import { compileOnce } from './compileOnce.js';

const insertRow = compileOnce((db, row, table) => db.insertInto(table).values(row));

export async function insertRows(db, table, rows) {
  if (rows.length === 1) return void (await insertRow(db, rows[0], table));
  for (const batch of batchesOf(rows)) await db.insertInto(table).values(batch).execute();
}
