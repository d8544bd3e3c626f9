/**
 * For queries on the hot path, where building the SQL costs more than running it.
 * `build(db, values, table)` runs once for each table and set of value names, and is given each
 * name in place of its value. So every parameter must come from `values`, unchanged.
 */
export function compileOnce(build) {
  const byDialect = new WeakMap();
  return async (db, values, table) => {
    const { adapter } = db.getExecutor();
    if (!byDialect.has(adapter)) byDialect.set(adapter, new Map());
    const queries = byDialect.get(adapter);
    const names = Object.keys(values);
    const shape = `${table} ${names}`;
    let compiled = queries.get(shape);
    if (!compiled) {
      const placeholders = Object.fromEntries(names.map((name) => [name, name]));
      const built = build(db, placeholders, table).compile();
      // Kysely freezes what it builds, and V8 is slow to copy or map what is frozen.
      compiled = { ...built, parameters: [...built.parameters] };
      queries.set(shape, compiled);
    }
    const parameters = compiled.parameters.map((name) => values[name]);
    return (await db.executeQuery({ ...compiled, parameters })).rows;
  };
}
