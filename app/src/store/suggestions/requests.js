import { Refusal } from '../../../../core/refusal.js';
import { PDF_LIMITS } from '../../../../core/suggestions/requestSchema.js';
import { deadlineFound, modelNamed, statusChanged, suggested, wishUnderstood } from './plan.js';

const CHECK_MS = 1500;
const PDF_TIMEOUT_MS = 120_000;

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
async function reasonToWait(api, signal, onStep) {
  try {
    const { state, progress, englishOnly } = await api.get('/ai/status', { signal });
    onStep(modelNamed({ englishOnly }));
    return state === 'downloading' ? { phase: 'downloading', progress } : null;
  } catch (error) {
    if (error.code === 'offline') return { phase: 'offline' };
    throw error;
  }
}

/**
 * Asks for suggestions, first waiting for a connection and a model. Each step goes to `onStep` as
 * an action of plan.js; none does after the signal aborts.
 */
export const streamSuggestions =
  (body, { signal, onStep }) =>
  async (_, __, { api }) => {
    const report = (status) => signal.aborted || onStep(statusChanged(status));
    let outcome = INTERRUPTED;

    function handleEvent(name, data) {
      if (name === 'waiting') report({ phase: 'waiting', position: data.position });
      if (name === 'wish') onStep(wishUnderstood(data));
      if (name === 'deadline') onStep(deadlineFound(data));
      if (name === 'todo') onStep(suggested(data));
      if (name === 'done') outcome = { phase: 'done', datesUnread: data.datesUnread };
      if (name === 'error') outcome = failure({ ...data, details: data });
    }

    try {
      for (let wait; (wait = await reasonToWait(api, signal, onStep));) {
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

/** { text, truncated } of a chosen PDF: its `size`, and the `file` as FormData takes it. */
export const readBrief =
  ({ file, size }, signal) =>
  async (_, __, { api }) => {
    // The server would refuse it too, but only after the wait for its upload.
    if (size > PDF_LIMITS.megabytes * 1e6) {
      const message = `A PDF can be up to ${PDF_LIMITS.megabytes} MB. Paste its text instead.`;
      throw new Refusal(413, 'too_large', message);
    }
    const body = new FormData();
    body.append('file', file);
    const headers = { 'Content-Type': 'multipart/form-data' };
    return api.post('/ai/brief', body, { headers, signal, timeout: PDF_TIMEOUT_MS });
  };
