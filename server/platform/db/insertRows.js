import { compileOnce } from './compileOnce.js';

// Keeps a statement under both databases' limits on parameters.
const ROWS_PER_INSERT = 500;

const insertRow = compileOnce((db, row, table) => db.insertInto(table).values(row));

export async function insertRows(db, table, rows) {
  if (rows.length === 1) return void (await insertRow(db, rows[0], table));
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    const part = rows.slice(start, start + ROWS_PER_INSERT);
    await db.insertInto(table).values(part).execute();
  }
}
