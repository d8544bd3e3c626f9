import { FEED_PAGE_SIZE } from '../../../../core/limits.js';
import { memoizeByObject } from '../../../../core/memoize.js';
import { selectIsVisible } from '../deviceSlice.js';
import { forgetWrite } from '../outbox/outboxActions.js';
import { selectUserId } from '../sessionSlice.js';
import { onAbort, watch } from './watch.js';

const SAVE_DELAY_MS = 400;

const firstPage = ({ items, hasOlder }) => ({
  items: items.slice(0, FEED_PAGE_SIZE),
  hasOlder: hasOlder || items.length > FEED_PAGE_SIZE,
});

const firstPages = memoizeByObject((feeds) =>
  Object.fromEntries(Object.entries(feeds).map(([roomId, feed]) => [roomId, firstPage(feed)])),
);

/** What the device keeps of the state, by the names under which `signedIn` hands it back. */
function cacheEntries({ session, rooms, feeds, notifications }) {
  const entries = {
    user: session.user,
    publicUrl: session.publicUrl,
    roomsLoaded: rooms.loaded,
    currentRoomId: rooms.currentId,
    feeds: firstPages(feeds),
    notifications,
  };
  for (const [roomId, { snapshot, changes }] of Object.entries(rooms.journals)) {
    entries[`room/${roomId}`] = snapshot;
    entries[`changes/${roomId}`] = changes;
  }
  return entries;
}

/**
 * Saves what changed, shortly after it changes. Returns the function to call with each confirmed
 * write: it leaves the device only once the cache holds its result, so no restart shows it undone.
 */
export function saveCache({ store, services, signal }) {
  const userId = selectUserId(store.getState());
  const confirmed = [];
  // The profile from signing in is not in the cache yet.
  let saved = { ...cacheEntries(store.getState()), user: null };
  let timer = null;

  function flush() {
    clearTimeout(timer);
    timer = null;
    const entries = cacheEntries(store.getState());
    for (const name in { ...saved, ...entries }) {
      if (entries[name] === saved[name]) continue;
      services.storage.saveCache(userId, name, entries[name]).catch(services.reportError);
    }
    saved = entries;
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
