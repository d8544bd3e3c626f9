import { FOLLOW_UP_HOURS, hoursAfter, LATELY_HOURS } from '../../../core/nudges/rules.js';

const selectNudges = (db) => db.selectFrom('nudges').selectAll();

export const findNudge = (db, id) => selectNudges(db).where('id', '=', id).executeTakeFirst();

/** In any room. */
export function lastNudgeBetween(db, fromId, toId) {
  const query = selectNudges(db).where((eb) => eb.and({ fromId, toId }));
  return query.orderBy('createdAt', 'desc').limit(1).executeTakeFirst();
}

export function updateNudge(tx, id, fields) {
  return tx.db.updateTable('nudges').set(fields).where('id', '=', id).execute();
}

/** One answer does for a sender's earlier nudges too. Returns their ids. */
export async function dismissEarlier(tx, { roomId, fromId, toId, createdAt }) {
  const rows = await tx.db
    .updateTable('nudges')
    .set({ recipientDismissedAt: tx.now })
    .where((eb) => eb.and({ roomId, fromId, toId, reply: null, recipientDismissedAt: null }))
    .where('createdAt', '<', createdAt)
    .returning('id')
    .execute();
  return rows.map(({ id }) => id);
}

/** In these rooms: those that wait for the user, those they sent lately, and everyone's of today. */
export async function listNudges(db, userId, roomIds, now) {
  if (roomIds.length === 0) return [];
  const followedSince = hoursAfter(now, -FOLLOW_UP_HOURS);
  return selectNudges(db)
    .where('roomId', 'in', roomIds)
    .where((eb) =>
      eb.or([
        eb.and({ toId: userId, reply: null, recipientDismissedAt: null }),
        eb('fromId', '=', userId).and(eb.fn.coalesce('repliedAt', 'createdAt'), '>', followedSince),
        eb('createdAt', '>', hoursAfter(now, -LATELY_HOURS)),
      ]),
    )
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
}

/** The Nudge of the API. Others see what the feed shows, and neither of the two the other's dismissal. */
export function nudgeView({ senderDismissedAt, recipientDismissedAt, ...nudge }, viewerId) {
  const { id, roomId, fromId, toId, createdAt } = nudge;
  if (viewerId === fromId) return { ...nudge, dismissed: Boolean(senderDismissedAt) };
  if (viewerId === toId) return { ...nudge, dismissed: Boolean(recipientDismissedAt) };
  return { id, roomId, fromId, toId, createdAt };
}
