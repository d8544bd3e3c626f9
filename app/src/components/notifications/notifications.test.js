import { act, fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';
import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { Linking, Platform, Share } from 'react-native';
import { inboxOf, startTeam } from '../../../../server/areas/nudges/testTeam.js';
import { createRoom } from '../../../../server/testing/people.js';
import { tasks } from '../../../test/native/expo-task-manager.js';
import { DENIED, GRANTED } from '../../../test/permissions.js';
import { keepSignedIn, newPerson, press, renderApp, setAppState } from '../../../test/renderApp.js';
import { API_URL } from '../../config/environment';
import { saveSettings } from '../../notifications/reminderSettings.js';
import { savedSession } from '../../services/savedSession';

const isAndroid = Platform.OS === 'android';
// Before the first prompt, Android 13 reports "denied", since notifications are not enabled yet.
const NOT_ASKED = { ...DENIED, status: isAndroid ? 'denied' : 'undetermined', canAskAgain: true };

const { scheduleNotificationAsync: raise, getPermissionsAsync: getPermissions } = Notifications;
const runTask = () => tasks.get('collect-notifications')({ data: null, error: null });
const tapOn = (request) => ({ notification: { request } });
const isAcknowledged = (person) => waitFor(async () => expect(await inboxOf(person)).toEqual([]));

async function onPhoneOf(name) {
  const team = await startTeam({ signUp: newPerson });
  await keepSignedIn(team[name]);
  return team;
}

async function openApp() {
  await renderApp();
  await screen.findByText('Team progress');
}

beforeEach(async () => {
  // Reminders go through the same call as pushes, and have tests of their own.
  await saveSettings({ morning: false, evening: false, waiting: false, event: false });
  getPermissions.mockResolvedValue(GRANTED);
  Notifications.getPresentedNotificationsAsync.mockImplementation(async () =>
    raise.mock.calls.map(([request]) => ({ request })),
  );
});

test('with the app closed, the task raises each push once, on the channel', async () => {
  const { ben, nudge } = await onPhoneOf('ben');
  await nudge({ message: 'Need a hand?' });
  const results = await Promise.all([runTask(), runTask()]);

  expect(results).toEqual(Array(2).fill(BackgroundTask.BackgroundTaskResult.Success));
  expect(raise.mock.calls).toMatchObject([
    [
      {
        content: { title: 'Ana nudged you · Biology project', body: 'Need a hand?' },
        trigger: isAndroid ? { channelId: 'team' } : null,
      },
    ],
  ]);
  expect(await inboxOf(ben)).toEqual([]);
});

test('the task takes back a nudge that was answered on another device', async () => {
  const { ben, cy, nudge } = await onPhoneOf('ben');
  const answered = await nudge();
  await nudge({}, cy);
  await runTask();
  expect(Notifications.dismissNotificationAsync).not.toHaveBeenCalled();
  await ben.post(`/nudges/${answered.id}/reply`, { reply: 'on_it' });
  await runTask();
  const [{ identifier }] = raise.mock.calls.find(
    ([each]) => each.content.data.push.nudgeId === answered.id,
  );
  expect(Notifications.dismissNotificationAsync.mock.calls).toEqual([[identifier]]);
});

test('without permission the task leaves the push for the app to show', async () => {
  const { ben, nudge } = await onPhoneOf('ben');
  getPermissions.mockResolvedValue(DENIED);
  await nudge();
  await runTask();
  expect(raise).not.toHaveBeenCalled();

  await openApp();
  await screen.findByText('Ana nudged you · Biology project');
  await isAcknowledged(ben);
});

test('a sign-out while the task runs stops it', async () => {
  const { cy, nudge } = await onPhoneOf('ben');
  await nudge();
  await nudge({}, cy);
  raise.mockImplementationOnce(() => savedSession.clear());
  await runTask();
  await runTask();
  expect(raise).toHaveBeenCalledTimes(1);
});

test('the task racing the hidden app raises one, which an answer takes back', async () => {
  const { ben, nudge } = await onPhoneOf('ben');
  await openApp();
  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith('collect-notifications', {
    minimumInterval: 15,
  });
  await setAppState('background');
  await act(() => nudge().then(runTask));
  await isAcknowledged(ben);
  await setAppState('active');

  await press('On it');
  expect(raise).toHaveBeenCalledTimes(1);
  const [[{ identifier }]] = raise.mock.calls;
  await waitFor(() =>
    expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith(identifier),
  );
});

test('a tap that starts the app opens the right room at the nudge, once', async () => {
  const { ben, addTodo, nudge } = await onPhoneOf('ben');
  await createRoom([ben], { name: 'Another room' });
  await nudge({ todoId: (await addTodo('Draw the map')).id });
  await runTask();
  Notifications.getLastNotificationResponse.mockReturnValueOnce(tapOn(raise.mock.calls[0][0]));

  await renderApp();
  const card = await screen.findByTestId('received-nudges');
  expect(within(card).getByText('Draw the map')).toBeTruthy();
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

test('a tap while the app runs switches rooms', async () => {
  const { ana, ben } = await onPhoneOf('ben');
  await openApp();
  await setAppState('background');
  await act(async () => {
    const other = await createRoom([ana, ben], { name: 'Choir' });
    await ana.post(`/rooms/${other.id}/nudges`, { toId: ben.id });
  });
  await waitFor(() => expect(raise).toHaveBeenCalled());

  const [[listener]] = Notifications.addNotificationResponseReceivedListener.mock.calls;
  await setAppState('active');
  await act(async () => listener(tapOn(raise.mock.calls[0][0])));
  await screen.findByRole('button', { name: /^Choir/ });
  await screen.findByTestId('received-nudges');
});

test('permission is asked on a tap, after the channel; a refusal leads to Settings', async () => {
  await onPhoneOf('ben');
  getPermissions.mockResolvedValue(NOT_ASKED);
  let channelsAtPrompt;
  Notifications.requestPermissionsAsync.mockImplementationOnce(async () => {
    channelsAtPrompt = Notifications.setNotificationChannelAsync.mock.calls.length;
    // Android would ask a second time.
    getPermissions.mockResolvedValue({ ...DENIED, canAskAgain: isAndroid });
  });
  await openApp();
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  await press('Turn on notifications');
  await waitFor(() => expect(channelsAtPrompt).toBe(isAndroid ? 1 : 0));

  await press('My', 'tab');
  await press('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  await setAppState('background');
  getPermissions.mockResolvedValue(GRANTED);
  await setAppState('active');
  await press('Show a test notification');
  expect(screen.queryByText('Notifications are off')).toBeNull();
  await waitFor(() => expect(raise).toHaveBeenCalledTimes(1));
});

test('signing out stops the task and clears the tray', async () => {
  const { ana, ben, path } = await onPhoneOf('ben');
  await ana.post(`${path}/todos`, { title: 'Slides', assigneeId: ben.id });
  await runTask();
  await openApp();
  await press('My', 'tab');
  await press('Sign out');

  await waitFor(() => expect(Notifications.dismissNotificationAsync).toHaveBeenCalledTimes(1));
  expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalledWith('collect-notifications');
});

test('a nudge can be passed on through the share sheet, with a link to the room', async () => {
  const { room } = await onPhoneOf('ana');
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  await openApp();
  await fireEventAsync(await screen.findByRole('button', { name: /^Ben,/ }), 'longPress');
  await press('Offer help');
  await press('Send nudge');
  await press('Also send in your chat');
  expect(Share.share).toHaveBeenCalledWith({
    message: `Need a hand? I’m happy to help.\n${API_URL}/app/rooms/${room.id}`,
  });
});
