// Files get random names, apart from their keys, so no upload on any server can overwrite another.
import { mkdir, open, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

export const SIZES = ['full', 'thumbnail'];

export const mediaFolder = ({ dataDir }) => join(dataDir, 'media');

/** Holds each upload while it arrives and waits to be read. */
export const uploadsFolder = ({ dataDir }) => join(dataDir, 'uploads');

export function imagePath(settings, fileName, size = 'full') {
  return join(mediaFolder(settings), fileName.slice(0, 2), `${fileName}.${size}.jpg`);
}

export async function syncToDisk(path) {
  // Windows cannot sync what is open for reading, and journals a folder's entries by itself.
  if (process.platform === 'win32') return;
  const entry = await open(path);
  await entry.sync().finally(() => entry.close());
}

/** Resolves once the files would survive a power cut. */
export async function writeImageFiles(settings, fileName, image) {
  const folder = dirname(imagePath(settings, fileName));
  const madeFolder = await mkdir(folder, { recursive: true, mode: 0o700 });
  for (const size of SIZES) {
    await writeFile(imagePath(settings, fileName, size), image[size], { flush: true });
  }
  const changed = madeFolder ? [folder, mediaFolder(settings), settings.dataDir] : [folder];
  await Promise.all(changed.map(syncToDisk));
}

export function removeImageFiles(settings, fileName) {
  return Promise.all(SIZES.map((size) => rm(imagePath(settings, fileName, size), { force: true })));
}
