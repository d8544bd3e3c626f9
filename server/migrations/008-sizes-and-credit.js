export async function up(db) {
  for (const column of ['size', 'startedAt', 'creditedTo']) {
    await db.schema.alterTable('todos').addColumn(column, 'text').execute();
  }
  await db.schema.alterTable('categories').addColumn('dueDate', 'text').execute();

  await db
    .updateTable('todos')
    .set((eb) => ({ creditedTo: eb.fn.coalesce('assigneeId', 'doneBy') }))
    .where('status', '=', 'done')
    .execute();
}
