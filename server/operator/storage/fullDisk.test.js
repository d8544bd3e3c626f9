import assert from 'node:assert/strict';
import { appendFile, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { sql } from 'kysely';
import { picture, uploadForm, uploadPicture } from '../../areas/media/testImages.js';
import { createRoom } from '../../testing/people.js';
import { serverForTests } from '../../testing/serverForTests.js';
import { isTestingPostgres } from '../../testing/testDatabase.js';
import { createInstallation } from './testing/installation.js';

// The folder of a small file system of its own, which the last test fills to the brim.
const { SMALL_DISK } = process.env;
const TODO = { title: 'A long one', memo: 'm'.repeat(2000) };

function assertFull({ status, body }) {
  assert.deepEqual([status, body.code], [507, 'server_full']);
  assert.match(body.message, /out of disk space/);
}

async function writeUntilRefused(person, path) {
  const confirmed = [];
  for (;;) {
    const headers = { 'idempotency-key': `write ${confirmed.length}` };
    const answer = await person.request('POST', `${path}/todos`, TODO, headers);
    if (answer.status !== 201) {
      assertFull(answer);
      return { confirmed, retry: (client) => client.post(`${path}/todos`, TODO, headers) };
    }
    confirmed.push(answer.body);
  }
}

// SQLite really runs out of pages. PostgreSQL has no such cap, so a trigger raises its error.
const SPACE = isTestingPostgres
  ? {
      take: `create function refuse() returns trigger language plpgsql as 'begin raise disk_full; end';
        create trigger no_space before insert on activities execute function refuse()`,
      give: 'drop trigger no_space on activities',
    }
  : { take: 'pragma max_page_count = 1', give: 'pragma max_page_count = 1000000' };

test('a full database refuses writes with 507, keeps reading, and recovers', async () => {
  const server = await serverForTests();
  server.app.log.level = 'silent';
  const { path, people } = await server.team('Ana');
  const [ana] = people;
  const first = await ana.post(`${path}/todos`, TODO);
  const stream = await ana.stream(`${path}/feed`);
  await sql.raw(SPACE.take).execute(server.app.database.db);

  const { confirmed, retry } = await writeUntilRefused(ana, path);
  assert.deepEqual(await ana.get(`${path}/todos`), [first, ...confirmed]);

  await sql.raw(SPACE.give).execute(server.app.database.db);
  const saved = [...confirmed, await retry(ana)];
  for (const todo of saved) assert.deepEqual((await stream.next('change')).put.todos, [todo]);
  await server.stop();
  await server.start();
  assert.deepEqual(await ana.get(`${path}/todos`), [first, ...saved]);
});

test('a disk that is really full damages nothing', { skip: !SMALL_DISK }, async (t) => {
  const { serve, run, folder } = await createInstallation(t, { DATABASE_URL: '' }, SMALL_DISK);
  let server = await serve();
  const ana = await server.signUp('Ana');
  const path = `/rooms/${(await createRoom([ana])).id}`;
  const first = await ana.post(`${path}/todos`, { ...TODO, photoKeys: [await uploadPicture(ana)] });
  const listFiles = async () =>
    (await readdir(folder, { recursive: true })).filter((name) => /\.jpg$|unfinished/.test(name));
  const files = await listFiles();
  const ballast = join(folder, 'ballast');
  await assert.rejects(async () => {
    for (let megabytes = 0; megabytes < 100; megabytes += 1) {
      await appendFile(ballast, Buffer.alloc(2 ** 20));
    }
  }, /ENOSPC/);

  const { confirmed, retry } = await writeUntilRefused(ana, path);
  const form = uploadForm(await picture(800, 600).jpeg().toBuffer());
  assertFull(await ana.request('POST', '/media', form));
  assert.match((await run(['backup', 'backup'])).stderr, /disk is full|no space left/);
  assert.deepEqual(await listFiles(), files);
  await server.stop('SIGKILL');
  server = await serve();
  const client = server.as(ana);
  assert.deepEqual(await client.get(`${path}/todos`), [first, ...confirmed]);
  await client.get(`/media/${first.photoKeys[0]}`);

  await rm(ballast);
  const last = await retry(client);
  assert.deepEqual(await client.get(`${path}/todos`), [first, ...confirmed, last]);
  // A restore checks the database's structure.
  assert.equal((await run(['backup', 'backup'])).code, 0);
  assert.equal((await run(['restore', 'backup'], { DATA_DIR: join(folder, 'copy') })).code, 0);
});
