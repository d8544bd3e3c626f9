export async function up(db) {
  // A migration cannot see the files, so images stored until now count for nothing.
  await db.schema
    .alterTable('media')
    .addColumn('bytes', 'integer', (column) => column.notNull().defaultTo(0))
    .execute();

  await db.schema.alterTable('linkJobs').addColumn('userId', 'text').execute();
  await db
    .updateTable('linkJobs')
    .set((eb) => ({
      userId: eb.selectFrom('resources').select('addedBy').whereRef('id', '=', 'resourceId'),
    }))
    .execute();

  for (const [table, replaced, columns] of [
    ['media', 'uploaderId', ['uploaderId', 'bytes', 'key']],
    ['linkJobs', 'stage_queuedAt', ['stage', 'userId', 'queuedAt']],
    ['notifications', 'userId', ['userId', 'createdAt']],
  ]) {
    await db.schema.dropIndex(`${table}_${replaced}`).execute();
    const name = [table, ...columns].join('_');
    await db.schema.createIndex(name).on(table).columns(columns).execute();
  }
}
