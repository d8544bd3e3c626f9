import { promisify } from 'node:util';
import { constants, gzip } from 'node:zlib';
import { memoizeByObject } from '../../core/memoize.js';
import { COLLECTIONS, isMember } from '../../core/roomState.js';
import { currentRoomIds } from './queries.js';
import { listJson, roomView, snapshotJson } from './views.js';

const compress = (body) => promisify(gzip)(body, { level: constants.Z_BEST_SPEED });
// Any other way of asking for gzip is left to the compression plugin.
const ASKS_FOR_GZIP = /(^|,) *gzip *(,|$)/;

export default async function roomRoutes(app) {
  app.get('/rooms', async ({ user }) => {
    const states = await Promise.all(
      (await currentRoomIds(app.database.db, user.id)).map(app.rooms.find),
    );
    return states.filter((state) => isMember(state, user.id)).map(roomView);
  });

  const readRoom = ({ params, user }) => app.rooms.read(params.roomId, user.id);

  /** Serves a part of the state, which is compressed once for as long as it stays the same. */
  function serve(path, select, render) {
    const compressed = memoizeByObject((part) => compress(render(part)));
    app.get(`/rooms/:roomId/${path}`, async (request, reply) => {
      const part = select(await readRoom(request));
      reply.type('application/json; charset=utf-8').header('vary', 'accept-encoding');
      if (!ASKS_FOR_GZIP.test(request.headers['accept-encoding'] ?? '')) return render(part);
      const body = await compressed(part);
      return reply.header('content-encoding', 'gzip').send(body);
    });
  }

  app.get('/rooms/:roomId', async (request) => roomView(await readRoom(request)));
  serve('snapshot', (state) => state, snapshotJson);
  for (const name of COLLECTIONS) serve(name, (state) => state[name], listJson);
}
