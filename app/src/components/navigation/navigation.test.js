import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { createRoom, PASSWORD } from '../../../../server/testing/people.js';
import { fill, newPerson, press, renderApp } from '../../../test/renderApp.js';
import { API_URL } from '../../config/environment';
import { createDeviceStorage } from '../../services/deviceStorage.js';

const storage = createDeviceStorage(AsyncStorage);
const seeRoom = (name) => screen.findByRole('button', { name: `${name}, switch room` });

async function signIn({ email }) {
  await fill('E-mail', email);
  await fill('Password', PASSWORD);
  await press('Sign in');
}

async function twoRooms() {
  const ana = await newPerson('Ana');
  return {
    ana,
    choir: await createRoom([ana], { name: 'Choir' }),
    thesis: await createRoom([ana], { name: 'Thesis' }),
  };
}

test('the only room opens by itself, and every tab draws', async () => {
  const ana = await newPerson('Ana');
  await createRoom([ana]);
  await renderApp(ana);
  await screen.findByText('Ana joined the room');
  for (const name of ['To-dos', 'Calendar', 'Resources', 'My', 'Home']) {
    await press(name, 'tab');
    expect(screen.getByRole('tab', { name })).toBeSelected();
  }
});

test('an invite link outlasts a restart and a sign-in', async () => {
  const [ana, ben] = [await newPerson('Ana'), await newPerson('Ben')];
  const { id, inviteCode } = await createRoom([ana]);
  await renderApp(null, `${API_URL}/join/${inviteCode.toLowerCase()}/?utm_source=kakao`);
  await screen.findByText(`Your invite ${inviteCode} opens next.`);
  await screen.unmountAsync();

  await renderApp(null);
  await signIn(ben);
  await screen.findByText('1 member');
  expect(await ben.get('/rooms')).toEqual([]);
  await press('Join');
  await screen.findByText('Ben joined the room');
  await waitFor(async () => expect((await storage.loadCache(ben.id)).currentRoomId).toBe(id));
  expect(await storage.loadInvite()).toBeNull();
  await screen.unmountAsync();

  await renderApp(null);
  await seeRoom('Biology project');
});

test('links reach a running app, and those of others leave it where it is', async () => {
  const { ana, choir, thesis } = await twoRooms();
  const other = await createRoom([await newPerson('Ben')], { name: 'Band' });
  const { openLink } = await renderApp(ana, `goalrooms://app/rooms/${thesis.id}`);
  await seeRoom('Thesis');

  await openLink(`goalrooms://app/rooms/${choir.id}`);
  await seeRoom('Choir');
  await openLink(`goalrooms://join/${other.inviteCode}`);
  await screen.findByText('Band');
  await openLink('goalrooms://expo-sharing');
  expect(screen.getByRole('button', { name: 'Join' })).toBeOnTheScreen();
  await openLink(`goalrooms://join/${thesis.inviteCode}`);
  await seeRoom('Thesis');
});

test("a room's link that arrives while signed out opens after sign-in", async () => {
  const { ana, thesis } = await twoRooms();
  const { openLink } = await renderApp(null);
  await screen.findByLabelText('E-mail');
  await openLink(`goalrooms://app/rooms/${thesis.id}`);
  await signIn(ana);
  await seeRoom('Thesis');
});

test('the back button goes to Home, then the Room list, then out of the app', async () => {
  const handlers = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
    handlers.unshift(handler);
    return { remove: () => handlers.splice(handlers.indexOf(handler), 1) };
  });
  const goBack = () => act(async () => handlers.some((handler) => handler()));
  const ana = await newPerson('Ana');
  await createRoom([ana]);
  await renderApp(ana);
  await press('My', 'tab');

  await goBack();
  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  await goBack();
  await waitFor(() => expect(screen.getByTestId('room-card')).toBeOnTheScreen());
  expect(await goBack()).toBe(false);
});

test('a link asks before it leaves a form', async () => {
  const ana = await newPerson('Ana');
  await createRoom([ana]);
  const { openLink } = await renderApp(ana);
  await press('Calendar', 'tab');
  await press('Add event');
  await fill('Title', 'Trip');

  await openLink('goalrooms://app/my');
  await press('Keep editing');
  expect(screen.getByDisplayValue('Trip')).toBeOnTheScreen();
  await openLink('goalrooms://app/my');
  await press('Discard');
  await screen.findByText('Change password');
});
