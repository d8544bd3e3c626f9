import { Refusal } from '../../../core/refusal.js';

const REASONS = {
  off: 'AI is turned off on this server.',
  downloading: 'The server is still getting its language model ready. Try again in a few minutes.',
  missing: 'The server has no working language model.',
  language: 'The language model could not write in this language. Try it in English.',
  busy: 'Too many people are waiting for suggestions. Try again in a minute.',
  slow: 'The language model took too long. Try again in a minute.',
  failed: 'The language model could not write an answer. Try again.',
  exhausted: 'The language model found nothing new to add. Try naming a topic.',
};

/** `why` is a key of REASONS. `reason` is a more exact sentence than the usual one. */
export class AiUnavailableError extends Refusal {
  constructor(why, reason = REASONS[why]) {
    super(503, 'ai_unavailable', 'Suggestions unavailable', { reason, why });
  }
}
