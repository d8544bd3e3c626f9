// How the operator's commands reach a database.
import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { openDatabase, sqliteFile, withTransactions } from '../../platform/db/openDatabase.js';
import { openPostgres } from '../../platform/db/postgres.js';
import { openSqlite } from '../../platform/db/sqlite.js';

const SERVICES = {
  now: () => new Date().toISOString(),
  streams: { deliver() {}, closeAll() {} },
  log: console,
};

async function closingAfter(database, settings, work) {
  try {
    return await work({ ...database, isPostgres: Boolean(settings.databaseUrl) });
  } finally {
    // SQLite's own close() queues for the write lock, which a running server may hold.
    await (settings.databaseUrl ? database.close() : database.db.destroy());
  }
}

/** Makes the database, or brings it up to this version, as the server would. */
export async function withDatabase(settings, work) {
  return closingAfter(await openDatabase(settings, SERVICES), settings, work);
}

function openExisting(settings) {
  if (settings.databaseUrl) return openPostgres(settings.databaseUrl, SERVICES);
  if (existsSync(sqliteFile(settings))) return openSqlite(sqliteFile(settings), SERVICES);
  throw new Error(`There is no database in ${settings.dataDir}. Use the server's own settings.`);
}

/** The database as it is, never upgraded: an older server may be running on it. */
export async function withInstallation(settings, work) {
  return closingAfter(withTransactions(await openExisting(settings), SERVICES), settings, work);
}

/** Calls `work` with the settings of an empty folder under `parent`, then removes that folder. */
export async function withScratch(work, parent) {
  const dataDir = await mkdtemp(join(parent, 'unfinished-'));
  try {
    return await work({ dataDir });
  } finally {
    await rm(dataDir, { recursive: true, force: true });
  }
}
