import { Refusal } from '../../../core/refusal.js';

const GAVE_WAY = new Error('Background work gave way');

const tryLater = (why) => new Refusal(503, why, 'The server is busy. Try again in a moment.');

/** Waiting jobs by owner. The owners stand in the order of their next turns. */
function createLine({ most, mostEach }) {
  const byOwner = new Map();
  let size = 0;
  return {
    byOwner,
    isFullFor: (owner) => size >= most || byOwner.get(owner)?.length >= mostEach,
    add(entry, end = 'push') {
      if (!byOwner.has(entry.owner)) byOwner.set(entry.owner, []);
      byOwner.get(entry.owner)[end](entry);
      size += 1;
    },
    remove(entry) {
      const entries = byOwner.get(entry.owner);
      if (!entries?.includes(entry)) return;
      entries.splice(entries.indexOf(entry), 1);
      size -= 1;
      if (entries.length === 0) byOwner.delete(entry.owner);
    },
    sendBack(owner) {
      const entries = byOwner.get(owner);
      if (byOwner.delete(owner)) byOwner.set(owner, entries);
    },
  };
}

/**
 * A bounded queue for slow work that takes the jobs' owners in turn, so that one with many jobs
 * holds nobody else up for long. `running`, `waiting` and `backlog` (waiting background jobs) each
 * give { most, mostEach }: the limit for all owners together, and for one. `refuse(why)` makes the
 * error for a full line ('busy'), a job that ran past `jobMs` ('slow') and a closing ('stopping').
 */
export function createFairQueue({ running, waiting, backlog = waiting, jobMs, refuse = tryLater }) {
  const front = createLine(waiting);
  const back = createLine(backlog);
  const active = new Set();
  const unanswered = new Set();
  let isClosed = false;

  const activeOf = (owner) => [...active].filter((entry) => entry.owner === owner).length;

  function nextIn(line) {
    for (const [owner, [entry]] of line.byOwner) {
      if (activeOf(owner) < (running.mostEach ?? running.most)) return entry;
    }
  }

  function advance() {
    while (!isClosed && active.size < running.most) {
      const entry = nextIn(front) ?? nextIn(back);
      if (!entry) break;
      takeTurn(entry);
    }
    if (front.byOwner.size > 0) {
      [...active].findLast((entry) => entry.line === back)?.turn.abort(GAVE_WAY);
    }
    queueMicrotask(announcePlaces);
  }

  async function takeTurn(entry) {
    const { line, owner } = entry;
    line.remove(entry);
    line.sendBack(owner);
    active.add(entry);
    entry.turn = new AbortController();
    const { signal } = entry.turn;
    const timer = jobMs && setTimeout(() => entry.cancel(refuse('slow')), jobMs);
    // Begun after `run` has returned, so that its caller is ready for what the job reports.
    const work = Promise.resolve().then(() => signal.throwIfAborted() ?? entry.job(signal));
    await work.then(entry.resolve, (error) => {
      if (signal.reason === GAVE_WAY && unanswered.has(entry)) line.add(entry, 'unshift');
      else entry.reject(error);
    });
    clearTimeout(timer);
    active.delete(entry);
    line.sendBack(owner);
    advance();
  }

  function announcePlaces() {
    const started = [...active].filter((entry) => entry.line === front && unanswered.has(entry));
    const turns = [...front.byOwner].flatMap(([owner, entries]) => {
      const had = started.some((entry) => entry.owner === owner) ? 0.5 : 0;
      return entries.map((entry, round) => ({ entry, round: round + had }));
    });
    started.forEach((entry) => entry.tellPlace(0));
    turns.sort((a, b) => a.round - b.round);
    turns.forEach(({ entry }, before) => entry.tellPlace(started.length + before));
  }

  /**
   * Resolves as `job(signal)` does. A full line is refused by a throw, before this returns. The
   * caller hears of an abort or the time limit at once, while the job keeps its slot until it has
   * really stopped. `onWaiting` hears how many jobs are ahead, and 0 when the wait is over.
   * A `background` job waits behind all others, and is aborted and begun again when one arrives.
   */
  function run(owner, job, { signal, onWaiting, background = false } = {}) {
    const line = background ? back : front;
    if (isClosed) throw refuse('stopping');
    if (line.isFullFor(owner)) throw refuse('busy');
    if (signal?.aborted) return Promise.reject(signal.reason);
    const entry = { owner, job, line };
    const result = new Promise((resolve, reject) => Object.assign(entry, { resolve, reject }));
    let place = 0;
    entry.tellPlace = (ahead) => {
      if (ahead !== place) onWaiting?.((place = ahead));
    };
    entry.cancel = (reason) => {
      entry.reject(reason);
      unanswered.delete(entry);
      line.remove(entry);
      entry.turn?.abort(reason);
      advance();
    };
    const cancel = () => entry.cancel(signal.reason);
    signal?.addEventListener('abort', cancel);
    unanswered.add(entry);
    line.add(entry);
    advance();
    return result.finally(() => {
      unanswered.delete(entry);
      signal?.removeEventListener('abort', cancel);
    });
  }

  function close() {
    isClosed = true;
    for (const entry of unanswered) entry.cancel(refuse('stopping'));
  }

  return { run, close };
}
