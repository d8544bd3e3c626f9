import { fork } from 'node:child_process';
import os from 'node:os';
import { fillByLine } from './fillByLine.js';

const MODEL_PROCESS = new URL('./modelProcess.js', import.meta.url);
const STUCK_AFTER_MS = 15_000;

/** One child process, answering one call at a time. */
function startChild(program, { onProgress, log }) {
  const child = fork(program, { execArgv: [], stdio: ['ignore', 'ignore', 'inherit', 'ipc'] });
  let pending;
  const exited = new Promise((resolve) => {
    child.once('exit', (code, signal) => resolve(signal ?? code));
    // A process that could not be started never exits.
    if (!child.pid) child.once('error', ({ code }) => resolve(code));
  });
  exited.then((cause) => pending?.reject(new Error(`The model's process ended (${cause})`)));
  child.on('error', (error) => pending?.reject(error));
  child.on('message', ({ progress, warning, settled, result, error }) => {
    if (progress !== undefined) onProgress(progress);
    if (warning) log.warn(`AI: ${warning}`);
    if (settled) error ? pending.reject(new Error(error)) : pending.resolve(result);
  });
  if (child.pid) os.setPriority(child.pid, os.constants.priority.PRIORITY_BELOW_NORMAL);

  function stop(signal = 'SIGTERM') {
    child.kill(signal);
    return exited;
  }

  async function call(name, argument, signal, stuckAfterMs) {
    signal?.throwIfAborted();
    let stuckTimer;
    const cancel = () => {
      child.send({ cancel: true });
      stuckTimer = setTimeout(() => stop('SIGKILL'), stuckAfterMs);
    };
    signal?.addEventListener('abort', cancel);
    try {
      return await new Promise((resolve, reject) => {
        pending = { resolve, reject };
        child.send({ call: name, argument });
      });
    } finally {
      signal?.removeEventListener('abort', cancel);
      clearTimeout(stuckTimer);
    }
  }

  return { call, stop, exited };
}

/**
 * The model inside this backend. It lives in a child process, so that it neither blocks the API
 * nor takes it down, and the first request after a crash starts a new one.
 */
export function createEmbeddedEngine({
  model,
  modelsDir,
  fixedThreads,
  log,
  onProgress,
  program = MODEL_PROCESS,
  stuckAfterMs = STUCK_AFTER_MS,
}) {
  let child;
  let loading;
  let isClosed = false;

  function load() {
    if (isClosed) return Promise.reject(new Error('The model was closed'));
    if (loading) return loading;
    child = startChild(program, { onProgress, log });
    child.exited.then(() => (loading = undefined));
    loading = child.call('load', { model, modelsDir, fixedThreads }).catch(async (error) => {
      await child.stop();
      throw error;
    });
    return loading;
  }

  return {
    load,
    async fill(form, { signal }) {
      await load();
      return fillByLine(form, (request) => child.call('write', request, signal, stuckAfterMs));
    },
    async close() {
      isClosed = true;
      await child?.stop();
    },
  };
}
