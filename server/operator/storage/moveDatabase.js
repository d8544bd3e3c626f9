import { sql } from 'kysely';
import { migrate } from '../../platform/db/migrate.js';
import { copyTables, countContents } from './copyTables.js';
import { withDatabase, withInstallation } from './databases.js';

/** Takes the file for this connection alone, which fails while a server has it open. */
async function lockOutServers(db) {
  await sql`pragma busy_timeout = 0`.execute(db);
  try {
    await sql`pragma locking_mode = exclusive`.execute(db);
    await sql`begin exclusive`.execute(db);
  } catch (error) {
    if (error.code !== 'SQLITE_BUSY') throw error;
    throw new Error('Stop the server first: what it stored from now on would be left behind.', {
      cause: error,
    });
  }
  await sql`commit`.execute(db);
}

/** The images stay where they are, in DATA_DIR. */
export function moveDatabase(settings) {
  if (!settings.databaseUrl) throw new Error('Set DATABASE_URL to the database to move to.');
  return withInstallation({ dataDir: settings.dataDir }, async (source) => {
    await lockOutServers(source.db);
    await migrate(source.db);
    return withDatabase(settings, async (target) => {
      await copyTables(source, target);
      return countContents(target.db);
    });
  });
}
