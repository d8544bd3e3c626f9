import { EventSourceParserStream } from 'eventsource-parser/stream';

/**
 * Reads POST /ai/todos as a stream, to its end or until `onEvent(name)` returns false:
 * { todos, deadlines, wish?, events, refusal? }.
 */
export async function askForSuggestions(url, { token }, body, onEvent) {
  const response = await fetch(`${url}/ai/todos`, {
    method: 'POST',
    body: JSON.stringify(body),
    headers: {
      accept: 'text/event-stream',
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
    },
  });
  if (!response.ok) return { todos: [], deadlines: [], events: [], refusal: await response.json() };

  const events = [];
  const stream = response.body
    .pipeThrough(new TextDecoderStream())
    .pipeThrough(new EventSourceParserStream());
  for await (const { event, data } of stream) {
    events.push({ event, data: JSON.parse(data) });
    if (onEvent?.(event) === false) break;
  }
  const named = (name) => events.filter(({ event }) => event === name).map(({ data }) => data);
  return {
    todos: named('todo'),
    deadlines: named('deadline'),
    wish: named('wish')[0],
    events,
    refusal: named('error')[0],
  };
}
