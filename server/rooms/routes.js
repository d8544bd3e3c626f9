import { COLLECTIONS, isMember } from '../../core/roomState.js';
import { currentRoomIds } from './queries.js';
import { listJson, roomView, snapshotJson } from './views.js';

export default async function roomRoutes(app) {
  app.get('/rooms', async ({ user }) => {
    const states = await Promise.all(
      (await currentRoomIds(app.database.db, user.id)).map(app.rooms.find),
    );
    return states.filter((state) => isMember(state, user.id)).map(roomView);
  });

  function serve(path, render) {
    app.get(`/rooms/:roomId${path}`, async (request, reply) => {
      const state = await app.rooms.read(request.params.roomId, request.user.id);
      return reply.type('application/json; charset=utf-8').send(render(state));
    });
  }

  serve('', roomView);
  serve('/snapshot', snapshotJson);
  for (const name of COLLECTIONS) serve(`/${name}`, (state) => listJson(state[name]));
}
