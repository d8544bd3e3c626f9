// Between records and rows. A row has its record's fields, with flags as 0 or 1 and lists as JSON.
const FLAGS = {
  rooms: ['archived'],
  categories: ['isDefault'],
  todos: ['needsHelp'],
  events: ['allDay'],
};
const LISTS = { todos: ['photoKeys'], resources: ['tags'] };
const OFTEN_EQUAL = /(Id|By|Date)$|^(status|source)$/;
// A person's profile is read from their account, so a deleted account leaves no name behind.
const FROM_ACCOUNT = new Set(['displayName', 'avatarUrl']);

function toColumn(value) {
  if (typeof value === 'boolean') return Number(value);
  return Array.isArray(value) ? JSON.stringify(value) : value;
}

/** The columns in which `record` differs from `stored`; all of them for a new record. */
export function toRow(record, stored = {}) {
  const row = {};
  for (const name in record) {
    if (record[name] !== stored[name] && !FROM_ACCOUNT.has(name))
      row[name] = toColumn(record[name]);
  }
  return row;
}

/** Many records hold the same ids and dates, and a cached room needs each of them only once. */
function sharingTexts() {
  const texts = new Map();
  return (text) => {
    if (!texts.has(text)) texts.set(text, text);
    return texts.get(text);
  };
}

export function toRecords(table, rows) {
  const { position: _position, stamp: _stamp, ...template } = rows[0] ?? {};
  const share = sharingTexts();
  const fields = Object.keys(template).map((name) => {
    if (FLAGS[table]?.includes(name)) return { name, read: Boolean };
    if (LISTS[table]?.includes(name)) return { name, read: JSON.parse };
    return { name, read: OFTEN_EQUAL.test(name) ? share : (value) => value };
  });
  return rows.map((row) => {
    const record = { ...template };
    for (const { name, read } of fields) record[name] = read(row[name]);
    return record;
  });
}
