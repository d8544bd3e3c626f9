export async function up(db) {
  await db.schema.alterTable('people').addColumn('nameOnLeaving', 'text').execute();
  await db
    .updateTable('people')
    .set((eb) => ({
      nameOnLeaving: eb
        .selectFrom('users')
        .select('displayName')
        .whereRef('users.id', '=', 'people.id'),
    }))
    .where('leftAt', 'is not', null)
    .execute();

  await db.schema
    .alterTable('resources')
    .addColumn('keepsTitle', 'integer', (column) => column.notNull().defaultTo(0))
    .execute();
  // Nothing says who wrote a stored title, so each counts as a member's and none is lost.
  await db
    .updateTable('resources')
    .set({ keepsTitle: 1 })
    .whereRef('title', '!=', 'domain')
    .execute();
}
