import { batchSchema, muteSchema, nudgeSchema, replySchema } from '../../../core/nudges/schemas.js';
import { id, instant, listOf, object, ref } from '../../platform/http/jsonTypes.js';
import { mutedBy } from '../notifications/mutes.js';
import { writeHandler } from '../rooms/writes/writeHandler.js';
import { dismissNudge, replyToNudge } from './answerNudge.js';
import { followRoom } from './followRoom.js';
import { setMuted } from './mute.js';
import { findNudge, listNudges, nudgeView } from './queries.js';
import { retryAtFor, sendNudge, sendToMany } from './sendNudge.js';

const NUDGES = listOf(ref('Nudge'));
const MUTES = object({ userIds: listOf(id) });
const BATCH = {
  summary: 'Nudge several teammates, as far as the limit allows',
  body: batchSchema,
  status: 201,
  answer: object({ sent: NUDGES, waiting: listOf(object({ toId: id, retryAt: instant })) }),
};

export default async function nudgeRoutes(app) {
  const { db } = app.database;
  app.rooms.onChange(followRoom);

  async function recallOne({ ids, state, request }) {
    const nudge = await findNudge(db, ids[0]);
    return nudge?.roomId === state.room.id ? nudgeView(nudge, request.user.id) : undefined;
  }

  async function recallMany({ ids, state, request }) {
    const sent = [];
    for (const each of ids) sent.push(await recallOne({ ids: [each], state, request }));
    const waiting = [];
    for (const toId of new Set(request.body.toIds)) {
      if (sent.some((nudge) => nudge?.toId === toId)) continue;
      const retryAt = await retryAtFor(db, request.user.id, toId, app.now());
      if (retryAt) waiting.push({ toId, retryAt });
    }
    return { sent: sent.filter(Boolean), waiting };
  }

  function post(path, work, schema, recall = recallOne) {
    const handler = writeHandler(app, (tx, request) => work(app.rooms, tx, request), { recall });
    app.post(path, { schema: { answer: ref('Nudge'), ...schema } }, handler);
  }

  post('/rooms/:roomId/nudges', sendNudge, {
    summary: 'Nudge a teammate',
    body: nudgeSchema,
    status: 201,
  });
  post('/rooms/:roomId/nudges/batch', sendToMany, BATCH, recallMany);
  post('/nudges/:id/reply', replyToNudge, { summary: 'Answer a nudge', body: replySchema });
  post('/nudges/:id/dismiss', dismissNudge, { summary: 'Hide a nudge from yourself' });

  const schema = { summary: 'Your waiting and recent nudges, and open promises', answer: NUDGES };
  app.get('/me/nudges', { schema }, async ({ user }) => {
    const nudges = await listNudges(db, user.id, app.now());
    return nudges.map((nudge) => nudgeView(nudge, user.id));
  });

  const showMutes = async ({ user }) => ({ userIds: await mutedBy(db, user.id) });
  app.get('/me/mutes', { schema: { summary: 'Whom you have muted', answer: MUTES } }, showMutes);
  app.post(
    '/me/mutes',
    { schema: { summary: 'Mute or unmute a teammate', body: muteSchema, answer: MUTES } },
    writeHandler(app, setMuted, { recall: ({ request }) => showMutes(request) }),
  );
}
