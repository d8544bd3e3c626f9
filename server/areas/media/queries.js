export function insertMedia(tx, fields) {
  const row = { ...fields, createdAt: tx.now };
  return tx.db.insertInto('media').values(row).execute();
}

export function showInRoom(tx, roomId, keys) {
  return tx.db
    .insertInto('roomMedia')
    .values(keys.map((key) => ({ key, roomId })))
    .onConflict((clash) => clash.doNothing())
    .execute();
}

export async function recordedFileNames(db, fileNames) {
  const query = db.selectFrom('media').select('fileName').where('fileName', 'in', fileNames);
  return new Set((await query.execute()).map((row) => row.fileName));
}

/** For a query on media: the rooms that show the image. */
export const roomsShowing = (eb) =>
  eb.selectFrom('roomMedia').select('roomMedia.roomId').whereRef('roomMedia.key', '=', 'media.key');

/** For a query on media: the uploader, if the image is their avatar. */
export const avatarOwner = (eb) =>
  eb
    .selectFrom('users')
    .select('users.id')
    .whereRef('users.id', '=', 'media.uploaderId')
    .where('users.avatarUrl', '=', eb(eb.val('/media/'), '||', eb.ref('media.key')));
