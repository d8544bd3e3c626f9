import { setTimeout as sleep } from 'node:timers/promises';
import { DAY_MS } from '../../../core/dates.js';
import { clearOldRecords } from './clearOldRecords.js';
import { noticeOutsideWrites } from './noticeOutsideWrites.js';

const FIRST_CLEARING_MS = 600_000;
const OUTSIDE_WRITES_MS = 1000;

/** The work that the server does on a timer. */
export async function scheduleUpkeep(app) {
  const stopping = new AbortController();
  const { signal } = stopping;
  const pause = (ms) => sleep(ms, true, { signal, ref: false }).catch(() => false);
  const logFault = (error) =>
    signal.aborted || app.log.error({ stack: error.stack }, 'upkeep failed');

  async function repeat(task, firstMs, everyMs) {
    for (let ms = firstMs; await pause(ms); ms = everyMs) await task().catch(logFault);
  }

  app.addHook('preClose', async () => stopping.abort());
  // Tests shorten the first wait through `settings.firstClearingMs`.
  repeat(() => clearOldRecords(app), app.settings.firstClearingMs ?? FIRST_CLEARING_MS, DAY_MS);
  if (!app.settings.databaseUrl) {
    repeat(await noticeOutsideWrites(app), OUTSIDE_WRITES_MS, OUTSIDE_WRITES_MS);
  }
}
