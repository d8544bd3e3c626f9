import { hoursAfter, LATELY_HOURS, UNANSWERED_HOURS } from '../../../core/nudges/rules.js';
import { isMember } from '../../../core/roomState.js';
import { compileOnce } from '../../platform/db/compileOnce.js';
import { publishToApp } from '../notifications/channels.js';
import { selectOwnRooms } from '../rooms/queries.js';

const selectNudges = (db) => db.selectFrom('nudges').selectAll();

export const findNudge = (db, id) => selectNudges(db).where('id', '=', id).executeTakeFirst();

const selectLastTime = compileOnce((db, pair) =>
  db
    .selectFrom('nudges')
    .select((eb) => eb.fn.max('createdAt').as('createdAt'))
    .where((eb) => eb.and(pair)),
);

/** In any room. */
export async function lastNudgeBetween(db, fromId, toId) {
  const [last] = await selectLastTime(db, { fromId, toId });
  return last.createdAt && last;
}

export const insertNudge = compileOnce((db, row) =>
  db.insertInto('nudges').values(row).returningAll(),
);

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

// A kept promise opens again when its to-do is unticked.
const isOpenPromise = (eb) =>
  eb('clearedAt', 'is', null).and(
    eb.exists(
      eb
        .selectFrom('todos')
        .select('todos.id')
        .whereRef('todos.id', '=', 'nudges.promiseTodoId')
        .where('status', '=', 'open'),
    ),
  );

/** In the user's rooms: their waiting nudges, open promises and recent ones, and everyone's of today. */
export function listNudges(db, userId, now) {
  const since = hoursAfter(now, -UNANSWERED_HOURS);
  return selectNudges(db)
    .where('roomId', 'in', selectOwnRooms(db, userId))
    .where((eb) =>
      eb.or([
        eb.and({ toId: userId, reply: null, recipientDismissedAt: null, clearedAt: null }),
        eb('fromId', '=', userId).and(
          eb.fn.coalesce('keptAt', 'repliedAt', 'createdAt'),
          '>',
          since,
        ),
        eb.or({ fromId: userId, toId: userId }).and(isOpenPromise(eb)),
        eb('toId', '=', userId).and('keptAt', '>', since),
        eb('createdAt', '>', hoursAfter(now, -LATELY_HOURS)),
      ]),
    )
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
}

/** The Nudge of the API. Others see what the feed shows, and the sender no dismissal and no mute. */
export function nudgeView(row, viewerId) {
  const { senderDismissedAt, recipientDismissedAt, mutedAt, markedAt, ...nudge } = row;
  const { id, roomId, fromId, toId, createdAt } = nudge;
  if (viewerId === fromId) return { ...nudge, dismissed: Boolean(senderDismissedAt) };
  if (viewerId !== toId) return { id, roomId, fromId, toId, createdAt };
  const message = mutedAt ? null : nudge.message;
  return { ...nudge, message, dismissed: Boolean(recipientDismissedAt) };
}

export const publishCard = (tx, userId, nudge) =>
  publishToApp(tx, userId, 'card', nudgeView(nudge, userId));

/** To those of its two people who are still in the room. */
export function publishToBoth(tx, nudge, state) {
  for (const userId of [nudge.fromId, nudge.toId]) {
    if (isMember(state, userId)) publishCard(tx, userId, nudge);
  }
}
