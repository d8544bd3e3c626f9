export async function up(db) {
  for (const name of ['timeZone', 'seriesId']) {
    await db.schema.alterTable('events').addColumn(name, 'text').execute();
  }
}
