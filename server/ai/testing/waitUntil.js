import { setTimeout as sleep } from 'node:timers/promises';

export async function waitUntil(holds) {
  while (!(await holds())) await sleep(25);
}
