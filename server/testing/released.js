// What earlier releases stored. fixtures/README.md says what is in it.
import assert from 'node:assert/strict';
import { cp, readFile, rm } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { startTestServer } from './startTestServer.js';

export const releasedPath = (path) =>
  fileURLToPath(new URL(`../../fixtures/format-1/${path}`, import.meta.url));

export const readReleased = async (path) => JSON.parse(await readFile(releasedPath(path)));

export const answers = await readReleased('answers.json');

/** Every value in `stored` is in `value` too. Later releases may add fields, but not list items. */
export function assertHolds(value, stored, place) {
  if (!stored || typeof stored !== 'object') {
    return assert.equal(value, stored, `${place} is ${value}, and was ${stored}`);
  }
  if (Array.isArray(stored)) assertHolds(value?.length, stored.length, `${place}.length`);
  for (const name in stored) assertHolds(value?.[name], stored[name], `${place}.${name}`);
}

/** A server at the time when the fixtures were written, whose data `fill(settings)` puts in place. */
export async function startFilled(t, fill, environment) {
  const server = await startTestServer(environment);
  await server.stop();
  await rm(server.settings.dataDir, { recursive: true });
  await fill(server.settings);
  server.clock.set(answers.now);
  await server.start();
  t.after(() => server.close());
  return server;
}

export const copyDataFolder = ({ dataDir }) =>
  cp(releasedPath('data'), dataDir, { recursive: true });
