// Keeps a statement under both databases' limits on parameters.
export const BATCH_SIZE = 500;

export function* batchesOf(items) {
  for (let at = 0; at < items.length; at += BATCH_SIZE) yield items.slice(at, at + BATCH_SIZE);
}

/** The rows of a query, `size` at a time, in the order of a unique column that it selects. */
export async function* pagesOf(query, column, size) {
  const first = query.orderBy(column).limit(size);
  let rows = await first.execute();
  while (rows.length > 0) {
    yield rows;
    rows = await first.where(column, '>', rows.at(-1)[column]).execute();
  }
}
