// A push stays in the inbox until each of the user's sessions has shown it.
import { hoursAfter } from '../../../core/nudges/rules.js';

// A device that was away for longer is spared what the user has long seen elsewhere.
const WAIT_FOR_OTHERS_HOURS = 7 * 24;

/** For a query over notifications and sessions. A later sign-in is owed only what nobody has shown. */
export const isOwed = (eb) =>
  eb.and([
    eb.or([eb('firstShownAt', 'is', null), eb('firstShownAt', '>=', eb.ref('sessions.createdAt'))]),
    eb.not(
      eb.exists(
        eb
          .selectFrom('receipts')
          .select('sessionId')
          .whereRef('notificationId', '=', 'notifications.id')
          .whereRef('sessionId', '=', 'sessions.id'),
      ),
    ),
  ]);

export async function acknowledge(tx, { user, sessionId, body: { ids } }) {
  if (ids.length === 0) return {};
  const shown = await tx.db
    .updateTable('notifications')
    .set((eb) => ({ firstShownAt: eb.fn.coalesce('firstShownAt', eb.val(tx.now)) }))
    .where('id', 'in', ids)
    .where('userId', '=', user.id)
    .returning('id')
    .execute();
  if (shown.length === 0) return {};
  const receipts = shown.map(({ id }) => ({ notificationId: id, sessionId }));
  const insert = tx.db.insertInto('receipts').values(receipts);
  await insert.onConflict((clash) => clash.doNothing()).execute();

  const waitingSessions = tx.db
    .selectFrom('sessions')
    .select('sessions.id')
    .where('sessions.userId', '=', user.id)
    .where(isOwed);
  const removal = tx.db.deleteFrom('notifications');
  await removal
    .where('id', 'in', ids)
    .where('userId', '=', user.id)
    .where((eb) => eb.not(eb.exists(waitingSessions)))
    .execute();
  await removal
    .where('userId', '=', user.id)
    .where('firstShownAt', '<', hoursAfter(tx.now, -WAIT_FOR_OTHERS_HOURS))
    .execute();
  return {};
}
