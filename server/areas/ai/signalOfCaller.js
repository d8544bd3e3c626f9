import { Refusal } from '../../../core/refusal.js';

/** Aborts when the caller hangs up. */
export function signalOfCaller(reply) {
  const caller = new AbortController();
  const leave = () => caller.abort(new Refusal(499, 'cancelled', 'The request was cancelled.'));
  if (reply.raw.destroyed) leave();
  reply.raw.once('close', leave);
  return caller.signal;
}
