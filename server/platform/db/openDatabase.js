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

class StepAside extends Error {
  constructor(prepare) {
    super('This transaction is to be run again');
    this.prepare = prepare;
  }
}

/** Gives an engine `transact` in place of its `commit`. */
export function withTransactions({ commit, locking, ...engine }, services) {
  async function attempt(work, mayStepAside) {
    const messages = [];
    const tasks = [];
    const publish = (message) => messages.push(message);
    const afterCommit = (task) => tasks.push(task);
    function stepAside(prepare) {
      if (mayStepAside) throw new StepAside(prepare);
    }
    const result = await commit(
      (db) => work({ db, now: services.now(), locking, publish, afterCommit, stepAside }),
      messages,
    );
    tasks.forEach((task) => task());
    return result;
  }

  /**
   * Runs work(tx) in one transaction. Inside, use only tx.db, and wait for nothing slow.
   * tx.publish sends a message to the streams, and tx.afterCommit runs a task, once it is stored.
   * Where all others wait for it, its first tx.stepAside(prepare) undoes it, and it runs again
   * after `prepare`.
   */
  const transact = (work) =>
    attempt(work, engine.isOneAtATime).catch(async (error) => {
      if (!(error instanceof StepAside)) throw error;
      await error.prepare();
      return attempt(work, false);
    });
  return { ...engine, locking, transact };
}

export async function openDatabase(settings, services) {
  const engine = await openEngine(settings, services);
  await migrate(engine.db);
  return withTransactions(engine, services);
}
