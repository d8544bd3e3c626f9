import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { migrate } from './migrate.js';
import { openSqlite } from './sqlite.js';

export const sqliteFile = ({ dataDir }) => join(dataDir, 'goalrooms.sqlite');

async function openEngine({ dataDir, databaseUrl, inMemory }, services) {
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  if (databaseUrl) return (await import('./postgres.js')).openPostgres(databaseUrl, services);
  return openSqlite(inMemory ? ':memory:' : sqliteFile({ dataDir }), services);
}

/** Gives an engine `transact` in place of its `commit`. */
export function withTransactions({ commit, locking, ...engine }, services) {
  /**
   * Runs work(tx) in one transaction. Inside, use only tx.db, and wait for nothing slow.
   * tx.publish sends a message to the streams, and tx.afterCommit runs a task, once it is stored.
   */
  async function transact(work) {
    const messages = [];
    const tasks = [];
    const publish = (message) => messages.push(message);
    const afterCommit = (task) => tasks.push(task);
    const result = await commit(
      (db) => work({ db, now: services.now(), locking, publish, afterCommit }),
      messages,
    );
    tasks.forEach((task) => task());
    return result;
  }

  return { ...engine, locking, transact };
}

export async function openDatabase(settings, services) {
  const engine = await openEngine(settings, services);
  await migrate(engine.db);
  return withTransactions(engine, services);
}
