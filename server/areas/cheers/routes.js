// Cheers stay out of the room's state: only their two people know of them, and they notify nobody.
import { CHEER_DAYS, cheersFor } from '../../../core/nudges/cheers.js';
import { hoursAfter } from '../../../core/nudges/rules.js';
import { ackSchema, cheerSchema } from '../../../core/nudges/schemas.js';
import { invalid, Refusal } from '../../../core/refusal.js';
import { listOf, ref } from '../../platform/http/jsonTypes.js';
import { publishToApp } from '../notifications/channels.js';
import { hasMuted } from '../notifications/mutes.js';
import { selectOwnRooms } from '../rooms/queries.js';
import { writeHandler } from '../rooms/writes/writeHandler.js';

const MOST_LISTED = 500;

const selectCheers = (db) => db.selectFrom('cheers').selectAll();

/** The giver never learns whether it was seen. */
const cheerView = (cheer, viewerId) =>
  viewerId === cheer.toId ? cheer : { ...cheer, seenAt: null };

/** Cheering again only brings it back among the recent ones. */
async function storeCheer(tx, cheer) {
  const isMuted = await hasMuted(tx.db, cheer.toId, cheer.fromId);
  const stored = await tx.db
    .insertInto('cheers')
    .values({ ...cheer, seenAt: isMuted ? tx.now : null })
    .onConflict((clash) => clash.column('id').doUpdateSet({ createdAt: tx.now }))
    .returningAll()
    .executeTakeFirst();
  publishToApp(tx, cheer.fromId, 'cheer', cheerView(stored, cheer.fromId));
  if (!isMuted) publishToApp(tx, cheer.toId, 'cheer', stored);
}

async function markSeen(tx, { user, body: { ids } }) {
  if (ids.length === 0) return {};
  const update = tx.db.updateTable('cheers').set({ seenAt: tx.now }).where('toId', '=', user.id);
  const seen = await update.where('id', 'in', ids).returningAll().execute();
  for (const cheer of seen) publishToApp(tx, user.id, 'cheer', cheer);
  return {};
}

async function listCheers(db, userId, now) {
  const muted = db.selectFrom('mutes').select('mutedId').where('userId', '=', userId);
  const cheers = await selectCheers(db)
    .where((eb) => eb.or({ fromId: userId, toId: userId }))
    .where('createdAt', '>', hoursAfter(now, -CHEER_DAYS * 24))
    .where('roomId', 'in', selectOwnRooms(db, userId))
    .where('fromId', 'not in', muted)
    .orderBy('createdAt', 'desc')
    .orderBy('id')
    .limit(MOST_LISTED)
    .execute();
  return cheers.reverse().map((cheer) => cheerView(cheer, userId));
}

export default async function cheerRoutes(app) {
  const { db } = app.database;
  const answer = listOf(ref('Cheer'));

  async function giveCheers(tx, { user, params: { roomId }, body }) {
    const state = await app.rooms.enter(tx, roomId, user.id);
    const isForRoutine = body.routineId && body.date && body.toIds;
    if (Boolean(body.todoId) === Boolean(isForRoutine)) {
      throw invalid({ todoId: 'Name a to-do, or else a routine with a date and its people.' });
    }
    const cheers = cheersFor(user.id, body, state, tx.now);
    if (cheers.length === 0) throw new Refusal(404, 'not_found', 'No teammate has finished that.');
    for (const cheer of cheers) await storeCheer(tx, cheer);
    return { status: 201, body: cheers, roomId };
  }

  async function recall({ ids, request }) {
    const cheers = await selectCheers(db).where('id', 'in', ids).execute();
    return cheers.map((cheer) => cheerView(cheer, request.user.id));
  }

  app.post(
    '/rooms/:roomId/cheers',
    { schema: { summary: 'Cheer finished work', body: cheerSchema, status: 201, answer } },
    writeHandler(app, giveCheers, { recall }),
  );
  app.post(
    '/me/cheers/seen',
    { schema: { summary: 'Take cheers off your home', body: ackSchema } },
    writeHandler(app, markSeen),
  );
  app.get(
    '/me/cheers',
    { schema: { summary: 'Recent cheers, given and had', answer } },
    ({ user }) => listCheers(db, user.id, app.now()),
  );
}
