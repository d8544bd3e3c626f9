import { readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY_MS } from '../../../core/dates.js';
import { IDEMPOTENCY_KEY_DAYS } from '../../../core/limits.js';
import { batchesOf } from '../../platform/db/batches.js';
import { mediaFolder, removeImageFiles, uploadsFolder } from './files.js';
import { isInNoRoom, isUnused, lockMedia, recordedFileNames } from './queries.js';
import { deleteImages, keysShownIn } from './roomImages.js';

// Far longer than any server, this one or another, takes over an upload.
const UPLOAD_LIFE_MS = DAY_MS / 24;

const listFolder = (folder) =>
  readdir(folder, { recursive: true }).catch((error) =>
    error.code === 'ENOENT' ? [] : Promise.reject(error),
  );

async function removeIfOlder(path, before) {
  // Another server may have removed it just now.
  const file = await stat(path).catch(() => null);
  if (file?.mtimeMs < before) await rm(path, { force: true });
}

async function detachFromRoom(app, tx, roomId, cutoff) {
  const shown = await keysShownIn(tx.db, await app.rooms.lock(tx, roomId));
  const attached = await selectOldAttachments(tx.db, cutoff)
    .select('media.key')
    .where('roomId', '=', roomId)
    .execute();
  for (const { key } of attached.filter((row) => !shown.has(row.key))) {
    const removal = tx.db.deleteFrom('roomMedia').where((eb) => eb.and({ key, roomId }));
    await removal.execute();
  }
}

function selectOldAttachments(db, cutoff) {
  const attachments = db.selectFrom('roomMedia').innerJoin('media', 'media.key', 'roomMedia.key');
  return attachments.where('createdAt', '<', cutoff);
}

async function deleteIfUnused(tx, key) {
  // Locked first, so that the check below sees an attachment that was under way.
  await lockMedia(tx, [key]).execute();
  const removal = tx.db.deleteFrom('media').where('key', '=', key).where(isUnused);
  return removal.returning('fileName').executeTakeFirst();
}

/** Files without a row, left by a server that stopped in the middle of an upload. */
async function removeStrayFiles({ settings, database }, before) {
  const folder = mediaFolder(settings);
  const paths = await listFolder(folder);
  const files = paths.map((path) => /^.{3}([\da-f-]{36})\.\w+\.jpg$/.exec(path)).filter(Boolean);
  for (const batch of batchesOf(files)) {
    const fileNames = batch.map(([, fileName]) => fileName);
    const recorded = await recordedFileNames(database.db, fileNames);
    for (const [path] of batch.filter(([, fileName]) => !recorded.has(fileName))) {
      await removeIfOlder(join(folder, path), before);
    }
  }
}

async function removeAbandonedUploads({ settings, now }) {
  const folder = uploadsFolder(settings);
  for (const name of await listFolder(folder)) {
    await removeIfOlder(join(folder, name), Date.parse(now()) - UPLOAD_LIFE_MS);
  }
}

/**
 * Deletes the images that nothing refers to, once no device's queued write can name them any more.
 * Returns how many went. Several servers may run it at once.
 */
export async function removeUnusedMedia(app) {
  const { db, transact } = app.database;
  const before = Date.parse(app.now()) - IDEMPOTENCY_KEY_DAYS * DAY_MS;
  const cutoff = new Date(before).toISOString();

  const rooms = await selectOldAttachments(db, cutoff).select('roomId').distinct().execute();
  for (const { roomId } of rooms) await transact((tx) => detachFromRoom(app, tx, roomId, cutoff));

  const old = db.selectFrom('media').select('key').where('createdAt', '<', cutoff);
  let count = 0;
  for (const { key } of await old.where(isUnused).execute()) {
    const deleted = await transact((tx) => deleteIfUnused(tx, key));
    if (!deleted) continue;
    await removeImageFiles(app.settings, deleted.fileName);
    count += 1;
  }
  await removeStrayFiles(app, before);
  await removeAbandonedUploads(app);
  return count;
}

/** Deletes a user's uploads that no room shows. */
export const deletePersonalMedia = (settings, tx, userId) =>
  deleteImages(settings, tx, (eb) => eb('uploaderId', '=', userId).and(isInNoRoom(eb)));
