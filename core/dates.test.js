import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dDayLabel, dueLabel, timeAgo } from './dateLabels.js';
import { dateOf, isDate, longDate, weekOf } from './dates.js';
import { inTimeZone } from './progress/testRoom.js';

test('today is the date on the device, and a due date reads the same everywhere', () => {
  inTimeZone('Asia/Bangkok', () => {
    const today = dateOf('2027-04-10T18:00Z');
    assert.equal(dDayLabel('2027-04-11', today), 'D-Day');
    assert.equal(dueLabel('2027-04-11', today), 'Due today');
  });
  inTimeZone('America/New_York', () => {
    assert.equal(dDayLabel('2027-04-11', dateOf('2027-04-10T18:00Z')), 'D-1');
    assert.equal(longDate('2027-04-11'), '11 April');
  });
});

test('a change to summer time does not shorten the count of days', () => {
  inTimeZone('America/New_York', () => {
    const today = dateOf('2027-03-15T04:30Z');
    assert.equal(dDayLabel('2027-03-14', today), 'Ended +1');
    assert.equal(dDayLabel('2027-03-13', today), 'Ended +2');
  });
});

test('a week runs from Monday to Sunday', () => {
  const week = weekOf('2027-03-07');
  assert.deepEqual([week[0], week[6]], ['2027-03-01', '2027-03-07']);
});

test('only real dates are dates', () => {
  const texts = ['2028-02-29', '2027-02-29', '2027-13-01', '2027-1-5', '2027-01-05T00:00Z'];
  assert.deepEqual(texts.filter(isDate), ['2028-02-29']);
});

test('past moments are told roughly', () => {
  inTimeZone('UTC', () => {
    const instants = ['10T12:01', '10T11:15', '10T09:00', '09T08:00', '06T23:00', '01T12:00'];
    assert.deepEqual(
      instants.map((instant) => timeAgo(`2027-04-${instant}Z`, '2027-04-10T12:00Z')),
      ['just now', '45 min ago', '3 hours ago', 'yesterday', '4 days ago', '1 Apr'],
    );
  });
});
