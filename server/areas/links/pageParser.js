import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import PQueue from 'p-queue';

const IDLE_MS = 30_000;
const HEAP_MEGABYTES = 512;

/**
 * Parses pages in a thread that can be stopped: badly nested HTML takes minutes, which would
 * hold up every request. The thread and its libraries exist only while there are pages to read.
 */
export function createPageParser({ parseMs }) {
  const queue = new PQueue({ concurrency: 1 });
  let worker;
  let idleTimer;

  async function stop() {
    clearTimeout(idleTimer);
    const stopped = worker?.terminate();
    worker = null;
    await stopped;
  }

  async function start(signal) {
    worker = new Worker(new URL('parsePage.js', import.meta.url), {
      resourceLimits: { maxOldGenerationSizeMb: HEAP_MEGABYTES },
    });
    // An error reaches whoever waits for a message; unheard, it would end the process.
    worker.on('error', () => {});
    await once(worker, 'message', { signal });
  }

  async function parse(page, signal) {
    signal.throwIfAborted();
    clearTimeout(idleTimer);
    const deadline = new AbortController();
    let timer;
    try {
      if (!worker) await start(signal);
      timer = setTimeout(() => deadline.abort(), parseMs);
      worker.postMessage(page);
      const [parsed] = await once(worker, 'message', {
        signal: AbortSignal.any([signal, deadline.signal]),
      });
      idleTimer = setTimeout(stop, IDLE_MS);
      return parsed;
    } catch (error) {
      await stop();
      throw error;
    } finally {
      clearTimeout(timer);
    }
  }

  /** `parse` gives { title, text, image? }, or null for what is not a page. */
  return { parse: (page, signal) => queue.add(() => parse(page, signal)), close: stop };
}
