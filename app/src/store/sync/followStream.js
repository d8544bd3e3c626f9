/**
 * Keeps a stream open until the signal aborts. The server begins with a `ready` event, which is
 * when to catch up; later events wait until onEvent has finished with it.
 */
export async function followStream({ services, pacer }, path, signal, { onEvent, onGone }) {
  let failures = 0;
  async function handleEvent(name, data) {
    await onEvent(name, data);
    failures = 0;
  }

  while (!signal.aborted) {
    try {
      await services.api.stream(path, { signal, onEvent: handleEvent });
    } catch (error) {
      if (error.status === 404) onGone?.();
    }
    await pacer.pause(failures++, signal);
  }
}
