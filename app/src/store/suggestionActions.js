import { Refusal } from '../../../core/refusal.js';
import { statusChanged, suggested } from './suggestionPlan.js';

const CHECK_MS = 1500;

const INTERRUPTED = {
  phase: 'failed',
  code: 'interrupted',
  text: 'The connection dropped before the plan was finished.',
};

function failure({ code, message, details }) {
  if (code === 'offline') return INTERRUPTED;
  return { phase: 'failed', code, why: details.why, text: details.reason ?? message };
}

/** The status to show while it is too early to ask, or null. */
async function reasonToWait(api, signal) {
  try {
    const { state, progress } = await api.get('/ai/status', { signal });
    return state === 'downloading' ? { phase: 'downloading', progress } : null;
  } catch (error) {
    if (error.code === 'offline') return { phase: 'offline' };
    throw error;
  }
}

/**
 * Asks for suggestions, first waiting for a connection and a model. Each step goes to `onStep` as
 * an action of suggestionPlan.js; none does after the signal aborts.
 */
export const streamSuggestions =
  (body, { signal, onStep }) =>
  async (_, __, { api }) => {
    const report = (status) => signal.aborted || onStep(statusChanged(status));
    let outcome = INTERRUPTED;

    function handleEvent(name, data) {
      if (name === 'waiting') report({ phase: 'waiting', position: data.position });
      if (name === 'todo') onStep(suggested(data));
      if (name === 'done') outcome = { phase: 'done' };
      if (name === 'error') outcome = failure({ ...data, details: data });
    }

    try {
      for (let wait; (wait = await reasonToWait(api, signal));) {
        report(wait);
        await new Promise((resolve) => setTimeout(resolve, CHECK_MS));
      }
      report({ phase: 'asking' });
      await api.stream('/ai/todos', { body, signal, onEvent: handleEvent });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      outcome = failure(error);
    }
    report(outcome);
  };
