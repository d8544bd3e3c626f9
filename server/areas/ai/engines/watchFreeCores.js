import os from 'node:os';
import { sumOf } from '../../../../core/lists.js';

const SAMPLE_MS = 400;
// A core that is a third in use is still worth a thread.
const TOLERATED_USE = 0.35;

function sample() {
  const idleMs = sumOf(os.cpus(), ({ times }) => times.idle);
  const { user, system } = process.cpuUsage();
  return { at: performance.now(), oursForTheTakingMs: idleMs + (user + system) / 1000 };
}

/**
 * Reports how many cores other processes leave free. llama.cpp's threads spin while they wait for
 * each other, so one thread more than there are free cores slows everything many times over.
 */
export function watchFreeCores(onChange) {
  let before = sample();
  setInterval(() => {
    const now = sample();
    const cores = (now.oursForTheTakingMs - before.oursForTheTakingMs) / (now.at - before.at);
    onChange(Math.max(1, Math.floor(cores + TOLERATED_USE)));
    before = now;
  }, SAMPLE_MS).unref();
}
