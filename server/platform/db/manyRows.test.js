import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { manyRows } from './manyRows.js';
import { openSqlite } from './sqlite.js';

test('many rows come as they would one by one, in the same order', async (t) => {
  const { db, close } = openSqlite(':memory:', { streams: { deliver() {} } });
  t.after(close);
  await db.schema
    .createTable('lines')
    .addColumn('from', 'text')
    .addColumn('at', 'bigint')
    .execute();
  const texts = fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom('[1]', '007', '"\\\0'));
  const rows = fc.record({ from: fc.option(texts), at: fc.maxSafeInteger() });
  await db
    .insertInto('lines')
    .values(fc.sample(rows, { seed: 1, numRuns: 400 }))
    .execute();
  for (const limit of [0, 1, 250, 500]) {
    const page = db.selectFrom('lines').selectAll().orderBy('at', 'desc').limit(limit);
    assert.deepEqual(await manyRows(page).execute(), await page.execute());
  }
});
