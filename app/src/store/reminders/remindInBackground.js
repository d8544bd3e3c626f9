import { createAppStore } from '../createAppStore.js';
import { ignoreRefusal, refreshNudges } from '../notifications/nudgeActions.js';
import { restoreSession } from '../sessionActions.js';
import { selectUserId } from '../sessionSlice.js';
import { clockTicked } from '../deviceSlice.js';
import { refreshRoomList } from '../sync/catchUp.js';
import { cacheGroups } from '../sync/saveCache.js';
import { refreshAccount } from '../sync/stayFresh.js';
import { scheduleReminders } from './followReminders.js';

/** Resolves with whether the session still holds. Offline, the device's own copy has to do. */
async function catchUp(store, services) {
  const outcomes = await Promise.allSettled([
    refreshAccount({ store, services }),
    store.dispatch(refreshRoomList()),
    store.dispatch(refreshNudges()),
  ]);
  const failures = outcomes.filter(({ reason }) => reason).map(({ reason }) => reason);
  failures.forEach(ignoreRefusal);
  return !failures.some(({ status }) => status === 401);
}

/** For a hidden app that the system has woken. */
export async function remindFromApp({ store, services }) {
  if (!selectUserId(store.getState())) return;
  await catchUp(store, services);
  await store.dispatch(scheduleReminders());
}

/** For a closed app, on a store of its own. It gives way if the app is opened meanwhile. */
export async function remindWhileClosed(services, isStillClosed) {
  const store = createAppStore(services);
  store.dispatch(clockTicked(services.now()));
  await store.dispatch(restoreSession());
  const userId = selectUserId(store.getState());
  if (!userId) return;
  const isSignedIn = await catchUp(store, services);
  if (!isStillClosed()) return;
  if (!isSignedIn) return services.reminders.clear();
  // Or a later run without a connection would bring back what a teammate has finished.
  await services.storage.saveCache(userId, cacheGroups(store.getState()));
  await store.dispatch(scheduleReminders(isStillClosed));
}
