// A report of abuse names its target and whose it is. It copies nothing, so what is deleted is gone.
import { invalid } from '../../../core/refusal.js';
import { findVisibleMedia } from '../media/access.js';
import { urlOfKey } from '../media/queries.js';
import { findNudge } from '../nudges/queries.js';
import { currentRoomIds, sharesRoomWith } from '../rooms/queries.js';

/** Each gives { authorId } if the user may see the target. */
const FIND_VISIBLE = {
  async person(db, id, userId) {
    return id !== userId && (await sharesRoomWith(db, userId, id)) && { authorId: id };
  },
  async photo(db, key, userId) {
    const media = await findVisibleMedia(db, key, userId);
    return media && { authorId: media.uploaderId };
  },
  async nudge(db, id, userId) {
    const nudge = await findNudge(db, id);
    const isTheirs =
      nudge?.toId === userId && (await currentRoomIds(db, userId)).includes(nudge.roomId);
    return isTheirs && { authorId: nudge.fromId };
  },
};

/** It changes no room and notifies nobody, so that the author cannot tell. */
export async function storeAbuseReport(db, inquiry, { kind, id: targetId }) {
  const target = await FIND_VISIBLE[kind](db, targetId, inquiry.userId);
  if (!target) {
    throw invalid({ abuse: `This ${kind} is no longer here. Tell us about it in Contact us.` });
  }
  const report = { inquiryId: inquiry.id, kind, targetId, ...target };
  await db.insertInto('abuseReports').values(report).execute();
}

const whenKind = (kind, column) => (join) =>
  join.onRef(column, '=', 'targetId').on('kind', '=', kind);

/** For the operator: the report, with its author and its target as they now stand. */
export function readAbuseReport(db, inquiryId) {
  return db
    .selectFrom('abuseReports')
    .leftJoin('users', 'users.id', 'authorId')
    .leftJoin('nudges', whenKind('nudge', 'nudges.id'))
    .leftJoin('media as photo', whenKind('photo', 'photo.key'))
    .leftJoin('media as avatar', (join) =>
      join.on((eb) => eb('avatarUrl', '=', urlOfKey(eb, 'avatar.key'))),
    )
    .selectAll('abuseReports')
    .select(['displayName', 'authSubject', 'suspendedAt', 'nudges.message as words'])
    .select(['photo.fileName as photoFileName', 'avatar.fileName as avatarFileName'])
    .where('inquiryId', '=', inquiryId)
    .executeTakeFirst();
}
