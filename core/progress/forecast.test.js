import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '../dates.js';
import { forecastSentence, rangeSentence } from './forecastWords.js';
import { paceLabels, targetPace } from './paceWords.js';
import { summaryOf, summaryText } from './summary.js';
import { testRoom } from './testRoom.js';

const START = '2027-03-16';
const noon = (day) => `${addDays(START, day)}T12:00`;

/** A room that finished `counts[n]` to-dos on day n and has `open` left. */
function roomThatDid(counts, open, endDate = '2027-04-11') {
  const room = testRoom({ startDate: START, endDate });
  room.add(open);
  counts.forEach((count, day) => room.at(noon(day)).tick('Ann', ...room.add(count)));
  return room;
}
const sentenceOn = (room, day) => forecastSentence(room.at(noon(day)).progress());

test('one a day for 14 days with 10 open gives 10 more days', () => {
  const room = roomThatDid(Array(14).fill(1), 10);
  assert.equal(sentenceOn(room, 14), 'At this pace you finish on 9 April, 2 days early');
  assert.equal(rangeSentence(room.progress()), 'Likely between 4 Apr and 15 Apr');
  assert.equal(room.at(noon(13)).progress().forecast.finish.day, 13 + 10);
});

test('says when the pace is right on time, and when it is late', () => {
  const daily = Array(14).fill(1);
  assert.match(sentenceOn(roomThatDid(daily, 12), 14), /on 11 April, right on time$/);
  assert.match(sentenceOn(roomThatDid(daily, 13), 14), /on 12 April, 1 day late$/);
});

test('until 3 days and 3 done it gives the pace needed instead', () => {
  assert.equal(sentenceOn(roomThatDid([5], 30), 2), 'To finish on time, do 1.2 to-dos a day');
  assert.equal(sentenceOn(roomThatDid([1, 1], 8), 10), 'To finish on time, do 4 to-dos a week');
  assert.match(sentenceOn(roomThatDid([1, 1, 1], 8), 3), /^At this pace/);
});

test('recent days weigh more than old ones', () => {
  const finishOf = (counts) => roomThatDid(counts, 20).at(noon(10)).progress().forecast.finish.day;
  const speedingUp = [0, 0, 0, 0, 0, 2, 2, 2, 2, 2];
  assert.ok(finishOf(speedingUp) < finishOf([...speedingUp].reverse()));
});

test('a team that works in bursts gets a wider range than a steady one', () => {
  const widthOf = (counts) => {
    const { earliest, latest } = roomThatDid(counts, 8).at(noon(12)).progress().forecast;
    return latest.day - earliest.day;
  };
  assert.ok(widthOf([0, 0, 6, 0, 0, 0, 0, 0, 0, 6, 0, 0]) > widthOf(Array(12).fill(1)));
});

test('a team that has stopped is told so instead of being given a date', () => {
  const room = roomThatDid([10, 10, 10], 12, '2027-04-21');
  assert.equal(sentenceOn(room, 25), 'Work has slowed. To finish on time, do 1 to-do a day');
});

test('has words for an empty, future, last-day, finished and ended room', () => {
  assert.equal(
    sentenceOn(roomThatDid([], 0), 1),
    'Add to-dos to see whether you will finish in time',
  );
  assert.equal(sentenceOn(roomThatDid([], 27), -5), 'You start on 16 March. Aim for 1 to-do a day');
  assert.equal(sentenceOn(roomThatDid([], 3, START), 0), 'To finish on time, do 3 to-dos today');
  assert.equal(sentenceOn(roomThatDid([1, 1], 0), 40), 'You finished on 17 March, 25 days early');
  assert.equal(sentenceOn(roomThatDid([1], 2), 40), 'The end date has passed with 2 to-dos open');
});

test('a pace that must be enough is rounded up, in the unit that reads best', () => {
  const labels = [12.2, 1.11, 1.1, 0.9, 3 / 7, 0.5, 1 / 12.5].map((pace) =>
    targetPace(pace).join(' '),
  );
  assert.deepEqual(labels, [
    '13 a day',
    '1.2 a day',
    '1.1 a day',
    '1 a day',
    '3 a week',
    '4 a week',
    '1 every 12 days',
  ]);
});

test('the pace and the pace needed share the unit of the slower one', () => {
  const pair = (pace, paceNeeded) => Object.values(paceLabels({ pace, paceNeeded }));
  assert.deepEqual(pair(2 / 7, 0.8), ['2 a week', '5.6 a week']);
  assert.deepEqual(pair(1.5, 0.3), ['11 a week', '2.1 a week']);
  assert.deepEqual(pair(1, 12.2), ['1 a day', '13 a day']);
  assert.deepEqual(pair(0.001, 2), ['0.1 a week', '14 a week']);
  assert.deepEqual(pair(0.5, null), ['3.5 a week', null]);
});

test('a room that ended with work open says so, and its summary forecasts nothing', () => {
  const room = roomThatDid(Array(27).fill(1), 4);
  assert.equal(sentenceOn(room, 27), 'The end date has passed with 4 to-dos open');
  assert.equal(rangeSentence(room.progress()), 'At this pace the rest takes until 16 Apr');
  assert.equal(
    summaryText(summaryOf(room.state, room.progress())).split('\n')[2],
    '27 of 31 done (87%). The end date has passed with 4 to-dos open.',
  );
});
