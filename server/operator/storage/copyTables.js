// Copies every table between two databases of one version, of which at least one is SQLite.
import { sql } from 'kysely';
import { BATCH_SIZE, pagesOf } from '../../platform/db/batches.js';

/** Table names, each after those that it refers to. */
async function tablesInOrder(sqliteDb) {
  const { rows } = await sql`
    select tables.name, keys."table" as parent
    from sqlite_schema as tables left join pragma_foreign_key_list(tables.name) as keys
    where tables.type = 'table' and tables.name not like 'kysely%' and tables.name not like 'sqlite%'
  `.execute(sqliteDb);
  const ordered = new Set();
  function add(name) {
    for (const row of rows) if (row.name === name && row.parent) add(row.parent);
    ordered.add(name);
  }
  rows.forEach(({ name }) => add(name));
  return [...ordered];
}

async function* postgresBatches(db, table) {
  await sql`declare copying no scroll cursor for select * from ${sql.table(table)}`.execute(db);
  for (;;) {
    const { rows } = await sql`fetch ${sql.lit(BATCH_SIZE)} from copying`.execute(db);
    if (rows.length === 0) break;
    yield rows;
  }
  await sql`close copying`.execute(db);
}

async function* sqliteBatches(db, table) {
  const all = db.selectFrom(table).selectAll().select('rowid as rowid');
  for await (const rows of pagesOf(all, 'rowid', BATCH_SIZE)) {
    yield rows.map(({ rowid, ...row }) => row);
  }
}

async function versionOf(db) {
  const steps = await db.selectFrom('kysely_migration').select('name').execute();
  const names = steps.map(({ name }) => name);
  return names.sort().join();
}

export async function requireEmpty(db) {
  const hasRows = (table) => db.selectFrom(table).select('id').limit(1).executeTakeFirst();
  if (!(await hasRows('users')) && !(await hasRows('rooms'))) return;
  throw new Error(
    'The database to fill holds data already, and was left as it is. Use an empty one.',
  );
}

/** Reads one moment of `source`, and fills `target` wholly or not at all. */
export async function copyTables(source, target) {
  if ((await versionOf(source.db)) !== (await versionOf(target.db))) {
    throw new Error('This database is from another version of Goal Rooms. Use that version.');
  }
  const tables = await tablesInOrder((source.isPostgres ? target : source).db);
  const batchesOf = source.isPostgres ? postgresBatches : sqliteBatches;

  await source.snapshot((from) =>
    target.transact(async ({ db }) => {
      await requireEmpty(db);
      for (const table of tables) {
        for await (const rows of batchesOf(from, table)) {
          await db.insertInto(table).values(rows).execute();
        }
      }
    }),
  );
}

export async function countContents(db) {
  const counts = {};
  for (const table of ['users', 'rooms', 'media']) {
    const query = db.selectFrom(table).select((eb) => eb.fn.countAll().as('count'));
    counts[table] = Number((await query.executeTakeFirst()).count);
  }
  return counts;
}
