const listeners = new Set();
let connection = new AbortController();

/** Aborts when the phone loses its network. */
export const connectionSignal = () => connection.signal;

export const isOnline = () => !connection.signal.aborted;

export function onNetworkChange(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Like flight mode: NetInfo reports it, requests fail and open streams drop. */
export function setOnline(online) {
  if (online === isOnline()) return;
  if (online) connection = new AbortController();
  else connection.abort(new TypeError('Network request failed'));
  listeners.forEach((listener) => listener());
}
