import { sql } from 'kysely';

/**
 * SQLite carries no messages between processes, so the server cannot hear that a command ended a
 * session or changed a room. The returned check closes all streams after any such outside write:
 * each app reconnects and catches up, and a session that has ended is refused.
 */
export async function noticeOutsideWrites({ database, streams }) {
  // This number changes only when another connection commits.
  const readVersion = async () =>
    (await sql`select * from pragma_data_version`.execute(database.db)).rows[0].data_version;
  let known = await readVersion();

  return async () => {
    const version = await readVersion();
    if (version !== known) streams.closeAll();
    known = version;
  };
}
