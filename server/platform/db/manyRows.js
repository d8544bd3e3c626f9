// better-sqlite3 hands over each value by itself. For hundreds of rows it is about three times
// quicker to have SQLite write each column as JSON, and to parse that.
import { sql } from 'kysely';

const HINT = '/* many rows */';

/** Marks a select with a limit, of texts and whole numbers. Its result stays the same. */
export const manyRows = (query) => query.modifyEnd(sql.raw(HINT));

function prepareAsJson(connection, text) {
  const names = connection
    .prepare(text)
    .columns()
    .map(({ name }) => name);
  const lists = names.map((name) => `json_group_array("${name}")`);
  const statement = connection.prepare(`select ${lists} from (${text})`).raw();
  const blank = Object.fromEntries(names.map((name) => [name, null]));

  function all(parameters) {
    const columns = statement.get(parameters).map((list) => JSON.parse(list));
    return columns[0].map((_, at) => {
      const row = { ...blank };
      names.forEach((name, column) => {
        const value = columns[column][at];
        if (value !== null) row[name] = value;
      });
      return row;
    });
  }
  return { reader: true, all };
}

/** A SQLite statement, as Kysely's dialect takes it. */
export const prepareStatement = (connection, text) =>
  text.endsWith(HINT) ? prepareAsJson(connection, text) : connection.prepare(text);
