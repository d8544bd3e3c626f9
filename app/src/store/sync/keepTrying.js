import { succeeds } from '../../services/succeeds.js';

/** Repeats a task, at the pacer's pace, until it succeeds or the signal aborts. */
export async function keepTrying(pacer, signal, task) {
  for (let attempt = 0; !signal.aborted && !(await succeeds(task())); attempt += 1) {
    await pacer.pause(attempt, signal);
  }
}
