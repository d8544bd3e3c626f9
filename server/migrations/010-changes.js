const TABLES = ['people', 'categories', 'todos', 'events', 'folders', 'resources'];

const required = (column) => column.notNull();
const zero = (column) => column.notNull().defaultTo(0);

export async function up(db) {
  for (const table of TABLES) {
    await db.schema.alterTable(table).addColumn('changedIn', 'integer', zero).execute();
  }

  // Nothing says what changed in a stored room until now, so its trace begins here.
  await db.schema.alterTable('rooms').addColumn('tracedFrom', 'integer', zero).execute();
  await db
    .updateTable('rooms')
    .set((row) => ({ tracedFrom: row.ref('revision') }))
    .execute();

  await db.schema
    .createTable('removals')
    .addColumn('roomId', 'text', (column) =>
      column.notNull().references('rooms.id').onDelete('cascade'),
    )
    .addColumn('revision', 'integer', required)
    .addColumn('collection', 'text', required)
    .addColumn('id', 'text', required)
    .execute();
  await db.schema
    .createIndex('removals_roomId_revision')
    .on('removals')
    .columns(['roomId', 'revision'])
    .execute();
}
