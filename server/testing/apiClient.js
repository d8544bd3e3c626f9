import { EventSourceParserStream } from 'eventsource-parser/stream';

const EVENT_TIMEOUT_MS = 10_000;

function readEvents(response, stop) {
  const reader = response.body
    .pipeThrough(new TextDecoderStream())
    .pipeThrough(new EventSourceParserStream())
    .getReader();

  /** The data of the next event with this name, or null once the stream has ended. */
  async function next(name) {
    const timer = setTimeout(() => stop(new Error(`No "${name}" event came.`)), EVENT_TIMEOUT_MS);
    try {
      for (;;) {
        const { done, value } = await reader.read();
        if (done) return null;
        if (value.event === name) return JSON.parse(value.data);
      }
    } finally {
      clearTimeout(timer);
    }
  }
  return { status: response.status, next, close: () => stop() };
}

/** Real HTTP calls as one user. `request` gives any answer; get, post and the rest throw on errors. */
export function apiClient(url, token) {
  function send(method, path, body, headers, signal) {
    const isJson = body !== undefined && !(body instanceof FormData);
    return fetch(url + path, {
      method,
      signal,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(isJson && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
  }

  async function request(method, path, body, headers) {
    const response = await send(method, path, body, headers);
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(bytes) : bytes,
    };
  }

  const expectSuccess = (method) => async (path, body, headers) => {
    const answer = await request(method, path, body, headers);
    if (answer.status < 400) return answer.body;
    throw new Error(`${method} ${path} gave ${answer.status}: ${JSON.stringify(answer.body)}`);
  };

  async function stream(path, body) {
    const controller = new AbortController();
    const headers = { accept: 'text/event-stream' };
    const response = await send(body ? 'POST' : 'GET', path, body, headers, controller.signal);
    return readEvents(response, (reason) => controller.abort(reason));
  }

  return {
    request,
    stream,
    get: expectSuccess('GET'),
    post: expectSuccess('POST'),
    patch: expectSuccess('PATCH'),
    delete: expectSuccess('DELETE'),
  };
}
