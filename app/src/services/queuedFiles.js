// Images waiting to be uploaded. They are kept among the documents: the system may empty the cache.
import { Directory, File, Paths } from 'expo-file-system';

const folderOf = (userId) => new Directory(Paths.document, 'queued', userId);
const fileOf = (userId, key) => new File(folderOf(userId), `${key}.jpg`);

async function removeEntry(entry) {
  if (entry.exists) entry.delete();
}

export const queuedFiles = {
  async keep(userId, key, uri) {
    folderOf(userId).create({ intermediates: true, idempotent: true });
    await new File(uri).copy(fileOf(userId, key));
  },
  // Never stored, because iOS moves an app's folder with each update.
  uriOf: (userId, key) => fileOf(userId, key).uri,
  /** The image as FormData takes it, or nothing if it has gone. */
  async read(userId, key) {
    const { exists, uri, name } = fileOf(userId, key);
    return exists ? { uri, name, type: 'image/jpeg' } : undefined;
  },
  remove: (userId, key) => removeEntry(fileOf(userId, key)),
  clear: (userId) => removeEntry(folderOf(userId)),
};
