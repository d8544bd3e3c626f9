// A supply finds a model and keeps it going. It reports { state, engine?, model?, progress? }
// through `report`, and returns the function that stops it.
import os from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import { createEmbeddedEngine } from './engines/embeddedEngine.js';
import { createRemoteEngine } from './engines/remoteEngine.js';
import { modelsToTry } from './models/catalogue.js';
import { requireTrialPlan } from './plans/writePlan.js';

const pause = (milliseconds, signal) => sleep(milliseconds, true, { signal }).catch(() => false);

/** Takes the first model that can be downloaded, loaded and made to write a plan in time. */
export function supplyEmbedded({ settings, log, report, limits }) {
  const { models = modelsToTry(settings.aiModel, os.totalmem()), ...engineOptions } =
    settings.aiEmbedded ?? {};
  const stopping = new AbortController();
  let engine;

  function showProgress(model) {
    let loggedTenth = -1;
    return (progress) => {
      report({ state: 'downloading', model, progress });
      if (Math.floor(progress * 10) === loggedTenth) return;
      loggedTenth = Math.floor(progress * 10);
      log.info(`AI: downloading ${model}, ${Math.round(progress * 100)}%`);
    };
  }

  async function tryModel(model) {
    let trial;
    let onProgress = showProgress(model.name);
    report({ state: 'downloading', model: model.name });
    engine = createEmbeddedEngine({
      ...engineOptions,
      model,
      modelsDir: settings.modelsDir,
      log,
      onProgress: (progress) => onProgress?.(progress),
    });
    try {
      await engine.load();
      onProgress = null;
      // A machine too slow for this model is better served by the next, if there is one.
      const trialMs = model === models.at(-1) ? limits.lastTrialMs : limits.trialMs;
      trial = AbortSignal.timeout(trialMs);
      await requireTrialPlan(engine, trial);
      log.info(`AI: ${model.name} is ready`);
      report({ state: 'ready', model: model.name, engine });
      return true;
    } catch (error) {
      const cause = trial?.aborted ? 'its trial plan took too long' : error.message;
      if (!stopping.signal.aborted) log.warn(`AI: cannot use ${model.name}: ${cause}`);
      await engine.close();
      return false;
    }
  }

  async function run() {
    do {
      for (const model of models) {
        if (stopping.signal.aborted || (await tryModel(model))) return;
      }
      report({ state: 'unavailable' });
    } while (await pause(limits.retryModelsMs, stopping.signal));
  }

  const running = run();
  return async () => {
    stopping.abort();
    await engine?.close();
    await running;
  };
}

/** The operator's server counts as ready until it fails to answer, and is asked again regularly. */
export function supplyRemote({ settings, log, report, limits }) {
  const engine = createRemoteEngine({ url: settings.aiUrl, modelName: settings.aiModel });
  const stopping = new AbortController();
  report({ state: 'ready', model: settings.aiModel, engine });

  async function run() {
    let wasUp = true;
    do {
      try {
        report({ state: 'ready', model: await engine.findModel(stopping.signal), engine });
        wasUp = true;
      } catch (error) {
        if (stopping.signal.aborted) return;
        if (wasUp) log.warn(`AI: cannot use AI_URL: ${error.message}`);
        // It may be back before the next check, so requests are still sent.
        report({ state: 'unavailable', model: settings.aiModel, engine });
        wasUp = false;
      }
    } while (await pause(limits.checkRemoteMs, stopping.signal));
  }

  const running = run();
  return async () => {
    stopping.abort();
    await running;
  };
}
