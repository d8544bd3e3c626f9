import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { createAi } from './createAi.js';
import { MODELS, modelsToTry } from './models/catalogue.js';
import { taskFor } from './plans/task.js';
import { waitUntil } from './testing/waitUntil.js';

const program = new URL('./testing/faultyModelProcess.js', import.meta.url);
const taskOf = (goal) => taskFor({ goal, today: '2027-03-01' });
const because = (why) => (error) => error.details.why === why;

function start(t, settings) {
  const logged = [];
  const note = (line) => logged.push(line);
  const ai = createAi({ settings, log: { info: note, warn: note } });
  t.after(ai.close);
  return {
    ai,
    log: () => logged.join('\n'),
    suggest: async (goal) => (await ai.suggestTodos(taskOf(goal))).todos,
    settled: () => waitUntil(() => ai.status().state !== 'downloading'),
  };
}

function startFaulty(t, names, aiLimits) {
  const models = names.map((name) => ({ name }));
  return start(t, { aiLimits, aiEmbedded: { models, program, stuckAfterMs: 50 } });
}

test('with no choice made, the models that fit in memory are tried, best first', () => {
  assert.deepEqual(modelsToTry(undefined, 8e9), [MODELS.default, MODELS.small]);
  assert.deepEqual(modelsToTry(undefined, 2e9), [MODELS.small]);
  assert.deepEqual(modelsToTry('small', 8e9), [MODELS.small]);
});

test('a missing or corrupt model file leaves suggestions unavailable, and is named in the log', async (t) => {
  const folder = await mkdtemp(path.join(tmpdir(), 'goalrooms-models-'));
  t.after(() => rm(folder, { recursive: true }));
  await writeFile(path.join(folder, 'corrupt.gguf'), 'This is no model.');
  for (const file of ['missing.gguf', 'corrupt.gguf']) {
    const { ai, log, settled, suggest } = start(t, { aiModel: path.join(folder, file) });
    await settled();
    assert.deepEqual(ai.status(), { state: 'unavailable' });
    assert.match(log(), new RegExp(`cannot use ${file}`));
    await assert.rejects(suggest('Build a pond'), because('missing'));
  }
});

test('a download shows its progress, and requests are told to wait', async (t) => {
  const { ai, log, suggest } = startFaulty(t, ['downloads for ever']);
  await waitUntil(() => ai.status().progress === 0.25);
  assert.equal(ai.status().state, 'downloading');
  assert.match(log(), /25%/);
  await assert.rejects(suggest('Build a pond'), because('downloading'));
});

test('a model that crashes on loading or fails its trial plan gives way to the next', async (t) => {
  const { ai, log } = startFaulty(t, ['crashes on loading', 'babbles', 'sound']);
  await new Promise((resolve) => ai.onReady(resolve));
  assert.deepEqual(ai.status(), { state: 'ready', model: 'sound', englishOnly: false });
  assert.match(log(), /cannot use crashes on loading[^]*cannot use babbles/);
});

test('a crash fails one request, and the next gets a new process', async (t) => {
  const { settled, suggest } = startFaulty(t, ['sound']);
  await settled();
  await assert.rejects(suggest('Crash the model'), because('failed'));
  assert.match((await suggest('Build a pond'))[0].title, /^Step/);
});

test('a model that hangs and ignores its cancellation is replaced', async (t) => {
  const { ai, settled, suggest } = startFaulty(t, ['sound']);
  await settled();
  const signal = AbortSignal.timeout(100);
  await assert.rejects(ai.suggestTodos(taskOf('Hang the model'), { signal }));
  assert.match((await suggest('Build a pond'))[0].title, /^Step/);
});
