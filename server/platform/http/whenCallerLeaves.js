import { Refusal } from '../../../core/refusal.js';

/** A signal that aborts once nobody waits for this reply. */
export function whenCallerLeaves({ raw }) {
  const controller = new AbortController();
  const abort = () => controller.abort(new Refusal(408, 'cut_off', 'This request was cut off.'));
  if (raw.closed) abort();
  else raw.once('close', abort);
  return controller.signal;
}
