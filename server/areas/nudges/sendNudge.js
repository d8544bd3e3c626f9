import { randomUUID } from 'node:crypto';
import { ALREADY_NUDGED, isOpenFor, retryAtOf } from '../../../core/nudges/rules.js';
import { conflict, invalid } from '../../../core/refusal.js';
import { byId, isMember, membersOf } from '../../../core/roomState.js';
import { markActive } from '../../../core/writes/catalog.js';
import { publishCard } from '../notifications/channels.js';
import { notify } from '../notifications/inbox.js';
import { lockUser } from '../accounts/users/queries.js';
import { lastNudgeBetween, nudgeView } from './queries.js';

async function requireAllowed(tx, state, { fromId, toId, todoId }) {
  if (toId === fromId) throw invalid({ toId: 'You cannot nudge yourself.' });
  if (!isMember(state, toId)) throw invalid({ toId: 'That person is no longer in this room.' });
  if (todoId && !isOpenFor(byId(state.todos).get(todoId), toId)) {
    throw invalid({ todoId: 'That is no longer one of their open to-dos.' });
  }
  const last = await lastNudgeBetween(tx.db, fromId, toId);
  if (last && tx.now < retryAtOf(last)) {
    throw conflict('already_nudged', ALREADY_NUDGED, { retryAt: retryAtOf(last) });
  }
}

export async function sendNudge(rooms, tx, { user, params: { roomId }, body }) {
  // The limit holds across rooms, so the room's lock is not enough.
  await lockUser(tx, user.id);
  const state = await rooms.enter(tx, roomId, user.id);
  const { id = randomUUID(), toId, todoId = null, message } = body;
  const fields = { id, roomId, fromId: user.id, toId, todoId, message: message || null };
  await requireAllowed(tx, state, fields);

  const nudge = await tx.db
    .insertInto('nudges')
    .values({ ...fields, createdAt: tx.now })
    .returningAll()
    .executeTakeFirst();
  // Ahead of the room's own change, so that the recipient's screen draws the nudge first.
  for (const member of membersOf(state)) publishCard(tx, member.id, nudgeView(nudge, member.id));
  await notify(tx, state, user.id, [{ type: 'nudge', userId: toId, nudge }]);
  await rooms.commit(tx, state, markActive({}, state, user.id, tx.now), {
    actorId: user.id,
    entries: [{ type: 'nudge', targetId: toId, text: 'nudged a teammate' }],
  });
  return { status: 201, body: nudgeView(nudge, user.id), roomId };
}
