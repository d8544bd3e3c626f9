// Released migrations use these shorthands, so what they do must never change.
// Ids, dates and instants are text and flags are 0 or 1, so that both databases give the same values.
export const primaryKey = (column) => column.notNull().primaryKey();
export const required = (column) => column.notNull();
export const ownedBy = (target) => (column) =>
  column.notNull().references(target).onDelete('cascade');

/** `columns` maps a name to a type, or to [type, constraint]. */
export function createTable(db, name, columns, keyColumns) {
  let table = db.schema.createTable(name);
  for (const [column, definition] of Object.entries(columns)) {
    table = table.addColumn(column, ...[definition].flat());
  }
  if (keyColumns) table = table.addPrimaryKeyConstraint(`${name}_key`, keyColumns);
  return table.execute();
}

export function createIndex(db, table, columns) {
  const name = [table, ...columns].join('_');
  return db.schema.createIndex(name).on(table).columns(columns).execute();
}

/** A collection of the room state. `position` keeps its records in creation order. */
export async function createRoomTable(db, name, columns) {
  await createTable(db, name, {
    id: ['text', primaryKey],
    roomId: ['text', ownedBy('rooms.id')],
    position: ['bigint', required],
    ...columns,
  });
  await createIndex(db, name, ['roomId', 'position']);
}
