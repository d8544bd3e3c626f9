// The app's real store, outbox and API client in Node. Only the device itself is stood in for.
import { randomUUID } from 'node:crypto';
import { setMaxListeners } from 'node:events';
import { createApiClient } from '../../services/apiClient.js';
import { createDeviceStorage } from '../../services/deviceStorage.js';
import { createLocalPushGateway } from '../../notifications/localPushGateway.js';
import { createAppStore } from '../createAppStore.js';
import { queueWrite } from '../outbox/outboxActions.js';
import { startSync } from '../sync/startSync.js';
import { until } from '../sync/watch.js';
import { phoneStorage } from './phoneStorage.js';

const WAIT_MS = 20_000;
const NO_SCHEDULE = { async schedule() {}, async clear() {}, async release() {} };

// Node takes over ten listeners on one abort signal for a leak; a session holds a few more.
setMaxListeners(20);

/**
 * A device whose storage outlives `restart`, and begins with the `stored` [key, text] pairs.
 * `person` ({ token, user }) is signed in on it.
 */
export async function startDevice(baseUrl, person, { stored, ...overrides } = {}) {
  const entries = new Map(stored);
  let session = person ? { token: person.token, user: person.user } : null;
  let unended = [];

  const device = {
    entries,
    backend: phoneStorage(entries),
    errors: [],
    dispatch: (action) => device.store.dispatch(action),
    select: (selector, ...args) => selector(device.store.getState(), ...args),
    save: (type, target) => device.dispatch(queueWrite(type, target)),

    async waitFor(selector) {
      const value = await until(device.store, selector, AbortSignal.timeout(WAIT_MS));
      if (!value) throw new Error(`The device never reached: ${selector}`);
      return value;
    },

    async start() {
      const reportError = (error) => void device.errors.push(error);
      device.services = {
        api: createApiClient({ baseUrl, fetch, reportError }),
        storage: createDeviceStorage(device.backend),
        savedSession: {
          load: async () => session,
          save: async (next) => void (session = next),
          clear: async () => void (session = null),
          loadUnended: async () => unended,
          saveUnended: async (tokens) => void (unended = tokens),
        },
        pushGateway: createLocalPushGateway(),
        reminders: NO_SCHEDULE,
        listenToDevice({ onVisible, onNetworkChange }) {
          Object.assign(device, { setVisible: onVisible, changeNetwork: onNetworkChange });
          return () => {};
        },
        reportError,
        newId: randomUUID,
        now: () => Date.now(),
        firstRetryMs: 5,
        ...overrides,
      };
      device.store = createAppStore(device.services);
      device.stop = startSync(device.store, device.services);
      await device.waitFor((state) => state.session.status !== 'loading');
    },

    async restart() {
      device.stop();
      // Lets storage finish what it was asked for, as it would within moments of a tap.
      await device.services.storage.loadInvite();
      await device.start();
    },
  };
  await device.start();
  return device;
}
