const { location, history } = globalThis;

function takeShare() {
  if (!/^\/app\/share\/?$/.test(location.pathname)) return null;
  const query = new URLSearchParams(location.search);
  // A reload must not share it again.
  history.replaceState(null, '', '/');
  return query.get('url') || query.get('text') || '';
}

// Taken on import, before the navigation reads the address.
let waiting = takeShare();

/** A browser shares by opening /app/share?text=… or ?url=… */
export function listenForShares(onShare) {
  if (waiting !== null) onShare(waiting);
  waiting = null;
  return () => {};
}
