import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, readFile, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { IMAGE_LIMITS } from '../../../core/media.js';
import { invalid, Refusal } from '../../../core/refusal.js';
import { id, parse, record } from '../../../core/schemas/fields.js';
import { whenCallerLeaves } from '../../platform/http/whenCallerLeaves.js';
import { createFairQueue } from '../../platform/work/fairQueue.js';
import { requireQuota } from './allowance.js';
import { uploadsFolder } from './files.js';

const { megabytes } = IMAGE_LIMITS;
const limits = { fileSize: megabytes * 1e6, files: 1, fields: 8, fieldSize: 1000 };
const ENVELOPE_BYTES = 64_000;
export const UPLOADS_AT_ONCE = { most: 256, mostEach: 8 };
const fieldsSchema = record({ id: id() });

const tooLarge = () => new Refusal(413, 'too_large', `An image can be up to ${megabytes} MB.`);
const noFile = () => invalid({ file: 'Send one image as the multipart field "file".' });

async function saveParts(request, path, signal) {
  const fields = new Map();
  let file;
  for await (const part of request.parts({ limits })) {
    if (part.type === 'field') fields.set(part.fieldname, part.value);
    else if (part.fieldname !== 'file') part.file.resume();
    else await pipeline((file = part.file), createWriteStream(path), { signal });
  }
  if (!file) throw noFile();
  if (file.truncated) throw tooLarge();
  return { id: fields.get('id') };
}

function explain(error) {
  // The disk's faults are the server's. The rest come from what was sent.
  if (error instanceof Refusal || ['open', 'write'].includes(error.syscall)) throw error;
  throw error.code === 'FST_REQ_FILE_TOO_LARGE' ? tooLarge() : noFile();
}

/**
 * A write's `around`: streams a multipart upload to disk, and calls `store` with the image's row.
 * An upload that waits for its turn is not read, so it takes neither memory nor disk.
 */
export function createUploadReceiver({ settings, database, images }) {
  const waiting = { most: 2000, mostEach: 200 };
  const uploads = createFairQueue({ running: UPLOADS_AT_ONCE, waiting });

  async function receive(request, signal, store) {
    const userId = request.user.id;
    const path = join(uploadsFolder(settings), randomUUID());
    try {
      await mkdir(dirname(path), { recursive: true, mode: 0o700 });
      signal.throwIfAborted();
      const fields = await saveParts(request, path, signal).catch(explain);
      const { id: key = randomUUID() } = parse(fieldsSchema, fields);
      const source = { userId, read: () => readFile(path), signal };
      return await images.withFiles(source, (file) => store({ ...file, key }));
    } finally {
      await rm(path, { force: true });
    }
  }

  return async (request, reply, store) => {
    const length = Number(request.headers['content-length'] ?? limits.fileSize);
    if (length > limits.fileSize + ENVELOPE_BYTES) throw tooLarge();
    await requireQuota(database.db, settings, request.user.id);
    const job = (signal) => images.withSpace(length, () => receive(request, signal, store));
    return uploads.run(request.user.id, job, { signal: whenCallerLeaves(reply) });
  };
}
