import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverForTests } from '../server/testing/serverForTests.js';
import { simulate } from './simulate.js';

const SEEDS = Number(process.env.SEEDS ?? 10);
const FIRST_SEED = Number(process.env.FIRST_SEED ?? 1);

const server = await serverForTests();

test('on a bad network every device ends equal to the server, and no write is lost or doubled', async (t) => {
  const totals = { applied: 0, refused: 0, catchUps: 0, undos: 0, replans: 0 };
  for (let seed = FIRST_SEED; seed < FIRST_SEED + SEEDS; seed += 1) {
    await t.test(`seed ${seed}`, async () => {
      const counts = await simulate(server, seed);
      for (const name in totals) totals[name] += counts[name];
    });
  }
  assert.ok(totals.catchUps > 0 && totals.undos > 0);
  t.diagnostic(`${totals.catchUps} requests for changes`);
  t.diagnostic(`${totals.applied} writes applied once, ${totals.refused} refused and shown`);
  t.diagnostic(`${totals.undos} of those applied were an Undo, and ${totals.replans} a re-plan`);
});
