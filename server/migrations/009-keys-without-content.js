const PAGE_SIZE = 500;
const COLUMNS = ['userId', 'key', 'route'];

function withoutContent({ status, body, roomId, revision }) {
  return {
    status: status ?? (body === undefined ? 204 : 200),
    roomId,
    revision,
    ids: [body ?? []].flat().map((record) => record.id ?? record.key),
  };
}

// Idempotency keys held their whole answers. One could be many megabytes, so each is read alone.
export async function up(db) {
  const keys = db.selectFrom('idempotencyKeys');
  const page = keys.select(COLUMNS).orderBy('userId').orderBy('key').orderBy('route');
  for (let last = ['', '', '']; ;) {
    const isLater = (eb) => eb(eb.refTuple(...COLUMNS), '>', eb.tuple(...last));
    const rows = await page.where(isLater).limit(PAGE_SIZE).execute();
    if (rows.length === 0) return;
    for (const row of rows) {
      const isRow = (eb) => eb.and(row);
      const stored = await keys.select('outcome').where(isRow).executeTakeFirst();
      const outcome = JSON.stringify(withoutContent(JSON.parse(stored.outcome)));
      await db.updateTable('idempotencyKeys').set({ outcome }).where(isRow).execute();
    }
    last = COLUMNS.map((name) => rows.at(-1)[name]);
  }
}
