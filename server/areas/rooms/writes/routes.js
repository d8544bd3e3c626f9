// One route for each write in core's catalog.
import { randomUUID } from 'node:crypto';
import { byId, NO_ROOM } from '../../../../core/roomState.js';
import { decideWrite, ROOM_WRITES } from '../../../../core/writes/catalog.js';
import { listOf, ref } from '../../../platform/http/jsonTypes.js';
import { requireRoomAllowance, roomIdOfRecord, unusedInviteCode } from '../queries.js';
import { recordShape, roomView } from '../views.js';
import { lockUser } from '../../accounts/users/queries.js';
import { writeHandler } from './writeHandler.js';

async function beforeNewRoom(tx, user, roomId) {
  const actor = await lockUser(tx, user.id);
  await requireRoomAllowance(tx.db, user.id);
  return { roomId, state: NO_ROOM, actor, inviteCode: await unusedInviteCode(tx.db) };
}

async function inExistingRoom(app, tx, { params, user }, { collection, noun }) {
  const roomId = params.roomId ?? (await roomIdOfRecord(tx.db, collection, params.id, noun));
  const state = await app.rooms.enter(tx, roomId, user.id, params.id && noun);
  return { roomId, state, actor: user };
}

function answerTo({ method, collection, many }, { state, change }) {
  if (method === 'DELETE') return undefined;
  if (!collection) return roomView(state);
  const records = change.put[collection];
  return many ? records : records[0];
}

// A request can name every to-do of a room. Its repeat names them too, so its key need not.
const idsNamedBy = (body) => body?.assignments?.map(({ id }) => id);

function answerAgain({ collection, many }, { ids, state, request }) {
  if (!collection) return roomView(state);
  const wanted = new Set(ids.length > 0 ? ids : idsNamedBy(request.body));
  const records = [...wanted].map(byId(state[collection]).get).filter(Boolean);
  return many ? records : records[0];
}

function schemaOf({ summary, schema, method, collection, many, creates, leaves }) {
  const request = { summary, ...(schema && { body: schema }) };
  if (method === 'DELETE' || leaves) return request;
  const one = collection ? recordShape(collection) : ref('Room');
  return { ...request, status: creates ? 201 : 200, answer: many ? listOf(one) : one };
}

export default async function writeRoutes(app) {
  for (const [type, definition] of Object.entries(ROOM_WRITES)) {
    const { method, path, schema, creates, leaves, hasOwnRoute } = definition;
    if (hasOwnRoute) continue;

    async function work(tx, request) {
      const body = schema ? request.body : {};
      const id = request.params.id ?? body.id ?? randomUUID();
      const { roomId, state, ...situation } =
        type === 'room.create'
          ? await beforeNewRoom(tx, request.user, id)
          : await inExistingRoom(app, tx, request, definition);
      const key = request.headers['idempotency-key'] || randomUUID();
      const write = { type, key, roomId, id, body };
      const decided = decideWrite(state, write, { now: tx.now, ...situation });
      const committed = await app.rooms.commit(tx, state, decided, { actorId: request.user.id });
      if (leaves) return {};
      return {
        status: creates ? 201 : undefined,
        body: answerTo(definition, committed),
        ids: idsNamedBy(body) && [],
        roomId,
        change: committed.change,
      };
    }

    app.route({
      method,
      url: path,
      schema: schemaOf(definition),
      handler: writeHandler(app, work, {
        recall: (first) => answerAgain(definition, first),
        inOneRoom: type !== 'room.create',
      }),
    });
  }
}
