// A backup is laid out like a DATA_DIR on SQLite, whichever database it came from.
import { chmod, mkdir, readdir, rename } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { sql } from 'kysely';
import { sqliteFile } from '../../platform/db/openDatabase.js';
import { mediaFolder, syncToDisk } from '../../areas/media/files.js';
import { copyImages } from './copyImages.js';
import { copyTables, countContents } from './copyTables.js';
import { withDatabase, withInstallation, withScratch } from './databases.js';

async function saveDatabase(live, draft) {
  if (live.isPostgres) await withDatabase(draft, (copy) => copyTables(live, copy));
  // This writes one moment of the database, without holding up the server.
  else await sql`vacuum into ${sqliteFile(draft)}`.execute(live.db);
}

/** The database goes in last, so a folder that holds one is a whole backup. */
async function finish(draft, folder) {
  await mkdir(mediaFolder(draft), { recursive: true, mode: 0o700 });
  await syncToDisk(sqliteFile(draft));
  for (const path of [mediaFolder(draft), sqliteFile(draft)]) {
    await rename(path, join(folder, basename(path)));
  }
  await syncToDisk(folder);
}

export function backUp(settings, folder) {
  return withInstallation(settings, async (live) => {
    await mkdir(folder, { recursive: true, mode: 0o700 });
    if ((await readdir(folder)).length > 0) {
      throw new Error(`${folder} is not empty. Name a new folder for each backup.`);
    }
    return withScratch(async (draft) => {
      // An image is on disk before its row and never changes, so the files can follow the database.
      await saveDatabase(live, draft);
      const copied = await withInstallation(draft, async ({ db }) => ({
        ...(await countContents(db)),
        missing: await copyImages(db, settings, draft),
      }));
      await chmod(sqliteFile(draft), 0o600);
      await finish(draft, folder);
      return copied;
    }, folder);
  });
}
