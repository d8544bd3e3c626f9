import { pushGateway } from '../notifications/pushGateway.js';
import { createDeviceServices } from '../services/deviceServices.js';
import { createAppStore } from './createAppStore.js';
import { startSync } from './sync/startSync.js';

/** The store on this device, already restoring its session. */
export function startAppStore() {
  const services = createDeviceServices({ pushGateway });
  const store = createAppStore(services);
  return { store, stop: startSync(store, services) };
}
