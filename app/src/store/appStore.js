import { reminders } from '../notifications/deviceReminders.js';
import { pushGateway } from '../notifications/pushGateway.js';
import { createDeviceServices } from '../services/deviceServices.js';
import { createAppStore } from './createAppStore.js';
import { startSync } from './sync/startSync.js';

let latest = null;

export const createServices = () => createDeviceServices({ pushGateway, reminders });

/** { store, services, isRunning } of the app last started in this process, if any was. */
export const latestApp = () => latest;

/** The store on this device, already restoring its session. */
export function startAppStore() {
  const services = createServices();
  const app = { store: createAppStore(services), services, isRunning: true };
  const stopSync = startSync(app.store, services);
  latest = app;
  function stop() {
    app.isRunning = false;
    stopSync();
  }
  return { store: app.store, stop };
}
