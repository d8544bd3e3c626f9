import { fileURLToPath } from 'node:url';
import autoload from '@fastify/autoload';
import compress from '@fastify/compress';
import Fastify from 'fastify';
import { requireSignIn } from './auth/requireSignIn.js';
import { openDatabase } from './db/openDatabase.js';
import { createStreams } from './feed/streams.js';
import { answerErrors } from './http/errors.js';
import { readRequests } from './http/requests.js';
import { createRoomStore } from './rooms/roomStore.js';

/** The whole server, not yet listening. Each area's routes.js is found by its name. */
export async function buildServer(settings, { clock = { now: () => Date.now() } } = {}) {
  const app = Fastify({ logger: { level: 'warn' }, forceCloseConnections: 'idle' });
  const now = () => new Date(clock.now()).toISOString();
  const streams = createStreams();
  const database = await openDatabase(settings, { now, streams, log: app.log });

  app.decorate('settings', settings);
  app.decorate('now', now);
  app.decorate('database', database);
  app.decorate('streams', streams);
  app.decorate('rooms', createRoomStore(database));
  app.addHook('preClose', async () => streams.closeAll());
  app.addHook('onClose', () => database.close());

  answerErrors(app);
  readRequests(app);
  requireSignIn(app);
  await app.register(compress, { globalDecompression: false, encodings: ['gzip'] });
  await app.register(autoload, {
    dir: fileURLToPath(new URL('.', import.meta.url)),
    matchFilter: (path) => /[\\/]routes\.js$/.test(path),
    dirNameRoutePrefix: false,
    forceESM: true,
  });
  return app;
}
