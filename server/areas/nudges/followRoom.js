// What a change to a room does to its nudges and promises. The end of one is stored, so that
// unticking a to-do, getting it back or joining again does not bring an old nudge back.
import { isKept } from '../../../core/nudges/promises.js';
import { isOpenFor, retryAtOf, routineMarkOf } from '../../../core/nudges/rules.js';
import { byId } from '../../../core/roomState.js';
import { dateFor } from '../../../core/routines/attendance.js';
import { compileOnce } from '../../platform/db/compileOnce.js';
import { notify, removeFromInbox } from '../notifications/inbox.js';
import { publishToBoth, updateNudge } from './queries.js';

const selectAbout = compileOnce((db, { todoId }) =>
  db
    .selectFrom('nudges')
    .selectAll()
    .where((eb) => eb.or({ todoId, promiseTodoId: todoId }))
    .orderBy('createdAt'),
);
const selectForRoutine = compileOnce((db, values) =>
  db
    .selectFrom('nudges')
    .selectAll()
    .where((eb) => eb.and(values))
    .where('clearedAt', 'is', null),
);

async function changeNudge(tx, state, nudge, fields) {
  await updateNudge(tx, nudge.id, fields);
  const changed = { ...nudge, ...fields };
  publishToBoth(tx, changed, state);
  return changed;
}

async function nudgesAbout(tx, { id, assigneeId }) {
  const nudges = await selectAbout(tx.db, { todoId: id });
  return nudges.filter(
    (nudge) => nudge.toId === assigneeId && (nudge.promiseTodoId ?? nudge.todoId) === id,
  );
}

/** Ticking and unticking tells a sender no more often than they could nudge. */
async function tellKept(tx, state, promise) {
  if (promise.keptAt && tx.now < retryAtOf({ createdAt: promise.keptAt })) return;
  const nudge = await changeNudge(tx, state, promise, { keptAt: tx.now, senderDismissedAt: null });
  await removeFromInbox(tx, nudge.fromId, 'nudgeId', [nudge.id]);
  return { type: 'promise_kept', userId: nudge.fromId, nudge };
}

async function leavePlate(tx, state, stored, actorId) {
  const live = (await nudgesAbout(tx, stored)).filter(({ clearedAt }) => !clearedAt);
  const latestKept = new Map();
  for (const nudge of live) {
    if (isKept(nudge, state)) latestKept.set(nudge.fromId, nudge);
    else await changeNudge(tx, state, nudge, { clearedAt: tx.now });
  }
  for (const promise of latestKept.values()) {
    const news = await tellKept(tx, state, promise);
    if (news && news.userId !== actorId) await notify(tx, state, promise.toId, [news]);
  }
}

/** Undoing a hand-over puts back what it cleared. Undoing a tick does not. */
async function comeBack(tx, state, stored, todo) {
  if (stored.status === 'done' || stored.assigneeId === todo.assigneeId) return;
  for (const nudge of await nudgesAbout(tx, todo)) {
    if (nudge.clearedAt >= (stored.assignedAt ?? stored.updatedAt)) {
      await changeNudge(tx, state, nudge, { clearedAt: null });
    }
  }
}

/** Any day that they have ticked or skipped answers the nudges about it and the days before. */
async function followLog(tx, state, { routineId, userId }) {
  const nudges = await selectForRoutine(tx.db, { routineId, toId: userId });
  const today = dateFor(byId(state.people).get(userId), tx.now, 'UTC');
  for (const nudge of nudges) {
    const isAnswered = [nudge.date, today].some(
      (date) => routineMarkOf({ ...nudge, date }, state) !== 'open',
    );
    if (isAnswered) await changeNudge(tx, state, nudge, { clearedAt: tx.now });
  }
}

async function followLeaver(tx, state, userId) {
  const cleared = await tx.db
    .updateTable('nudges')
    .set({ clearedAt: tx.now })
    .where((eb) => eb.and({ roomId: state.room.id, clearedAt: null }))
    .where((eb) => eb.or({ fromId: userId, toId: userId }))
    .returningAll()
    .execute();
  for (const nudge of cleared.filter(({ reply, by }) => !reply || by))
    publishToBoth(tx, nudge, state);
}

/** Runs inside every change to a room. */
export async function followRoom(tx, { state, replaced, removed, leaverIds, actorId, cause }) {
  for (const userId of leaverIds) await followLeaver(tx, state, userId);
  for (const [stored, todo] of [...replaced.todos, ...removed.todos]) {
    const holderId = stored?.assigneeId;
    if (holderId && isOpenFor(stored, holderId) && !isOpenFor(todo, holderId)) {
      await leavePlate(tx, state, stored, actorId);
    }
    if (stored && todo && cause === 'undo') await comeBack(tx, state, stored, todo);
  }
  for (const [, log] of replaced.routineLogs) await followLog(tx, state, log);
}
