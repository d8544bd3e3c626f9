import { mediaUrl } from '../../../../core/media.js';
import { profileSchema } from '../../../../core/schemas/account.js';
import { ref } from '../../../platform/http/jsonTypes.js';
import { requireOwnUpload } from '../../media/access.js';
import { writeHandler } from '../../rooms/writes/writeHandler.js';
import { clearBacklog } from './clearBacklog.js';
import { deleteUser } from './deleteUser.js';
import { setProfile } from './profile.js';
import { lockUser, userView } from './queries.js';

export default async function userRoutes(app) {
  async function changeProfile(tx, { user: { id }, body }) {
    const user = await lockUser(tx, id);
    const { displayName = user.displayName, avatarKey } = body;
    const avatarUrl = avatarKey === undefined ? user.avatarUrl : mediaUrl(avatarKey);
    const notifyPrefs = JSON.stringify({ ...user.notifyPrefs, ...body.notifyPrefs });
    await tx.db.updateTable('users').set({ notifyPrefs }).where('id', '=', id).execute();
    await setProfile(app.rooms, tx, user, { displayName, avatarUrl });
    // Last, because every transaction locks rooms before images.
    if (avatarKey) await requireOwnUpload(tx, avatarKey, id, 'avatarKey');
    return { body: await userView(tx.db, id) };
  }

  const showUser = ({ user }) => userView(app.database.db, user.id);

  app.get('/me', { schema: { summary: 'Your account', answer: ref('User') } }, showUser);

  app.patch(
    '/me',
    {
      schema: {
        summary: 'Change your profile or notification toggles',
        body: profileSchema.partial(),
        answer: ref('User'),
      },
    },
    writeHandler(app, changeProfile, { recall: ({ request }) => showUser(request) }),
  );

  // No key is kept: it would go with the account, and a repeat has no session.
  app.delete('/me', { schema: { summary: 'Delete your account' } }, async ({ user }, reply) => {
    await clearBacklog(app.database, user.id);
    await app.database.transact((tx) => deleteUser(app, tx, user.id));
    return reply.code(204).send();
  });
}
