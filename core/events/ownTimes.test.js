import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inTimeZone } from '../progress/testRoom.js';
import { ownTimes, timeLabel } from './ownTimes.js';

const CALL = { date: '2027-04-09', startTime: '19:00', endTime: '20:00', timeZone: 'Asia/Seoul' };
const labelIn = (zone, fields) => inTimeZone(zone, () => timeLabel({ ...CALL, ...fields }));

test('someone elsewhere sees their own time beside the maker’s', () => {
  assert.equal(labelIn('Asia/Seoul'), '19:00–20:00');
  assert.equal(labelIn('Asia/Tokyo'), '19:00–20:00');
  assert.equal(labelIn('Europe/Berlin'), '19:00–20:00 in Seoul · 12:00–13:00 your time');
  assert.equal(labelIn('Asia/Kathmandu'), '19:00–20:00 in Seoul · 15:45–16:45 your time');
  assert.equal(
    labelIn('Asia/Seoul', { timeZone: 'America/New_York' }),
    'Fri 19:00–20:00 in New York · Sat 08:00–09:00 your time',
  );
});

test('an event without a zone, or of a whole day, reads alike everywhere', () => {
  for (const timeZone of [undefined, null, 'Mars/Olympus']) {
    assert.equal(labelIn('Europe/Berlin', { timeZone }), '19:00–20:00');
  }
  const allDay = { ...CALL, allDay: true, startTime: null, endTime: null };
  assert.equal(labelIn('Pacific/Honolulu', allDay), 'All day');
  assert.equal(
    inTimeZone('Pacific/Honolulu', () => ownTimes(allDay).date),
    CALL.date,
  );
});

test('the maker’s time holds through a change of clocks', () => {
  const startOf = (date, startTime) =>
    new Date(ownTimes({ date, startTime, timeZone: 'Europe/Berlin' }).startsAt).toISOString();
  assert.equal(startOf('2027-03-27', '19:00'), '2027-03-27T18:00:00.000Z');
  assert.equal(startOf('2027-03-28', '00:00'), '2027-03-27T23:00:00.000Z');
  assert.equal(startOf('2027-03-28', '01:30'), '2027-03-28T00:30:00.000Z');
  assert.equal(startOf('2027-03-28', '19:00'), '2027-03-28T17:00:00.000Z');
  assert.equal(startOf('2027-10-31', '03:30'), '2027-10-31T02:30:00.000Z');
});
