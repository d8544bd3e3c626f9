import { nudgeSchema, replySchema } from '../../../core/nudges/schemas.js';
import { currentRoomIds } from '../rooms/queries.js';
import { writeHandler } from '../rooms/writes/writeHandler.js';
import { dismissNudge, replyToNudge } from './answerNudge.js';
import { listNudges, nudgeView } from './queries.js';
import { sendNudge } from './sendNudge.js';

export default async function nudgeRoutes(app) {
  const handle = (work) => writeHandler(app, (tx, request) => work(app.rooms, tx, request));

  app.post('/rooms/:roomId/nudges', { schema: { body: nudgeSchema } }, handle(sendNudge));
  app.post('/nudges/:id/reply', { schema: { body: replySchema } }, handle(replyToNudge));
  app.post('/nudges/:id/dismiss', handle(dismissNudge));

  app.get('/me/nudges', async ({ user }) => {
    const { db } = app.database;
    const nudges = await listNudges(db, user.id, await currentRoomIds(db, user.id), app.now());
    return nudges.map((nudge) => nudgeView(nudge, user.id));
  });
}
