import { fileURLToPath } from 'node:url';
import autoload from '@fastify/autoload';
import Fastify from 'fastify';
import { ALLOWANCES } from './allowances.js';
import { createAi } from './areas/ai/createAi.js';
import { requireSignIn } from './areas/accounts/auth/requireSignIn.js';
import { createImageStore } from './areas/media/imageStore.js';
import { describeApi } from './areas/openapi/describeApi.js';
import { mendPageAddress, showMissingPage } from './areas/pages/invite/strayAddresses.js';
import { createRoomStore } from './areas/rooms/roomStore.js';
import { scheduleUpkeep } from './areas/upkeep/scheduleUpkeep.js';
import { paceWrites } from './areas/rooms/writes/pace.js';
import { openDatabase } from './platform/db/openDatabase.js';
import { createStreams } from './platform/streams/channels.js';
import { closeConnectionsOnStop } from './platform/http/closeConnections.js';
import { addressRefuser, answerErrors } from './platform/http/errors.js';
import { guardLargeAnswers } from './platform/http/largeAnswers.js';
import { limitRates } from './platform/http/rateLimits.js';
import { readRequests } from './platform/http/requests.js';
import { sendSecurityHeaders } from './platform/http/securityHeaders.js';

// For receiving a request, a photo on a slow connection included. Streams are not cut by it.
const REQUEST_TIMEOUT_MS = 120_000;

/** The whole server, not yet listening. Each area's routes.js is found by its name. */
export async function buildServer(settings, { clock = { now: () => Date.now() } } = {}) {
  const refuseAddress = addressRefuser(showMissingPage);
  const app = Fastify({
    logger: { level: 'warn' },
    // Only faults are logged, each on one line, so a logger for each request would add nothing.
    childLoggerFactory: (logger) => logger,
    forceCloseConnections: 'idle',
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    rewriteUrl: mendPageAddress,
    frameworkErrors: refuseAddress,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // Loading every area can take over the default ten seconds on a slow or busy machine.
    pluginTimeout: 0,
  });
  const now = () => new Date(clock.now()).toISOString();
  const streams = createStreams();
  const database = await openDatabase(settings, { now, streams, log: app.log });

  app.decorate('settings', settings);
  app.decorate('now', now);
  app.decorate('database', database);
  app.decorate('streams', streams);
  app.decorate('rooms', createRoomStore(database));
  app.decorate('images', createImageStore(app));
  app.decorate('ai', createAi({ settings, log: console }));
  app.decorate('routeTable', []);
  // Fastify lists a plugin's root with a second slash.
  app.addHook('onRoute', (route) =>
    app.routeTable.push({ ...route, url: route.url.replace('//', '/') }),
  );
  app.addHook('preClose', async () => streams.closeAll());
  app.addHook('onClose', () => database.close());

  closeConnectionsOnStop(app);
  await sendSecurityHeaders(app);
  answerErrors(app, refuseAddress);
  readRequests(app);
  requireSignIn(app);
  if (settings.rateLimits) limitRates(app, ALLOWANCES);
  app.decorate('requirePace', paceWrites(app));
  await guardLargeAnswers(app);
  await describeApi(app);
  await app.register(autoload, {
    dir: fileURLToPath(new URL('.', import.meta.url)),
    matchFilter: (path) => /[\\/]routes\.js$/.test(path),
    dirNameRoutePrefix: false,
    forceESM: true,
  });
  await app.register(scheduleUpkeep);
  // Last, so that work which uses the model has stopped by then.
  await app.register(async (last) => last.addHook('preClose', async () => app.ai.close()));
  return app;
}
