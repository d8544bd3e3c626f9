import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inTimeZone } from '../progress/testRoom.js';
import { nextTryAt, outcomeOf, waitingFor } from './cards.js';
import { outcomeWords } from './outcomeWords.js';
import { promiseSentences, pushWords, retrySentence } from './nudgeWords.js';

const SENT_AT = '2027-04-09T12:00:00.000Z';
const LATER = '2027-04-09T13:00:00.000Z';

const nudge = (fields) => ({
  roomId: 'room',
  fromId: 'Ana',
  toId: 'Ben',
  createdAt: SENT_AT,
  ...fields,
});
const todo = (fields) => ({ id: 'slides', assigneeId: 'Ben', status: 'open', ...fields });
const done = (fields) => todo({ status: 'done', doneAt: LATER, doneBy: 'Ben', ...fields });
const room = (...todos) => ({
  room: { id: 'room' },
  people: ['Ana', 'Ben', 'Cy'].map((id) => ({ id, displayName: id })),
  todos,
});

test('a nudge about a to-do waits only while that to-do is open and theirs', () => {
  const count = (state) => waitingFor('Ben', [nudge({ todoId: 'slides' })], state).length;
  const states = [room(todo()), room(done()), room(todo({ assigneeId: 'Cy' })), room()];
  assert.deepEqual(states.map(count), [1, 0, 0, 0]);
});

test('a to-do names everyone to whom it was promised, by the day that each was told', () => {
  const read = (viewerId, ...promises) =>
    promiseSentences(promises.map(nudge), viewerId, room(), '2027-04-09');
  const [toAna, toCy] = ['Ana', 'Cy'].map((fromId) => ({ fromId, by: '2027-04-10' }));
  assert.deepEqual(read('Ben', toAna, toCy), ['You promised Ana and Cy to do it tomorrow']);
  assert.deepEqual(read('Ben', toAna, { ...toCy, by: '2027-04-09' }), [
    'You promised Cy to do it today',
    'You promised Ana to do it tomorrow',
  ]);
  assert.deepEqual(read('Cy', toCy), ['Ben promised you to do it tomorrow']);
});

test("a reply answers that sender's earlier nudges, but not later ones or anyone else's", () => {
  const nudges = [
    nudge({ id: 'earlier' }),
    nudge({ id: 'other sender', fromId: 'Cy' }),
    nudge({ id: 'answered', reply: 'on_it' }),
    nudge({ id: 'other room', roomId: 'elsewhere' }),
    nudge({ id: 'later' }),
  ];
  assert.deepEqual(
    waitingFor('Ben', nudges, room()).map(({ id }) => id),
    ['later', 'other sender'],
  );
});

test('the sender is told only what happened, and who did it', () => {
  function told(fields, ...todos) {
    const [sent, state] = [nudge({ repliedAt: LATER, ...fields }), room(...todos)];
    return Object.values(
      outcomeWords(sent, outcomeOf(sent, state, '2027-04-09'), state, LATER),
    ).join(' / ');
  }
  const before = done({ id: 'old', doneAt: '2027-04-08T12:00:00.000Z' });
  assert.equal(told({}, before), 'You nudged Ben / Sent 1 hour ago');
  assert.equal(
    told({ reply: 'on_it' }, before, done()),
    'Ben is on it / Replied just now · 1 to-do done since',
  );
  const help = { reply: 'need_help', helpTodoId: 'slides' };
  assert.match(told(help, todo({ needsHelp: true })), /^Ben could use a hand/);
  assert.match(told(help, todo({ needsHelp: false })), /^Ben can manage now/);
  assert.match(told({ reply: 'away', until: '2027-04-12' }), /^Ben is back/);
  const promise = (by) => ({ reply: 'on_it', promiseTodoId: 'slides', by });
  assert.match(told(promise('2027-04-20'), todo()), /^Ben will do it by 20 Apr/);
  assert.match(told(promise('2027-04-07'), todo()), /^Ben promised it by 7 Apr/);
  assert.match(told(promise('2027-04-20'), done()), /^Ben kept the promise/);
  assert.match(told(promise('2027-04-07'), done()), /^Ben got it done/);
  assert.match(told(help, todo({ assigneeId: 'Ana' })), /^You took it over/);
  assert.match(told(help, done({ doneBy: 'Cy' })), /^Cy got it done/);
});

test('the time to try again is local, and never too early', () => {
  const nudges = [nudge({ createdAt: '2027-04-09T12:00:30.000Z', roomId: 'elsewhere' })];
  const retryAt = nextTryAt('Ana', 'Ben', nudges, LATER);
  assert.equal(nextTryAt('Ana', 'Ben', nudges, retryAt), null);
  assert.equal(nextTryAt('Cy', 'Ben', nudges, LATER), null);
  const sentence = (zone) => inTimeZone(zone, () => retrySentence(retryAt, '2027-04-09'));
  assert.equal(sentence('America/New_York'), 'You can nudge again at 14:01.');
  assert.equal(sentence('Asia/Bangkok'), 'You can nudge again tomorrow at 01:01.');
});

test('a push or a reply that is newer than the app is shown plainly', () => {
  const words = (push) => pushWords({ fromName: 'Ana', roomName: 'Bio', ...push }, '2027-04-09');
  assert.deepEqual(words({ type: 'poll' }), { title: 'News from your team · Bio', text: '' });
  assert.equal(words({ type: 'poll', message: 'Friday?' }).text, 'Friday?');
  assert.equal(words({ type: 'nudge_reply', reply: 'tomorrow' }).title, 'Ana replied · Bio');
});

test('each push says who, what and in which room', () => {
  const words = (push) => pushWords({ fromName: 'Ana', roomName: 'Bio', ...push }, '2027-04-09');
  assert.deepEqual(words({ type: 'assigned', count: 3, todoTitle: 'Slides' }), {
    title: 'Ana gave you 3 to-dos · Bio',
    text: '“Slides” and 2 more',
  });
  assert.equal(
    words({ type: 'nudge', message: 'Hi', todoTitle: '👍🏽'.repeat(41) }).text,
    `Hi\nAbout “${'👍🏽'.repeat(40)}…”`,
  );
  const event = { type: 'event', eventTitle: 'Rehearsal', date: '2027-04-11', startTime: '19:30' };
  assert.equal(words(event).text, 'Rehearsal, 11 Apr at 19:30');
  assert.deepEqual(words({ type: 'nudge_reply', reply: 'away', until: '2027-04-12' }), {
    title: 'Ana is away until 12 Apr · Bio',
    text: '',
  });
});
