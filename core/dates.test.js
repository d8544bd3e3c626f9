import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dDayLabel, dueLabel, timeAgo } from './dateLabels.js';
import { clockLabel, dateOf, isDate, longDate, shortDate, weekOf } from './dates.js';
import { inTimeZone } from './progress/testRoom.js';
import { region, setRegion } from './region.js';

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

test('dates and times follow the region, and the week still starts on Monday', (t) => {
  const before = { ...region };
  t.after(() => setRegion(before));
  const written = () => [
    longDate('2027-04-09', '2027-01-01'),
    shortDate('2028-04-09', '2027-01-01'),
    ...['00:05', '12:00', '23:59'].map((time) => clockLabel(time).replace('\u00a0', ' ')),
  ];
  assert.deepEqual(written(), ['9 April', '9 Apr 2028', '00:05', '12:00', '23:59']);
  setRegion({ monthFirst: true, hour12: true });
  assert.deepEqual(written(), ['April 9', 'Apr 9, 2028', '12:05 AM', '12:00 PM', '11:59 PM']);
  assert.equal(weekOf('2027-04-11')[0], '2027-04-05');
});
