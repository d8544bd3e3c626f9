import { createParser } from 'eventsource-parser';
import { fillAsJson } from './fillAsJson.js';

const LONGEST_REPLY_BYTES = 1_000_000;
const LOGGED_LETTERS = 200;

/** An error as either server words it: `{error: {message}}`, `{error}` or plain text. */
function messageIn(text) {
  try {
    const { error, message } = JSON.parse(text);
    return JSON.stringify(error?.message ?? error ?? message ?? text).slice(0, LOGGED_LETTERS);
  } catch {
    return JSON.stringify(text.trim().slice(0, LOGGED_LETTERS));
  }
}

async function* chunksOf(stream) {
  let bytes = 0;
  for await (const chunk of stream.setEncoding('utf8')) {
    bytes += Buffer.byteLength(chunk);
    if (bytes > LONGEST_REPLY_BYTES) throw new Error('The server at AI_URL sends without end');
    yield chunk;
  }
}

async function* piecesOf(stream) {
  const failed = (text) => new Error(`The server at AI_URL failed mid-reply: ${messageIn(text)}`);
  const events = [];
  const parser = createParser({
    onEvent: ({ data }) => data === '[DONE]' || events.push(data),
    // Older llama.cpp servers send a failure in a field of its own.
    onError({ field, value }) {
      if (field === 'error') throw failed(value);
    },
  });
  let finish;
  for await (const chunk of chunksOf(stream)) {
    parser.feed(chunk);
    for (const data of events.splice(0)) {
      const { error, choices } = JSON.parse(data);
      if (error) throw failed(data);
      const { delta, finish_reason: reason } = choices?.[0] ?? {};
      finish = reason ?? finish;
      if (typeof delta?.content === 'string') yield delta.content;
    }
  }
  if (finish !== 'stop') throw new Error('The reply was cut off');
}

/** The operator's own llama.cpp or Ollama server, through the chat route that both have. */
export function createRemoteEngine({ url, modelName }) {
  const client = import('axios').then(({ default: axios }) =>
    axios.create({
      baseURL: url,
      responseType: 'stream',
      validateStatus: null,
      // llama-server drops a connection after a streamed reply, which fails a request that reuses it.
      headers: { connection: 'close' },
      proxy: false,
    }),
  );
  const hint = /\/v1\/?$/.test(url) ? '' : '. AI_URL should end in /v1';
  let model = modelName;

  async function textOf(stream) {
    let text = '';
    for await (const chunk of chunksOf(stream)) text += chunk;
    return text;
  }

  async function send(request) {
    const { status, data } = await (await client).request(request);
    if (status === 200) return data;
    const said = messageIn(await textOf(data));
    throw new Error(`The server at AI_URL answers /${request.url} with ${status}: ${said}${hint}`);
  }

  async function* writeJson({ name, messages, schema, temperature, maxTokens }, signal) {
    const data = {
      model,
      messages,
      temperature,
      max_tokens: maxTokens,
      stream: true,
      response_format: { type: 'json_schema', json_schema: { name, schema } },
      // Thinking aloud is turned off for llama.cpp, then for Ollama.
      chat_template_kwargs: { enable_thinking: false },
      reasoning_effort: 'none',
    };
    yield* piecesOf(await send({ method: 'post', url: 'chat/completions', data, signal }));
  }

  return {
    /** The model's name. It throws while the server is down, still loading or not such a server. */
    async findModel(signal) {
      const list = await textOf(await send({ url: 'models', signal, timeout: 5000 }));
      const listed = list.startsWith('{') && JSON.parse(list).data?.[0]?.id;
      if (typeof listed !== 'string') throw new Error(`The server at AI_URL lists no model${hint}`);
      model = modelName ?? listed;
      return model.split(/[\\/]/).at(-1);
    },
    // Ollama ignores a grammar and cannot go on with a begun reply. Both honour a JSON schema.
    fill: (form, { signal }) => fillAsJson(form, (request) => writeJson(request, signal)),
  };
}
