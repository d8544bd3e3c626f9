import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildServer } from '../buildServer.js';
import { readSettings } from '../settings.js';
import { apiClient } from './apiClient.js';
import { signUp } from './people.js';
import { createTestDatabase } from './testDatabase.js';

/** Follows real time until it is set; a set clock stands still. */
function createClock() {
  let fixed = null;
  let offset = 0;
  return {
    now: () => (fixed ?? Date.now()) + offset,
    set(instant) {
      fixed = new Date(instant).getTime();
      offset = 0;
    },
    advance(milliseconds) {
      offset += milliseconds;
    },
  };
}

/**
 * The real server on a free loopback port, with its own empty data.
 * `environment` takes the operator's variables; `overrides` replaces settings after they are read.
 */
export async function startTestServer(environment = {}, overrides = {}) {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'goalrooms-test-'));
  const defaults = {
    DATA_DIR,
    DATABASE_URL: 'DATABASE_URL' in environment ? undefined : await createTestDatabase(),
    RATE_LIMITS: 'off',
    AI_MODEL: environment.AI_URL ? 'test' : 'off',
  };
  const settings = { ...readSettings({ ...defaults, ...environment }), ...overrides };
  const clock = createClock();
  let port = 0;

  const server = {
    clock,
    settings,
    async start() {
      server.app = await buildServer(settings, { clock });
      server.url = await server.app.listen({ port, host: '127.0.0.1' });
      server.guest = apiClient(server.url);
      ({ port } = server.app.server.address());
    },
    async stop() {
      const closing = server.app.close();
      server.app.server.closeAllConnections();
      await closing;
    },
    async close() {
      await server.stop();
      await rm(DATA_DIR, { recursive: true, force: true });
    },
    signUp: (displayName) => signUp(server.url, displayName),
  };
  await server.start();
  return server;
}
