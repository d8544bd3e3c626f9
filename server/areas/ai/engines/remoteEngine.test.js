import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { Readable } from 'node:stream';
import { test } from 'node:test';
import { createAi } from '../createAi.js';
import { taskFor } from '../plans/task.js';
import { waitUntil } from '../testing/waitUntil.js';

const piece = (content) => `data: ${JSON.stringify({ choices: [{ delta: { content } }] })}\n\n`;

/** A server that has its routes under /v1, and answers a chat with `reply(response)`. */
async function start(t, reply, base = '/v1') {
  const server = createServer(({ url }, response) => {
    if (url === '/v1/models') response.end('{"data":[{"id":"m"}]}');
    else if (url === '/v1/chat/completions') reply(response);
    else if (url.startsWith('/site')) response.end('<html>Welcome</html>');
    else response.writeHead(404).end('404 page not found');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const logged = [];
  const aiUrl = `http://127.0.0.1:${server.address().port}${base}`;
  const ai = createAi({ settings: { aiUrl }, log: { warn: (line) => logged.push(line) } });
  t.after(() => ai.close().then(() => server.close().closeAllConnections()));
  const task = taskFor({ goal: 'Present our river study', today: '2027-03-01' });
  const fails = () =>
    assert.rejects(ai.suggestTodos(task), ({ details }) => details.why === 'failed');
  return { ai, fails, log: () => logged.join('\n') };
}

test('a reply without end is given up on by its length, and hung up on', async (t) => {
  for (const [first, more] of [
    ['{"', 'token '],
    ['{"', '\\"'],
    ['', ''],
  ]) {
    let closed;
    function* endless() {
      yield piece(first);
      for (;;) yield piece(more);
    }
    const { fails, log } = await start(t, (response) => {
      closed = once(response, 'close');
      Readable.from(endless()).pipe(response);
    });
    await fails();
    await closed;
    assert.match(log(), /longer than any|without end/);
  }
});

test('an address that is not a model server’s /v1 is unavailable, and the log says why', async (t) => {
  for (const [base, cause] of [
    ['', /404.*should end in \/v1/],
    ['/site', /lists no model.*\/v1/],
  ]) {
    const { ai, log } = await start(t, null, base);
    await waitUntil(() => ai.status().state === 'unavailable');
    assert.match(log(), cause);
  }
});

test('the log has the server’s own words for a failure, before or during a reply', async (t) => {
  const error = JSON.stringify({ message: 'out of memory' });
  for (const reply of [
    (response) => response.end(`${piece('{')}data: {"error":${error}}\n\n`),
    (response) => response.end(`${piece('{')}error: ${error}\n\n`),
    (response) => response.writeHead(500).end(`{"error":${error}}`),
  ]) {
    const { fails, log } = await start(t, reply);
    await fails();
    assert.match(log(), /out of memory/);
  }
});
