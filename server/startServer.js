import { buildServer } from './buildServer.js';

const GIVE_UP_MS = 9000;

/** Ends the streams, lets requests under way finish, and closes the database. */
async function stop(app) {
  setTimeout(() => {
    console.error('goalrooms: gave up waiting for a clean stop. Confirmed writes are safe.');
    process.exit(1);
  }, GIVE_UP_MS).unref();
  await app.close();
  console.log('Goal Rooms has stopped.');
}

/** Builds the server, listens, and stops it cleanly on a signal. */
export async function startServer(settings) {
  const app = await buildServer(settings);
  try {
    await app.listen({ port: settings.port, host: settings.host });
  } catch (error) {
    await app.close();
    throw error;
  }
  // Ctrl-C under npm arrives twice, so later signals are heard too, and ignored.
  let stopping;
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => (stopping ??= stop(app)));
  console.log(`Goal Rooms is running at ${app.listeningOrigin}`);
  console.log(`Its ${settings.databaseUrl ? 'images are' : 'data is'} in ${settings.dataDir}`);
  return app;
}
