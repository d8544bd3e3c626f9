import { byId } from '../../core/roomState.js';
import { profileSchema } from '../../core/schemas/account.js';
import { allRoomIds } from '../rooms/queries.js';
import { writeHandler } from '../writes/writeHandler.js';
import { lockUser, userView } from './queries.js';

export default async function userRoutes(app) {
  async function showProfileInRooms(tx, userId, profile) {
    for (const roomId of await allRoomIds(tx.db, userId)) {
      const state = await app.rooms.lock(tx, roomId);
      const person = { ...byId(state.people).get(userId), ...profile };
      await app.rooms.commit(tx, state, { put: { people: [person] } });
    }
  }

  app.get('/me', ({ user }) => userView(app.database.db, user.id));

  app.patch(
    '/me',
    { schema: { body: profileSchema.partial() } },
    writeHandler(app, async (tx, { user: { id }, body }) => {
      const user = await lockUser(tx, id);
      const { displayName = user.displayName } = body;
      const notifyPrefs = JSON.stringify({ ...user.notifyPrefs, ...body.notifyPrefs });
      const update = tx.db.updateTable('users').set({ displayName, notifyPrefs });
      await update.where('id', '=', id).execute();
      if (displayName !== user.displayName) await showProfileInRooms(tx, id, { displayName });
      return { body: await userView(tx.db, id) };
    }),
  );
}
