import Database from 'better-sqlite3';
import { CompiledQuery, Kysely, SqliteDialect } from 'kysely';
import { LRUCache } from 'lru-cache';

const run = (db, statement) => db.executeQuery(CompiledQuery.raw(statement));

function connect(file) {
  const connection = new Database(file);
  connection.pragma('journal_mode = WAL');
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  return connection;
}

/** Each job succeeds or fails alone; all of them share one sync to disk. */
async function commitTogether(db, connection, jobs) {
  const outcomes = [];
  await run(db, 'begin immediate');
  try {
    for (const { work } of jobs) {
      await run(db, 'savepoint job');
      try {
        outcomes.push({ value: await work(db) });
      } catch (error) {
        // Some faults, a full disk among them, have already undone the whole transaction.
        if (!connection.inTransaction) throw error;
        await run(db, 'rollback to job');
        outcomes.push({ error });
      }
      await run(db, 'release job');
    }
    await run(db, 'commit');
    return outcomes;
  } finally {
    if (connection.inTransaction) await run(db, 'rollback');
  }
}

export function openSqlite(file, { streams }) {
  const connection = connect(file);
  const statements = new LRUCache({ max: 500, memoMethod: (text) => connection.prepare(text) });
  const database = { prepare: (text) => statements.memo(text), close: () => connection.close() };
  const db = new Kysely({ dialect: new SqliteDialect({ database }) });
  let waiting = [];

  async function commitWaiting() {
    const jobs = waiting;
    waiting = [];
    const outcomes = await db
      .connection()
      .execute((held) => commitTogether(held, connection, jobs))
      .catch((error) => jobs.map(() => ({ error })));
    jobs.forEach(({ messages, resolve, reject }, index) => {
      const { value, error } = outcomes[index];
      if (error) return reject(error);
      messages.forEach(streams.deliver);
      resolve(value);
    });
  }

  const commit = (work, messages) =>
    new Promise((resolve, reject) => {
      if (waiting.push({ work, messages, resolve, reject }) === 1) setImmediate(commitWaiting);
    });

  return {
    db,
    commit,
    snapshot: (work) => db.transaction().execute(work),
    // Transactions run one at a time, so every row is locked already.
    locking: (query) => query,
    isDuplicate: (error) => /^SQLITE_CONSTRAINT_(PRIMARYKEY|UNIQUE)$/.test(error.code),
    // An empty job waits for those before it.
    close: () => commit(() => {}, []).finally(() => db.destroy()),
  };
}
