import assert from 'node:assert/strict';
import { test } from 'node:test';
import { testRoom } from '../progress/testRoom.js';
import { parse } from '../schemas/fields.js';
import { eventWrites } from './events.js';

const TIMED = { title: 'Check-in', date: '2027-04-09', startTime: '18:00', endTime: '19:00' };

function write(type, body, events = []) {
  const { schema, apply } = eventWrites[type];
  const context = { state: { events }, id: 'event', roomId: 'room', actor: { id: 'ana' } };
  return apply({ ...context, body: parse(schema, body) }).put.events[0];
}
const create = (fields) => write('event.create', { ...TIMED, ...fields });
const edit = (event, body) => write('event.update', body, [event]);
const timing = ({ allDay, startTime, endTime }) => [allDay, startTime, endTime];

test('the end is later than the start, also when one time is sent alone', () => {
  const message = 'The end must be later than the start.';
  assert.throws(() => create({ endTime: '18:00' }), { message });
  assert.throws(() => edit(create(), { startTime: '19:30' }), { message });
  assert.throws(() => edit(create(), { endTime: '9:00' }), { message });
  assert.deepEqual(timing(edit(create(), { startTime: '9:05' })), [false, '09:05', '19:00']);
});

test('an all-day event has no times, and any other has both', () => {
  const allDay = create({ allDay: true, endTime: '01:00' });
  assert.deepEqual(timing(allDay), [true, null, null]);
  assert.deepEqual(timing(edit(create(), { allDay: true })), [true, null, null]);
  assert.deepEqual(timing(edit(allDay, { title: 'Field trip' })), [true, null, null]);
  assert.deepEqual(timing(edit(allDay, TIMED)), [false, '18:00', '19:00']);
  assert.throws(() => edit(allDay, { allDay: false }), { message: 'Choose a start time.' });
  assert.throws(() => create({ endTime: null }), { message: 'Choose an end time.' });
});

test('a time is a real one, and an edit keeps what it does not name', () => {
  for (const endTime of ['24:00', '19:60', '7 pm', '']) {
    assert.throws(() => create({ endTime }), { status: 400 });
  }
  const event = create({ note: 'Room 4' });
  assert.deepEqual(edit(event, { date: '2027-04-10' }), { ...event, date: '2027-04-10' });
});

function weeklyCall() {
  const room = testRoom({ startDate: '2027-04-05', endDate: '2027-05-30' });
  const body = { ...TIMED, note: 'Zoom', timeZone: 'Asia/Seoul', repeatUntil: '2027-05-02' };
  room.write('Ann', 'event.create', 'first', body);
  const ids = room.state.events.map(({ id }) => id);
  return { room, ids, all: (field) => room.state.events.map((event) => event[field]) };
}

test('a weekly event is one record for each week, up to a year of them', () => {
  const { all, ids } = weeklyCall();
  assert.deepEqual(all('date'), ['2027-04-09', '2027-04-16', '2027-04-23', '2027-04-30']);
  assert.deepEqual([new Set(ids).size, new Set(all('seriesId')).size], [4, 1]);
  assert.equal(create({ repeatUntil: '2027-04-15' }).seriesId, null);
  for (const repeatUntil of ['2027-04-08', '2028-04-14', 'soon']) {
    assert.throws(() => create({ repeatUntil }), { status: 400 });
  }
});

test('an edit reaches this one, or all that follow, and spares a note of their own', () => {
  const { room, ids, all } = weeklyCall();
  room.write('Ben', 'event.update', ids[3], { title: 'Finale', note: 'Bring cake' });
  assert.deepEqual(all('title'), ['Check-in', 'Check-in', 'Check-in', 'Finale']);

  const body = { date: '2027-04-17', endTime: '20:00', note: 'Library', andFollowing: true };
  room.write('Ann', 'event.update', ids[1], body);
  assert.deepEqual(all('date'), ['2027-04-09', '2027-04-17', '2027-04-24', '2027-05-01']);
  assert.deepEqual(all('endTime'), ['19:00', '20:00', '20:00', '20:00']);
  assert.deepEqual(all('note'), ['Zoom', 'Library', 'Library', 'Bring cake']);
  assert.equal(all('title')[3], 'Finale');
});

test('deleting all that follow leaves earlier ones, and other events', () => {
  const { room, ids, all } = weeklyCall();
  room.write('Ann', 'event.create', 'alone', TIMED);
  room.write('Ann', 'event.create', 'after', { ...TIMED, date: '2027-05-10' });
  room.write('Ben', 'event.removeFollowing', ids[2]);
  room.write('Ben', 'event.removeFollowing', 'alone');
  assert.deepEqual(all('id'), [ids[0], ids[1], 'after']);
});
