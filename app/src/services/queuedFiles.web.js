import { openDB } from 'idb';

const STORE = 'queuedFiles';

let opening;
const database = () =>
  (opening ??= openDB('goalrooms', 1, { upgrade: (db) => db.createObjectStore(STORE) }));

export const queuedFiles = {
  async keep(userId, key, uri) {
    // As bytes, because Safari's private windows refuse to store a Blob.
    const bytes = await (await fetch(uri)).arrayBuffer();
    await (await database()).put(STORE, bytes, [userId, key]);
  },
  async read(userId, key) {
    const bytes = await (await database()).get(STORE, [userId, key]);
    return bytes && new Blob([bytes], { type: 'image/jpeg' });
  },
  remove: async (userId, key) => (await database()).delete(STORE, [userId, key]),
  // An array sorts after every string, so this spans all of the user's keys.
  clear: async (userId) =>
    (await database()).delete(STORE, IDBKeyRange.bound([userId], [userId, []])),
};
