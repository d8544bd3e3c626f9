import { AiUnavailableError } from './AiUnavailableError.js';
import { mayBeEnglish } from './language.js';
import { readPage, writeLinkSummary } from './linkSummary.js';
import { isEnglishOnly } from './models/catalogue.js';
import { supplyEmbedded, supplyRemote } from './modelSupply.js';
import { writePlan } from './plans/writePlan.js';
import { createWorkQueue } from './workQueue.js';

const LIMITS = {
  longestLine: 6,
  longestBacklog: 200,
  jobMs: 120_000,
  trialMs: 60_000,
  lastTrialMs: 300_000,
  retryModelsMs: 600_000,
  checkRemoteMs: 15_000,
};

/**
 * The server's language model. This returns at once; the model is fetched and loaded behind it.
 * Whatever fails, fails with an AiUnavailableError, or with the reason of the caller's own signal.
 * `settings.aiLimits` and `settings.aiEmbedded` let tests and the eval replace limits and models.
 */
export function createAi({ settings, log }) {
  const limits = { ...LIMITS, ...settings.aiLimits };
  const queue = createWorkQueue(limits);
  const listeners = [];
  let current = { state: 'off' };

  function report(next) {
    const becameReady = next.state === 'ready' && current.state !== 'ready';
    current = next;
    if (becameReady) listeners.forEach((listener) => setImmediate(listener));
  }

  const supply = settings.aiUrl ? supplyRemote : supplyEmbedded;
  const isOff = settings.aiModel?.toLowerCase() === 'off';
  const stopSupply = isOff ? null : supply({ settings, log, report, limits });

  function engineFor(language) {
    const { state, engine, model } = current;
    if (!engine) throw new AiUnavailableError(state === 'unavailable' ? 'missing' : state);
    if (!mayBeEnglish(language) && isEnglishOnly(model)) throw new AiUnavailableError('language');
    return engine;
  }

  const asUnavailable = (signal) => (error) => {
    if (error instanceof AiUnavailableError || signal?.aborted) throw error;
    log.warn(`AI: ${error.message}`);
    throw new AiUnavailableError('failed', error);
  };

  return {
    status() {
      const { state, model, progress } = current;
      return {
        state,
        ...(model && { model, englishOnly: isEnglishOnly(model) }),
        ...(progress !== undefined && { progress }),
      };
    },
    /** Calls the listener each time that a model becomes ready, and soon if one is ready now. */
    onReady(listener) {
      listeners.push(listener);
      if (current.state === 'ready') setImmediate(listener);
    },
    /** Takes a brief from plans/brief.js. A refusal that needs no model is thrown at once. */
    suggestTodos(brief, { signal, onWaiting, onTodo } = {}) {
      const engine = engineFor(brief.language);
      const englishOnly = isEnglishOnly(current.model);
      const job = (turn) => writePlan(engine, brief, { signal: turn, onTodo, englishOnly });
      return queue.forPerson(job, { signal, onWaiting }).catch(asUnavailable(signal));
    },
    async summariseLink(link, { signal } = {}) {
      const page = readPage(link);
      const engine = engineFor(page.language);
      const job = (turn) => writeLinkSummary(engine, page, turn);
      return queue.inBackground(job, { signal }).catch(asUnavailable(signal));
    },
    async close() {
      queue.close();
      await stopSupply?.();
    },
  };
}
