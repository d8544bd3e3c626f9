import { endRefusedSession } from '../accountActions.js';
import {
  clockTicked,
  networkChanged,
  reachabilityChanged,
  visibilityChanged,
} from '../deviceSlice.js';
import { restoreInvite } from '../inviteSlice.js';
import { followNotifications } from '../notifications/followNotifications.js';
import { sendOutbox } from '../outbox/sendOutbox.js';
import { clearRemindersAtSignOut } from '../reminders/followReminders.js';
import { restoreSession } from '../sessionActions.js';
import { selectToken } from '../sessionSlice.js';
import { finishSignOuts } from './finishSignOuts.js';
import { followRoom } from './followRoom.js';
import { createPacer } from './pacer.js';
import { saveCache } from './saveCache.js';
import { stayFresh } from './stayFresh.js';
import { tellTimeZone } from './tellTimeZone.js';
import { onAbort, runWhile } from './watch.js';

const MINUTE_MS = 60_000;

function followDevice({ dispatch, getState }, services, signal) {
  let timer;
  // Ticks on the minute, so "today" turns over at midnight.
  function tick() {
    clearTimeout(timer);
    dispatch(clockTicked(services.now()));
    timer = setTimeout(tick, MINUTE_MS - (services.now() % MINUTE_MS));
  }
  tick();
  onAbort(signal, () => clearTimeout(timer));

  services.api.listen({
    onReachable(online) {
      if (online !== getState().device.online) dispatch(reachabilityChanged(online));
    },
    onUnauthorised: () => dispatch(endRefusedSession()).catch(services.reportError),
  });
  const stopListening = services.listenToDevice({
    onVisible(visible) {
      tick();
      dispatch(visibilityChanged(visible));
    },
    onNetworkChange: () => dispatch(networkChanged()),
  });
  onAbort(signal, stopListening);
}

/** Starts all that the store does by itself, and returns a function that stops it. */
export function startSync(store, services) {
  const controller = new AbortController();
  const pacer = createPacer(services.firstRetryMs);
  followDevice(store, services, controller.signal);
  finishSignOuts({ store, services, pacer, signal: controller.signal });
  clearRemindersAtSignOut(store, services, controller.signal);

  runWhile(store, selectToken, controller.signal, (_, signal) => {
    const session = { store, services, pacer, signal };
    sendOutbox({ ...session, onConfirmed: saveCache(session) });
    stayFresh(session);
    followRoom(session);
    tellTimeZone(session);
    followNotifications(session);
  });

  const restore = () => store.dispatch(restoreSession());
  services.savedSession.onChange?.(restore);
  store.dispatch(restoreInvite()).catch(services.reportError).then(restore);

  return () => {
    controller.abort();
    services.api.setToken(null);
  };
}
