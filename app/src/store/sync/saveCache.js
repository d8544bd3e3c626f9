import { FEED_PAGE_SIZE } from '../../../../core/limits.js';
import { memoizeByObject } from '../../../../core/memoize.js';
import { selectIsVisible, selectToday } from '../deviceSlice.js';
import { forgetWrite } from '../outbox/outboxActions.js';
import { revisionBefore } from '../roomsSlice.js';
import { selectUserId } from '../sessionSlice.js';
import { onAbort, watch } from './watch.js';

const SAVE_DELAY_MS = 400;

const firstPage = memoizeByObject((feed) =>
  feed.items.length > FEED_PAGE_SIZE
    ? { items: feed.items.slice(0, FEED_PAGE_SIZE), hasOlder: true }
    : feed,
);

/** Running rooms before ended ones, and in each the open one and then the latest to end. */
function byNeed(state) {
  const isEnded = (room) => room.endDate < selectToday(state);
  const isOpen = (room) => room.id === state.rooms.currentId;
  return Object.values(state.rooms.byId)
    .map(({ room }) => room)
    .sort(
      (a, b) =>
        isEnded(a) - isEnded(b) || isOpen(b) - isOpen(a) || b.endDate.localeCompare(a.endDate),
    );
}

function roomEntries({ rooms, feeds }, roomId) {
  const { snapshot, changes } = rooms.journals[roomId];
  return Object.fromEntries([
    [`room/${roomId}`, snapshot],
    ...changes.map((change) => [`changes/${roomId}/${revisionBefore(change)}`, change]),
    [`feed/${roomId}`, feeds[roomId] && firstPage(feeds[roomId])],
  ]);
}

/** What the device keeps, most needed first, by the names under which `signedIn` hands it back. */
export function cacheGroups(state) {
  const { session, rooms, notifications, drafts } = state;
  const account = {
    user: session.user,
    publicUrl: session.publicUrl,
    roomsLoaded: rooms.loaded,
    currentRoomId: rooms.currentId,
    notifications,
    drafts: drafts.length > 0 && drafts,
  };
  return [account, ...byNeed(state).map(({ id }) => roomEntries(state, id))];
}

/**
 * Saves what changed, shortly after it changes. Returns the function to call with each confirmed
 * write: it leaves the device only once the cache holds its result, so no restart shows it undone.
 */
export function saveCache({ store, services, signal }) {
  const userId = selectUserId(store.getState());
  const confirmed = [];
  let timer = null;

  function flush() {
    clearTimeout(timer);
    timer = null;
    services.storage.saveCache(userId, cacheGroups(store.getState())).catch(services.reportError);
    forgetConfirmed();
  }

  function forgetConfirmed() {
    for (const write of confirmed.splice(0)) {
      store.dispatch(forgetWrite(write)).catch(services.reportError);
    }
  }

  const schedule = () => (timer ??= setTimeout(flush, SAVE_DELAY_MS));
  watch(store, (state) => state, signal, schedule);
  watch(store, selectIsVisible, signal, (visible) => visible || flush());
  onAbort(signal, () => {
    clearTimeout(timer);
    // After a sign-out there is no cache left to wait for.
    if (selectUserId(store.getState()) !== userId) forgetConfirmed();
  });

  return (write) => confirmed.push(write);
}
