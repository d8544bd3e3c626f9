// What a device keeps, on AsyncStorage. Each queued write has its own entry, so that two browser
// tabs never overwrite each other's.
import { createDeviceCache } from './deviceCache.js';
import { splitEntries } from './splitEntries.js';
import { createTurns } from './turns.js';

const ROOT = 'goalrooms/v1';
const INVITE_KEY = `${ROOT}/invite`;

const outboxPrefix = (userId) => `${ROOT}/outbox/${userId}/`;
const deletingKey = (userId) => `${ROOT}/deleting/${userId}`;

export function createDeviceStorage(backend) {
  const inTurn = createTurns();
  const ordered =
    (operation) =>
    (...args) =>
      inTurn(() => operation(...args));

  const entries = splitEntries(backend);
  const cache = createDeviceCache(entries, `${ROOT}/cache/`);

  async function loadWrites(userId) {
    const writes = await Promise.all(
      (await entries.keysUnder(outboxPrefix(userId))).map(entries.read),
    );
    return writes.filter(Boolean).sort((a, b) => a.sequence - b.sequence);
  }

  const saveWrite = (userId, write) =>
    cache.giveWayTo(() => entries.write(outboxPrefix(userId) + write.key, write));

  const setOrRemove = (key, text) => (text ? backend.setItem(key, text) : backend.removeItem(key));

  return {
    loadCache: ordered(cache.load),
    saveCache: ordered(cache.save),
    clearCache: ordered(cache.clear),
    loadWrites: ordered(loadWrites),
    saveWrite: ordered(saveWrite),
    removeWrite: ordered((userId, key) => entries.remove([outboxPrefix(userId) + key])),
    clearWrites: ordered((userId) => entries.removeUnder(outboxPrefix(userId))),
    loadInvite: ordered(() => backend.getItem(INVITE_KEY)),
    saveInvite: ordered((code) => setOrRemove(INVITE_KEY, code)),
    isDeleting: ordered((userId) => entries.read(deletingKey(userId))),
    markDeleting: ordered((userId, isAsked) => setOrRemove(deletingKey(userId), isAsked && 'true')),
  };
}
