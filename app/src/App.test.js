import { screen } from '@testing-library/react-native';
import { renderApp } from '../test/renderApp.js';

test("the app opens on its room and shows a teammate's work as it happens", async () => {
  const { people, room } = await renderApp();

  await people[1].post(`/rooms/${room.id}/todos`, { title: 'Sample the water' });

  expect(await screen.findByText(/“Sample the water”/)).toBeOnTheScreen();
});
