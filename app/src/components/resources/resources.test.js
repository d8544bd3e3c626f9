import { createServer } from 'node:http';
import { once } from 'node:events';
import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';
import { getGenericPassword } from 'react-native-keychain';
import { createRoom } from '../../../../server/testing/people.js';
import { sharedPayloads } from '../../../test/native/expo-sharing.js';
import { fill, newPerson, press, renderApp, setAppState } from '../../../test/renderApp.js';

// The run's server may not fetch from loopback, so these links end without a preview.
const site = createServer((_, response) => response.end());
const pageAt = (path) => `http://127.0.0.1:${site.address().port}${path}`;
beforeAll(() => once(site.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => site.close());

const seeHome = () => screen.findByRole('button', { name: 'Biology project, switch room' });

async function memberOfRoom() {
  const ana = await newPerson('Ana');
  const room = await createRoom([ana]);
  return { ana, storedLinks: () => ana.get(`/rooms/${room.id}/resources`) };
}

test('a share that starts the app outwaits a slow session, and is offered only once', async () => {
  const { ana, storedLinks } = await memberOfRoom();
  const readKeychain = getGenericPassword.getMockImplementation();
  let unlockKeychain;
  const unlocked = new Promise((resolve) => (unlockKeychain = resolve));
  getGenericPassword.mockImplementationOnce(async (options) => {
    await unlocked;
    return readKeychain(options);
  });
  sharedPayloads.push({ shareType: 'text', value: `제목\n${pageAt('/a')}` });
  await renderApp(ana, 'goalrooms://expo-sharing');
  await waitFor(() => expect(getGenericPassword).toHaveBeenCalled());
  expect(screen.queryByText('Open the app to sign in first.')).toBeNull();
  unlockKeychain();
  expect(await screen.findAllByDisplayValue(pageAt('/a'))).toHaveLength(1);
  await press('Save');
  await screen.findByText('Summary unavailable');
  expect(await storedLinks()).toMatchObject([{ url: pageAt('/a'), title: '127.0.0.1' }]);
  await screen.unmountAsync();

  await renderApp(ana);
  await seeHome();
  expect(screen.queryByText('Save to Goal Rooms')).toBeNull();
});

test('shares reach a running app by its link or on its return, the newest winning', async () => {
  const { openLink } = await renderApp((await memberOfRoom()).ana);
  await seeHome();
  sharedPayloads.push(
    { shareType: 'text', value: `As ${pageAt('/quoted')} says` },
    { shareType: 'url', value: pageAt('/page') },
  );
  await openLink('goalrooms://expo-sharing');
  await screen.findByDisplayValue(pageAt('/page'));

  sharedPayloads.push({ shareType: 'text', value: 'no link' });
  await setAppState('active');
  await screen.findByText('No link found');
  expect(screen.queryByDisplayValue(pageAt('/page'))).toBeNull();
});

test('a share while signed out asks for a sign-in', async () => {
  sharedPayloads.push({ shareType: 'url', value: pageAt('/a') });
  await renderApp(null, 'goalrooms://expo-sharing');
  expect(await screen.findByText('Open the app to sign in first.')).toBeOnTheScreen();
});

test('a link is pasted into a new folder, opened and deleted', async () => {
  const { ana, storedLinks } = await memberOfRoom();
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await setStringAsync(`See ${pageAt('/a')}.`);
  await renderApp(ana);
  await press('Resources', 'tab');
  await press('New folder');
  await fill('Folder name', 'Papers');
  for (const name of ['Create folder', 'Papers, 0 links', 'Add link', 'Paste']) await press(name);
  await screen.findByDisplayValue(pageAt('/a'));
  await press('Save');
  await screen.findByText('Summary unavailable');
  await press(/127\.0\.0\.1/, 'link');
  expect(openURL).toHaveBeenCalledWith(pageAt('/a'));

  for (const name of ['Options for 127.0.0.1', 'Delete link', 'Delete']) await press(name);
  await screen.findByText('No links yet');
  await waitFor(async () => expect(await storedLinks()).toEqual([]));
});
