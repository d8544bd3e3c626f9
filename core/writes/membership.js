import { MEMBERS_PER_ROOM } from '../limits.js';
import { conflict } from '../refusal.js';
import { byId, membersOf } from '../roomState.js';
import { awaySchema, leaveSchema } from '../schemas/room.js';
import { assign } from './todoRecord.js';

export function joinRoom({ state, actor, now }) {
  if (membersOf(state).length >= MEMBERS_PER_ROOM) throw conflict('room_full', 'Room is full.');
  const { id, displayName, avatarUrl } = actor;
  const stay = { joinedAt: now, leftAt: null, lastActiveAt: now, awayUntil: null };
  return { put: { people: [{ id, displayName, avatarUrl, ...stay }] } };
}

export function leaveRoom(context) {
  const { state, actor, now } = context;
  const person = {
    ...byId(state.people).get(actor.id),
    leftAt: now,
    awayUntil: null,
    avatarUrl: null,
  };
  const todos = state.todos
    .filter((todo) => todo.assigneeId === actor.id)
    .map((todo) => assign(todo, null, context));
  const archived = membersOf(state).length === 1;
  return { room: { ...state.room, archived }, put: { people: [person], todos } };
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
    apply: ({ state, actor, body }) => ({
      put: { people: [{ ...byId(state.people).get(actor.id), ...body }] },
    }),
  },
};
