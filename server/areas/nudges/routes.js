import { nudgeSchema, replySchema } from '../../../core/nudges/schemas.js';
import { listOf, ref } from '../../platform/http/jsonTypes.js';
import { currentRoomIds } from '../rooms/queries.js';
import { writeHandler } from '../rooms/writes/writeHandler.js';
import { dismissNudge, replyToNudge } from './answerNudge.js';
import { findNudge, listNudges, nudgeView } from './queries.js';
import { sendNudge } from './sendNudge.js';

export default async function nudgeRoutes(app) {
  async function recall({ ids, state, request }) {
    const nudge = await findNudge(app.database.db, ids[0]);
    return nudge?.roomId === state.room.id ? nudgeView(nudge, request.user.id) : undefined;
  }

  function post(path, work, schema) {
    const handler = writeHandler(app, (tx, request) => work(app.rooms, tx, request), { recall });
    app.post(path, { schema: { answer: ref('Nudge'), ...schema } }, handler);
  }

  post('/rooms/:roomId/nudges', sendNudge, {
    summary: 'Nudge a teammate',
    body: nudgeSchema,
    status: 201,
  });
  post('/nudges/:id/reply', replyToNudge, { summary: 'Answer a nudge', body: replySchema });
  post('/nudges/:id/dismiss', dismissNudge, { summary: 'Hide a nudge from yourself' });

  const schema = { summary: 'Your waiting and recent nudges', answer: listOf(ref('Nudge')) };
  app.get('/me/nudges', { schema }, async ({ user }) => {
    const { db } = app.database;
    const nudges = await listNudges(db, user.id, await currentRoomIds(db, user.id), app.now());
    return nudges.map((nudge) => nudgeView(nudge, user.id));
  });
}
