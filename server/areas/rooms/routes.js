import { COLLECTIONS, isMember } from '../../../core/roomState.js';
import { sendPieces } from '../../platform/http/sendPieces.js';
import { listOf, ref } from '../../platform/http/jsonTypes.js';
import { listPieces, snapshotPieces } from './jsonPieces.js';
import { currentRoomIds } from './queries.js';
import { answerIfUnchanged, markVersion } from './revalidation.js';
import { recordShape, roomView } from './views.js';

export default async function roomRoutes(app) {
  const { database, rooms } = app;

  const list = { summary: 'Your rooms', answer: listOf(ref('Room')) };
  app.get('/rooms', { schema: list }, async ({ user }) => {
    const states = await Promise.all((await currentRoomIds(database.db, user.id)).map(rooms.find));
    return states.filter((state) => isMember(state, user.id)).map(roomView);
  });

  function serve(path, schema, piecesOf) {
    const options = { schema, preHandler: answerIfUnchanged };
    app.get(`/rooms/:roomId${path}`, options, async (request, reply) => {
      const state = await rooms.read(request.params.roomId, request.user.id);
      sendPieces(request, markVersion(reply, rooms.versionOf(state)), piecesOf(state));
    });
  }

  serve('', { summary: 'One room', answer: ref('Room') }, (state) => [
    Buffer.from(JSON.stringify(roomView(state))),
  ]);
  serve(
    '/snapshot',
    { summary: 'All that the room holds', answer: ref('Snapshot') },
    snapshotPieces,
  );
  for (const name of COLLECTIONS) {
    const schema = {
      summary: `The room's ${name}, oldest first`,
      answer: listOf(recordShape(name)),
    };
    serve(`/${name}`, schema, (state) => listPieces(state, name));
  }
}
