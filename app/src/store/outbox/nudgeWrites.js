import {
  ackSchema,
  cheerSchema,
  muteSchema,
  replySchema,
} from '../../../../core/nudges/schemas.js';

const settle = (nudge) => ({ nudge });

export const withSeen = (cheers, { body: { ids }, queuedAt }) =>
  cheers.map((cheer) => (ids.includes(cheer.id) ? { ...cheer, seenAt: queuedAt } : cheer));

// Answers can wait for a connection. A nudge itself cannot: it might arrive days late.
// `preview` gives the fields that the nudge shows meanwhile.
export const nudgeWrites = {
  'nudge.reply': {
    method: 'POST',
    path: '/nudges/:id/reply',
    schema: replySchema,
    isDated: true,
    preview: ({ body: { reply, until = null, by = null, todoId = null }, queuedAt }) => ({
      reply,
      repliedAt: queuedAt,
      until,
      by,
      promiseTodoId: by && todoId,
    }),
    // It went with its sender's account, or with the user's place in the room.
    wantsItGone: true,
    settle,
  },
  'nudge.dismiss': {
    method: 'POST',
    path: '/nudges/:id/dismiss',
    preview: () => ({ dismissed: true }),
    wantsItGone: true,
    settle,
  },
  'cheer.give': {
    method: 'POST',
    path: '/rooms/:roomId/cheers',
    schema: cheerSchema,
    // The work was unticked or deleted meanwhile, so there is nothing to say.
    wantsItGone: true,
    settle: (cheers) => ({ cheers }),
  },
  'cheer.see': { method: 'POST', path: '/me/cheers/seen', schema: ackSchema },
  'mute.set': {
    method: 'POST',
    path: '/me/mutes',
    schema: muteSchema,
    settle: ({ userIds }) => ({ mutedIds: userIds }),
  },
};
