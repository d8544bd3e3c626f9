import { screen } from '@testing-library/react-native';
import { createRoom } from '../../server/testing/people.js';
import { newPerson, renderApp } from '../test/renderApp.js';

test("the app opens on its room and shows a teammate's work as it happens", async () => {
  const [ana, ben] = [await newPerson('Ana'), await newPerson('Ben')];
  const room = await createRoom([ana, ben]);
  await renderApp(ana);
  await screen.findByText(room.goal);

  await ben.post(`/rooms/${room.id}/todos`, { title: 'Sample the water' });

  expect(await screen.findByText(/“Sample the water”/)).toBeOnTheScreen();
});
