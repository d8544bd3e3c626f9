import { eventFrame, openEventStream } from './eventStream.js';

function addTo(index, key, listener) {
  if (!index.has(key)) index.set(key, new Set());
  index.get(key).add(listener);
}

function removeFrom(index, key, listener) {
  index.get(key).delete(listener);
  if (index.get(key).size === 0) index.delete(key);
}

/** This server's open streams. Transactions reach them through tx.publish. */
export function createStreams() {
  const byChannel = new Map();
  const byOwner = new Map();

  /** `owner` and `pass` say whose stream it is and what let them in, so that it can be closed. */
  function open(reply, { channel, owner, pass }) {
    const listener = { channel, pass };
    listener.stream = openEventStream(reply, () => {
      removeFrom(byChannel, channel, listener);
      removeFrom(byOwner, owner, listener);
    });
    addTo(byChannel, channel, listener);
    addTo(byOwner, owner, listener);
    return listener.stream;
  }

  function close({ owner, channel, pass }) {
    for (const listener of byOwner.get(owner) ?? []) {
      if (channel && listener.channel !== channel) continue;
      if (pass && listener.pass !== pass) continue;
      listener.stream.close();
    }
  }

  /** A message is { channel, events: [[name, data]] } or { close: { owner, channel?, pass? } }. */
  function deliver(message) {
    if (message.close) return close(message.close);
    const listeners = byChannel.get(message.channel);
    if (!listeners) return;
    const frames = Buffer.from(message.events.map((event) => eventFrame(...event)).join(''));
    for (const { stream } of listeners) stream.write(frames);
  }

  return {
    open,
    deliver,
    countFor: (owner) => byOwner.get(owner)?.size ?? 0,
    closeAll: () => [...byOwner.keys()].forEach((owner) => close({ owner })),
  };
}
