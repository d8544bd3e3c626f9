import { createParser } from 'eventsource-parser';

const LONGEST_REPLY_BYTES = 2_000_000;

async function readStream(stream, onText) {
  const reply = { text: '', cutOff: true };
  const parser = createParser({
    onEvent({ data }) {
      if (data === '[DONE]') return;
      const { delta, finish_reason: finish } = JSON.parse(data).choices?.[0] ?? {};
      reply.text += delta?.content ?? '';
      if (finish) reply.cutOff = finish !== 'stop';
      onText?.(reply.text);
    },
  });
  for await (const chunk of stream.setEncoding('utf8')) parser.feed(chunk);
  return reply;
}

/** The operator's own llama.cpp or Ollama server, through the chat route that both have. */
export function createRemoteEngine({ url, modelName }) {
  const client = import('axios').then(({ default: axios }) =>
    axios.create({
      baseURL: url,
      maxContentLength: LONGEST_REPLY_BYTES,
      // llama-server drops a connection after a streamed reply, which fails a request that reuses it.
      headers: { connection: 'close' },
      proxy: false,
    }),
  );
  let model = modelName;

  return {
    // Ollama cannot go on with a begun reply, so replies are asked for whole, as JSON.
    continuesReplies: false,
    /** The model's name. It throws while the server is down or still loading. */
    async findModel(signal) {
      const { data } = await (
        await client
      ).get('models', {
        signal,
        timeout: 5000,
        validateStatus: (status) => status < 500,
      });
      model = modelName ?? data?.data?.[0]?.id;
      return model?.split(/[\\/]/).at(-1);
    },
    async write({ messages, schema, temperature, seed, maxTokens }, { signal, onText }) {
      const body = {
        model,
        messages,
        temperature,
        seed,
        max_tokens: maxTokens,
        stream: true,
        response_format: { type: 'json_schema', json_schema: { name: 'reply', schema } },
        // Thinking aloud is turned off for llama.cpp, then for Ollama.
        chat_template_kwargs: { enable_thinking: false },
        reasoning_effort: 'none',
      };
      const { data } = await (
        await client
      ).post('chat/completions', body, {
        signal,
        responseType: 'stream',
      });
      return readStream(data, onText);
    },
  };
}
