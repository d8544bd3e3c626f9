/** Adds each item to the list of its key, in a Map. */
export function gather(items, keyOf, lists = new Map()) {
  for (const item of items) {
    const key = keyOf(item);
    if (!lists.has(key)) lists.set(key, []);
    lists.get(key).push(item);
  }
  return lists;
}
