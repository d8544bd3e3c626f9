import { compileOnce } from '../../platform/db/compileOnce.js';

const selectMute = compileOnce((db, pair) =>
  db
    .selectFrom('mutes')
    .select('userId')
    .where((eb) => eb.and(pair)),
);

export const hasMuted = async (db, userId, mutedId) =>
  (await selectMute(db, { userId, mutedId })).length > 0;

export async function mutedBy(db, userId) {
  const query = db.selectFrom('mutes').select('mutedId').where('userId', '=', userId);
  return (await query.orderBy('mutedId').execute()).map(({ mutedId }) => mutedId);
}
