const SWEEP_MS = 50;
const GRACE_MS = 5000;

/**
 * While the server closes, ends each connection as soon as it is quiet, and the rest after a grace.
 * Node by itself waits for one that fell idle just now, or that a browser opened and never used.
 */
export function closeConnectionsOnStop(app) {
  const { server } = app;
  const sockets = new Set();
  const timers = [];
  server.on('connection', (socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });

  function sweep() {
    server.closeIdleConnections();
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
  }

  app.addHook('preClose', async () => {
    timers.push(setInterval(sweep, SWEEP_MS).unref());
    timers.push(setTimeout(() => server.closeAllConnections(), GRACE_MS).unref());
  });
  app.addHook('onClose', async () => timers.forEach(clearTimeout));
}
