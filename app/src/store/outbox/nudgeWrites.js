import { replySchema } from '../../../../core/nudges/schemas.js';

const settle = (nudge) => ({ nudge });

// Answers can wait for a connection. A nudge itself cannot: it might arrive days late.
// `preview` gives the fields that the nudge shows meanwhile.
export const nudgeWrites = {
  'nudge.reply': {
    method: 'POST',
    path: '/nudges/:id/reply',
    schema: replySchema,
    preview: ({ reply, until = null }) => ({ reply, until }),
    settle,
  },
  'nudge.dismiss': {
    method: 'POST',
    path: '/nudges/:id/dismiss',
    preview: () => ({ dismissed: true }),
    settle,
  },
};
