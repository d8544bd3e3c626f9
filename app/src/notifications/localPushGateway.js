// PushGateway without a vendor: our own stream and the background task feed it through `emit`.
import { ACKS_PER_REQUEST } from '../../../core/nudges/schemas.js';
import { createTurns } from '../services/turns.js';
import { tabs as onlyTab } from './tabs.js';

const SHOWN_KEY = 'goalrooms/v1/shownPushes';

/** With a `storage` (AsyncStorage's interface), what was shown is remembered across restarts. */
export function createLocalPushGateway({ storage, tabs = onlyTab } = {}) {
  const registrations = [];
  const handlers = new Set();
  const readyListeners = new Set();
  let shownIds = [];
  // So that the stream, a catch-up and the background task never race.
  const inTurn = createTurns();

  /** A handler returns false when it had no way to show the push. */
  async function handOver(push) {
    const answers = await Promise.all([...handlers].map((handler) => handler(push)));
    return answers.some((answer) => answer !== false);
  }

  async function showOnce(push, show) {
    const stored = JSON.parse((await storage?.getItem(SHOWN_KEY)) ?? '[]');
    shownIds = [...new Set([...stored, ...shownIds])].slice(-ACKS_PER_REQUEST);
    if (shownIds.includes(push.id)) return true;
    if (!(await show(push))) return false;
    shownIds.push(push.id);
    // A full device must still get to acknowledge what it has shown.
    await storage?.setItem(SHOWN_KEY, JSON.stringify(shownIds)).catch(() => {});
    return true;
  }

  return {
    registrations,
    tabs,
    inTurn,
    register(token) {
      if (!registrations.includes(token)) registrations.push(token);
    },
    onReceive(handler) {
      handlers.add(handler);
      readyListeners.forEach((listener) => listener());
      return () => void handlers.delete(handler);
    },
    /** Tells when a handler is added: the stream can open before anything could show its pushes. */
    onReady(listener) {
      readyListeners.add(listener);
      return () => void readyListeners.delete(listener);
    },
    /** Resolves with whether the push has been shown on this device, now or before. */
    emit: (push, { show = handOver, isAllowed = () => true } = {}) =>
      inTurn(() => showOnce(push, async () => (await isAllowed()) && show(push))),
    emitTest: () => handOver({ id: 'test', type: 'test' }),
  };
}
