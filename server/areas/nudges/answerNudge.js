import { addDays } from '../../../core/dates.js';
import { isOpenFor, todoForReply } from '../../../core/nudges/rules.js';
import { invalid, notFound } from '../../../core/refusal.js';
import { byId } from '../../../core/roomState.js';
import { dateFor, withAway } from '../../../core/routines/attendance.js';
import { markActive } from '../../../core/writes/catalog.js';
import { notify, removeFromInbox } from '../notifications/inbox.js';
import { callForHelp } from '../notifications/roomNews.js';
import {
  dismissEarlier,
  findNudge,
  nudgeView,
  publishCard,
  publishToBoth,
  updateNudge,
} from './queries.js';

/** The nudge and its locked room, for a user who is one of its `parties`. */
async function enterNudge(rooms, tx, { user, params }, parties) {
  const find = async () => {
    const nudge = await findNudge(tx.db, params.id);
    if (!parties.some((party) => nudge?.[party] === user.id)) throw notFound('nudge');
    return nudge;
  };
  const state = await rooms.enter(tx, (await find()).roomId, user.id, 'nudge');
  // Another reply may have come while this one waited for the room.
  return { nudge: await find(), state };
}

function requireNotPast(dates, today, now) {
  // Without the day of the tap: west of Greenwich it can still be yesterday.
  const first = today ?? addDays(now.slice(0, 10), -1);
  for (const [name, date] of Object.entries(dates)) {
    if (date && date < first) throw invalid({ [name]: 'Choose today or a later date.' });
  }
}

function decideAnswer(nudge, state, body, now) {
  const { reply } = body;
  const until = reply === 'away' ? body.until : null;
  const by = (reply === 'on_it' && body.by) || null;
  requireNotPast({ until, by }, body.today, now);
  const namedId = body.todoId ?? nudge.todoId;
  const todo = nudge.routineId && !namedId ? null : todoForReply(state, nudge.toId, namedId);
  return {
    reply,
    until,
    by,
    helpTodoId: (reply === 'need_help' && todo?.id) || null,
    promiseTodoId: (by && todo?.id) || null,
  };
}

/** What the team sees of an answer. A changed answer takes back the mark that the one before made. */
function changeToRoom(nudge, { until, helpTodoId }, state, now) {
  const marks = new Map([
    [nudge.markedAt && nudge.helpTodoId, false],
    [helpTodoId, true],
  ]);
  const todos = [...marks].flatMap(([id, needsHelp]) => {
    const todo = byId(state.todos).get(id);
    const differs = isOpenFor(todo, nudge.toId) && todo.needsHelp !== needsHelp;
    return differs ? { ...todo, needsHelp, updatedAt: now } : [];
  });
  const member = byId(state.people).get(nudge.toId);
  const people = until ? [withAway(member, until, dateFor(member, now, 'UTC'))] : [];
  return { cause: 'reply', put: { todos, people } };
}

/** Answering counts as activity. Changing the answer does not, or the room would see a promise made. */
async function showInRoom(rooms, tx, state, asked, change) {
  const { todos, people } = change.put;
  if (asked.reply && todos.length + people.length === 0) return state;
  const active = markActive(change, state, asked.toId, tx.now);
  return (await rooms.commit(tx, state, active, { actorId: asked.toId })).state;
}

export async function replyToNudge(rooms, tx, request) {
  const { nudge: asked, state: before } = await enterNudge(rooms, tx, request, ['toId']);
  const { id, roomId, fromId, toId } = asked;
  const answer = decideAnswer(asked, before, request.body, tx.now);
  const isRepeat = Object.keys(answer).every((name) => answer[name] === asked[name]);
  if (isRepeat) return { body: nudgeView(asked, toId), roomId };

  const change = changeToRoom(asked, answer, before, tx.now);
  const marked = change.put.todos.find(({ needsHelp }) => needsHelp);
  const fields = {
    ...answer,
    ...(answer.promiseTodoId && { clearedAt: null }),
    repliedAt: tx.now,
    markedAt: marked ? tx.now : null,
    keptAt: null,
    senderDismissedAt: null,
  };
  const nudge = { ...asked, ...fields };
  await updateNudge(tx, id, fields);
  await removeFromInbox(tx, toId, 'nudgeId', [id, ...(await dismissEarlier(tx, nudge))]);
  await removeFromInbox(tx, fromId, 'nudgeId', [id]);
  const state = await showInRoom(rooms, tx, before, asked, change);
  publishToBoth(tx, nudge, state);
  const helpers = marked ? callForHelp(marked.id, state, tx.now) : [];
  await notify(tx, state, toId, [
    { type: 'nudge_reply', userId: fromId, nudge },
    ...helpers.filter(({ userId }) => userId !== fromId),
  ]);
  return { body: nudgeView(nudge, toId), roomId };
}

/** Takes the card off the caller's home. The other person is not told. */
export async function dismissNudge(rooms, tx, request) {
  const { nudge } = await enterNudge(rooms, tx, request, ['fromId', 'toId']);
  const userId = request.user.id;
  const fields = { [userId === nudge.toId ? 'recipientDismissedAt' : 'senderDismissedAt']: tx.now };
  await updateNudge(tx, nudge.id, fields);
  await removeFromInbox(tx, userId, 'nudgeId', [nudge.id]);
  const dismissed = { ...nudge, ...fields };
  publishCard(tx, userId, dismissed);
  return { body: nudgeView(dismissed, userId), roomId: nudge.roomId };
}
