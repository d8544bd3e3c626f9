import { screen } from '@testing-library/react-native';
import { createRoom } from '../../server/testing/people.js';
import { launchApp, newPerson } from '../src/components/navigation/testApp.js';

/** The whole app on the home of a new room, signed in as the first of `names`. */
export async function renderApp({ names = ['Ana', 'Ben'], roomFields } = {}) {
  const people = await Promise.all(names.map(newPerson));
  const room = await createRoom(people, roomFields);
  const app = await launchApp(people[0]);
  await screen.findByText(room.goal);
  return { ...app, people, room };
}
