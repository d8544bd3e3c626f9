import { readFile } from 'node:fs/promises';
import { imagePath, SIZES, writeImageFiles } from '../../areas/media/files.js';
import { pagesOf } from '../../platform/db/batches.js';

const AT_ONCE = 16;

async function readImage(settings, fileName) {
  const read = async (size) => [size, await readFile(imagePath(settings, fileName, size))];
  try {
    return Object.fromEntries(await Promise.all(SIZES.map(read)));
  } catch (error) {
    if (error.code === 'ENOENT') return null;
    throw error;
  }
}

async function copyImage(from, to, fileName) {
  const [image, present] = await Promise.all([from, to].map((side) => readImage(side, fileName)));
  if (!image) return Boolean(present);
  const isThere = present && SIZES.every((size) => present[size].equals(image[size]));
  if (!isThere) await writeImageFiles(to, fileName, image);
  return true;
}

/** Copies the files of the images that `db` names. Returns how many had none. */
export async function copyImages(db, from, to) {
  const images = db.selectFrom('media').select('fileName');
  let missing = 0;
  for await (const rows of pagesOf(images, 'fileName', AT_ONCE)) {
    const copies = rows.map(({ fileName }) => copyImage(from, to, fileName));
    // After a failure, no copy may still be writing while the caller cleans up.
    await Promise.allSettled(copies);
    missing += (await Promise.all(copies)).filter((isCopied) => !isCopied).length;
  }
  return missing;
}
