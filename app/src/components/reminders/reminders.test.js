import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { addDays, dateOf } from '../../../../core/dates.js';
import { createRoom } from '../../../../server/testing/people.js';
import { scheduled } from '../../../test/native/expo-notifications.js';
import { DENIED, GRANTED } from '../../../test/permissions.js';
import { newPerson, press, renderApp } from '../../../test/renderApp.js';

const NOT_ASKED = { ...DENIED, status: 'undetermined', canAskAgain: true };
const inDays = (days) => addDays(dateOf(Date.now()), days);
const morning = () => scheduled.get(`reminder/${inDays(2)}/morning`);
const evening = () => scheduled.get(`reminder/${inDays(2)}/evening`);

const addTodo = (person, room, title, days = 2) =>
  person.post(`/rooms/${room.id}/todos`, { title, dueDate: inDays(days), assigneeId: person.id });

async function tap(request) {
  const [listener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  listener({ notification: { request } });
}

beforeEach(() => Notifications.getPermissionsAsync.mockResolvedValue(GRANTED));

test('permission is offered again, with its reason, at the first thing to be reminded of', async () => {
  const [ana, ben] = await Promise.all(['Ana', 'Ben'].map(newPerson));
  const room = await createRoom([ana, ben]);
  Notifications.getPermissionsAsync.mockResolvedValue(NOT_ASKED);
  Notifications.requestPermissionsAsync.mockImplementationOnce(async () => {
    Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
  });
  await renderApp(ana);
  await screen.findByText('Hear from your team');
  await press('Not now');

  await addTodo(ana, room, 'Read');
  await screen.findByText('Be reminded in time');
  expect(scheduled.size).toBe(0);
  await press('Turn on notifications');
  await waitFor(() => expect(morning()?.content.body).toBe('Planned for today: Read'));
  const channels = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
  expect(channels.includes(morning().trigger.channelId)).toBe(Platform.OS === 'android');
});

test('the offer comes before a suggestion to nudge, which follows its answer', async () => {
  const [ana, ben] = await Promise.all(['Ana', 'Ben'].map(newPerson));
  await addTodo(ben, await createRoom([ana, ben]), 'Read', -1);
  Notifications.getPermissionsAsync.mockResolvedValue(NOT_ASKED);
  await renderApp(ana);
  await screen.findByText('Turn on notifications');
  expect(screen.queryByText('Check in with Ben?')).toBeNull();
  await press('Not now');
  await screen.findByText('Check in with Ben?');
});

test('the switches in My change the schedule, and Events decides for events', async () => {
  const ana = await newPerson('Ana');
  const room = await createRoom([ana]);
  await addTodo(ana, room, 'Read');
  const call = { title: 'Call', date: inDays(2), startTime: '19:00', endTime: '20:00' };
  const { id } = await ana.post(`/rooms/${room.id}/events`, call);
  const eventHour = () => new Date(scheduled.get(`reminder/event/${id}`)?.trigger.date).getHours();
  await renderApp(ana);
  await press('My', 'tab');
  await press(/^Reminders/);
  await waitFor(() => expect(evening()).toBeDefined());

  await press('Evening', 'switch');
  await waitFor(() => expect(evening()).toBeUndefined());
  await press('Event reminder: 30 minutes before');
  await fireEventAsync.press(await screen.findByText('2 hours before'));
  await waitFor(() => expect(eventHour()).toBe(17));

  await press('Back');
  await press(/^Events/, 'switch');
  await waitFor(() => expect(eventHour()).toBeNaN());
  await waitFor(() => expect(morning()?.content.body).toBe('Planned for today: Read'));
});

test('a tap opens Today: of all rooms, or of the one that it is about', async () => {
  const ana = await newPerson('Ana');
  const [biology, choir] = [await createRoom([ana]), await createRoom([ana], { name: 'Choir' })];
  await addTodo(ana, biology, 'Read');
  await addTodo(ana, choir, 'Sing', 0);
  await renderApp(ana, `goalrooms://app/rooms/${biology.id}`);
  await press('My', 'tab');
  await waitFor(() => expect(evening()).toBeDefined());

  await tap(morning());
  await screen.findByRole('button', { name: 'Join by code' });
  await screen.findByRole('checkbox', { name: /Sing/ });

  await tap(scheduled.get(`reminder/${inDays(1)}/morning`));
  await screen.findByRole('button', { name: /^Choir, switch room/ });
  await screen.findByRole('checkbox', { name: /Sing/ });
});
