// What can be fetched again. It is saved in groups, most needed first, and on a full device whole
// groups give way from the end.
import { succeeds } from './succeeds.js';

/** `entries` is from splitEntries.js. Calls must not overlap. */
export function createDeviceCache(entries, root) {
  const prefixOf = (userId) => `${root}${userId}/`;
  // For each key on the device, the value that it holds, by identity.
  const stored = new Map();
  // Each group as [key, value] pairs.
  let groups = [];
  // Groups that did not fit are left alone until the order changes or the app starts again.
  let leftOut = { order: null, positions: new Set() };

  const keysOf = (group) => group.map(([key]) => key).filter((key) => stored.has(key));

  async function remove(keys) {
    await entries.remove(keys);
    keys.forEach((key) => stored.delete(key));
  }

  async function clear(prefix) {
    stored.clear();
    groups = [];
    await entries.removeUnder(prefix);
  }

  /** Resolves with whether the task succeeded, at the cost of groups from `position` on. */
  async function makeRoomFor(task, position) {
    while (!(await succeeds(task()))) {
      const keys = groups
        .slice(position)
        .map(keysOf)
        .findLast(({ length }) => length > 0);
      if (!keys) return false;
      await remove(keys);
    }
    return true;
  }

  async function writeChanged(group) {
    for (const [key, value] of group) {
      if (stored.get(key) === value) continue;
      await entries.write(key, value);
      stored.set(key, value);
    }
  }

  async function load(userId) {
    const prefix = prefixOf(userId);
    // An entry that cannot be read is fetched again.
    const readEntry = async (key) => [key, await entries.read(key).catch(() => null)];
    const found = await Promise.all((await entries.keysUnder(prefix)).map(readEntry));
    stored.clear();
    found.forEach(([key, value]) => stored.set(key, value));
    leftOut.order = null;
    return Object.fromEntries(
      found.filter(([, value]) => value).map(([key, value]) => [key.slice(prefix.length), value]),
    );
  }

  /** Makes the device hold exactly these groups, each { name: value }, as far as they fit. */
  async function save(userId, named) {
    groups = named.map((group) =>
      Object.entries(group)
        .filter(([, value]) => value)
        .map(([name, value]) => [prefixOf(userId) + name, value]),
    );
    const order = String(named.map((group) => Object.keys(group)[0]));
    if (order !== leftOut.order) leftOut = { order, positions: new Set() };

    const wanted = new Set(groups.flat().map(([key]) => key));
    const isOutdated = (key) => key.startsWith(prefixOf(userId)) && !wanted.has(key);
    const removeOutdated = () => remove([...stored.keys()].filter(isOutdated));
    for (const [position, group] of groups.entries()) {
      const write = () => writeChanged(group);
      if (leftOut.positions.has(position) || (await succeeds(write()))) continue;
      await removeOutdated();
      if (await makeRoomFor(write, position + 1)) continue;
      // A large entry needs room for two copies, unless its old one goes first.
      await remove(keysOf(group));
      if (await succeeds(write())) continue;
      await remove(keysOf(group));
      leftOut.positions.add(position);
    }
    // Last, so that an app closed halfway still finds what the new entries replace.
    await removeOutdated();
  }

  /** Runs a write that matters more than any of the cache. */
  async function giveWayTo(task) {
    if (!(await makeRoomFor(task, 0))) await clear(root).then(task);
  }

  return { load, save, giveWayTo, clear: (userId) => clear(prefixOf(userId)) };
}
