import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { downloadFile } from 'ipull';
import lockfile from 'proper-lockfile';
import { repackAsGguf } from './repackAsGguf.js';

const WAIT_FOR_OTHER_SERVER = { forever: true, minTimeout: 200, maxTimeout: 2000 };
// ipull's default of 150 tries would hold up the next model for ten minutes when offline.
const DOWNLOAD_RETRY = { retries: 5, factor: 2, minTimeout: 200, maxTimeout: 5000 };

async function checksumOf(file) {
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(file, { highWaterMark: 1 << 22 })) hash.update(chunk);
  return hash.digest('hex');
}

async function isIntact(file) {
  if (!existsSync(file) || !existsSync(`${file}.sha256`)) return false;
  return (await readFile(`${file}.sha256`, 'utf8')) === (await checksumOf(file));
}

async function downloadSources({ base, sources }, folder, onProgress) {
  const total = sources.reduce((sum, source) => sum + source.bytes, 0);
  let finished = 0;
  for (const source of sources) {
    const savePath = path.join(folder, source.name);
    if (!existsSync(savePath)) {
      const url = `${base}/${source.name}`;
      const download = await downloadFile({ url, savePath, retry: DOWNLOAD_RETRY });
      download.on('progress', (status) => onProgress((finished + status.transferredBytes) / total));
      await download.download().finally(() => download.close());
    }
    if ((await checksumOf(savePath)) !== source.sha256) {
      await rm(savePath);
      throw new Error(`${source.name} does not match its pinned checksum`);
    }
    finished += source.bytes;
  }
}

/**
 * Returns the path of a catalogue model's GGUF file, downloading it if it is missing or damaged.
 * Sources stay in a folder of their own until the file is whole, so a cut-off download resumes.
 */
async function fetchPinned(model, modelsDir, onProgress) {
  const file = path.join(modelsDir, model.file);
  if (await isIntact(file)) return file;

  const folder = `${file}.download`;
  await mkdir(folder, { recursive: true });
  await downloadSources(model, folder, onProgress);
  const staged = path.join(folder, model.file);
  if (!model.sources.some(({ name }) => name === model.file)) {
    await repackAsGguf(folder, staged, model.name);
  }
  await writeFile(`${file}.sha256`, await checksumOf(staged));
  await rename(staged, file);
  await rm(folder, { recursive: true });
  return file;
}

async function fetchByAddress({ address }, modelsDir, onProgress) {
  const { resolveModelFile } = await import('node-llama-cpp');
  return resolveModelFile(address, {
    directory: modelsDir,
    cli: false,
    onProgress: ({ downloadedSize, totalSize }) => onProgress(downloadedSize / totalSize),
  });
}

/** The path of the model's GGUF file. Servers that share the folder take turns. */
export async function fetchModel(model, modelsDir, onProgress) {
  if (model.address && !model.address.startsWith('hf:')) return path.resolve(model.address);

  await mkdir(modelsDir, { recursive: true });
  const release = await lockfile.lock(path.join(modelsDir, encodeURIComponent(model.name)), {
    realpath: false,
    stale: 30_000,
    retries: WAIT_FOR_OTHER_SERVER,
  });
  try {
    return await (model.address ? fetchByAddress : fetchPinned)(model, modelsDir, onProgress);
  } finally {
    await release();
  }
}
