import { Refusal } from '../../../core/refusal.js';

const REASONS = {
  off: 'AI is turned off on this server.',
  downloading: 'The server is still getting its language model ready. Try again in a few minutes.',
  missing: 'The server has no working language model.',
  language: 'This server’s language model writes only English. Try the goal in English.',
  busy: 'Too many people are waiting for suggestions. Try again in a minute.',
  slow: 'The language model took too long. Try again in a minute.',
  failed: 'The language model could not write an answer. Try again.',
  exhausted: 'The language model found nothing new to add. Try naming a topic.',
};

/** `why` is a key of REASONS. `cause` is for the log, and is never sent. */
export class AiUnavailableError extends Refusal {
  constructor(why, cause) {
    super(503, 'ai_unavailable', 'Suggestions unavailable', { reason: REASONS[why], why });
    this.cause = cause;
  }
}
