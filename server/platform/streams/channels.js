import { Refusal } from '../../../core/refusal.js';
import { eventFrame, openEventStream } from './eventStream.js';

export const STREAMS_PER_USER = 40;

export const roomChannel = (roomId) => `room/${roomId}`;
export const userChannel = (userId) => `user/${userId}`;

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
  const byUser = new Map();

  function open(channel, request, reply) {
    const { user, sessionId } = request;
    if (byUser.get(user.id)?.size >= STREAMS_PER_USER) {
      throw new Refusal(429, 'too_often', 'This account is open in too many places at once.');
    }
    const listener = { channel, sessionId };
    listener.stream = openEventStream(reply, () => {
      removeFrom(byChannel, channel, listener);
      removeFrom(byUser, user.id, listener);
    });
    addTo(byChannel, channel, listener);
    addTo(byUser, user.id, listener);
    return listener.stream;
  }

  function close({ userId, channel, sessionId }) {
    for (const listener of byUser.get(userId) ?? []) {
      if (channel && listener.channel !== channel) continue;
      if (sessionId && listener.sessionId !== sessionId) continue;
      listener.stream.close();
    }
  }

  /** A message is { channel, events: [[name, data]] } or { close: { userId, channel?, sessionId? } }. */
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
    countFor: (userId) => byUser.get(userId)?.size ?? 0,
    closeAll: () => [...byUser.keys()].forEach((userId) => close({ userId })),
  };
}
