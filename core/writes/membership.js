import { MEMBERS_PER_ROOM } from '../limits.js';
import { conflict } from '../refusal.js';
import { byId, membersOf } from '../roomState.js';
import { awaySchema } from '../schemas/room.js';
import { assign } from './todoRecord.js';

export function joinRoom({ state, actor, now }) {
  if (membersOf(state).length >= MEMBERS_PER_ROOM) throw conflict('room_full', 'Room is full.');
  const { id, displayName, avatarUrl } = actor;
  const stay = { joinedAt: now, leftAt: null, lastActiveAt: now, awayUntil: null };
  return { put: { people: [{ id, displayName, avatarUrl, ...stay }] } };
}

export function leaveRoom(context) {
  const { state, actor, now } = context;
  const person = { ...byId(state.people).get(actor.id), leftAt: now, awayUntil: null };
  const todos = state.todos
    .filter((todo) => todo.assigneeId === actor.id)
    .map((todo) => assign(todo, null, context));
  const archived = membersOf(state).length === 1;
  return { room: { ...state.room, archived }, put: { people: [person], todos } };
}

export const membershipWrites = {
  'room.leave': { method: 'POST', path: '/rooms/:roomId/leave', leaves: true, apply: leaveRoom },
  'member.setAway': {
    method: 'PATCH',
    path: '/rooms/:roomId/me',
    schema: awaySchema,
    apply: ({ state, actor, body }) => ({
      put: { people: [{ ...byId(state.people).get(actor.id), ...body }] },
    }),
  },
};
