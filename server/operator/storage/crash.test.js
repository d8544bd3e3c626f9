import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { uploadPicture } from '../../areas/media/testImages.js';
import { createRoom } from '../../testing/people.js';
import { createInstallation } from './testing/installation.js';

const KILLS = Number(process.env.KILLS ?? 3);
const WRITERS = 8;

const send = (client, path, title) =>
  client.post(`${path}/todos`, { title }, { 'idempotency-key': title });

/** Writes and uploads without a pause, and kills the server amid them after `count` answers. */
async function writeUntilKilled(server, client, count) {
  const path = `/rooms/${(await createRoom([client])).id}`;
  const round = { path, confirmed: [], cutOff: [], images: [] };
  let killing;

  async function write() {
    const title = randomUUID();
    round.cutOff.push(title);
    round.confirmed.push(await send(client, path, title));
    round.cutOff.splice(round.cutOff.indexOf(title), 1);
    // A timer, so that the kill lands anywhere in the writes that follow.
    if (round.confirmed.length === count) {
      setTimeout(() => (killing = server.stop('SIGKILL')), count % 10);
    }
  }
  const upload = async () => round.images.push(await uploadPicture(client));

  async function repeat(task) {
    while (!killing) await task().catch((error) => assert.ok(killing, error));
  }
  await Promise.all([upload, ...Array(WRITERS).fill(write)].map(repeat));
  await killing;
  return round;
}

async function checkRound(client, { path, confirmed, cutOff, images }) {
  const stored = new Map((await client.get(`${path}/todos`)).map((todo) => [todo.id, todo]));
  for (const todo of confirmed) assert.deepEqual(stored.get(todo.id), todo);
  for (const key of images) await client.get(`/media/${key}`);

  // As an app would, send again what got no answer.
  for (const title of cutOff) await send(client, path, title);
  const { room, todos } = await client.get(`${path}/snapshot`);
  const titles = [...confirmed.map(({ title }) => title), ...cutOff];
  assert.deepEqual(todos.map(({ title }) => title).sort(), titles.sort());
  assert.equal(room.revision, todos.length + 1);
  return stored.size - confirmed.length;
}

test(`no confirmed write is lost or doubled over ${KILLS} kills`, async (t) => {
  const { serve } = await createInstallation(t);
  let server = await serve();
  const rounds = [];
  let storedUnanswered = 0;
  for (let kill = 0; kill < KILLS; kill += 1) {
    const person = await server.signUp('Ana');
    const round = await writeUntilKilled(server, person, 20 + ((kill * 37) % 100));
    server = await serve();
    storedUnanswered += await checkRound(server.as(person), round);
    rounds.push({ ...round, person });
  }
  for (const round of rounds) await checkRound(server.as(round.person), round);

  const total = (name) => rounds.reduce((sum, round) => sum + round[name].length, 0);
  assert.ok(total('cutOff') > 0);
  t.diagnostic(
    `${total('confirmed')} writes and ${total('images')} uploads confirmed; ` +
      `${total('cutOff')} writes cut off, ${storedUnanswered} of them stored already`,
  );
});
