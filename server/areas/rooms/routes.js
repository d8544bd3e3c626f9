import { COLLECTIONS, isMember } from '../../../core/roomState.js';
import { listOf, ref } from '../../platform/http/jsonTypes.js';
import { sendJson } from '../../platform/http/sendJson.js';
import { currentRoomIds } from './queries.js';
import { answerIfUnchanged, markVersion } from './revalidation.js';
import { recordShape, roomView } from './views.js';

export default async function roomRoutes(app) {
  const { database, rooms } = app;

  const list = { summary: 'Your rooms', answer: listOf(ref('Room')) };
  app.get('/rooms', { schema: list }, async ({ user }) => {
    const views = [];
    // One at a time: a hundred large rooms would not fit in memory together.
    for (const roomId of await currentRoomIds(database.db, user.id)) {
      const state = await rooms.find(roomId);
      if (isMember(state, user.id)) views.push(roomView(state));
    }
    return views;
  });

  function serve(path, schema, partOf) {
    const options = { schema, preHandler: answerIfUnchanged };
    app.get(`/rooms/:roomId${path}`, options, async (request, reply) => {
      const state = await rooms.read(request.params.roomId, request.user.id);
      return sendJson(markVersion(reply, rooms.versionOf(state)), partOf(state));
    });
  }

  serve('', { summary: 'One room', answer: ref('Room') }, roomView);
  serve(
    '/snapshot',
    { summary: 'All that the room holds', answer: ref('Snapshot') },
    (state) => state,
  );
  for (const name of COLLECTIONS) {
    const schema = {
      summary: `The room's ${name}, oldest first`,
      answer: listOf(recordShape(name)),
    };
    serve(`/${name}`, schema, (state) => state[name]);
  }
}
