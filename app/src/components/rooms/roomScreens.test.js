import { randomUUID } from 'node:crypto';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { createRoom, PASSWORD } from '../../../../server/testing/people.js';
import { setOnline } from '../../../test/network.js';
import { fill, newPerson, press, renderApp } from '../../../test/renderApp.js';

test('a newcomer signs up, makes a room offline, and shares its code once it has one', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  await renderApp(null);
  await press('Create an account');
  await fill('Name', 'Ana');
  await fill('E-mail', `${randomUUID()}@example.com`);
  await fill('Password', PASSWORD);
  await press('Create account');
  await screen.findByText('No rooms yet — create one or enter a code.');

  await press('Create room');
  await fill('Room name', 'Choir');
  await fill('Goal', 'Sing at the spring fair');
  await act(async () => setOnline(false));
  await press('Create room');
  await screen.findByText('1 waiting');
  await press(/^Invite your team/);
  await screen.findByText('No code yet');

  await act(async () => setOnline(true));
  await press('Share link');
  await waitFor(() => expect(share).toHaveBeenCalled());
  expect(share.mock.calls[0][0].message).toMatch(/Choir.*\n.+\/join\/(\w{6})\nCode: \1$/);
});

test('an edit that the server refuses is listed with its text', async () => {
  const [ana, ben] = [await newPerson('Ana'), await newPerson('Ben')];
  const room = await createRoom([ana, ben]);
  await renderApp(ana);
  await press('Edit room');
  await act(async () => setOnline(false));
  await fill('Goal', 'Win the science fair');
  await press('Save');
  await screen.findByText('1 waiting');
  await screen.unmountAsync();
  setOnline(true);
  await ana.post(`/rooms/${room.id}/leave`, {});
  await renderApp(ana);

  await screen.findByText('No rooms yet — create one or enter a code.');
  await press('Review');
  expect(await screen.findByText('Win the science fair')).toBeOnTheScreen();
  expect(screen.getByText('This room is no longer available.')).toBeOnTheScreen();
});
