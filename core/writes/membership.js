import { copiesByGroup, copiesIn, copyOf, holdsOwnWork } from '../copies.js';
import { MEMBERS_PER_ROOM, RECORDS_PER_ROOM } from '../limits.js';
import { isDone } from '../progress/todoFacts.js';
import { conflict } from '../refusal.js';
import { byId, membersOf } from '../roomState.js';
import { attendanceOnJoining, dateFor, withAway } from '../routines/attendance.js';
import { awaySchema, leaveSchema, timeZoneSchema } from '../schemas/room.js';
import { derivedId } from './derivedId.js';
import { emptyCopyFor } from './everyone.js';
import { assign } from './todoRecord.js';
import { writersToday } from './writersToday.js';

function isStillToCome(copies, { room, categories }, today) {
  const [{ dueDate, categoryId }] = copies;
  const limits = [dueDate, byId(categories).get(categoryId).dueDate, room.endDate];
  if (limits.some((date) => date && date < today)) return false;
  return Boolean(dueDate) || !copies.every(isDone);
}

/** Nobody is behind on the day they join: the other Everyone to-dos are only offered. */
function copiesForJoiner({ state, actor, now, today = now.slice(0, 10) }) {
  return [...copiesByGroup(state.todos).values()]
    .filter((copies) => !copyOf(actor.id, copies) && isStillToCome(copies, state, today))
    .slice(0, RECORDS_PER_ROOM.todos - state.todos.length)
    .map(([todo]) => {
      const id = derivedId(actor.id, todo.groupId, now);
      return emptyCopyFor(actor.id, todo, id, { state, roomId: todo.roomId, actor, now });
    });
}

/** `today` is the joiner's date; without it, UTC's. */
export function joinRoom({ state, actor, now, today }) {
  if (membersOf(state).length >= MEMBERS_PER_ROOM) throw conflict('room_full', 'Room is full.');
  const { id, displayName, avatarUrl } = actor;
  const stay = { joinedAt: now, leftAt: null, lastActiveAt: now, awayUntil: null };
  const attendance = attendanceOnJoining(byId(state.people).get(id));
  const people = [{ id, displayName, avatarUrl, ...stay, ...attendance }];
  const finishedBefore = state.todos
    .filter((todo) => todo.creditedTo === id && !todo.assigneeId)
    .map((todo) => ({ ...todo, assigneeId: id, updatedAt: now }));
  const copies = copiesForJoiner({ state: { ...state, people }, actor, now, today });
  return { cause: 'join', put: { people, todos: [...finishedBefore, ...copies] } };
}

/** An open copy goes with its holder, unless something would be lost with it. */
function goesWithLeaver(todo, state) {
  const others = copiesIn(state.todos, todo.groupId).filter((copy) => copy !== todo);
  return others.some((other) => !holdsOwnWork(todo, other));
}

export function leaveRoom(context) {
  const { state, actor, now } = context;
  const member = byId(state.people).get(actor.id);
  const person = {
    ...withAway(member, null, dateFor(member, now, 'UTC')),
    leftAt: now,
    avatarUrl: null,
  };
  const todos = [];
  const droppedIds = [];
  for (const todo of state.todos.filter(({ assigneeId }) => assigneeId === actor.id)) {
    if (isDone(todo)) todos.push({ ...todo, assigneeId: null, updatedAt: now });
    else if (goesWithLeaver(todo, state)) droppedIds.push(todo.id);
    else todos.push(assign(todo, null, context));
  }
  return {
    cause: 'leave',
    room: { ...state.room, archived: membersOf(state).length === 1 },
    put: { people: [person], todos },
    remove: { todos: droppedIds },
  };
}

function leaveAsTold(context) {
  if (context.body?.unlessLast && membersOf(context.state).length === 1) {
    throw conflict(
      'last_member',
      'You are now the last member, so leaving would archive the room.',
    );
  }
  return leaveRoom(context);
}

function setAway(context) {
  const { state, actor, body } = context;
  const member = byId(state.people).get(actor.id);
  return { put: { people: [withAway(member, body.awayUntil, writersToday(context))] } };
}

export const membershipWrites = {
  'room.leave': {
    summary: 'Leave the room',
    method: 'POST',
    path: '/rooms/:roomId/leave',
    schema: leaveSchema,
    leaves: true,
    apply: leaveAsTold,
  },
  'member.setAway': {
    summary: 'Set or clear your last day away',
    method: 'PATCH',
    path: '/rooms/:roomId/me',
    schema: awaySchema,
    isDated: true,
    apply: setAway,
  },
  'member.setTimeZone': {
    summary: 'Say in which time zone your days end',
    method: 'POST',
    path: '/rooms/:roomId/me/time-zone',
    schema: timeZoneSchema,
    isDated: true,
    isUnasked: true,
    apply: () => ({}),
  },
};
