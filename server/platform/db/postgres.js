import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { receiveMessages, sendMessages } from './postgresRelay.js';

const POOL_SIZE = 16;
const CONNECT_TIMEOUT_MS = 10_000;
const UNIQUE_VIOLATION = '23505';

export async function openPostgres(connectionString, services) {
  const connection = { connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS };
  const listeners = [services.streams.deliver];
  const deliver = (message) => listeners.forEach((listener) => listener(message));
  const relay = await receiveMessages(connection, deliver, services);

  const pool = new pg.Pool({ ...connection, max: POOL_SIZE });
  // A broken connection fails its next query and is replaced; unheard, it would end the process.
  const ignore = () => {};
  pool.on('error', ignore);
  pool.on('connect', (client) => client.on('error', ignore));
  const db = new Kysely({ dialect: new PostgresDialect({ pool }) });

  return {
    db,
    commit: (work, messages) =>
      db.transaction().execute(async (transaction) => {
        const result = await work(transaction);
        if (messages.length > 0) await sendMessages(transaction, messages);
        return result;
      }),
    /** Hears what any server of this database publishes, once it is stored. */
    onRelayed: (listener) => listeners.unshift(listener),
    hearPending: relay.hearPending,
    snapshot: (work) => db.transaction().setIsolationLevel('repeatable read').execute(work),
    // Unlike FOR UPDATE, this lets other transactions add rows that refer to the locked one.
    locking: (query) => query.forNoKeyUpdate(),
    isDuplicate: (error) => error.code === UNIQUE_VIOLATION,
    close: () => Promise.all([relay.stop(), db.destroy()]),
  };
}
