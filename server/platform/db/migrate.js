import { readdir } from 'node:fs/promises';
import { Migrator } from 'kysely';

const FOLDER = new URL('../../migrations/', import.meta.url);

// SQLite can undo schema changes, but Kysely does not ask it to: a crash would leave half a step.
function atomically(up) {
  return (db) => (db.isTransaction ? up(db) : db.transaction().execute(up));
}

const isNumbered = (file) => /^\d+-/.test(file);

async function getMigrations() {
  const migrations = {};
  for (const file of (await readdir(FOLDER)).filter(isNumbered)) {
    const { up } = await import(new URL(file, FOLDER));
    migrations[file.replace(/\.js$/, '')] = { up: atomically(up) };
  }
  return migrations;
}

export async function migrate(db) {
  const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
  if (error) throw error;
}
