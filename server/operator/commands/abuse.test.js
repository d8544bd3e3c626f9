// The operator's commands, each in a process of its own, beside a running server.
import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { after, test } from 'node:test';
import { entryOn } from '../../../core/routines/log.js';
import { statusOfImage, uploadPicture } from '../../areas/media/testImages.js';
import { inboxOf, startTeam } from '../../areas/nudges/testTeam.js';
import { createRoom, PASSWORD } from '../../testing/people.js';
import { createInstallation } from '../storage/testing/installation.js';

const { run, serve } = await createInstallation({ after });
const server = await serve();

async function report(person, kind, id) {
  const body = { message: 'Unkind', appVersion: '1', abuse: { kind, id } };
  return (await person.post('/inquiries', body)).id;
}

async function output(...args) {
  const { code, stdout, stderr } = await run(args);
  assert.deepEqual([code, stderr], [0, '']);
  return stdout;
}

/** A device hears of it, or with SQLite its stream ends and it catches up. Silence fails. */
async function whileListening(person, path, event, work) {
  const stream = await person.stream(path);
  await stream.next('ready');
  await work();
  await stream.next(event);
  stream.close();
}

test('a reported photo is shown, and then leaves its to-do and its routine day', async () => {
  const { ana, ben, cy, addTodo } = await startTeam(server);
  const path = `/rooms/${(await createRoom([ana, ben])).id}`;
  const [key, other] = [await uploadPicture(ben), await uploadPicture(ben)];
  const todo = await addTodo('Poster', { photoKeys: [key, other] });
  const routine = await ben.post(`${path}/routines`, { title: 'Run', timesPerWeek: 3 });
  const days = `/routines/${routine.id}/days`;
  const date = routine.startDate;
  await ben.post(days, { date, state: 'done', note: '5 km', photoKey: key });
  const id = await report(ana, 'photo', key);
  const second = await report(cy, 'photo', key);

  const shown = await output('inquiries', id);
  assert.ok(shown.includes(`Whose: Ben (${ben.email})\nAccount: ${ben.id}\n`));
  const [, file] = /^Photo: (.+)$/m.exec(shown);
  assert.ok(existsSync(file));

  const { revision } = await ana.get(path);
  await whileListening(ana, '/me/feed?cards=true', 'room', () => output('remove-reported', id));
  assert.equal(existsSync(file), false);
  assert.equal(await statusOfImage(ben, key), 404);
  const todos = await ana.get(`/rooms/${todo.roomId}/todos`);
  assert.deepEqual(todos[0].photoKeys, [other]);
  const [day] = await ana.get(`${days}?from=${date}&to=${date}`);
  assert.deepEqual([day.state, day.note, day.photoKey], ['done', '5 km', null]);
  const { put } = await ana.get(`${path}/changes?since=${revision}`);
  assert.equal(entryOn(put, day).hasPhoto, false);
  assert.match(await output('inquiries', second), /removed 2.*Photo: deleted/s);
});

test('a reported nudge is shown, and then leaves the card and the inbox', async () => {
  const { ana, ben, nudge } = await startTeam(server);
  const sent = await nudge({ message: 'You are useless' });
  const id = await report(ben, 'nudge', sent.id);
  const plain = await ben.post('/inquiries', { message: '[abuse: nudge]', appVersion: '1' });
  const listed = await output('inquiries', '--abuse');
  assert.match(listed, new RegExp(`^${id} .* \\[abuse: nudge]  Ben: Unkind$`, 'm'));
  assert.ok(!listed.includes(plain.id));
  assert.match(await output('inquiries', id), /^Words: You are useless$/m);

  await whileListening(ben, '/me/feed?cards=true', 'card', () => output('remove-reported', id));
  assert.deepEqual(await inboxOf(ben), []);
  const [[received], [own]] = await Promise.all([ben, ana].map((each) => each.get('/me/nudges')));
  assert.deepEqual([received.message, received.dismissed, own.message], [null, true, null]);

  const refused = await run(['remove-reported', plain.id]);
  assert.equal(refused.code, 1);
  assert.match(refused.stderr, /No report has the id/);
});

test('a reported person loses their name and picture, also in a room that they left', async () => {
  const { ana, ben, path } = await startTeam(server);
  const avatarKey = await uploadPicture(ben);
  await ben.patch('/me', { displayName: 'Rude name', avatarKey });
  const left = `/rooms/${(await createRoom([ana, ben])).id}`;
  await ben.post(`${left}/leave`);
  const id = await report(ana, 'person', ben.id);
  assert.match(await output('inquiries', id), /Whose: Rude name .*Picture: \S+\.jpg$/ms);

  await whileListening(ana, `${path}/feed`, 'change', () => output('remove-reported', id));
  for (const room of [path, left]) {
    const { people } = await ana.get(`${room}/snapshot`);
    const { displayName, avatarUrl } = people.find((person) => person.id === ben.id);
    assert.deepEqual([displayName, avatarUrl], ['New member', null]);
  }
  assert.equal(await statusOfImage(ben, avatarKey), 404);

  await ben.delete('/me');
  assert.match(await output('inquiries', id), /^Whose: a deleted account$/m);
  await output('remove-reported', id);
});

test('suspending ends sessions, streams and the calendar, until the account is reinstated', async () => {
  const { ana, ben, room } = await startTeam(server);
  const calendar = new URL((await ben.post('/me/calendar')).url).pathname;
  const stream = await ben.stream('/me/feed');
  const signIn = (password) =>
    server.guest.request('POST', '/auth/email', { email: ben.email, password });

  await output('suspend', ` ${ben.email.toUpperCase()}`, 'Insulting nudges');
  assert.equal(await stream.next('nothing'), null);
  assert.equal((await ben.request('GET', '/me')).status, 401);
  assert.equal((await server.guest.request('GET', calendar)).status, 404);
  const { status, body } = await signIn(PASSWORD);
  assert.deepEqual([status, body.code], [403, 'suspended']);
  assert.match(body.message, /Their reason: Insulting nudges$/);
  assert.equal((await signIn('only a guess')).body.code, 'sign_in_failed');
  assert.equal((await ana.get('/me')).id, ana.id);

  await output('reinstate', ben.id);
  const rooms = await server.as((await signIn(PASSWORD)).body).get('/rooms');
  assert.equal(rooms[0].id, room.id);
  assert.match((await run(['suspend', 'Ben'])).stderr, /No account has the e-mail address or id/);
});
