// Android cannot read back an entry of about 2 MB, so a long text is kept as `<key>#<set><index>`
// entries, and its own entry says which: `#<set><count>`. No JSON begins like that.

// At most three bytes each, which keeps an entry under 500 kB.
const PART_LENGTH = 160_000;
const SPLIT = /^#([ab])(\d+)$/;

const isHighSurrogate = (code) => code >= 0xd800 && code <= 0xdbff;

function cut(text) {
  const parts = [];
  for (let start = 0; start < text.length; start += parts.at(-1).length) {
    const end = start + PART_LENGTH;
    // Half an emoji would not survive being stored as UTF-8.
    parts.push(text.slice(start, isHighSurrogate(text.charCodeAt(end - 1)) ? end - 1 : end));
  }
  return parts;
}

function partKeys(key, head) {
  const [, set, count = 0] = SPLIT.exec(head) ?? [];
  return Array.from({ length: Number(count) }, (_, index) => `${key}#${set}${index}`);
}

/** JSON values of any size on AsyncStorage. A write that fails or is cut off leaves the old value. */
export function splitEntries(backend) {
  const storedUnder = async (prefix) =>
    (await backend.getAllKeys()).filter((key) => key.startsWith(prefix));
  const removeKeys = async (keys) => keys.length > 0 && backend.multiRemove(keys);

  async function read(key) {
    const head = await backend.getItem(key);
    if (!SPLIT.test(head)) return JSON.parse(head);
    const parts = await Promise.all(partKeys(key, head).map((part) => backend.getItem(part)));
    if (parts.includes(null)) throw new Error('A part of a stored entry is missing.');
    return JSON.parse(parts.join(''));
  }

  async function keepOnlyPartsOf(key, head) {
    const kept = partKeys(key, head);
    await removeKeys((await storedUnder(`${key}#`)).filter((part) => !kept.includes(part)));
  }

  async function write(key, value) {
    const parts = cut(JSON.stringify(value));
    let head = await backend.getItem(key).catch(() => null);
    if (parts.length === 1 && !SPLIT.test(head)) return backend.setItem(key, parts[0]);

    const set = head?.startsWith('#a') ? 'b' : 'a';
    const nextHead = parts.length === 1 ? parts[0] : `#${set}${parts.length}`;
    try {
      for (const [index, part] of partKeys(key, nextHead).entries()) {
        await backend.setItem(part, parts[index]);
      }
      await backend.setItem(key, nextHead);
      head = nextHead;
    } finally {
      await keepOnlyPartsOf(key, head);
    }
  }

  async function remove(keys) {
    if (keys.length === 0) return;
    const removed = new Set(keys);
    await removeKeys((await backend.getAllKeys()).filter((key) => removed.has(key.split('#')[0])));
  }

  return {
    read,
    write,
    remove,
    removeUnder: async (prefix) => removeKeys(await storedUnder(prefix)),
    keysUnder: async (prefix) => [
      ...new Set((await storedUnder(prefix)).map((key) => key.split('#')[0])),
    ],
  };
}
