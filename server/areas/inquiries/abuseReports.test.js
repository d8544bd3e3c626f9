import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addDays } from '../../../core/dates.js';
import { serverForTests } from '../../testing/serverForTests.js';
import { tablesHolding } from '../../testing/tablesHolding.js';
import { statusOfImage, uploadPicture } from '../media/testImages.js';
import { inboxOf, startTeam } from '../nudges/testTeam.js';
import { readAbuseReport } from './abuseReports.js';
import { listInquiries } from './queries.js';
import { removeReported } from './removeReported.js';

const server = await serverForTests();
const { db } = server.app.database;

const report = (person, kind, id) =>
  person.request('POST', '/inquiries', { message: 'Unkind', appVersion: '1', abuse: { kind, id } });

/** Ana has attached a photo, and nudged Ben. */
async function withTargets() {
  const team = await startTeam(server);
  const photo = await uploadPicture(team.ana);
  const todo = await team.ana.post(`${team.path}/todos`, { title: 'Poster', photoKeys: [photo] });
  const words = randomUUID();
  const { id: nudge } = await team.nudge({ message: words });
  return { ...team, todo, words, targets: { person: team.ana.id, photo, nudge } };
}

test('a report names whose it is, and they cannot tell', async () => {
  const { ana, ben, path, targets } = await withTargets();
  const seenByAna = () =>
    Promise.all([ana.get(`${path}/snapshot`), ana.get('/me/nudges'), inboxOf(ana)]);
  const before = await seenByAna();
  for (const [kind, id] of Object.entries(targets)) {
    const { status, body } = await report(ben, kind, id);
    assert.equal(status, 201);
    assert.equal((await readAbuseReport(db, body.id)).authorId, ana.id);
  }
  assert.deepEqual(await seenByAna(), before);
});

test('only what one may see can be reported, and the rest looks like nothing at all', async () => {
  const { ana, ben, cy, path, targets } = await withTargets();
  const outsider = await server.signUp('Outsider');
  const stored = (await listInquiries(db)).length;
  const expectRefused = async (person, kind, id) => {
    const [real, unknown] = [
      await report(person, kind, id),
      await report(person, kind, randomUUID()),
    ];
    assert.deepEqual([real.status, real.body], [400, unknown.body], kind);
  };
  await expectRefused(cy, 'nudge', targets.nudge);
  await expectRefused(ana, 'nudge', targets.nudge);
  await expectRefused(ana, 'person', ana.id);
  await expectRefused(ben, 'photo', await uploadPicture(ana));
  await ben.post(`${path}/leave`);
  for (const [kind, id] of Object.entries(targets)) {
    await expectRefused(outsider, kind, id);
    await expectRefused(ben, kind, id);
  }
  assert.equal((await listInquiries(db)).length, stored);
  assert.equal((await report(cy, 'person', ben.id)).status, 201);
});

test('a report keeps nothing that has been deleted', async () => {
  const { ana, ben, todo, words, targets } = await withTargets();
  const { body: ofPhoto } = await report(ben, 'photo', targets.photo);
  await report(ben, 'nudge', targets.nudge);

  await ana.delete(`/todos/${todo.id}`);
  const { photoFileName, authorId } = await readAbuseReport(db, ofPhoto.id);
  assert.deepEqual([photoFileName, authorId], [null, ana.id]);
  await ana.delete('/me');
  assert.deepEqual(await tablesHolding(server, words), []);
  await ben.delete('/me');
  assert.equal(await readAbuseReport(db, ofPhoto.id), undefined);
});

test('removing a photo reaches days too old for their owner to change, and a profile', async () => {
  const { ana, ben, path } = await startTeam(server);
  const key = await uploadPicture(ana);
  await ana.patch('/me', { avatarKey: key });
  const { id, startDate } = await ana.post(`${path}/routines`, { title: 'Run', timesPerWeek: 3 });
  const days = `/routines/${id}/days`;
  for (const [day, photoKey] of [
    [0, key],
    [1, key],
    [20, null],
  ]) {
    const date = addDays(startDate, day);
    server.clock.set(`${date}T12:00Z`);
    await ana.post(days, { date, state: 'done', note: `Day ${day}`, photoKey });
  }
  const stored = await readAbuseReport(db, (await report(ben, 'photo', key)).body.id);
  await server.app.database.transact((tx) => removeReported(server.app, tx, stored));

  const marked = await ben.get(`${days}?from=${startDate}&to=${addDays(startDate, 20)}`);
  assert.deepEqual(
    marked.map(({ state, note, photoKey }) => [state, note, photoKey]),
    [0, 1, 20].map((day) => ['done', `Day ${day}`, null]),
  );
  assert.ok(!JSON.stringify(await ben.get(`${path}/snapshot`)).includes(key));
  assert.equal(await statusOfImage(ana, key), 404);
});
