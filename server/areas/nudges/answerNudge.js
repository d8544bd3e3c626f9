import { addDays } from '../../../core/dates.js';
import { isOpenFor, todoNeedingHelp } from '../../../core/nudges/rules.js';
import { invalid, notFound } from '../../../core/refusal.js';
import { byId, isMember } from '../../../core/roomState.js';
import { dateFor, withAway } from '../../../core/routines/attendance.js';
import { markActive } from '../../../core/writes/catalog.js';
import { publishCard } from '../notifications/channels.js';
import { notify, removeFromInbox } from '../notifications/inbox.js';
import { dismissEarlier, findNudge, nudgeView, updateNudge } from './queries.js';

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

function decideAnswer(nudge, state, { reply, until, todoId }, now) {
  // West of Greenwich it can still be yesterday.
  if (reply === 'away' && until < addDays(now.slice(0, 10), -1)) {
    throw invalid({ until: 'Choose today or a later date.' });
  }
  const helpTodo =
    reply === 'need_help' && todoNeedingHelp(state, nudge.toId, todoId ?? nudge.todoId);
  return { reply, until: reply === 'away' ? until : null, helpTodoId: helpTodo?.id ?? null };
}

/** What the team sees of an answer. A changed answer takes back the mark of the one before. */
function changeToRoom(nudge, { until, helpTodoId }, state, now) {
  const marks = new Map([
    [nudge.helpTodoId, false],
    [helpTodoId, true],
  ]);
  const todos = [...marks].flatMap(([id, needsHelp]) => {
    const todo = byId(state.todos).get(id);
    return isOpenFor(todo, nudge.toId) ? { ...todo, needsHelp, updatedAt: now } : [];
  });
  const member = byId(state.people).get(nudge.toId);
  const people = until ? [withAway(member, until, dateFor(member, now, 'UTC'))] : [];
  return markActive({ put: { todos, people } }, state, nudge.toId, now);
}

export async function replyToNudge(rooms, tx, request) {
  const { nudge: asked, state: before } = await enterNudge(rooms, tx, request, ['toId']);
  const { id, roomId, fromId, toId } = asked;
  const answer = decideAnswer(asked, before, request.body, tx.now);
  const isRepeat = Object.keys(answer).every((name) => answer[name] === asked[name]);
  if (isRepeat) return { body: nudgeView(asked, toId), roomId };

  const fields = { ...answer, repliedAt: tx.now, senderDismissedAt: null };
  const nudge = { ...asked, ...fields };
  await updateNudge(tx, id, fields);
  await removeFromInbox(tx, toId, 'nudgeId', [id, ...(await dismissEarlier(tx, nudge))]);
  await removeFromInbox(tx, fromId, 'nudgeId', [id]);
  const change = changeToRoom(asked, answer, before, tx.now);
  const { state } = await rooms.commit(tx, before, change, { actorId: toId });
  await notify(tx, state, toId, [{ type: 'nudge_reply', userId: fromId, nudge }]);
  for (const userId of [fromId, toId].filter((each) => isMember(state, each))) {
    publishCard(tx, userId, nudgeView(nudge, userId));
  }
  return { body: nudgeView(nudge, toId), roomId };
}

/** Takes the card off the caller's home. The other person is not told. */
export async function dismissNudge(rooms, tx, request) {
  const { nudge } = await enterNudge(rooms, tx, request, ['fromId', 'toId']);
  const userId = request.user.id;
  const fields = { [userId === nudge.toId ? 'recipientDismissedAt' : 'senderDismissedAt']: tx.now };
  await updateNudge(tx, nudge.id, fields);
  await removeFromInbox(tx, userId, 'nudgeId', [nudge.id]);
  const body = nudgeView({ ...nudge, ...fields }, userId);
  publishCard(tx, userId, body);
  return { body, roomId: nudge.roomId };
}
