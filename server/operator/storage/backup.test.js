import assert from 'node:assert/strict';
import { mkdir, readdir, readFile, rm, truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { uploadPicture } from '../../areas/media/testImages.js';
import { createRoom } from '../../testing/people.js';
import { createTestDatabase, isTestingPostgres } from '../../testing/testDatabase.js';
import { withInstallation } from './databases.js';
import { fill } from './testing/contents.js';
import { createInstallation } from './testing/installation.js';

const ON_SQLITE = { DATABASE_URL: '' };

async function succeeds(running) {
  const { code, stdout, stderr } = await running;
  assert.deepEqual({ code, stderr }, { code: 0, stderr: '' });
  return stdout;
}

async function isRefused(running, reason) {
  const { code, stderr } = await running;
  assert.match(stderr, reason);
  assert.equal(code, 1);
}

/** Every row of every table, as comparable text. */
const dump = (settings) =>
  withInstallation(settings, async ({ db }) => {
    const tables = {};
    for (const { name } of await db.introspection.getTables()) {
      const rows = await db.selectFrom(name).selectAll().execute();
      tables[name] = rows.map((row) => Object.entries(row).join(' ')).sort();
    }
    return tables;
  });

const withoutRevisions = (answers) =>
  JSON.parse(JSON.stringify(answers), (name, value) => (name === 'revision' ? undefined : value));

test('a backup taken during writes restores everything, images included', async (t) => {
  const original = await createInstallation(t);
  const server = await original.serve();
  const { ana, readFrom } = await fill(server);
  const busyPath = `/rooms/${(await createRoom([ana])).id}`;
  const addPhoto = async () =>
    ana.post(`${busyPath}/todos`, { title: 'Photo', photoKeys: [await uploadPicture(ana)] });
  const earlier = await addPhoto();

  let isDone = false;
  const folder = join(original.folder, "Monday's 백업");
  const backingUp = original.run(['backup', folder]).finally(() => (isDone = true));
  while (!isDone) await addPhoto();
  assert.match(await succeeds(backingUp), /^Backed up 2 users, 2 rooms and \d+ images to /);
  assert.deepEqual(await readdir(folder), ['goalrooms.sqlite', 'media']);

  for (const variables of isTestingPostgres ? [{}, ON_SQLITE] : [{}]) {
    const fresh = await createInstallation(t, variables);
    await succeeds(fresh.run(['restore', folder]));
    const restored = await fresh.serve();
    assert.deepEqual(
      withoutRevisions(await readFrom(restored)),
      withoutRevisions(await readFrom(server)),
    );

    const todos = await restored.as(ana).get(`${busyPath}/todos`);
    const [newestEntry] = await restored.as(ana).get(`${busyPath}/activity`);
    assert.deepEqual(todos[0], earlier);
    assert.equal(newestEntry.targetId, todos.at(-1).id);
    for (const { photoKeys } of todos) await restored.as(ana).get(`/media/${photoKeys[0]}`);
    await restored.as(ana).post(`${busyPath}/todos`, { title: 'Life goes on' });
  }
});

test('backup and restore overwrite nothing, and name what is wrong', async (t) => {
  const { run, serve, folder, environment } = await createInstallation(t);
  const server = await serve();
  const { readFrom } = await fill(server);
  const before = await readFrom(server);
  await mkdir(join(folder, 'taken'));
  await writeFile(join(folder, 'taken/notes.txt'), 'mine');

  await isRefused(run(['backup', 'taken']), /taken is not empty/);
  assert.equal(await readFile(join(folder, 'taken/notes.txt'), 'utf8'), 'mine');
  await isRefused(run(['restore', 'taken']), /holds no finished backup/);
  await succeeds(run(['backup', 'good']));
  await isRefused(run(['restore', 'good']), /holds data already/);
  assert.deepEqual(await readFrom(server), before);

  await rm(join(environment.DATA_DIR, 'media'), { recursive: true });
  assert.match((await run(['backup', 'cut'])).stderr, /no files were found for 1 image/);
  await truncate(join(folder, 'cut/goalrooms.sqlite'), 200_000);
  const fresh = await createInstallation(t);
  await isRefused(fresh.run(['restore', join(folder, 'cut')]), /malformed|damaged/);
  await succeeds(fresh.run(['restore', join(folder, 'good')]));
});

test('a move to PostgreSQL keeps every row', { skip: !isTestingPostgres }, async (t) => {
  const { run, serve, environment } = await createInstallation(t, ON_SQLITE);
  const server = await serve();
  const { ana, path, readFrom } = await fill(server);
  const before = await readFrom(server);
  const DATABASE_URL = await createTestDatabase();
  const move = () => run(['move-to-postgres'], { DATABASE_URL });

  await isRefused(move(), /Stop the server first/);
  await server.stop('SIGKILL');
  assert.match(await succeeds(move()), /Moved 2 users, 1 room and 1 image/);
  const dataDir = environment.DATA_DIR;
  assert.deepEqual(await dump({ databaseUrl: DATABASE_URL }), await dump({ dataDir }));
  await isRefused(move(), /holds data already/);

  const moved = await serve({ DATABASE_URL });
  assert.deepEqual(await readFrom(moved), before);
  const added = await moved.as(ana).post(`${path}/todos`, { title: 'After the move' });
  assert.deepEqual((await moved.as(ana).get(`${path}/todos`)).at(-1), added);
});
