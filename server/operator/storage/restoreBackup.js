import { randomInt } from 'node:crypto';
import { existsSync } from 'node:fs';
import { chmod, copyFile } from 'node:fs/promises';
import { sql } from 'kysely';
import { sqliteFile } from '../../platform/db/openDatabase.js';
import { copyImages } from './copyImages.js';
import { copyTables, countContents, requireEmpty } from './copyTables.js';
import { withDatabase, withScratch } from './databases.js';

async function requireSound(db) {
  const { rows } = await sql`pragma quick_check(1)`.execute(db);
  if (rows[0].quick_check !== 'ok') throw new Error('The database in this backup is damaged.');
}

// Devices hold revisions from after the backup. Reaching one of those again with other contents would
// look to them like no change. The leap is random because a backup can be restored twice.
function leapRevisions(db) {
  const leap = randomInt(1_000_000, 2_000_000);
  return db
    .updateTable('rooms')
    .set((row) => ({
      revision: row('revision', '+', leap),
      tracedFrom: row('revision', '+', leap),
    }))
    .execute();
}

export async function restoreBackup(settings, folder) {
  const backup = { dataDir: folder };
  if (!existsSync(sqliteFile(backup))) throw new Error(`${folder} holds no finished backup.`);
  // A DATA_DIR looks like a backup, but its latest writes may be in a second file.
  if (existsSync(`${sqliteFile(backup)}-wal`)) {
    throw new Error(`${folder} is in use or was not closed. Run goalrooms backup on it first.`);
  }

  return withDatabase(settings, async (target) => {
    await requireEmpty(target.db);
    // An older backup is brought up to this version in a copy, so the backup itself is only read.
    return withScratch(async (scratch) => {
      await copyFile(sqliteFile(backup), sqliteFile(scratch));
      await chmod(sqliteFile(scratch), 0o600);
      return withDatabase(scratch, async (source) => {
        await requireSound(source.db);
        await leapRevisions(source.db);
        // The database comes last, so a restore that failed can simply be run again.
        const missing = await copyImages(source.db, backup, settings);
        await copyTables(source, target);
        return { ...(await countContents(target.db)), missing };
      });
    }, settings.dataDir);
  });
}
