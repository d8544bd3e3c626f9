// The app schedules, is closed, and a clock walks on. The system is a stand-in that keeps only 64.
import { setMaxListeners } from 'node:events';
import { waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { AppState } from 'react-native';
import { addDays } from '../../../../core/dates.js';
import { clockIn, instantIn } from '../../../../core/timeZones.js';
import { createRoom } from '../../../../server/testing/people.js';
import { scheduled } from '../../../test/native/expo-notifications.js';
import { tasks } from '../../../test/native/expo-task-manager.js';
import { setOnline } from '../../../test/network.js';
import { DENIED, GRANTED } from '../../../test/permissions.js';
import { keepSignedIn, newPerson, setAppState } from '../../../test/renderApp.js';
import { setTimeZone } from '../../../test/timeZone.js';
import { reminders } from '../../notifications/deviceReminders.js';
import { startAppStore } from '../../store/appStore.js';
import '../../store/backgroundTask';
import { queueWrite } from '../../store/outbox/outboxActions.js';
import { joinWithCode } from '../../store/roomActions.js';
import { selectRoomsLoaded } from '../../store/roomSelectors.js';
import { signOut } from '../../store/sessionActions.js';
import { selectUserId } from '../../store/sessionSlice.js';

// Far ahead of the server's clock, so that today's date plays no part. On day 6 Berlin's clocks
// go forward.
const MONDAY = '2077-03-22';
const day = (count) => addDays(MONDAY, count);
const FORTNIGHT = Array.from({ length: 14 }, (_, count) => count);

const { scheduleNotificationAsync: schedule, cancelScheduledNotificationAsync: cancel } =
  Notifications;
const runTask = () => tasks.get('collect-notifications')({ data: null, error: null });

// Each room's request listens to the session's abort signal.
setMaxListeners(100);

let clock;
let stopApp;

function setClock(instant) {
  const offset = instant - performance.now();
  clock.mockImplementation(() => Math.floor(performance.now() + offset));
}

beforeEach(() => {
  setTimeZone('Europe/Berlin');
  clock = jest.spyOn(Date, 'now');
  setClock(instantIn(null, MONDAY, '08:00'));
  Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
});

afterEach(() => {
  stopApp?.();
  clock.mockRestore();
});

/** What the system shows until a day begins: [{ date, time, title, body, isEvent }]. */
function walkTo(count) {
  const end = instantIn(null, day(count), '00:00');
  const due = [...scheduled.values()].filter(({ trigger }) => trigger.date < end);
  due.forEach(({ identifier }) => scheduled.delete(identifier));
  setClock(end);
  return due
    .sort((a, b) => a.trigger.date - b.trigger.date)
    .map(({ identifier, content: { title, body }, trigger }) => ({
      ...clockIn(null, trigger.date),
      title,
      body,
      isEvent: identifier.includes('/event/'),
    }));
}

const daysAnnouncing = (shown, title) =>
  shown
    .filter(({ body }) => new RegExp(`^Planned for today: .*\\b${title}\\b`).test(body))
    .map(({ date, time }) => `${date} ${time}`);
const twiceOn = (count) => [`${day(count)} 09:00`, `${day(count)} 20:00`];
const settled = () => reminders.schedule(() => null);

/** Opens the app, runs work(store), and leaves and ends the app as a phone does. */
async function inApp(work) {
  // Or an app that has ended would hear of the state too.
  AppState.addEventListener.mockClear();
  const { store, stop } = startAppStore();
  stopApp = stop;
  await waitFor(() => expect(selectRoomsLoaded(store.getState())).toBe(true));
  await work?.(store);
  await setAppState('background');
  await settled();
  stop();
}

async function startTeam(roomCount = 1) {
  const [ana, ben] = await Promise.all(['Ana', 'Ben'].map(newPerson));
  const rooms = [];
  for (let count = 0; count < roomCount; count += 1) {
    const fields = { name: `Room ${count}`, startDate: MONDAY, endDate: day(90) };
    rooms.push(await createRoom([ben, ana], fields));
  }
  await keepSignedIn(ana);
  const add = (title, due, { id } = rooms[0]) =>
    ben.post(`/rooms/${id}/todos`, { title, dueDate: day(due), assigneeId: ana.id });
  return { ana, ben, rooms, add };
}

const tick = (store, { roomId, id }) =>
  store.dispatch(queueWrite('todo.update', { roomId, id, body: { status: 'done' } }));

test('in 20 rooms and through a change of clocks, each to-do is announced on its day', async () => {
  const { ben, rooms, add } = await startTeam(20);
  const dueDays = new Map();
  for (const [place, room] of rooms.entries()) {
    for (const due of [place % 14, (place + 5) % 14]) {
      dueDays.set((await add(`Part${place}x${due}`, due, room)).title, due);
    }
    const call = { title: 'Call', startTime: '19:00', endTime: '20:00', timeZone: 'Europe/Berlin' };
    const weekly = { date: day(place % 7), repeatUntil: day(35) };
    await ben.post(`/rooms/${room.id}/events`, { ...call, ...weekly });
  }
  const finished = await add('Finished', 2, rooms[3]);
  const left = await createRoom([ben], { name: 'Left', startDate: MONDAY, endDate: day(9) });
  await inApp(async (store) => {
    await store.dispatch(joinWithCode(left.inviteCode));
    const body = { title: 'Left', dueDate: day(3), assigneeId: selectUserId(store.getState()) };
    store.dispatch(queueWrite('todo.create', { roomId: left.id, body }));
    await waitFor(() =>
      expect(JSON.stringify([...scheduled])).toMatch(/Finished.*Left|Left.*Finished/),
    );
    // Both are still in the outbox when the app is closed.
    setOnline(false);
    tick(store, finished);
    store.dispatch(queueWrite('room.leave', { roomId: left.id }));
  });

  expect(scheduled.size).toBe(60);
  const shown = walkTo(14);
  for (const [title, due] of dueDays) expect(daysAnnouncing(shown, title)).toEqual(twiceOn(due));
  expect(JSON.stringify(shown)).not.toMatch(/Finished|Left/);
  for (const count of FORTNIGHT) {
    expect(shown.filter(({ date, isEvent }) => date === day(count) && !isEvent)).toHaveLength(2);
  }
  const events = shown.filter(({ isEvent }) => isEvent);
  expect(new Set(events.map(({ time }) => time))).toEqual(new Set(['18:30']));
  expect(events.filter(({ date }) => date <= day(6))).toHaveLength(20);
});

test('after a journey, a background run moves them to the new zone, even offline', async () => {
  const { add } = await startTeam();
  await Promise.all(FORTNIGHT.map((count) => add(`Part${count}`, count)));
  await inApp();
  const shown = walkTo(4);
  setTimeZone('America/Los_Angeles');
  setClock(instantIn(null, day(4), '00:00'));
  setOnline(false);
  await runTask();

  shown.push(...walkTo(14));
  for (const count of FORTNIGHT) {
    expect(daysAnnouncing(shown, `Part${count}`)).toEqual(twiceOn(count));
  }
});

test('daily background runs follow what teammates do, and call me back only twice', async () => {
  const { ben, add } = await startTeam();
  const [finished, taken, moved] = [
    await add('Finished', 9),
    await add('Taken', 9),
    await add('Moved', 9),
  ];
  await add('Kept', 1);
  await inApp();
  await ben.patch(`/todos/${finished.id}`, { status: 'done' });
  await ben.patch(`/todos/${taken.id}`, { assigneeId: ben.id });
  await ben.patch(`/todos/${moved.id}`, { dueDate: day(11) });
  await add('New', 12);

  const shown = [];
  for (const count of FORTNIGHT) {
    await runTask();
    setOnline(false);
    shown.push(...walkTo(count + 1));
  }
  expect(JSON.stringify(shown)).not.toMatch(/Finished|Taken/);
  expect(['Kept', 'Moved', 'New'].map((title) => daysAnnouncing(shown, title))).toEqual(
    [1, 11, 12].map(twiceOn),
  );
  const calls = shown.filter(({ title }) => title.startsWith('Pick up'));
  expect(calls.map(({ date }) => date)).toEqual([day(3), day(7)]);
  expect(shown.filter(({ date }) => date > day(7))).toHaveLength(4);
});

test('a tick touches only the reminders that named its to-do', async () => {
  const { add } = await startTeam();
  const todos = await Promise.all([1, 10, 12].map((count) => add(`Part${count}`, count)));
  await inApp();
  const naming = [...scheduled.values()].filter(({ content }) => content.body.includes('Part12'));
  jest.clearAllMocks();
  await inApp();
  await runTask();
  expect([
    ...cancel.mock.calls,
    ...schedule.mock.calls.filter(([{ trigger }]) => trigger?.date),
  ]).toEqual([]);

  await inApp((store) => tick(store, todos[2]));
  expect(cancel.mock.calls.flat().sort()).toEqual(
    naming.map(({ identifier }) => identifier).sort(),
  );
  expect(schedule.mock.calls.filter(([{ trigger }]) => trigger?.date)).toHaveLength(2);
  expect(JSON.stringify(walkTo(14))).not.toContain('Part12');
});

test('one that Android holds past its time is neither cancelled nor shown twice', async () => {
  const { add } = await startTeam();
  await add('Read', 0);
  await inApp();
  setClock(instantIn(null, MONDAY, '09:10'));
  await runTask();
  expect(scheduled.delete(`reminder/${MONDAY}/morning`)).toBe(true);
  await runTask();
  expect(daysAnnouncing(walkTo(1), 'Read')).toEqual([`${MONDAY} 20:00`]);
});

test('with permission refused nothing is scheduled or asked, until it is given', async () => {
  const { add } = await startTeam();
  await Promise.all([add('Early', 2), add('Late', 9)]);
  Notifications.getPermissionsAsync.mockResolvedValue(DENIED);
  await inApp();
  await runTask();
  expect(walkTo(7)).toEqual([]);
  expect(schedule).not.toHaveBeenCalled();
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();

  Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
  await runTask();
  expect(daysAnnouncing(walkTo(14), 'Late')).toEqual(twiceOn(9));
});

test('signing out clears them, and a background run under way brings none back', async () => {
  const { add } = await startTeam();
  await add('Read', 2);
  await inApp();
  expect(scheduled.size).toBeGreaterThan(0);
  const running = runTask();
  await inApp((store) => store.dispatch(signOut()));
  await running;
  await runTask();
  expect(walkTo(14)).toEqual([]);
});

test('a session that was ended elsewhere loses them at the next background run', async () => {
  const { ana, add } = await startTeam();
  await add('Read', 2);
  await inApp();
  await ana.post('/auth/sign-out', {});
  await runTask();
  expect(walkTo(14)).toEqual([]);
});
