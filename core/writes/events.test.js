import assert from 'node:assert/strict';
import { test } from 'node:test';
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
