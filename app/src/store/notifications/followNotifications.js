import { deliverInbox, deliverPushes } from '../../notifications/deliverPushes.js';
import { selectIsVisible, selectWakings } from '../deviceSlice.js';
import { followReminders } from '../reminders/followReminders.js';
import { closeGapBefore, refreshRoomList, refreshRooms } from '../sync/catchUp.js';
import { followStream } from '../sync/followStream.js';
import { keepTrying } from '../sync/keepTrying.js';
import { onAbort, runWhile } from '../sync/watch.js';
import { cheerStored, listLoaded, nudgeStored, pushTokenMade } from './notificationsSlice.js';
import { ignoreRefusal, refreshNudges } from './nudgeActions.js';

async function registerDevice({ store, services: { api, pushGateway, newId } }) {
  const token = store.getState().notifications.pushToken ?? `local:${newId()}`;
  if (pushGateway.registrations.includes(token)) return;
  store.dispatch(pushTokenMade(token));
  await api.post('/me/push-tokens', { token });
  pushGateway.register(token);
}

const unhurried = ({ reportError }, work) => void work.catch(ignoreRefusal).catch(reportError);

/** Only the tab whose `turn` it is shows pushes and reminders. A sign-out ends the turn too. */
function holdStream(session, turn) {
  const { store, services } = session;
  const { tabs, onReady } = services.pushGateway;
  const options = { isAllowed: () => !turn.aborted };
  const catchUp = () => deliverInbox(services, options);
  const stopListening = onReady(() => unhurried(services, catchUp()));
  onAbort(turn, stopListening);
  followReminders(session, turn);

  const inBackground = (action) =>
    void keepTrying(session.pacer, turn, () => store.dispatch(action));

  function share(action) {
    store.dispatch(action);
    tabs.tellOthers('nudges');
  }

  // A catch-up that fails ends the stream, to be tried again. Other events do not hold it up.
  const handlers = {
    ready({ rooms }) {
      inBackground(refreshRooms(rooms, turn));
      unhurried(services, registerDevice(session));
      tabs.tellOthers('nudges');
      tabs.tellOthers('rooms');
      return Promise.all([store.dispatch(refreshNudges()), catchUp()]);
    },
    card: (nudge) => share(nudgeStored(nudge)),
    cheer: (cheer) => share(cheerStored(cheer)),
    mutes: ({ userIds }) => share(listLoaded({ name: 'mutedIds', list: userIds })),
    room(news) {
      tabs.tellOthers('rooms');
      inBackground(closeGapBefore(news, turn));
    },
    notification: (push) => unhurried(services, deliverPushes(services, [push], options)),
  };
  const onEvent = (name, data) => handlers[name]?.(data);
  return followStream(session, '/me/feed?cards=true', turn, { onEvent });
}

/** Keeps pushes, nudge cards and every room's changes coming, also while the app is hidden. */
export function followNotifications(session) {
  const { store, services, signal } = session;
  const { tabs } = services.pushGateway;
  const selectConnectionKey = (state) =>
    (selectIsVisible(state) || !tabs.needsView) && `${selectWakings(state)}`;

  runWhile(store, selectConnectionKey, signal, (_, stop) => {
    const stopListening = tabs.onTold((topic) => {
      if (topic === 'nudges') unhurried(services, store.dispatch(refreshNudges()));
      // A hidden tab's rooms catch up when it is looked at again.
      else if (selectIsVisible(store.getState()))
        unhurried(services, store.dispatch(refreshRoomList(stop)));
    });
    onAbort(stop, stopListening);
    tabs.takeTurns(selectIsVisible(store.getState()), stop, (turn) => holdStream(session, turn));
  });
}
