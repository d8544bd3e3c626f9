import { membersOf } from '../../../core/roomState.js';
import { publishRevision } from './channels.js';

const GATHER_MS = 1000;

/**
 * Tells each member's own stream that a room has changed. Changes are gathered for a second, off
 * the write's path, so a busy room costs no more than a quiet one.
 */
export function signalRoomChanges(app) {
  const changed = new Map();
  let timer = null;

  function gather(before, state) {
    const { id, revision } = state.room;
    // Those who were in the room before hear of it too, so that a leaver's devices drop it.
    const earlier = changed.get(id)?.earlier ?? membersOf(before);
    changed.set(id, { revision, earlier, members: membersOf(state) });
    timer ??= setTimeout(send, GATHER_MS).unref();
  }

  function publish(tx, [roomId, { revision, earlier, members }]) {
    for (const userId of new Set([...earlier, ...members].map(({ id }) => id))) {
      publishRevision(tx, userId, { roomId, revision });
    }
  }

  async function send() {
    clearTimeout(timer);
    timer = null;
    const rooms = [...changed];
    changed.clear();
    if (rooms.length === 0) return;
    await app.database
      .transact((tx) => rooms.forEach((room) => publish(tx, room)))
      // A database that is out of reach ends the streams too, and their devices catch up.
      .catch(() => {});
  }

  app.rooms.onChange((tx, { before, state }) => tx.afterCommit(() => gather(before, state)));
  // Other servers' streams stay open.
  app.addHook('preClose', send);
}
