// Calendars are read back with ical.js, which shares no code with the library that writes them.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import ICAL from 'ical.js';
import { addDays } from '../../../core/dates.js';
import { createRoom, PASSWORD } from '../../testing/people.js';
import { serverForTests } from '../../testing/serverForTests.js';
import { tablesHolding } from '../../testing/tablesHolding.js';
import { MOST_ENTRIES, mostUseful } from './entries.js';

// The server's own zone must decide nothing.
process.env.TZ = 'Pacific/Honolulu';
const server = await serverForTests();
server.clock.set('2027-03-01T09:00Z');
const PERIOD = { startDate: '2027-03-01', endDate: '2027-04-30' };

async function startTeam() {
  const [ana, ben] = await Promise.all(['Ana', 'Ben'].map(server.signUp));
  const room = await createRoom([ana, ben], PERIOD);
  const add = (kind, body) => ana.post(`/rooms/${room.id}/${kind}`, body);
  const { url } = await ana.post('/me/calendar');
  return { ana, ben, room, add, url };
}

const statusOf = async (url) => (await fetch(url)).status;
const textOf = async (url) => (await fetch(url)).text();

async function read(url) {
  const calendar = new ICAL.Component(ICAL.parse(await textOf(url)));
  return calendar.getAllSubcomponents('vevent').map((part) => new ICAL.Event(part));
}

const spans = async (url) =>
  (await read(url)).map(({ summary, startDate, endDate }) => `${summary} ${startDate} ${endDate}`);
const titles = async (url) => (await read(url)).map(({ summary }) => summary);

test('it holds my rooms’ events and deadlines and my open, dated to-dos', async () => {
  const { ana, ben, add, url } = await startTeam();
  const draft = await add('categories', { name: 'Draft', dueDate: '2027-03-20' });
  await add('events', { title: 'Fair', date: '2027-03-31', allDay: true, note: 'A private note' });
  const mine = { assigneeId: ana.id, dueDate: '2027-03-25' };
  await add('todos', { title: 'Read', memo: 'A private memo', ...mine });
  await add('todos', { title: 'Write', categoryId: draft.id, ...mine });
  await add('todos', { title: 'Vote', ...mine, assigneeId: 'everyone' });
  await add('todos', { title: 'Undated', assigneeId: ana.id });
  await add('todos', { title: 'His', ...mine, assigneeId: ben.id });
  const finished = await add('todos', { title: 'Finished', ...mine });
  await ana.patch(`/todos/${finished.id}`, { status: 'done' });
  await createRoom([ben], { name: 'His room', ...PERIOD });

  assert.deepEqual(await spans(url), [
    'Fair 2027-03-31 2027-04-01',
    'Deadline: Draft 2027-03-20 2027-03-21',
    'Due: Read 2027-03-25 2027-03-26',
    'Due: Write 2027-03-20 2027-03-21',
    'Due: Vote 2027-03-25 2027-03-26',
    'D-Day: Biology project 2027-04-30 2027-05-01',
  ]);
  const response = await fetch(url);
  assert.equal(response.headers.get('content-type'), 'text/calendar; charset=utf-8');
  assert.doesNotMatch(await response.text(), /private|Ana|Ben|VALARM/);
});

test('an event keeps its maker’s time through a change of clocks, or floats without a zone', async () => {
  const { add, url } = await startTeam();
  const call = { title: 'Call', startTime: '19:00', endTime: '20:30' };
  await add('events', { ...call, date: '2027-03-27', timeZone: 'Europe/Berlin' });
  await add('events', { ...call, date: '2027-03-28', timeZone: 'Europe/Berlin' });
  await add('events', { ...call, date: '2027-03-29' });
  assert.deepEqual((await spans(url)).slice(0, 3), [
    'Call 2027-03-27T18:00:00Z 2027-03-27T19:30:00Z',
    'Call 2027-03-28T17:00:00Z 2027-03-28T18:30:00Z',
    'Call 2027-03-29T19:00:00 2027-03-29T20:30:00',
  ]);
});

test('an entry keeps its id through edits and a new address', async () => {
  const { ana, add, url } = await startTeam();
  const todo = await add('todos', { title: 'Read', assigneeId: ana.id, dueDate: '2027-03-25' });
  const event = await add('events', { id: todo.id, title: 'Go', date: '2027-03-09', allDay: true });
  const ids = async (address) => (await read(address)).map(({ uid }) => uid);
  const before = await ids(url);
  await ana.patch(`/todos/${todo.id}`, { title: 'Read again', dueDate: '2027-03-26' });
  await ana.patch(`/events/${event.id}`, { date: '2027-03-10' });

  assert.equal(new Set(before).size, 3);
  assert.deepEqual(await ids((await ana.post('/me/calendar')).url), before);
});

test('typed text stays text, on lines of at most 75 bytes', async () => {
  const { ana, room, add, url } = await startTeam();
  const typed = ['a,b;c\\n:"d" <b>', '발표 자료 👨‍👩‍👧‍👦 '.repeat(12).trim(), 'x\r\nEND:VEVENT'];
  const stored = [];
  for (const title of typed) {
    stored.push((await add('events', { title, date: '2027-03-09', allDay: true })).title);
  }
  await ana.patch(`/rooms/${room.id}`, { name: 'Team; A, B\\' });

  assert.deepEqual((await titles(url)).slice(0, -1), stored);
  assert.equal((await read(url))[0].description, 'Team; A, B\\');
  for (const line of (await textOf(url)).split('\r\n')) assert.ok(Buffer.byteLength(line) <= 75);
});

test('it is off until asked for, and a new address or turning off ends the old one', async () => {
  const ana = await server.signUp('Ana');
  assert.deepEqual(await ana.get('/me/calendar'), { createdAt: null });
  const first = await ana.post('/me/calendar');
  assert.deepEqual(await read(first.url), []);
  const second = await ana.post('/me/calendar');
  assert.deepEqual([await statusOf(first.url), await statusOf(second.url)], [404, 200]);
  assert.deepEqual(await ana.get('/me/calendar'), { createdAt: server.app.now() });

  assert.equal((await ana.request('DELETE', '/me/calendar')).status, 204);
  assert.equal(await statusOf(second.url), 404);
  assert.deepEqual(await ana.get('/me/calendar'), { createdAt: null });
});

test('a repeat gets the same address, though no table holds its secret', async () => {
  const { ana, ben } = await startTeam();
  const ask = (person) => person.request('POST', '/me/calendar', {}, { 'idempotency-key': 'k' });
  const { url } = (await ask(ana)).body;
  assert.deepEqual((await ask(ana)).body, { url });
  assert.notEqual((await ask(ben)).body.url, url);
  assert.deepEqual(await tablesHolding(server, url.split('/').at(-2)), []);

  await ana.delete('/me/calendar');
  assert.deepEqual([(await ask(ana)).status, await statusOf(url)], [409, 404]);
});

test('a failure is logged without the secret', async (t) => {
  const { url } = await startTeam();
  t.mock.method(server.app.rooms, 'find', () => Promise.reject(new Error('The disk failed')));
  const log = t.mock.method(server.app.log, 'error', () => {});
  assert.equal(await statusOf(url), 500);
  const logged = JSON.stringify(log.mock.calls.map((call) => call.arguments));
  assert.ok(logged.includes('The disk failed') && !logged.includes(url.split('/').at(-2)));
});

test('a room that I leave goes from it, and deleting my account ends it', async () => {
  const { ana, room, url } = await startTeam();
  await createRoom([ana], { name: 'Choir', ...PERIOD });
  await ana.post(`/rooms/${room.id}/leave`);
  assert.deepEqual(await titles(url), ['D-Day: Choir']);

  await ana.delete('/me');
  assert.equal(await statusOf(url), 404);
  assert.ok(!(await tablesHolding(server, ana.id)).includes('calendarAddresses'));
});

test('it outlasts a sign-out, but not a change of password', async () => {
  const { ana, ben, url } = await startTeam();
  const his = await ben.post('/me/calendar');
  await ben.post('/auth/sign-out', {});
  await ana.post('/me/password', { password: PASSWORD, newPassword: 'another long password' });
  assert.deepEqual([await statusOf(his.url), await statusOf(url)], [200, 404]);
});

test('past its limit it drops the oldest entries first, and then the furthest', () => {
  const today = '2027-03-01';
  const keptOf = (first, count) => {
    const entries = Array.from({ length: count }, (_, at) => ({
      date: addDays(today, first + at),
    }));
    const dates = mostUseful(entries, today).map(({ date }) => date);
    return [dates.length, dates.sort()[0], dates.at(-1)];
  };
  assert.deepEqual(keptOf(-500, 2400), [MOST_ENTRIES, addDays(today, -100), addDays(today, 1899)]);
  assert.deepEqual(keptOf(-500, 3000), [MOST_ENTRIES, today, addDays(today, 1999)]);
});
