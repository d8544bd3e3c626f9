import { applyChange } from '../roomState.js';
import { parse } from '../schemas/fields.js';
import { newRoomSchema, roomSchema } from '../schemas/room.js';
import { newCategory } from './categories.js';
import { createTodos } from './createTodos.js';
import { joinRoom } from './membership.js';
import { idTaken } from './records.js';

const periodSchema = roomSchema.pick(['startDate', 'endDate']);

function createRoom(context) {
  const { state, roomId, body, actor, now, deriveId, inviteCode = null } = context;
  if (state.room) throw idTaken();
  const { name, goal, startDate, endDate, todos = [] } = body;
  const room = {
    id: roomId,
    name,
    goal,
    startDate,
    endDate,
    inviteCode,
    createdBy: actor.id,
    createdAt: now,
    archived: false,
    revision: 0,
    lastActivityAt: null,
    historyFrom: now,
  };
  const uncategorised = {
    id: deriveId('category'),
    roomId,
    name: 'Uncategorised',
    isDefault: true,
  };
  const basics = {
    ...joinRoom(context).put,
    categories: [newCategory([], uncategorised)],
    folders: [{ id: deriveId('folder'), roomId, name: 'General' }],
  };
  const plan = createTodos(todos, { ...context, state: applyChange(state, { put: basics }) }).put;
  const categories = [...basics.categories, ...plan.categories];
  return { room, put: { ...basics, categories, todos: plan.todos } };
}

export const roomWrites = {
  'room.create': {
    summary: 'Create a room',
    method: 'POST',
    path: '/rooms',
    schema: newRoomSchema,
    creates: true,
    apply: createRoom,
  },
  'room.update': {
    summary: 'Change the name, goal or dates of a room',
    method: 'PATCH',
    path: '/rooms/:roomId',
    schema: roomSchema.partial(),
    // One date may be sent alone, so their order is checked on the result.
    apply: ({ state: { room }, body }) => ({
      room: { ...room, ...body, ...parse(periodSchema, { ...room, ...body }) },
    }),
  },
};
