import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SCRIPTED_SUMMARY } from './testing/scriptedModel.js';
import { startWithModel } from './testing/startWithModel.js';

const REQUEST = { goal: 'Present our river study' };
const PAGE = { title: 'Rivers', text: 'How to test the water of a river.' };

test('people hear their place in line, and move up when one leaves', async (t) => {
  const { ana, model, server } = await startWithModel(
    t,
    { holdAfter: 0 },
    { aiLimits: { longestLine: 2 } },
  );
  const [ben, cy] = await Promise.all(['Ben', 'Cy'].map(server.signUp));
  const first = await ana.stream('/ai/todos', REQUEST);
  await model.asked(1);
  const second = await ben.stream('/ai/todos', REQUEST);
  const third = await cy.stream('/ai/todos', REQUEST);
  assert.deepEqual(await third.next('waiting'), { position: 2 });
  assert.equal((await ben.request('POST', '/ai/todos', REQUEST)).body.why, 'busy');

  second.close();
  assert.deepEqual(await third.next('waiting'), { position: 1 });
  model.script();
  first.close();
  await model.requests[0].closed;
  assert.deepEqual(await third.next('done'), { count: 8 });
  assert.equal(model.requests.length, 2);
});

test('one user cannot fill the line', async (t) => {
  const { ana, model } = await startWithModel(t, { holdAfter: 0 });
  const streams = [await ana.stream('/ai/todos', REQUEST), await ana.stream('/ai/todos', REQUEST)];
  assert.equal((await ana.request('POST', '/ai/todos', REQUEST)).status, 429);
  await model.asked(1);
  model.script();
  model.release();
  await Promise.all(streams.map((stream) => stream.next('done')));
  assert.equal((await ana.request('POST', '/ai/todos', REQUEST)).status, 200);
});

test('a person goes ahead of a summary, which is then written after all', async (t) => {
  const { ask, model, server } = await startWithModel(t, { holdAfter: 0 });
  const summary = server.app.ai.summariseLink(PAGE);
  await model.asked(1);
  model.script();
  assert.equal((await ask(REQUEST)).todos.length, 8);
  assert.deepEqual(await summary, SCRIPTED_SUMMARY);
  assert.equal(model.requests.length, 3);
});

test('a slow model is given up on, and hung up on', async (t) => {
  const { ask, model } = await startWithModel(t, { holdAfter: 0 }, { aiLimits: { jobMs: 300 } });
  assert.equal((await ask(REQUEST)).refusal.why, 'slow');
  await Promise.all(model.requests.map(({ closed }) => closed));
});

test('stopping the server ends a running stream with an error', async (t) => {
  const { ana, server } = await startWithModel(t, { holdAfter: 0 });
  const stream = await ana.stream('/ai/todos', REQUEST);
  await server.app.ai.close();
  assert.equal((await stream.next('error')).code, 'ai_unavailable');
});
