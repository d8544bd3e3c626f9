import { NavigationContainer } from '@react-navigation/native';
import { screen } from '@testing-library/react-native';
import { createRoom } from '../../../../server/testing/people.js';
import { newPerson, renderApp, renderPart } from '../../../test/renderApp.js';
import PersonRing from '../progress/PersonRing.js';
import FeedRow from './FeedRow.js';

// Every member in the row draws a ring, so its calls count their redraws.
jest.mock('../progress/PersonRing.js', () =>
  jest.fn(jest.requireActual('../progress/PersonRing.js').default),
);

test('a teammate’s tick redraws their ring on home, and nobody else’s', async () => {
  const [ana, ben, chloe] = await Promise.all(['Ana', 'Ben', 'Chloé'].map(newPerson));
  const room = await createRoom([ana, ben, chloe]);
  const todo = await ben.post(`/rooms/${room.id}/todos`, { title: 'Read', assigneeId: ben.id });
  await renderApp(ana);
  await screen.findByRole('button', { name: 'Ben, 0%' });

  PersonRing.mockClear();
  await ben.patch(`/todos/${todo.id}`, { status: 'done' });
  await screen.findByRole('button', { name: 'Ben, 100%' });

  expect(new Set(PersonRing.mock.calls.map(([{ line }]) => line.id))).toEqual(new Set([ben.id]));
});

test('a feed entry of a kind that is newer than the app shows the server’s words', async () => {
  const entry = { type: 'poll_opened', text: 'opened a poll', createdAt: new Date().toISOString() };
  await renderPart(
    <NavigationContainer>
      <FeedRow entry={entry} />
    </NavigationContainer>,
    await newPerson('Ana'),
  );
  expect(screen.getByText(/opened a poll/)).toBeOnTheScreen();
});
