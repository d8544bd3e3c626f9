import { email } from '../../../core/schemas/account.js';
import { emailSubject } from '../../areas/accounts/auth/emailAccounts.js';
import { withInstallation } from '../storage/databases.js';
import { printableLine } from './printable.js';

/** Runs change(tx, userId) on the account with this e-mail address or id, and gives its name. */
export function changeAccount(settings, typed, change) {
  const match = email.isValidSync(typed)
    ? { authSubject: emailSubject(email.cast(typed)) }
    : { id: typed.trim().toLowerCase() };
  return withInstallation(settings, ({ transact }) =>
    transact(async (tx) => {
      const users = tx.db.selectFrom('users').select(['id', 'displayName']);
      const user = await users.where((eb) => eb.and(match)).executeTakeFirst();
      if (!user) throw new Error(`No account has the e-mail address or id ${typed}.`);
      await change(tx, user.id);
      return printableLine(user.displayName);
    }),
  );
}
