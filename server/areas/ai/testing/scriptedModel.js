import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { scriptedAnswer } from './scriptedAnswers.js';

export { SCRIPTED_PLAN, SCRIPTED_SUMMARY } from './scriptedAnswers.js';

const WRITING_FORMS = ['plan', 'part', 'missing', 'steps', 'summary'];
const isWriting = (body) => WRITING_FORMS.includes(body.response_format.json_schema.name);

/**
 * A stand-in for an operator's llama.cpp or Ollama server; give its `url` as AI_URL. It answers
 * whatever it is asked with what it was told. The options, given here or later to `script`:
 *
 *   plan       [{ name, todos: [titles] }]; a title can carry marks, as in "Run | large all 3x"
 *   parts      { name of a deadline or topic: [titles] }
 *   deadlines  { a date as the text spells it: its name }; any other date is no deadline
 *   wish       { add, remove: [topics], shorter }
 *   language   its name, where the model is asked; with `inEnglish`, the goal in English
 *   isOtherKind  the closest worked plan does not fit, where the model is asked
 *   sameWork   the titles that say an existing to-do in other words
 *   summary    { summary, tags }
 *   text       the raw reply, in place of any of these
 *   fail       answer with this HTTP status (true: 500)
 *
 * These act only where to-dos or a summary are written:
 *
 *   delayMs    a pause after each string of the reply
 *   holdAfter  stop after this many to-dos (0: before any text) until `release()`
 *   cutOff     stop two thirds of the way, as at a token limit
 */
export async function startScriptedModel(options = {}) {
  let script = options;
  const requests = [];
  const questions = [];
  const held = new Set();

  async function answer(body, response) {
    const { text, fail } = script;
    if (fail) return response.writeHead(fail === true ? 500 : fail).end();

    const { delayMs, holdAfter, cutOff } = isWriting(body) ? script : {};
    const answers = scriptedAnswer(script, body);
    const reply = text ?? JSON.stringify(answers);
    const written = cutOff ? reply.slice(0, (reply.length * 2) / 3) : reply;
    const send = (choice) => response.write(`data: ${JSON.stringify({ choices: [choice] })}\n\n`);
    const lastBeforeHold = Object.entries(answers).filter(
      ([key, title]) => title && !key.endsWith('Stage'),
    )[holdAfter - 1]?.[1];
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
    (isWriting(body) ? requests : questions).push({ ...body, closed: once(response, 'close') });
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
    /** The body of each request for to-dos or a summary, with a promise that it has `closed`. */
    requests,
    /** The same for the small questions around them, such as the language. */
    questions,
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
