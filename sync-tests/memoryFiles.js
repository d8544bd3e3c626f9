import { picture } from '../server/areas/media/testImages.js';

const PHOTO = new Blob([await picture(8, 6).jpeg().toBuffer()]);

/** Stands in for a device's queued files. Whatever is kept reads back as one small JPEG. */
export function memoryFiles() {
  const keys = new Set();
  return {
    keys,
    keep: async (_, key) => void keys.add(key),
    read: async (_, key) => (keys.has(key) ? PHOTO : undefined),
    remove: async (_, key) => void keys.delete(key),
    clear: async () => keys.clear(),
  };
}
