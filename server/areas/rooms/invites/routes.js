import { readInviteCode } from '../../../../core/inviteCode.js';
import { isMember, membersOf } from '../../../../core/roomState.js';
import { joinSchema } from '../../../../core/schemas/room.js';
import { markActive } from '../../../../core/writes/catalog.js';
import { joinRoom } from '../../../../core/writes/membership.js';
import { id, integer, object, ref, text } from '../../../platform/http/jsonTypes.js';
import { findInvitedRoom, requireRoomAllowance, unusedInviteCode } from '../queries.js';
import { roomView } from '../views.js';
import { lockUser } from '../../accounts/users/queries.js';
import { writeHandler } from '../writes/writeHandler.js';

const PREVIEW = {
  summary: 'Preview a room; `roomId` is given to its members only',
  answer: object({ name: text, goal: text, memberCount: integer, roomId: id }),
};

const roomOutcome = (state) => ({ roomId: state.room.id, body: roomView(state) });
const recall = ({ state }) => roomView(state);

export default async function inviteRoutes(app) {
  const { rooms, database } = app;
  const handle = (work) => writeHandler(app, work, { recall });

  app.get('/invites/:code', { schema: PREVIEW }, async ({ params, user }) => {
    const state = await findInvitedRoom(database.db, readInviteCode(params.code), rooms.find);
    const { id: roomId, name, goal } = state.room;
    const preview = { name, goal, memberCount: membersOf(state).length };
    return isMember(state, user.id) ? { ...preview, roomId } : preview;
  });

  app.post(
    '/rooms/join',
    { schema: { summary: 'Join a room by its code', body: joinSchema, answer: ref('Room') } },
    handle(async (tx, { user, body }) => {
      const actor = await lockUser(tx, user.id);
      const before = await findInvitedRoom(tx.db, body.code, (roomId) => rooms.lock(tx, roomId));
      if (isMember(before, actor.id)) return roomOutcome(before);
      await requireRoomAllowance(tx.db, actor.id);
      const change = joinRoom({ state: before, actor, now: tx.now, today: body.today });
      return roomOutcome((await rooms.commit(tx, before, change, { actorId: actor.id })).state);
    }),
  );

  app.post(
    '/rooms/:roomId/invite-code',
    { schema: { summary: 'Renew the invite code', answer: ref('Room') } },
    handle(async (tx, { user, params }) => {
      const before = await rooms.enter(tx, params.roomId, user.id);
      const room = { ...before.room, inviteCode: await unusedInviteCode(tx.db) };
      const change = markActive({ room }, before, user.id, tx.now);
      return roomOutcome((await rooms.commit(tx, before, change, { actorId: user.id })).state);
    }),
  );
}
