import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverForTests } from '../../testing/serverForTests.js';
import { yearOfRoutines } from '../../testing/yearOfRoutines.js';
import { uploadPicture } from '../media/testImages.js';

const bytesOf = (value) => Buffer.byteLength(JSON.stringify(value));

test('a year of a full room’s routines adds little to its snapshot, and a tick is small', async (t) => {
  const server = await serverForTests();
  // The last day of a half-year, when a log is at its longest. The year touches three of them.
  server.clock.set('2027-12-31T12:00Z');
  const { people, path, routines, emptySnapshot, today } = await yearOfRoutines(server);
  const [me, teammate] = people;
  const snapshot = await me.get(`${path}/snapshot`);
  const growth = bytesOf(snapshot) - bytesOf(emptySnapshot);
  const [{ people: lines }] = (await me.get(`${path}/progress`)).routines;
  assert.deepEqual(new Set(lines.map(({ due }) => due)), new Set([365]));

  const stream = await teammate.stream(`${path}/feed`);
  t.after(() => stream.close());
  const proof = { note: 'Unit 13, twice through', photoKey: await uploadPicture(me) };
  await me.post(`/routines/${routines[0].id}/days`, { date: today, state: 'done', ...proof });
  const tick = bytesOf(await stream.next('change'));

  t.diagnostic(`The snapshot grew by ${growth} bytes. A tick with a note and a photo is ${tick}.`);
  assert.ok(growth < 300_000 && tick < 2000);
});
