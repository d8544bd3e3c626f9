import { invalid } from '../../../core/refusal.js';
import { publishToApp } from '../notifications/channels.js';
import { removeFromInbox } from '../notifications/inbox.js';
import { mutedBy } from '../notifications/mutes.js';
import { sharesRoomWith } from '../rooms/queries.js';
import { publishCard } from './queries.js';

/** What they have sent and still waits goes too, and does not return with an unmute. */
async function mute(tx, userId, mutedId) {
  if (mutedId === userId || !(await sharesRoomWith(tx.db, userId, mutedId))) {
    throw invalid({ userId: 'Choose a teammate.' });
  }
  const insert = tx.db.insertInto('mutes').values({ userId, mutedId });
  await insert.onConflict((clash) => clash.doNothing()).execute();
  const silenced = await tx.db
    .updateTable('nudges')
    .set({ mutedAt: tx.now, recipientDismissedAt: tx.now })
    .where((eb) =>
      eb.and({ fromId: mutedId, toId: userId, reply: null, recipientDismissedAt: null }),
    )
    .returningAll()
    .execute();
  for (const nudge of silenced) publishCard(tx, userId, nudge);
  await removeFromInbox(tx, userId, 'actorId', [mutedId]);
}

/** It changes no room, so that nobody can tell. */
export async function setMuted(tx, { user, body: { userId: mutedId, muted } }) {
  if (muted) await mute(tx, user.id, mutedId);
  else {
    const removal = tx.db.deleteFrom('mutes').where('userId', '=', user.id);
    await removal.where('mutedId', '=', mutedId).execute();
  }
  const body = { userIds: await mutedBy(tx.db, user.id) };
  publishToApp(tx, user.id, 'mutes', body);
  return { body, ids: [] };
}
