import { createFairQueue } from '../../platform/work/fairQueue.js';
import { AiUnavailableError } from './AiUnavailableError.js';
import { requireKnown } from './askLanguage.js';
import { languageOf } from './language.js';
import { writeLinkSummary } from './linkSummary.js';
import { languagesOf } from './models/catalogue.js';
import { supplyEmbedded, supplyRemote } from './modelSupply.js';
import { readExamples, writePlan } from './plans/writePlan.js';

const LIMITS = {
  longestLine: 5,
  longestBacklog: 200,
  jobMs: 180_000,
  trialMs: 120_000,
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
  const queue = createFairQueue({
    running: { most: 1 },
    waiting: { most: limits.longestLine },
    backlog: { most: limits.longestBacklog },
    jobMs: limits.jobMs,
    refuse: (why) => new AiUnavailableError(why === 'stopping' ? 'failed' : why),
  });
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

  /** Runs `job({ ask, known })` in its turn. A refusal that needs no model is thrown at once. */
  function run(job, text, { owner, ...options }) {
    const { state, engine, model } = current;
    if (!engine) throw new AiUnavailableError(state === 'unavailable' ? 'missing' : state);
    const known = languagesOf(model);
    requireKnown(languageOf(text), known);
    const inTurn = (signal) => job({ known, ask: (form) => engine.fill(form, { signal }) });
    return queue.run(owner, inTurn, options).catch((error) => {
      if (error instanceof AiUnavailableError || options.signal?.aborted) throw error;
      log.warn(`AI: ${error.message}`);
      throw new AiUnavailableError('failed');
    });
  }

  if (!settings.aiUrl) {
    // A failure here is logged, and costs only the first request's time.
    const warmUp = async () => run(readExamples, '', { background: true });
    listeners.push(() => warmUp().catch(() => {}));
  }

  return {
    status() {
      const { state, model, progress } = current;
      return {
        state,
        ...(model && { model, englishOnly: languagesOf(model)?.length === 1 }),
        ...(progress !== undefined && { progress }),
      };
    },
    /** Calls the listener each time that a model becomes ready, and soon if one is ready now. */
    onReady(listener) {
      listeners.push(listener);
      if (current.state === 'ready') setImmediate(listener);
    },
    /** Takes a task from plans/task.js. The options are the queue's, with `owner` and `onEvent`. */
    suggestTodos: (task, { onEvent, ...options } = {}) =>
      run((model) => writePlan(task, { ...model, onEvent }), task.ownWords, options),
    async summariseLink(page, options) {
      const job = (model) => writeLinkSummary(page, model);
      return run(job, page.text || page.title, { ...options, background: true });
    },
    async close() {
      queue.close();
      await stopSupply?.();
    },
  };
}
