import { replySchema } from '../../../../core/nudges/schemas.js';

// Answers can wait for a connection. A nudge itself cannot: it might arrive days late.
export const nudgeWrites = {
  'nudge.reply': { method: 'POST', path: '/nudges/:id/reply', schema: replySchema },
  'nudge.dismiss': { method: 'POST', path: '/nudges/:id/dismiss' },
};
