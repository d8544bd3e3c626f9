import { FEED_PAGE_SIZE } from '../../../../core/limits.js';

export function listActivities(db, roomId, { before, since }) {
  let query = db.selectFrom('activities').selectAll().where('roomId', '=', roomId);
  if (before) query = query.where('createdAt', '<', before);
  if (since) query = query.where('createdAt', '>', since);
  return query
    .orderBy('createdAt', since ? 'asc' : 'desc')
    .limit(FEED_PAGE_SIZE)
    .execute();
}
