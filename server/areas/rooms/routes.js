import { COLLECTIONS, isMember } from '../../../core/roomState.js';
import { sendPieces } from '../../platform/http/sendPieces.js';
import { listPieces, snapshotPieces } from './jsonPieces.js';
import { currentRoomIds } from './queries.js';
import { answerIfUnchanged, markVersion } from './revalidation.js';
import { roomView } from './views.js';

export default async function roomRoutes(app) {
  const { database, rooms } = app;

  app.get('/rooms', async ({ user }) => {
    const states = await Promise.all((await currentRoomIds(database.db, user.id)).map(rooms.find));
    return states.filter((state) => isMember(state, user.id)).map(roomView);
  });

  function serve(path, piecesOf) {
    app.get(`/rooms/:roomId${path}`, { preHandler: answerIfUnchanged }, async (request, reply) => {
      const state = await rooms.read(request.params.roomId, request.user.id);
      sendPieces(request, markVersion(reply, rooms.versionOf(state)), piecesOf(state));
    });
  }

  serve('', (state) => [Buffer.from(JSON.stringify(roomView(state)))]);
  serve('/snapshot', snapshotPieces);
  for (const name of COLLECTIONS) serve(`/${name}`, (state) => listPieces(state, name));
}
