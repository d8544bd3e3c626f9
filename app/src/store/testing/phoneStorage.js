// AsyncStorage in memory, which refuses what the app must not ask of an Android phone.
import { sumOf } from '../../../../core/lists.js';

export const ENTRY_BYTES = 500_000;
export const TOTAL_MB = 100;

/** `entries` is a Map of what it holds. */
export function phoneStorage(entries = new Map(), totalBytes = TOTAL_MB * 2 ** 20) {
  async function setItem(key, value) {
    const bytes = Buffer.from(value);
    if (bytes.length >= ENTRY_BYTES) throw new Error(`An entry of ${bytes.length} bytes: ${key}`);
    const others = [...entries].filter(([other]) => other !== key);
    const used = sumOf(others, ([, text]) => Buffer.byteLength(text));
    if (used + bytes.length > totalBytes) throw new Error('database or disk is full');
    // Through UTF-8, as on a phone.
    entries.set(key, bytes.toString());
  }

  return {
    setItem,
    getAllKeys: async () => [...entries.keys()],
    getItem: async (key) => entries.get(key) ?? null,
    removeItem: async (key) => void entries.delete(key),
    multiRemove: async (keys) => keys.forEach((key) => entries.delete(key)),
    clear: async () => entries.clear(),
  };
}
