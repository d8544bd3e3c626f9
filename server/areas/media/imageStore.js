import { randomUUID } from 'node:crypto';
import { mediaUrl } from '../../../core/media.js';
import { createFairQueue } from '../../platform/work/fairQueue.js';
import { lockUser } from '../accounts/users/queries.js';
import { chargeFor, guardDiskReserve, requireQuota } from './allowance.js';
import { checkImage, encodeImage } from './encodeImage.js';
import { removeImageFiles, writeImageFiles } from './files.js';
import { insertMedia, recordedFileNames, showInRoom } from './queries.js';

// An interlaced image is decoded whole, at up to 8 bytes a pixel.
const LARGE_PIXELS = 13e6;
const WAITING = { most: 1000, mostEach: 32 };

/** The one way that an image reaches the disk. */
export function createImageStore({ settings, database }) {
  // Between them they leave one of Node's four threads for files and passwords.
  const usual = createFairQueue({ running: { most: 2, mostEach: 1 }, waiting: WAITING });
  const large = createFairQueue({ running: { most: 1 }, waiting: WAITING });
  const withSpace = guardDiskReserve(settings);

  async function encodeInTurn({ userId, read, signal }) {
    async function encodeUnlessLarge() {
      const bytes = await read();
      return (await checkImage(bytes)) <= LARGE_PIXELS && encodeImage(bytes);
    }
    const image = await usual.run(userId, encodeUnlessLarge, { signal });
    return image || large.run(userId, async () => encodeImage(await read()), { signal });
  }

  /**
   * Puts the image that `source.read()` gives on disk, then lets `record(file)` store its row with
   * `insert`. Without a row, it is removed.
   */
  async function withFiles(source, record) {
    const image = await encodeInTurn(source);
    const file = { fileName: randomUUID(), bytes: chargeFor(image), uploaderId: source.userId };
    try {
      await withSpace(file.bytes, () => writeImageFiles(settings, file.fileName, image));
      return await record(file);
    } finally {
      // Only the database knows: a repeat stores no row, and a commit can land yet lose its answer.
      const recorded = await recordedFileNames(database.db, [file.fileName]);
      if (recorded.size === 0) await removeImageFiles(settings, file.fileName);
    }
  }

  /** The caller holds the uploader's account. */
  async function insert(tx, row) {
    await requireQuota(tx.db, settings, row.uploaderId, row.bytes);
    await insertMedia(tx, row);
  }

  /** Stores an image on a user's quota, for them or for a room's members. Returns its address. */
  function store(bytes, { userId, roomId, signal }) {
    const key = randomUUID();
    return withFiles({ userId, read: () => bytes, signal }, (file) =>
      database.transact(async (tx) => {
        await lockUser(tx, userId);
        await insert(tx, { ...file, key });
        if (roomId) await showInRoom(tx, roomId, [key]);
        return mediaUrl(key);
      }),
    );
  }

  return { withSpace, withFiles, insert, store };
}
