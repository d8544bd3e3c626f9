// What a device keeps, on AsyncStorage. Each queued write has its own entry, so that two browser
// tabs never overwrite each other's, and no entry nears Android's size limit.
import { createTurns } from './turns.js';

const ROOT = 'goalrooms/v1';
const INVITE_KEY = `${ROOT}/invite`;

const cachePrefix = (userId) => `${ROOT}/cache/${userId}/`;
const outboxPrefix = (userId) => `${ROOT}/outbox/${userId}/`;
const deletingKey = (userId) => `${ROOT}/deleting/${userId}`;

export function createDeviceStorage(backend) {
  const inTurn = createTurns();
  const ordered =
    (operation) =>
    (...args) =>
      inTurn(() => operation(...args));

  const keysUnder = async (prefix) =>
    (await backend.getAllKeys()).filter((key) => key.startsWith(prefix));
  const removeUnder = async (prefix) => backend.multiRemove(await keysUnder(prefix));
  const read = async (key) => JSON.parse(await backend.getItem(key));

  async function loadCache(userId) {
    const prefix = cachePrefix(userId);
    // An entry that cannot be read is fetched again.
    const readEntry = async (key) => [key.slice(prefix.length), await read(key).catch(() => null)];
    const entries = await Promise.all((await keysUnder(prefix)).map(readEntry));
    return Object.fromEntries(entries.filter(([, value]) => value));
  }

  async function saveCache(userId, name, value) {
    const key = cachePrefix(userId) + name;
    if (value === undefined) return backend.removeItem(key);
    return backend.setItem(key, JSON.stringify(value)).catch(() => backend.removeItem(key));
  }

  async function loadWrites(userId) {
    const writes = await Promise.all((await keysUnder(outboxPrefix(userId))).map(read));
    return writes.filter(Boolean).sort((a, b) => a.sequence - b.sequence);
  }

  async function saveWrite(userId, write) {
    const save = () => backend.setItem(outboxPrefix(userId) + write.key, JSON.stringify(write));
    // When space runs out the cache gives way, never the outbox.
    await save().catch(() => removeUnder(`${ROOT}/cache/`).then(save));
  }

  const setOrRemove = (key, text) => (text ? backend.setItem(key, text) : backend.removeItem(key));

  return {
    loadCache: ordered(loadCache),
    saveCache: ordered(saveCache),
    clearCache: ordered((userId) => removeUnder(cachePrefix(userId))),
    loadWrites: ordered(loadWrites),
    saveWrite: ordered(saveWrite),
    removeWrite: ordered((userId, key) => backend.removeItem(outboxPrefix(userId) + key)),
    clearWrites: ordered((userId) => removeUnder(outboxPrefix(userId))),
    loadInvite: ordered(() => backend.getItem(INVITE_KEY)),
    saveInvite: ordered((code) => setOrRemove(INVITE_KEY, code)),
    isDeleting: ordered((userId) => read(deletingKey(userId))),
    markDeleting: ordered((userId, isAsked) => setOrRemove(deletingKey(userId), isAsked && 'true')),
  };
}
