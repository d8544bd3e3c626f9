import assert from 'node:assert/strict';
import { addDays, dateOf } from '../../core/dates.js';
import { waitUntil } from '../../server/areas/ai/testing/waitUntil.js';
import { createRoom } from '../../server/testing/people.js';
import { startProduct } from './product.js';

const PATIENCE_MS = 15_000;

export const inDays = (days) => addDays(dateOf(Date.now()), days);

/** Ana and Ben in a room that holds what `todosFor({ ana, ben })` lists. */
export async function startTeam(t, todosFor = () => [], environment) {
  const product = await startProduct(t, environment);
  const [ana, ben] = await Promise.all(['Ana', 'Ben'].map((name) => product.signUp(name)));
  const room = await createRoom([ana, ben]);
  const path = `/rooms/${room.id}/todos`;
  const wanted = todosFor({ ana, ben });
  const todos = wanted.length > 0 ? await ana.post(`${path}/batch`, { todos: wanted }) : [];
  return {
    product,
    ana,
    ben,
    room,
    todos,
    openList: (person) => product.open(person, { path: '/app/todos' }),
    openTodo: (person, { id }) => product.open(person, { path: `/app/todos/${id}` }),
    stored: (holds) => storedTodos(ana, room.id, holds),
  };
}

/** The server's to-dos, once `holds` is true of them. */
async function storedTodos(person, roomId, holds) {
  const limit = AbortSignal.timeout(PATIENCE_MS);
  let todos;
  await waitUntil(async () => {
    assert.ok(!limit.aborted, `The server's to-dos never met: ${holds}`);
    todos = await person.get(`/rooms/${roomId}/todos`);
    return holds(todos);
  });
  return todos;
}

/** Notifications that wait when a page opens would be gathered into one toast with the next. */
export async function clearInbox(person) {
  const ids = (await person.get('/me/notifications')).map(({ id }) => id);
  await person.post('/me/notifications/ack', { ids });
}
