import { randomUUID } from 'node:crypto';
import { byId, isMember } from '../../../core/roomState.js';
import { publishPush } from './channels.js';
import { isWanted, pushView } from './pushView.js';

// So that an inbox which is never emptied costs no more to read each day.
export const INBOX_SIZE = 200;

async function readPrefs(db, userIds) {
  const query = db.selectFrom('users').select(['id', 'notifyPrefs']).where('id', 'in', userIds);
  return byId(await query.execute());
}

/**
 * The one place that decides who is notified: members other than the actor, with the toggle on.
 * Each of `news` is { type, userId, nudge?, targetIds? }; `state` is the room that it is true of.
 */
export async function notify(tx, state, actorId, news) {
  const forOthers = news.filter(({ userId }) => userId !== actorId && isMember(state, userId));
  if (forOthers.length === 0) return;
  const users = await readPrefs(
    tx.db,
    forOthers.map(({ userId }) => userId),
  );
  const { id: roomId, revision } = state.room;
  const rows = [];
  for (const { type, userId, nudge, targetIds = [] } of forOthers) {
    if (!isWanted(type, users.get(userId).notifyPrefs)) continue;
    const row = { id: randomUUID(), type, userId, roomId, actorId, revision, createdAt: tx.now };
    const push = pushView({ ...row, nudge, targetIds }, state);
    if (!push) continue;
    rows.push({ ...row, nudgeId: nudge?.id ?? null, targetIds: JSON.stringify(targetIds) });
    publishPush(tx, userId, push);
  }
  if (rows.length > 0) await tx.db.insertInto('notifications').values(rows).execute();
}

/** Takes out of a user's inbox those whose `column` is one of `values`. */
export async function removeFromInbox(tx, userId, column, values) {
  if (values.length === 0) return;
  const removal = tx.db.deleteFrom('notifications').where('userId', '=', userId);
  await removal.where(column, 'in', values).execute();
}

async function readEntries(db, userId) {
  const rows = await db
    .selectFrom('notifications')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('createdAt', 'desc')
    .orderBy('revision', 'desc')
    .orderBy('type', 'desc')
    .limit(INBOX_SIZE)
    .execute();
  const nudgeIds = rows.map((row) => row.nudgeId).filter(Boolean);
  const query = db.selectFrom('nudges').selectAll().where('id', 'in', nudgeIds);
  const nudges = byId(nudgeIds.length > 0 ? await query.execute() : []);
  const { notifyPrefs } = (await readPrefs(db, [userId])).get(userId) ?? {};
  // A to-do that was handed over, taken back and handed over again is news only once.
  const told = new Set();
  return rows.map((row) => {
    const targetIds = JSON.parse(row.targetIds).filter((id) => !told.has(id));
    targetIds.forEach((id) => told.add(id));
    const wanted = isWanted(row.type, notifyPrefs);
    return { ...row, targetIds, wanted, nudge: nudges.get(row.nudgeId) };
  });
}

/** The latest pushes not yet acknowledged, oldest first. Stale ones are dropped on the way. */
export async function readInbox({ database, rooms }, userId) {
  const entries = await database.snapshot((db) => readEntries(db, userId));
  const states = new Map();
  const pushes = [];
  const staleIds = [];
  for (const entry of entries.reverse()) {
    if (!states.has(entry.roomId)) states.set(entry.roomId, await rooms.find(entry.roomId));
    const push = entry.wanted && pushView(entry, states.get(entry.roomId));
    if (push) pushes.push(push);
    else staleIds.push(entry.id);
  }
  if (staleIds.length > 0) {
    // Reading must go on working on a full disk.
    await database.transact((tx) => removeFromInbox(tx, userId, 'id', staleIds)).catch(() => {});
  }
  return pushes;
}
