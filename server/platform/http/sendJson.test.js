import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { get } from 'node:http';
import { test } from 'node:test';
import fc from 'fast-check';
import Fastify from 'fastify';
import { guardLargeAnswers } from './largeAnswers.js';
import { LARGE_ANSWERS_PER_CALLER, sendJson } from './sendJson.js';

/** Answers `GET /<user>` with what `valueOf` gives. */
async function serve(t, valueOf, settings = {}) {
  const app = Fastify({ forceCloseConnections: true }).decorate('settings', settings);
  await guardLargeAnswers(app);
  app.get('/:id', (request, reply) => {
    request.callerId = request.params.id;
    return sendJson(reply, valueOf());
  });
  t.after(() => app.close());
  const url = await app.listen({ port: 0, host: '127.0.0.1' });
  async function open(user, headers) {
    const [response] = await once(get(`${url}/${user}`, { headers }), 'response');
    return response.on('error', () => {});
  }
  return { app, url, open };
}

/** A list of 400 MB that does not compress, and counts its records as they are encoded. */
function hugeList() {
  const text = randomBytes(30_000).toString('base64');
  const tally = { encoded: 0 };
  tally.list = Array(10_000).fill({ toJSON: () => (tally.encoded += 1) && text });
  return tally;
}

test('an answer in parts is the same JSON as in one piece', async (t) => {
  let value;
  const { url } = await serve(t, () => value);
  const long = fc.string({ unit: 'grapheme' }).map((text) => text.repeat(900));
  const list = fc.array(fc.record({ memo: long }), { maxLength: 50, size: 'max' });
  const change = fc.record({
    left: fc.constant(undefined),
    room: fc.jsonValue(),
    put: fc.dictionary(fc.string(), list, { maxKeys: 2, noNullPrototype: true }),
  });
  const property = fc.asyncProperty(fc.oneof(list, change), async (next) => {
    value = next;
    assert.equal(await (await fetch(`${url}/ana`)).text(), JSON.stringify(value));
  });
  await fc.assert(property, { seed: 1, numRuns: 30 });
});

for (const encoding of ['gzip', 'identity']) {
  test(`a stalled reader has little encoded for it, and is cut off (${encoding})`, async (t) => {
    const huge = hugeList();
    const { app, open } = await serve(t, () => huge.list, { stallMs: 400 });
    const [[socket]] = await Promise.all([
      once(app.server, 'connection'),
      open('ana', { 'accept-encoding': encoding }),
    ]);
    await once(socket, 'close');
    assert.ok(huge.encoded < huge.list.length / 10, `${huge.encoded} records were encoded`);
  });
}

test('a user has only so many large answers under way, which stops nobody else', async (t) => {
  const { list } = hugeList();
  const { open } = await serve(t, () => list);
  const held = await Promise.all(
    Array.from({ length: LARGE_ANSWERS_PER_CALLER }, () => open('eve')),
  );
  assert.equal((await open('eve')).statusCode, 429);
  assert.equal((await open('ben')).statusCode, 200);
  held[0].destroy();
  while ((await open('eve')).statusCode !== 200);
});
