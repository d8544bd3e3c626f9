// Absent on plain http away from localhost.
const { locks } = navigator;
const channel = new BroadcastChannel('goalrooms/nudges');

/**
 * Runs task(signal) in one tab at a time, since a browser allows six connections to a host in all.
 * A tab that comes into view takes over, and the one before queues up again.
 */
async function takeTurns(isVisible, signal, task) {
  if (!locks) return task(signal);
  for (let steal = isVisible; !signal.aborted; steal = false) {
    const turn = new AbortController();
    signal.addEventListener('abort', () => turn.abort());
    try {
      await locks.request('goalrooms/feed', steal ? { steal } : { signal }, () =>
        task(turn.signal),
      );
    } catch (error) {
      if (error.name !== 'AbortError') throw error;
    } finally {
      turn.abort();
    }
  }
}

export const tabs = {
  takeTurns,
  /** A page without locks may not notify either, so it gives up its stream when hidden. */
  needsView: !locks,
  tellOthers: (topic) => channel.postMessage(topic),
  onTold(listener) {
    const hear = ({ data }) => listener(data);
    channel.addEventListener('message', hear);
    return () => channel.removeEventListener('message', hear);
  },
};
