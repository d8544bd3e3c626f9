import { existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

export const fromRoot = (...parts) => path.join(ROOT, ...parts);

/** Every file under the given folders, sorted, as `/`-separated paths from the project's root. */
export function listFiles(...folders) {
  return folders
    .flatMap((folder) =>
      readdirSync(fromRoot(folder), { recursive: true, withFileTypes: true }).filter((entry) =>
        entry.isFile(),
      ),
    )
    .map((entry) => path.relative(ROOT, path.join(entry.parentPath, entry.name)))
    .map((file) => file.replaceAll(path.sep, '/'))
    .sort();
}

export function findProgram(names, extraFolders = []) {
  const folders = [...extraFolders, ...process.env.PATH.split(path.delimiter)];
  return names.flatMap((name) => folders.map((dir) => path.join(dir, name))).find(existsSync);
}

export async function withTemporaryFolder(work) {
  const folder = mkdtempSync(path.join(tmpdir(), 'goalrooms-'));
  try {
    return await work(folder);
  } finally {
    rmSync(folder, { recursive: true, force: true });
  }
}
