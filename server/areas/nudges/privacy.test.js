// Reads every route and stream as one member, in two rooms whose stories differ only in a secret.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createParser } from 'eventsource-parser';
import { addDays } from '../../../core/dates.js';
import { startTestServer } from '../../testing/startTestServer.js';
import { inboxOf, startTeam } from './testTeam.js';

const server = await startTestServer();
after(() => server.close());
server.clock.set(Date.now());

const today = server.app.now().slice(0, 10);
const ID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
const LAST_WORD = 'The end';
const readable = server.app.routeTable
  .filter(({ method, config }) => method === 'GET' && !config?.public)
  .map(({ url }) => url)
  .filter((url) => /^\/(rooms|me\/)/.test(url));

/** Resolves once the stream is open, with a function that gives all its events up to the last word. */
async function record({ token }, path) {
  const response = await fetch(server.url + path, {
    headers: { authorization: `Bearer ${token}` },
  });
  const events = [];
  // `room` signals are gathered by a timer, and say only what the room's own stream does.
  const parser = createParser({
    onEvent: ({ event, data }) => event === 'room' || events.push([event, data]),
  });
  const reader = response.body.pipeThrough(new TextDecoderStream()).getReader();
  async function readUntil(isThere) {
    while (!events.some(isThere)) parser.feed((await reader.read()).value);
    return events.slice(0, events.findIndex(isThere));
  }
  await readUntil(([event]) => event === 'ready');
  return () => readUntil(([, data]) => data.includes(LAST_WORD)).finally(() => reader.cancel());
}

/** All that one of the team can see of a story, as text in which ids are numbered. */
async function witness(name, play) {
  const team = await startTeam(server);
  const { room, path, [name]: person } = team;
  const todo = await team.addTodo('Slides');
  const streams = [`${path}/feed`, '/me/feed', '/me/feed?cards=true'];
  const recordings = await Promise.all(streams.map((each) => record(person, each)));
  const seen = { answers: await play({ ...team, todo }) };

  for (const url of readable.filter((each) => !each.endsWith('/feed'))) {
    const address = url.replace(':roomId', room.id).replace(/changes$/, '$&?since=0');
    const { status, body } = await person.request('GET', address);
    assert.equal(status, 200, url);
    seen[url] = Buffer.isBuffer(body) ? body.toString() : body;
  }
  const other = name === 'cy' ? team.ana : team.cy;
  await other.post(`${path}/events`, { title: LAST_WORD, date: today, allDay: true });
  seen.streams = await Promise.all(recordings.map((finish) => finish()));

  const numbers = new Map();
  const numberOf = (id) => numbers.get(id) ?? numbers.set(id, numbers.size).get(id);
  return JSON.stringify(seen, null, 1).replace(ID, numberOf).replaceAll(room.inviteCode, 'CODE');
}

const answer = (ben, nudge, body) =>
  ben.post(`/nudges/${nudge.id}/reply`, { reply: 'on_it', ...body });
const mute = (person, { id }, muted = true) => person.post('/me/mutes', { userId: id, muted });
const finish = ({ ben, todo }) => ben.patch(`/todos/${todo.id}`, { status: 'done' });

test('a third member sees the same whatever was written, promised, cheered or muted', async () => {
  const plain = await witness('cy', async (team) => {
    await answer(team.ben, await team.nudge());
    await finish(team);
  });
  const secret = await witness('cy', async (team) => {
    const { ana, ben, cy, path, todo } = team;
    const nudge = await team.nudge({ message: 'Secret words', todoId: todo.id });
    assert.equal(
      (await cy.request('POST', `/nudges/${nudge.id}/reply`, { reply: 'on_it' })).status,
      404,
    );
    assert.equal((await cy.request('POST', `/nudges/${nudge.id}/dismiss`)).status, 404);
    await answer(ben, nudge);
    await answer(ben, nudge, { by: addDays(today, 2) });
    await finish(team);
    await ana.post(`${path}/cheers`, { todoId: todo.id });
    await ana.post(`/nudges/${nudge.id}/dismiss`);
    await mute(ben, ana);
    await mute(ben, cy);
  });
  assert.match(plain, /nudged a teammate/);
  assert.equal(secret, plain);
});

test('someone who is muted sees the same as someone who is not', async () => {
  const story = (isMuted) => async (team) => {
    const { ana, ben, path, todo } = team;
    if (isMuted) await mute(ben, ana);
    const nudge = await team.nudge({ message: 'Hello', todoId: todo.id });
    await finish(team);
    const cheers = await ana.post(`${path}/cheers`, { todoId: todo.id });
    return [nudge, cheers, (await team.tryNudge()).body];
  };
  assert.equal(await witness('ana', story(true)), await witness('ana', story(false)));
});

test('nothing of a muted person reaches any route or stream, but the feed has the entry', async () => {
  const seen = await witness('ben', async (team) => {
    const { ana, ben, path, todo } = team;
    await mute(ben, ana);
    await team.nudge({ message: 'Secret words' });
    await ana.post(`${path}/todos`, { title: 'More', assigneeId: ben.id });
    await finish(team);
    await ana.post(`${path}/cheers`, { todoId: todo.id });
  });
  assert.match(seen, /nudged a teammate/);
  assert.doesNotMatch(seen, /Secret words|fromName|seenAt|"dismissed": false/);
});

test('muting clears what waits, and unmuting lets only later things through', async () => {
  const { ana, ben, cy, path, nudge } = await startTeam(server);
  await nudge({ message: 'Hello' });
  await nudge({}, cy);
  assert.deepEqual(await mute(ben, ana), { userIds: [ana.id] });
  assert.deepEqual(await mute(ben, ana, false), { userIds: [] });
  await ana.post(`${path}/todos`, { title: 'More', assigneeId: ben.id });
  assert.deepEqual(
    (await inboxOf(ben)).map(({ type, fromName }) => `${type} ${fromName}`),
    ['nudge Cy', 'assigned Ana'],
  );
  const anas = (await ben.get('/me/nudges')).find(({ fromId }) => fromId === ana.id);
  assert.deepEqual([anas.message, anas.dismissed], [null, true]);

  await mute(ben, cy);
  await cy.delete('/me');
  assert.deepEqual(await ben.get('/me/mutes'), { userIds: [] });
  assert.equal(
    (await ben.request('POST', '/me/mutes', { userId: ben.id, muted: true })).status,
    400,
  );
});
