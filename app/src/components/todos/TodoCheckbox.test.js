import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { notFound } from '../../../../core/refusal.js';
import { createRoom } from '../../../../server/testing/people.js';
import { newPerson, press, renderApp, renderPart } from '../../../test/renderApp.js';
import { selectRoomsLoaded } from '../../store/roomSelectors.js';
import TodoCheckbox from './TodoCheckbox.js';

async function roomWithTodo() {
  const ana = await newPerson('Ana');
  const room = await createRoom([ana]);
  const todo = await ana.post(`/rooms/${room.id}/todos`, { title: 'Read' });
  return { ana, todo, path: `/rooms/${room.id}` };
}

test('two quick taps tick and then untick, on the screen and on the server', async () => {
  const { ana, path } = await roomWithTodo();
  const { revision } = await ana.get(path);
  await renderApp(ana);
  await press('To-dos', 'tab');
  const box = await screen.findByRole('checkbox', { name: 'Read' });

  await fireEventAsync.press(box);
  expect(box).toBeChecked();
  await fireEventAsync.press(box);
  expect(box).not.toBeChecked();

  await waitFor(async () => expect((await ana.get(path)).revision).toBe(revision + 2));
  expect((await ana.get(`${path}/todos`))[0].status).toBe('open');
  expect(box).not.toBeChecked();
});

test('a tick that the room refuses is taken back, with the reason', async () => {
  const { ana, todo } = await roomWithTodo();
  await ana.delete(`/todos/${todo.id}`);
  await renderPart(<TodoCheckbox todo={todo} label="Read" />, ana, selectRoomsLoaded);

  await press('Read', 'checkbox');

  expect(await screen.findByText(notFound('to-do').message)).toBeOnTheScreen();
  await waitFor(() => expect(screen.getByRole('checkbox')).not.toBeChecked());
});
