import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, stat, statfs, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { downloadFile } from 'ipull';
import lockfile from 'proper-lockfile';
import { sumOf } from '../../../../core/lists.js';
import { repackAsGguf } from './repackAsGguf.js';

const WAIT_FOR_OTHER_SERVER = { forever: true, minTimeout: 200, maxTimeout: 2000 };
// ipull's default of 150 tries would hold up the next model for ten minutes when offline.
const DOWNLOAD_RETRY = { retries: 5, factor: 2, minTimeout: 200, maxTimeout: 5000 };
// The database may be on the same disk.
const SPARE_BYTES = 1e9;

const totalOf = (sources) => sumOf(sources, ({ bytes }) => bytes);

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
  const total = totalOf(sources);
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

const gigabytes = (bytes) => `${(bytes / 1e9).toFixed(1)} GB`;

async function requireSpace(folder, bytes) {
  const { bavail, bsize } = await statfs(folder);
  const [free, needed] = [bavail * bsize, bytes + SPARE_BYTES];
  if (free >= needed) return;
  throw new Error(`it needs ${gigabytes(needed)} of disk, and MODELS_DIR has ${gigabytes(free)}`);
}

async function bytesTakenIn(folder) {
  const files = await readdir(folder);
  const stats = await Promise.all(files.map((file) => stat(path.join(folder, file))));
  return sumOf(stats, ({ blocks }) => blocks * 512);
}

/** Sources stay in a folder of their own until the file is whole, so a cut-off download resumes. */
async function fetchBuild(name, build, file, onProgress) {
  const folder = `${file}.download`;
  await mkdir(folder, { recursive: true });
  const bytes = totalOf(build.sources) + (build.repack?.bytes ?? 0);
  await requireSpace(folder, bytes - (await bytesTakenIn(folder)));
  await downloadSources(build, folder, onProgress);
  const staged = path.join(folder, build.file);
  if (build.repack) await repackAsGguf(folder, staged, { name, ...build.repack });
  await writeFile(`${file}.sha256`, await checksumOf(staged));
  await rename(staged, file);
}

/** A stored build of a catalogue model, or else the first that can be downloaded. */
async function fetchPinned({ name, builds }, modelsDir, onProgress) {
  const files = builds.map(({ file }) => path.join(modelsDir, file));
  for (const file of files) if (await isIntact(file)) return file;

  const causes = [];
  for (const [at, build] of builds.entries()) {
    try {
      await fetchBuild(name, build, files[at], onProgress);
    } catch ({ message }) {
      causes.push(`${build.file}: ${message.split('\n')[0]}`);
      continue;
    }
    for (const file of files) await rm(`${file}.download`, { recursive: true, force: true });
    return files[at];
  }
  throw new Error(causes.join('; '));
}

async function fetchByAddress({ address }, modelsDir, onProgress) {
  const { createModelDownloader, resolveModelFile } = await import('node-llama-cpp');
  const options = { directory: modelsDir, cli: false };
  const stored = await resolveModelFile(address, { ...options, download: false }).catch(() => null);
  if (stored) return stored;

  const download = await createModelDownloader({
    modelUri: address,
    dirPath: modelsDir,
    onProgress: ({ downloadedSize, totalSize }) => onProgress(downloadedSize / totalSize),
  });
  await requireSpace(modelsDir, download.totalSize - download.downloadedSize);
  return download.download();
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
