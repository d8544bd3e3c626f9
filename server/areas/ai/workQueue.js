import PQueue from 'p-queue';
import { AiUnavailableError } from './AiUnavailableError.js';

const PERSON = 1;
const BACKGROUND = 0;
const GAVE_WAY = new Error('Background work gave way to a person');

/**
 * Gives the model one job at a time. People wait in a short line; background work waits behind
 * them, and is interrupted and begun again when one arrives.
 */
export function createWorkQueue({ longestLine, longestBacklog, jobMs }) {
  const queue = new PQueue({ concurrency: 1 });
  const turns = new Set();
  const line = new Set();
  let backgroundTurn;

  /**
   * The caller hears of a cancellation or the time limit at once, while the next job waits until
   * the model has really stopped.
   */
  function takeTurn(job, priority, signal) {
    const turn = new AbortController();
    const cancel = () => turn.abort(signal.reason);
    const result = new Promise((resolve, reject) => {
      signal?.throwIfAborted();
      turns.add(turn);
      signal?.addEventListener('abort', cancel);
      turn.signal.addEventListener('abort', () => reject(turn.signal.reason));
      async function run() {
        if (turn.signal.aborted) return;
        if (priority === BACKGROUND) backgroundTurn = turn;
        const timer = setTimeout(() => turn.abort(new AiUnavailableError('slow')), jobMs);
        await job(turn.signal).then(resolve, reject);
        clearTimeout(timer);
      }
      queue.add(run, { priority });
    });
    return result.finally(() => {
      turns.delete(turn);
      signal?.removeEventListener('abort', cancel);
    });
  }

  /** `onWaiting` hears how many people are ahead. A full line is refused before this returns. */
  function forPerson(job, { signal, onWaiting }) {
    if (line.size >= longestLine) throw new AiUnavailableError('busy');
    const place = { ahead: 0, onWaiting };
    line.add(place);
    queueMicrotask(announcePlaces);
    const result = takeTurn(job, PERSON, signal);
    backgroundTurn?.abort(GAVE_WAY);
    return result.finally(() => {
      line.delete(place);
      announcePlaces();
    });
  }

  function announcePlaces() {
    [...line].forEach((place, ahead) => {
      if (ahead !== place.ahead) place.onWaiting?.(ahead);
      place.ahead = ahead;
    });
  }

  async function inBackground(job, { signal }) {
    if (turns.size - line.size >= longestBacklog) throw new AiUnavailableError('busy');
    for (;;) {
      try {
        return await takeTurn(job, BACKGROUND, signal);
      } catch (error) {
        if (error !== GAVE_WAY) throw error;
      }
    }
  }

  function close() {
    for (const turn of turns) turn.abort(new AiUnavailableError('failed'));
  }

  return { forPerson, inBackground, close };
}
