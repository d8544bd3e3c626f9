import { instant, record } from '../../core/schemas/fields.js';
import { listActivities } from './queries.js';
import { roomChannel } from './streams.js';

const pageSchema = record({ before: instant(), since: instant() });

export default async function feedRoutes(app) {
  app.get('/rooms/:roomId/activity', { schema: { querystring: pageSchema } }, async (request) => {
    const { room } = await app.rooms.read(request.params.roomId, request.user.id);
    return listActivities(app.database.db, room.id, request.query);
  });

  app.get('/rooms/:roomId/feed', { exposeHeadRoute: false }, async (request, reply) => {
    const { roomId } = request.params;
    await app.rooms.read(roomId, request.user.id);
    const stream = app.streams.open(roomChannel(roomId), request, reply);
    // Read again now that the stream listens: a change, or leaving, may have come in between.
    await app.rooms.read(roomId, request.user.id).then(
      ({ room }) => stream.send('ready', { roomId, revision: room.revision }),
      () => stream.close(),
    );
  });
}
