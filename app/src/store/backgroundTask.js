import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { deliverInbox } from '../notifications/deliverPushes.js';
import { pushGateway } from '../notifications/pushGateway.js';
import { raise, withdraw } from '../notifications/systemTray';
import { createServices, latestApp } from './appStore.js';
import { remindFromApp, remindWhileClosed } from './reminders/remindInBackground.js';

const TASK = 'collect-notifications';
// The shortest that Android allows. iOS picks its own times.
const INTERVAL_MINUTES = 15;

/** Takes back nudges that were answered on another device, or have cleared themselves. */
async function withdrawAnswered(api) {
  const nudges = await api.get('/me/nudges');
  const waiting = nudges.filter(
    ({ reply, dismissed, clearedAt }) => !reply && !dismissed && !clearedAt,
  );
  await withdraw(
    ({ type, nudgeId }) => type === 'nudge' && !waiting.some(({ id }) => id === nudgeId),
  );
}

async function collect(services) {
  const loadToken = async () => (await services.savedSession.load())?.token;
  const token = await loadToken();
  if (!token) return;
  services.api.setToken(token);
  await deliverInbox(services, {
    show: raise,
    isAllowed: async () => (await loadToken()) === token,
  });
  await pushGateway.inTurn(() => withdrawAnswered(services.api));
}

function remind() {
  const app = latestApp();
  if (app?.isRunning) return remindFromApp(app);
  return remindWhileClosed(createServices(), () => latestApp() === app);
}

// At module scope, because the system starts the task without rendering the app.
defineTask(TASK, async () => {
  const outcomes = await Promise.allSettled([collect(createServices()), remind()]);
  const hasFailed = outcomes.some(({ status }) => status === 'rejected');
  return hasFailed ? BackgroundTaskResult.Failed : BackgroundTaskResult.Success;
});

export const startCollecting = () => registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES });
export const stopCollecting = () => unregisterTaskAsync(TASK);
