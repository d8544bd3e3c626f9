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

/** `mediaUrl` of a column of keys, inside a query. */
export const urlOfKey = (eb, column) => eb(eb.val('/media/'), '||', eb.ref(column));

/** For a query on media: the uploader, if the image is their avatar. */
export const avatarOwner = (eb) =>
  eb
    .selectFrom('users')
    .select('users.id')
    .whereRef('users.id', '=', 'media.uploaderId')
    .where('users.avatarUrl', '=', urlOfKey(eb, 'media.key'));

const inquiriesShowing = (eb) =>
  eb
    .selectFrom('inquiries')
    .select('id')
    .whereRef('userId', '=', 'media.uploaderId')
    .whereRef('screenshotKey', '=', 'media.key');

export const isInNoRoom = (eb) => eb.not(eb.exists(roomsShowing));

export const isUnused = (eb) =>
  eb.and([isInNoRoom(eb), eb.not(eb.exists(avatarOwner)), eb.not(eb.exists(inquiriesShowing))]);

/** Keeps others from attaching or deleting these images. Take it once, after any room's lock. */
export function lockMedia(tx, keys) {
  const query = tx.db.selectFrom('media').select('key').where('key', 'in', keys).orderBy('key');
  return tx.locking(query);
}
