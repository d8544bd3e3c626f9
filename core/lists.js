export const sumOf = (items, measure = (item) => item) =>
  items.reduce((sum, item) => sum + measure(item), 0);

/** The first item that is least by the first measure, with ties settled by the next. */
export function leastBy(items, ...measures) {
  const compare = (a, b) => measures.reduce((order, of) => order || of(a) - of(b), 0);
  return items.reduce((least, item) => (compare(item, least) < 0 ? item : least), items[0]);
}

/** Adds each item to the list of its key, in a Map. */
export function gather(items, keyOf, lists = new Map()) {
  for (const item of items) {
    const key = keyOf(item);
    if (!lists.has(key)) lists.set(key, []);
    lists.get(key).push(item);
  }
  return lists;
}

/** A Map from each key to the last item that has it. */
export const lastOfEach = (items, keyOf) => new Map(items.map((item) => [keyOf(item), item]));

/** A field that the record lacks comes as null. */
export const pick = (record, fields) =>
  Object.fromEntries(fields.map((field) => [field, record[field] ?? null]));
