import axios from 'axios';
import { Refusal } from '../../../core/refusal.js';
import { readEvents } from './readEvents.js';

const TIMEOUT_MS = 15_000;

const offline = () =>
  new Refusal(0, 'offline', 'This needs a connection. Try again when you are back online.');

// A proxy or a Wi-Fi sign-in page can answer in the server's place, but not in its shape.
function refusalFrom(status, data) {
  if (typeof data?.code === 'string') {
    const { code, message, ...details } = data;
    return new Refusal(status, code, message, details);
  }
  return status === 413 ? new Refusal(status, 'too_large', 'This is too large.') : offline();
}

/** Calls to our server. Every failure is thrown as a Refusal; status 0 means it was not reached. */
export function createApiClient({ baseUrl, fetch, reportError }) {
  const http = axios.create({
    baseURL: baseUrl,
    timeout: TIMEOUT_MS,
    validateStatus: null,
    // We use no cookies, and a browser would hold each request for a frame to look for this one.
    withXSRFToken: false,
  });
  let session = { controller: new AbortController() };
  let listeners = { onReachable() {}, onUnauthorised() {} };

  /** Runs one exchange within the current session, and reports what it says about the server. */
  async function attempt({ signal, outlivesSession, token = session.token }, exchange) {
    const sessionController = session.controller;
    const controller = new AbortController();
    const abort = () => controller.abort();
    const signals = [!outlivesSession && sessionController.signal, signal].filter(Boolean);
    const isCancelled = () => signals.some((each) => each.aborted);
    signals.forEach((each) => each.addEventListener('abort', abort));
    if (isCancelled()) abort();
    try {
      const result = await exchange(controller, token ? { Authorization: `Bearer ${token}` } : {});
      if (isCancelled()) throw offline();
      return result;
    } catch (error) {
      if (isCancelled()) throw new Refusal(0, 'cancelled', 'Stopped.');
      const refusal = error instanceof Refusal ? error : offline();
      if (refusal.code === 'offline') listeners.onReachable(false);
      if (refusal.status === 401 && token && token === session.token) listeners.onUnauthorised();
      throw refusal;
    } finally {
      signals.forEach((each) => each.removeEventListener('abort', abort));
    }
  }

  /**
   * With `outlivesSession`, the answer is awaited even if the session ends meanwhile.
   * With `token`, the call is made in that session instead of the current one.
   * With `isFile`, the answer is text that our server marked with a Content-Disposition.
   */
  function request(
    method,
    path,
    { body, headers, signal, outlivesSession, token, isFile, ...options } = {},
  ) {
    return attempt({ signal, outlivesSession, token }, async (controller, authorisation) => {
      const {
        status,
        data,
        headers: answered,
      } = await http.request({
        ...options,
        method,
        url: path,
        data: body,
        headers: { ...authorisation, ...headers },
        signal: controller.signal,
      });
      const isOurs =
        status === 204 || typeof data === 'object' || (isFile && answered['content-disposition']);
      // On a full disk `/health` fails too, yet rooms can still be read.
      if (isOurs && status === 507) listeners.onReachable(true);
      if (status >= 300 || !isOurs) throw refusalFrom(status, data);
      listeners.onReachable(true);
      return data;
    });
  }

  /** Calls `await onEvent(name, data)` for each event in turn, until the server ends the stream. */
  function stream(path, { body, signal, onEvent }) {
    async function handleEvent(name, data) {
      try {
        await onEvent(name, data);
      } catch (error) {
        if (error instanceof Refusal) throw error;
        // A fault of ours must not pass for a lost connection.
        reportError(error);
        throw new Refusal(0, 'app_fault', 'Something went wrong.');
      }
    }

    return attempt({ signal }, async (controller, authorisation) => {
      const connect = async () => {
        const response = await fetch(baseUrl + path, {
          method: body ? 'POST' : 'GET',
          body: body && JSON.stringify(body),
          signal: controller.signal,
          headers: {
            ...authorisation,
            ...(body && { 'Content-Type': 'application/json' }),
            Accept: 'text/event-stream',
          },
        });
        if (!response.headers.get('content-type')?.startsWith('text/event-stream')) {
          throw refusalFrom(response.status, await response.json());
        }
        listeners.onReachable(true);
        return response.body;
      };
      await readEvents(connect, controller, handleEvent);
    });
  }

  return {
    baseUrl,
    request,
    stream,
    get: (path, options) => request('GET', path, options),
    post: (path, body, options) => request('POST', path, { ...options, body }),
    listen(next) {
      listeners = next;
    },
    /** Cancels every call of the previous session, so that its answers never reach the next user. */
    setToken(token) {
      session.controller.abort();
      session = { token, controller: new AbortController() };
    },
  };
}
