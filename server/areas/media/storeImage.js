import { randomUUID } from 'node:crypto';
import { mediaUrl } from '../../../core/media.js';
import { encodeImage } from './encodeImage.js';
import { removeImageFiles, writeImageFiles } from './files.js';
import { insertMedia, recordedFileNames, showInRoom } from './queries.js';

/** Puts an image on disk, then lets `record(fileName)` store its row. Without one, it is removed. */
export async function withImageFiles({ settings, database }, bytes, record) {
  const image = await encodeImage(bytes);
  const fileName = randomUUID();
  try {
    await writeImageFiles(settings, fileName, image);
    return await record(fileName);
  } finally {
    // Only the database knows: a repeat stores no row, and a commit can land yet lose its answer.
    const recorded = await recordedFileNames(database.db, [fileName]);
    if (recorded.size === 0) await removeImageFiles(settings, fileName);
  }
}

/** Stores an image for a room's members or for one user, and returns its address. */
export function storeImage(app, bytes, { roomId, uploaderId = null }) {
  const key = randomUUID();
  return withImageFiles(app, bytes, (fileName) =>
    app.database.transact(async (tx) => {
      await insertMedia(tx, { key, fileName, uploaderId });
      if (roomId) await showInRoom(tx, roomId, [key]);
      return mediaUrl(key);
    }),
  );
}
