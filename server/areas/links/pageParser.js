import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { createFairQueue } from '../../platform/work/fairQueue.js';

const IDLE_MS = 30_000;
const HEAP_MEGABYTES = 256;
// When a page takes this long, a second thread is started, so that the next user finds it ready.
const SLOW_MS = 250;

function startThread() {
  const worker = new Worker(new URL('parsePage.js', import.meta.url), {
    resourceLimits: { maxOldGenerationSizeMb: HEAP_MEGABYTES },
  });
  // An error reaches whoever waits for a message; unheard, it would end the process.
  worker.on('error', () => {});
  const ready = once(worker, 'message');
  ready.catch(() => {});
  return { worker, ready };
}

/**
 * Parses pages in threads that can be stopped: badly nested HTML takes minutes, which would
 * hold up every request. The threads and their libraries exist only while there are pages to read.
 */
export function createPageParser({ parseMs, parsersAtOnce, waiting }) {
  const queue = createFairQueue({ running: parsersAtOnce, waiting });
  const threads = new Set();
  const idle = new Map();

  function start() {
    const thread = startThread();
    threads.add(thread);
    return thread;
  }

  function take(thread) {
    clearTimeout(idle.get(thread));
    idle.delete(thread);
    return thread;
  }

  function stop(thread) {
    threads.delete(take(thread));
    return thread.worker.terminate();
  }

  const rest = (thread) => idle.set(thread, setTimeout(stop, IDLE_MS, thread));

  function startSpare() {
    if (idle.size === 0 && threads.size < parsersAtOnce.most) rest(start());
  }

  async function parse(page, signal) {
    const thread = idle.size > 0 ? take(idle.keys().next().value) : start();
    const deadline = new AbortController();
    const timers = [];
    try {
      await thread.ready;
      timers.push(setTimeout(startSpare, SLOW_MS));
      timers.push(setTimeout(() => deadline.abort(), parseMs));
      thread.worker.postMessage(page);
      const [parsed] = await once(thread.worker, 'message', {
        signal: AbortSignal.any([signal, deadline.signal]),
      });
      rest(thread);
      return parsed;
    } catch (error) {
      stop(thread);
      throw error;
    } finally {
      timers.forEach(clearTimeout);
    }
  }

  return {
    /** Gives { title, text, image? }, { movesTo }, or null for a wall or what is not a page. */
    parse: (page, { userId, signal }) => queue.run(userId, (turn) => parse(page, turn), { signal }),
    close() {
      queue.close();
      return Promise.all([...threads].map(stop));
    },
  };
}
