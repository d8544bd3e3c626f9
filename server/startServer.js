import { buildServer } from './buildServer.js';

/** Builds the server, listens, and stops it cleanly on a signal. */
export async function startServer(settings, options) {
  const app = await buildServer(settings, options);
  await app.listen({ port: settings.port, host: settings.host });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => app.close());
  console.log(`Goal Rooms is running at ${app.listeningOrigin}`);
  return app;
}
