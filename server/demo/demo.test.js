import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { test } from 'node:test';
import { roomProgress } from '../../core/progress/roomProgress.js';
import { apiClient } from '../testing/apiClient.js';
import { startTestServer } from '../testing/startTestServer.js';
import { buildDemo } from './buildDemo.js';
import { DEMO_PASSWORD, demoEmail, demoToken } from './seedDemo.js';

test('the demo has a project with someone ahead, behind and quiet, and a study group', async (t) => {
  const app = await buildDemo({ AI_MODEL: 'off' });
  t.after(() => app.close());
  const mina = apiClient(await app.listen({ port: 0, host: app.settings.host }), demoToken('Mina'));
  const [me, [study, room]] = await Promise.all([mina.get('/me'), mina.get('/rooms')]);

  const { period, members, forecast } = roomProgress(
    await app.rooms.read(room.id, me.id),
    Date.now(),
  );
  assert.deepEqual([period.daysGone, forecast.high], [21, 35]);
  assert.deepEqual(
    members.map(({ displayName, aheadBy, behindBy, quiet }) => [
      displayName,
      aheadBy - behindBy,
      quiet,
    ]),
    [
      ['Mina', 1, false],
      ['Jonas', 4, false],
      ['Priya', -2, false],
      ['Theo', 0, true],
    ],
  );

  const group = roomProgress(await app.rooms.read(study.id, me.id), Date.now());
  const [words] = group.routines;
  assert.deepEqual([group.period.daysGone, group.routines.length], [28, 3]);
  assert.deepEqual(
    words.people.map(({ risk }) => risk),
    [null, null, null, 'missedDays'],
  );
  assert.ok(words.people.every(({ kept }) => kept >= 7));

  const { user } = await mina.post('/auth/email', {
    email: demoEmail('Jonas'),
    password: DEMO_PASSWORD,
  });
  assert.equal(user.displayName, 'Jonas');
});

test("the demo ignores the operator's host and data, and leaves nothing behind", async () => {
  const app = await buildDemo({ AI_MODEL: 'off', HOST: '0.0.0.0', DATABASE_URL: 'not a database' });
  await app.close();
  assert.equal(app.settings.host, '127.0.0.1');
  assert.equal(existsSync(app.settings.dataDir), false);
});

test("a real server knows neither the demo's token nor its front page", async (t) => {
  const server = await startTestServer();
  t.after(server.close);
  assert.equal((await apiClient(server.url, demoToken('Mina')).request('GET', '/me')).status, 401);
  assert.notEqual((await server.guest.request('GET', '/demo.js')).status, 200);
});
