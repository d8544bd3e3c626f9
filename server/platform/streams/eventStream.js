const HEARTBEAT_MS = 15_000;
// A reader this far behind has gone; it catches up by refetching when it returns.
const MAX_UNSENT_BYTES = 8 * 1024 * 1024;

export function eventFrame(event, data) {
  return `event: ${event}\ndata: ${JSON.stringify(data)}\n\n`;
}

/** Turns a reply into a stream of server-sent events. `onClose` runs once, whoever ends it. */
export function openEventStream(reply, onClose) {
  const response = reply.hijack().raw;
  response.writeHead(200, {
    ...reply.getHeaders(),
    'content-type': 'text/event-stream; charset=utf-8',
    'cache-control': 'no-store, no-transform',
    'x-accel-buffering': 'no',
  });
  // Sent by themselves, the headers are kept as one string and not as the 70 they were joined from.
  response.flushHeaders();

  function write(frame) {
    if (response.writableLength > MAX_UNSENT_BYTES) response.destroy();
    if (response.destroyed || response.writableEnded) return;
    // Uncorking sends it now. Node would wait until the writers had been answered.
    response.cork();
    response.write(frame);
    response.uncork();
  }
  const beat = () => write(':\n\n');
  const heartbeat = setInterval(beat, HEARTBEAT_MS);
  function handleClose() {
    clearInterval(heartbeat);
    onClose();
  }
  // The caller may have gone while the route was checking access.
  if (response.destroyed) queueMicrotask(handleClose);
  else response.once('close', handleClose);
  beat();

  return {
    write,
    send: (event, data) => write(eventFrame(event, data)),
    close: () => response.end(),
  };
}
