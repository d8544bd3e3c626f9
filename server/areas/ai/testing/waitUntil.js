import { setTimeout as sleep } from 'node:timers/promises';

/** The limit only ends a test that would hang, and says where. */
export async function waitUntil(holds, limitMs = 120_000) {
  const deadline = Date.now() + limitMs;
  while (!(await holds())) {
    if (Date.now() > deadline) throw new Error(`This never came to hold: ${holds}`);
    await sleep(25);
  }
}
