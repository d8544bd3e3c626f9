// Between records and rows. A row has its record's fields, with flags as 0 or 1 and lists as JSON.
const FLAGS = {
  rooms: ['archived'],
  categories: ['isDefault'],
  todos: ['needsHelp'],
  events: ['allDay'],
  resources: ['keepsTitle'],
  routines: ['wantsPhoto'],
  history: ['forEveryone', 'isEcho'],
};
const LISTS = {
  todos: ['photoKeys'],
  resources: ['tags'],
  people: ['earlierZones', 'earlierStays', 'awaySpans'],
  routines: ['weekdays', 'memberIds', 'earlierTerms'],
};
// A member's profile is read from their account (only a leaver's name is kept with the room),
// and a memo from its own table.
const KEPT_ELSEWHERE = new Set(['displayName', 'avatarUrl', 'memo']);

function toColumn(value) {
  if (typeof value === 'boolean') return Number(value);
  return Array.isArray(value) ? JSON.stringify(value) : value;
}

/** The columns in which `record` differs from `stored`; all of them for a new record. */
export function toRow(record, stored = {}) {
  const row = {};
  for (const name in record) {
    if (record[name] !== stored[name] && !KEPT_ELSEWHERE.has(name))
      row[name] = toColumn(record[name]);
  }
  if ('leftAt' in row) row.nameOnLeaving = record.leftAt && record.displayName;
  return row;
}

export function toRecord(table, row) {
  const { position, changedIn, ...record } = row;
  for (const name of FLAGS[table] ?? []) record[name] = Boolean(record[name]);
  for (const name of LISTS[table] ?? []) record[name] = JSON.parse(record[name]);
  return record;
}
