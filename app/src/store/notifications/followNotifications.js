import { deliverInbox, deliverPushes } from '../../notifications/deliverPushes.js';
import { selectIsVisible, selectWakings } from '../deviceSlice.js';
import { followStream } from '../sync/followStream.js';
import { onAbort, runWhile } from '../sync/watch.js';
import { pushTokenMade } from './notificationsSlice.js';
import { ignoreRefusal, receiveCard, refreshNudges } from './nudgeActions.js';

async function registerDevice({ store, services: { api, pushGateway, newId } }) {
  const token = store.getState().notifications.pushToken ?? `local:${newId()}`;
  if (pushGateway.registrations.includes(token)) return;
  store.dispatch(pushTokenMade(token));
  await api.post('/me/push-tokens', { token });
  pushGateway.register(token);
}

const unhurried = ({ reportError }, work) => void work.catch(ignoreRefusal).catch(reportError);

/** Only the tab whose `turn` it is shows pushes. A sign-out ends the turn too. */
function holdStream(session, turn) {
  const { store, services } = session;
  const { tabs, onReady } = services.pushGateway;
  const options = { isAllowed: () => !turn.aborted };
  const catchUp = () => deliverInbox(services, options);
  const stopListening = onReady(() => unhurried(services, catchUp()));
  onAbort(turn, stopListening);

  // A catch-up that fails ends the stream, to be tried again. Other events do not hold it up.
  const handlers = {
    ready() {
      unhurried(services, registerDevice(session));
      tabs.tellOthers();
      return Promise.all([store.dispatch(refreshNudges()), catchUp()]);
    },
    card(nudge) {
      tabs.tellOthers();
      unhurried(services, store.dispatch(receiveCard(nudge)));
    },
    notification: (push) => unhurried(services, deliverPushes(services, [push], options)),
  };
  const onEvent = (name, data) => handlers[name]?.(data);
  return followStream(session, '/me/feed?cards=true', turn, { onEvent });
}

/** Keeps pushes and nudge cards coming, whichever room is open and while the app is hidden. */
export function followNotifications(session) {
  const { store, services, signal } = session;
  const { tabs } = services.pushGateway;
  const selectConnectionKey = (state) =>
    (selectIsVisible(state) || !tabs.needsView) && `${selectWakings(state)}`;

  runWhile(store, selectConnectionKey, signal, (_, stop) => {
    const stopListening = tabs.onTold(() => unhurried(services, store.dispatch(refreshNudges())));
    onAbort(stop, stopListening);
    tabs.takeTurns(selectIsVisible(store.getState()), stop, (turn) => holdStream(session, turn));
  });
}
