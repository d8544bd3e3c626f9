import { LRUCache } from 'lru-cache';

const CACHED_STATEMENTS = 500;

/** better-sqlite3 takes twice as long to make rows into objects as it does to give arrays. */
function withQuickRows(statement) {
  const names = statement
    .raw()
    .columns()
    .map(({ name }) => name);
  // Copying a template keeps V8 from storing a wide row as a hash table.
  const template = Object.fromEntries(names.map((name) => [name, null]));
  function toObject(values) {
    const row = { ...template };
    for (let index = 0; index < names.length; index += 1) row[names[index]] = values[index];
    return row;
  }
  return { reader: true, all: (parameters) => statement.all(parameters).map(toObject) };
}

/** A `prepare` for Kysely that compiles each statement once. */
export function cacheStatements(connection) {
  const statements = new LRUCache({
    max: CACHED_STATEMENTS,
    memoMethod(text) {
      const statement = connection.prepare(text);
      return statement.reader ? withQuickRows(statement) : statement;
    },
  });
  return (text) => statements.memo(text);
}
