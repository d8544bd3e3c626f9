import Database from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import { LRUCache } from 'lru-cache';
import { prepareStatement } from './manyRows.js';

function connect(file) {
  const connection = new Database(file);
  connection.pragma('journal_mode = WAL');
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  // Or what it takes to undo one job of a commit is written to a file.
  connection.pragma('temp_store = MEMORY');
  return connection;
}

/** Each job succeeds or fails alone; all of them share one sync to disk. */
async function commitTogether(db, { connection, prepare }, jobs) {
  const run = (statement) => prepare(statement).run();
  const outcomes = [];
  run('begin immediate');
  try {
    for (const { work } of jobs) {
      run('savepoint job');
      try {
        outcomes.push({ value: await work(db) });
      } catch (error) {
        // Some faults, a full disk among them, have already undone the whole transaction.
        if (!connection.inTransaction) throw error;
        run('rollback to job');
        outcomes.push({ error });
      }
      run('release job');
    }
    run('commit');
    return outcomes;
  } finally {
    if (connection.inTransaction) run('rollback');
  }
}

export function openSqlite(file, { streams }) {
  const connection = connect(file);
  const statements = new LRUCache({
    max: 500,
    memoMethod: (text) => prepareStatement(connection, text),
  });
  const prepare = (text) => statements.memo(text);
  const database = { prepare, close: () => connection.close() };
  const db = new Kysely({ dialect: new SqliteDialect({ database }) });
  let waiting = [];

  async function commitWaiting() {
    const jobs = waiting;
    waiting = [];
    const outcomes = await db
      .connection()
      .execute((held) => commitTogether(held, { connection, prepare }, jobs))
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
    isOneAtATime: true,
    // So every row is locked already.
    locking: (query) => query,
    isDuplicate: (error) => /^SQLITE_CONSTRAINT_(PRIMARYKEY|UNIQUE)$/.test(error.code),
    // An empty job waits for those before it.
    close: () => commit(() => {}, []).finally(() => db.destroy()),
  };
}
