import { selectIsOnline, selectIsVisible, selectWakings } from '../deviceSlice.js';
import { accountLoaded, selectPublicUrl } from '../sessionSlice.js';
import { refreshRoomList } from './catchUp.js';
import { keepTrying } from './keepTrying.js';
import { runWhile, watch } from './watch.js';

export async function refreshAccount({ store, services: { api, storage } }) {
  const before = store.getState().session.user;
  const [user, { publicUrl }, wasDeleting] = await Promise.all([
    api.get('/me'),
    // It fails on a full disk, when an account can still be read.
    api.get('/health').catch(() => ({ publicUrl: selectPublicUrl(store.getState()) })),
    storage.isDeleting(before.id),
  ]);
  // A profile edit confirmed meanwhile may be newer than this answer.
  if (store.getState().session.user === before) store.dispatch(accountLoaded({ user, publicUrl }));
  // The account is there, so an earlier deletion that got no reply never arrived.
  if (wasDeleting) await storage.markDeleting(user.id, false);
}

/** Refetches the account and rooms at the start, on return to the app and after being offline. */
export function stayFresh(session) {
  const { store, services, pacer, signal } = session;

  const selectRefreshKey = (state) =>
    selectIsVisible(state) && selectIsOnline(state) && `${selectWakings(state)}`;
  runWhile(store, selectRefreshKey, signal, (_, stop) =>
    keepTrying(pacer, stop, () =>
      Promise.all([refreshAccount(session), store.dispatch(refreshRoomList(stop))]),
    ),
  );

  const selectIsSearching = (state) => selectIsVisible(state) && !selectIsOnline(state);
  runWhile(store, selectIsSearching, signal, async (_, stop) => {
    await pacer.pause(0, stop);
    await keepTrying(pacer, stop, () => services.api.get('/health', { signal: stop }));
  });

  watch(store, selectWakings, signal, pacer.wake);
  watch(store, selectIsOnline, signal, (online) => online && pacer.wake());
}
