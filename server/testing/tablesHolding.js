/** The names of the tables in which any row holds this text. */
export async function tablesHolding({ app }, text) {
  const { db } = app.database;
  const names = [];
  for (const { name } of await db.introspection.getTables()) {
    const rows = await db.selectFrom(name).selectAll().execute();
    if (JSON.stringify(rows).includes(text)) names.push(name);
  }
  return names;
}
