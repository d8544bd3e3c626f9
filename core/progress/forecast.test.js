import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '../dates.js';
import { forecastSentence, rangeSentence } from './forecastWords.js';
import { targetPace } from './paceWords.js';
import { summaryOf, summaryText } from '../report/summary.js';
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

test('one a day for 14 days, with 13 days left, gives 13 more', () => {
  const room = roomThatDid(Array(14).fill(1), 21);
  assert.equal(sentenceOn(room, 14), 'At this pace, about 27 of 35 by 11 April');
  assert.equal(rangeSentence(room.progress()), 'It could be anywhere from 17 to 35');
  assert.equal(sentenceOn(room, 13), 'At this pace, about 27 of 35 by 11 April');
});

test('a pace that is more than enough promises no finishing day, and keeps its doubt', () => {
  const room = roomThatDid(Array(14).fill(2), 6);
  assert.equal(sentenceOn(room, 14), 'At this pace, most or all of the 34 by 11 April');
  assert.ok(room.progress().forecast.low < 34);
});

test('days before there was any to-do do not count', () => {
  const room = testRoom({ startDate: START, endDate: addDays(START, 29), createdAt: noon(20) });
  const ids = room.add(40);
  room.tick('Ann', ...ids.splice(0, 3));
  assert.deepEqual([room.progress().team.status, room.progress().forecast], ['onTrack', null]);
  for (const day of [21, 22]) room.at(noon(day)).tick('Ann', ...ids.splice(0, 3));
  assert.equal(sentenceOn(room, 23), 'At this pace, about 30 of 40 by 14 April');
});

test('work that is not yet due gets done as dated work has so far', () => {
  const likelyHavingMet = (met) => {
    const room = testRoom({ startDate: START, endDate: '2027-04-26' });
    const early = room.add(6, { assigneeId: 'Ann', dueDate: addDays(START, 10) });
    room.add(20, { assigneeId: 'Ann', dueDate: '2027-04-20' });
    room.at(noon(9)).tick('Ann', ...early.slice(0, met));
    return room.at(noon(28)).progress().forecast.likely;
  };
  assert.deepEqual([6, 3].map(likelyHavingMet), [26, 13]);
});

test('until 3 days and 3 done it gives the pace needed instead', () => {
  assert.equal(sentenceOn(roomThatDid([5], 30), 2), 'To finish by the end, do 1.2 to-dos a day');
  assert.equal(sentenceOn(roomThatDid([1, 1], 8), 10), 'To finish by the end, do 4 to-dos a week');
  assert.match(sentenceOn(roomThatDid([1, 1, 1], 8), 3), /^At this pace/);
});

const likelyAfter = (counts) =>
  roomThatDid(counts, 100).at(noon(counts.length)).progress().forecast.likely;

test('recent days weigh more than old ones', () => {
  const speedingUp = [0, 0, 0, 0, 0, 4, 4, 4, 4, 4];
  assert.ok(likelyAfter(speedingUp) > likelyAfter([...speedingUp].reverse()));
});

test('two bursts promise less than the same work done steadily', () => {
  assert.ok(likelyAfter([0, 0, 6, 0, 0, 0, 0, 0, 0, 6, 0, 0]) < likelyAfter(Array(12).fill(1)));
});

test('has words for an empty, future, last-day, finished and ended room', () => {
  assert.equal(sentenceOn(roomThatDid([], 0), 1), 'Add to-dos to see how the team stands');
  assert.equal(sentenceOn(roomThatDid([], 27), -5), 'You start on 16 March. Aim for 1 to-do a day');
  assert.equal(sentenceOn(roomThatDid([], 3, START), 0), 'To finish by the end, do 3 to-dos today');
  assert.equal(sentenceOn(roomThatDid([1, 1], 0), 40), 'Everything is done');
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

test('a room that ended with work open says so, and its summary forecasts nothing', () => {
  const room = roomThatDid(Array(27).fill(1), 4);
  assert.equal(sentenceOn(room, 27), 'The end date has passed with 4 to-dos open');
  assert.equal(room.progress().forecast, null);
  assert.equal(
    summaryText(summaryOf(room.state, room.progress())).split('\n')[2],
    '27 of 31 done (87%). The end date has passed with 4 to-dos open.',
  );
});
