import { randomUUID } from 'node:crypto';
import { ALREADY_NUDGED, retryAtOf } from '../../../core/nudges/rules.js';
import { subjectFor } from '../../../core/nudges/theRest.js';
import { conflict, invalid } from '../../../core/refusal.js';
import { byId, isMember, membersOf } from '../../../core/roomState.js';
import { dateIn } from '../../../core/timeZones.js';
import { markActive } from '../../../core/writes/catalog.js';
import { notify } from '../notifications/inbox.js';
import { hasMuted } from '../notifications/mutes.js';
import { insertNudge, lastNudgeBetween, nudgeView, publishCard } from './queries.js';

const NOT_YOURSELF = 'You cannot nudge yourself.';
const NOT_HERE = 'That person is no longer in this room.';

/**
 * When the limit ends, or null for now. It holds across rooms, so it relies on the lock on the
 * sender's account that every write outside one room takes.
 */
export async function retryAtFor(db, fromId, toId, now) {
  const last = await lastNudgeBetween(db, fromId, toId);
  return last && now < retryAtOf(last) ? retryAtOf(last) : null;
}

/** Each of `drafts` is { toId, id?, todoId?, routineId?, date? }. Returns the sender's views. */
async function deliver(rooms, tx, state, { fromId, message }, drafts) {
  const nudges = [];
  for (const { toId, id = randomUUID(), todoId = null, routineId = null, date = null } of drafts) {
    const mutedAt = (await hasMuted(tx.db, toId, fromId)) ? tx.now : null;
    const [nudge] = await insertNudge(tx.db, {
      ...{ id, roomId: state.room.id, fromId, toId, todoId, routineId, date },
      ...{ message: message || null, createdAt: tx.now, mutedAt, recipientDismissedAt: mutedAt },
    });
    nudges.push(nudge);
    // Ahead of everything else, so that the recipient's screen draws the nudge first.
    publishCard(tx, toId, nudge);
  }
  const news = nudges.map((nudge) => ({ type: 'nudge', userId: nudge.toId, nudge }));
  await notify(tx, state, fromId, news);
  for (const nudge of nudges) {
    for (const { id } of membersOf(state)) if (id !== nudge.toId) publishCard(tx, id, nudge);
  }
  await rooms.commit(tx, state, markActive({}, state, fromId, tx.now), {
    actorId: fromId,
    entries: nudges.map(({ toId }) => ({
      type: 'nudge',
      targetId: toId,
      text: 'nudged a teammate',
    })),
  });
  return nudges.map((nudge) => nudgeView(nudge, fromId));
}

/** The sender's, which serves for a teammate whose devices have named no time zone. */
function calendarOf(state, userId, now) {
  const timeZone = byId(state.people).get(userId).timeZone ?? 'UTC';
  return { now, today: dateIn(timeZone, now), timeZone };
}

function requireKnownSubject(state, { todoId, routineId }) {
  if (todoId && routineId) throw invalid({ routineId: 'Name a to-do or a routine, not both.' });
  if (todoId && !byId(state.todos).has(todoId)) throw invalid({ todoId: 'That to-do is gone.' });
  if (routineId && !byId(state.routines).has(routineId)) {
    throw invalid({ routineId: 'That routine is gone.' });
  }
}

export async function sendNudge(rooms, tx, { user, params: { roomId }, body }) {
  const state = await rooms.enter(tx, roomId, user.id);
  const { id, toId, todoId, routineId, message } = body;
  if (toId === user.id) throw invalid({ toId: NOT_YOURSELF });
  if (!isMember(state, toId)) throw invalid({ toId: NOT_HERE });
  requireKnownSubject(state, body);
  const subject = subjectFor(state, toId, body, routineId && calendarOf(state, user.id, tx.now));
  if (!subject && todoId) throw invalid({ todoId: 'That is no longer one of their open to-dos.' });
  if (!subject) throw invalid({ routineId: 'They have nothing left of that routine today.' });
  const retryAt = await retryAtFor(tx.db, user.id, toId, tx.now);
  if (retryAt) throw conflict('already_nudged', ALREADY_NUDGED, { retryAt });

  const drafts = [{ id, toId, ...subject }];
  const [nudge] = await deliver(rooms, tx, state, { fromId: user.id, message }, drafts);
  return { status: 201, body: nudge, roomId };
}

/** Whoever has left, or has done it meanwhile, is passed over and is in neither list. */
export async function sendToMany(rooms, tx, { user, params: { roomId }, body }) {
  const state = await rooms.enter(tx, roomId, user.id);
  if (body.toIds.includes(user.id)) throw invalid({ toIds: NOT_YOURSELF });
  if (!body.toIds.every((id) => byId(state.people).has(id))) throw invalid({ toIds: NOT_HERE });
  requireKnownSubject(state, body);
  const calendar = calendarOf(state, user.id, tx.now);
  const drafts = [];
  const waiting = [];
  for (const toId of new Set(body.toIds)) {
    const subject = isMember(state, toId) && subjectFor(state, toId, body, calendar);
    if (!subject) continue;
    const retryAt = await retryAtFor(tx.db, user.id, toId, tx.now);
    if (retryAt) waiting.push({ toId, retryAt });
    else drafts.push({ toId, ...subject });
  }
  const words = { fromId: user.id, message: body.message };
  const sent = drafts.length > 0 ? await deliver(rooms, tx, state, words, drafts) : [];
  return { status: 201, body: { sent, waiting }, roomId, ids: sent.map(({ id }) => id) };
}
