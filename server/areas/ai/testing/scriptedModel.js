import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

export const SCRIPTED_PLAN = [
  { name: 'Research', todos: ['Agree on the scope', 'Collect reliable sources', 'Compare notes'] },
  {
    name: 'Make',
    todos: ['Outline the work', 'Write a first version', 'Ask a friend for feedback'],
  },
  { name: 'Finish', todos: ['Fix the weak parts', 'Hand in the final version'] },
];

export const SCRIPTED_SUMMARY = {
  summary: 'A short guide to the subject, with worked examples.',
  tags: ['guide', 'examples', 'reference'],
};

/**
 * A stand-in for an operator's llama.cpp or Ollama server; give its `url` as AI_URL. It answers
 * whatever it is asked with what it was told. The options, given here or later to `script`:
 *
 *   plan       [{ name, todos: [titles] }]
 *   summary    { summary, tags }
 *   text       the raw reply, in place of either
 *   delayMs    a pause after each string of the reply
 *   holdAfter  stop after this many to-dos (0: before any text) until `release()`
 *   fail       answer with this HTTP status (true: 500)
 *   cutOff     stop two thirds of the way, as at a token limit
 */
export async function startScriptedModel(options = {}) {
  let script = options;
  const requests = [];
  const held = new Set();

  async function answer(body, response) {
    const { plan = SCRIPTED_PLAN, summary = SCRIPTED_SUMMARY, text, ...manner } = script;
    const { delayMs, holdAfter, fail, cutOff } = manner;
    if (fail) return response.writeHead(fail === true ? 500 : fail).end();

    const isSummary = 'summary' in body.response_format.json_schema.schema.properties;
    const reply = text ?? JSON.stringify(isSummary ? summary : { categories: plan });
    const written = cutOff ? reply.slice(0, (reply.length * 2) / 3) : reply;
    const send = (choice) => response.write(`data: ${JSON.stringify({ choices: [choice] })}\n\n`);
    const lastBeforeHold = plan.flatMap(({ todos }) => todos)[holdAfter - 1];
    const hold = () => new Promise((resolve) => held.add(resolve));

    response.writeHead(200, { 'content-type': 'text/event-stream' });
    if (holdAfter === 0) await hold();
    for (const content of written.split(/(?<="[,\]}])/)) {
      if (response.destroyed) return;
      send({ delta: { content } });
      if (lastBeforeHold && content.includes(JSON.stringify(lastBeforeHold))) await hold();
      if (delayMs) await sleep(delayMs);
    }
    send({ delta: {}, finish_reason: cutOff ? 'length' : 'stop' });
    // As llama-server does, unannounced.
    const { socket } = response;
    response.end('data: [DONE]\n\n', () => socket?.end());
  }

  const server = createServer(async (request, response) => {
    if (request.method === 'GET') {
      response.setHeader('content-type', 'application/json');
      return response.end(JSON.stringify({ data: [{ id: 'scripted' }] }));
    }
    const body = await json(request).catch(() => null);
    if (!body) return response.destroy();
    requests.push({ ...body, closed: once(response, 'close') });
    server.emit('asked');
    await answer(body, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function release() {
    for (const resume of held) resume();
    held.clear();
  }

  return {
    url: `http://127.0.0.1:${server.address().port}/v1`,
    /** The body of each request so far, with a promise that its connection has `closed`. */
    requests,
    /** Resolves once this many requests have arrived. */
    async asked(count) {
      while (requests.length < count) await once(server, 'asked');
    },
    /** Replaces the script for later requests; with no argument, restores the default. */
    script: (next = {}) => void (script = next),
    release,
    async close() {
      release();
      server.closeAllConnections();
      await new Promise((resolve) => server.close(resolve));
    },
  };
}
