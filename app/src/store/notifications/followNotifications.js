import { selectIsVisible, selectWakings } from '../deviceSlice.js';
import { followStream } from '../sync/followStream.js';
import { onAbort, runWhile } from '../sync/watch.js';
import { pushTokenMade } from './notificationsSlice.js';
import { ignoreRefusal, receiveCard, refreshNudges, showPushes } from './nudgeActions.js';

async function registerDevice({ store, services: { api, pushGateway, newId } }) {
  const token = store.getState().notifications.pushToken ?? `local:${newId()}`;
  if (pushGateway.registrations.includes(token)) return;
  store.dispatch(pushTokenMade(token));
  await api.post('/me/push-tokens', { token });
  pushGateway.register(token);
}

/** Keeps pushes and nudge cards coming, whichever room is open and while the app is hidden. */
export function followNotifications(session) {
  const { store, services, signal } = session;
  const { tabs } = services.pushGateway;
  const unhurried = (work) => work.catch(ignoreRefusal).catch(services.reportError);

  // A catch-up that fails ends the stream, to be tried again. Other events do not hold it up.
  const handlers = {
    ready() {
      unhurried(registerDevice(session));
      tabs.tellOthers();
      return Promise.all([store.dispatch(refreshNudges()), store.dispatch(showPushes())]);
    },
    card(nudge) {
      tabs.tellOthers();
      unhurried(store.dispatch(receiveCard(nudge)));
    },
    notification: (push) => void unhurried(store.dispatch(showPushes([push]))),
  };
  const onEvent = (name, data) => handlers[name]?.(data);

  const selectConnectionKey = (state) =>
    (selectIsVisible(state) || !tabs.needsView) && `${selectWakings(state)}`;
  runWhile(store, selectConnectionKey, signal, (_, stop) => {
    const stopListening = tabs.onTold(() => unhurried(store.dispatch(refreshNudges())));
    onAbort(stop, stopListening);
    tabs.takeTurns(selectIsVisible(store.getState()), stop, (turn) =>
      followStream(session, '/me/feed?cards=true', turn, { onEvent }),
    );
  });
}
