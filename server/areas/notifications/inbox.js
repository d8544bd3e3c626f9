import { randomUUID } from 'node:crypto';
import { byId, isMember } from '../../../core/roomState.js';
import { compileOnce } from '../../platform/db/compileOnce.js';
import { insertRows } from '../../platform/db/insertRows.js';
import { publishPush } from './channels.js';
import { hasMuted } from './mutes.js';
import { pushView, TOGGLES } from './pushView.js';
import { isOwed } from './receipts.js';

// So that an inbox which is never emptied costs no more to read each day.
export const INBOX_SIZE = 200;

const selectPrefs = compileOnce((db, { id }) =>
  db.selectFrom('users').select('notifyPrefs').where('id', '=', id),
);

/** A function from a push's type to whether the user has its toggle on. */
async function readWishes(db, id) {
  const [user] = await selectPrefs(db, { id });
  const prefs = JSON.parse(user?.notifyPrefs ?? '{}');
  return (type) => prefs[TOGGLES[type]];
}

/**
 * The one place that decides who is notified: members other than the actor, who have the toggle on
 * and have not muted them. Each of `news` is { type, userId, nudge?, targetIds? }; `state` is the
 * room that it is true of.
 */
export async function notify(tx, state, actorId, news) {
  const { id: roomId, revision } = state.room;
  const rows = [];
  for (const { type, userId, nudge, targetIds = [] } of news) {
    if (userId === actorId || !isMember(state, userId)) continue;
    const wants = await readWishes(tx.db, userId);
    if (!wants(type) || (await hasMuted(tx.db, userId, actorId))) continue;
    const row = { id: randomUUID(), type, userId, roomId, actorId, revision, createdAt: tx.now };
    const push = pushView({ ...row, nudge, targetIds }, state, tx.now);
    if (!push) continue;
    rows.push({ ...row, nudgeId: nudge?.id ?? null, targetIds: JSON.stringify(targetIds) });
    publishPush(tx, userId, push);
  }
  await insertRows(tx.db, 'notifications', rows);
}

/** Takes out of a user's inbox those whose `column` is one of `values`. */
export async function removeFromInbox(tx, userId, column, values) {
  if (values.length === 0) return;
  const removal = tx.db.deleteFrom('notifications').where('userId', '=', userId);
  await removal.where(column, 'in', values).execute();
}

async function readEntries(db, userId, sessionId) {
  const rows = await db
    .selectFrom('notifications')
    .innerJoin('sessions', 'sessions.userId', 'notifications.userId')
    .selectAll('notifications')
    .where('sessions.id', '=', sessionId)
    .where(isOwed)
    .orderBy('notifications.createdAt', 'desc')
    .orderBy('revision', 'desc')
    .orderBy('type', 'desc')
    .limit(INBOX_SIZE)
    .execute();
  const nudgeIds = rows.map((row) => row.nudgeId).filter(Boolean);
  const query = db.selectFrom('nudges').selectAll().where('id', 'in', nudgeIds);
  const nudges = byId(nudgeIds.length > 0 ? await query.execute() : []);
  const wants = await readWishes(db, userId);
  // A to-do that was handed over, taken back and handed over again is news only once.
  const told = new Set();
  return rows.map((row) => {
    const targetIds = JSON.parse(row.targetIds).filter((id) => !told.has(row.type + id));
    targetIds.forEach((id) => told.add(row.type + id));
    return { ...row, targetIds, wanted: wants(row.type), nudge: nudges.get(row.nudgeId) };
  });
}

/** The latest pushes that a session has not acknowledged, oldest first. Stale ones are dropped. */
export async function readInbox({ database, rooms, now }, { user: { id: userId }, sessionId }) {
  const entries = await database.snapshot((db) => readEntries(db, userId, sessionId));
  const states = new Map();
  const pushes = [];
  const staleIds = [];
  for (const entry of entries.reverse()) {
    if (!states.has(entry.roomId)) states.set(entry.roomId, await rooms.find(entry.roomId));
    const push = entry.wanted && pushView(entry, states.get(entry.roomId), now());
    if (push) pushes.push(push);
    else staleIds.push(entry.id);
  }
  if (staleIds.length > 0) {
    // Reading must go on working on a full disk.
    await database.transact((tx) => removeFromInbox(tx, userId, 'id', staleIds)).catch(() => {});
  }
  return pushes;
}
