import { verify } from '@node-rs/argon2';
import { invalid } from '../../../../core/refusal.js';
import { removeAddress } from '../../calendar/addresses.js';
import { writeHandler } from '../../rooms/writes/writeHandler.js';
import { hashPassword } from './emailAccounts.js';
import { endSessions } from './sessions.js';

const wrongPassword = () => invalid({ password: 'This is not your current password.' });

async function storedHash(db, userId) {
  const query = db.selectFrom('users').select('passwordHash').where('id', '=', userId);
  return (await query.executeTakeFirst())?.passwordHash;
}

async function replaceHash(tx, { user, sessionId }, { checked, passwordHash }) {
  // The password may have been reset, or changed on another device, while it was checked.
  if ((await storedHash(tx.db, user.id)) !== checked) throw wrongPassword();
  await tx.db.updateTable('users').set({ passwordHash }).where('id', '=', user.id).execute();
  const sessions = tx.db.selectFrom('sessions').select('id').where('userId', '=', user.id);
  for (const { id } of await sessions.where('id', '!=', sessionId).execute()) {
    await endSessions(tx, user.id, id);
  }
  // Whoever knew the old password may have made it.
  await removeAddress(tx.db, user.id);
  return {};
}

export function changePassword(app) {
  return writeHandler(app, replaceHash, {
    async around({ user, body }, _, store) {
      const checked = await storedHash(app.database.db, user.id);
      if (!checked) throw invalid({ password: 'This account signs in with Apple.' });
      if (!(await verify(checked, body.password))) throw wrongPassword();
      return store({ checked, passwordHash: await hashPassword(body.newPassword) });
    },
  });
}
