import { text } from 'node:stream/consumers';
import { email, newPassword } from '../../../core/schemas/account.js';
import { emailSubject, hashPassword } from '../../areas/accounts/auth/emailAccounts.js';
import { signOutEverywhere } from '../../areas/accounts/auth/signOutEverywhere.js';
import { findUserBySubject } from '../../areas/accounts/users/queries.js';
import { randomLetters } from '../../platform/secrets.js';
import { withInstallation } from '../storage/databases.js';

// Sixteen letters: about 79 bits.
const randomPassword = () =>
  Array.from({ length: 4 }, () => randomLetters(4).toLowerCase()).join('-');

async function readPassword() {
  if (process.stdin.isTTY) throw new Error('Pipe the password in, or it would show as you type.');
  return (await text(process.stdin)).replace(/\r?\n$/, '');
}

export default async function resetPassword(settings, [typedAddress], { stdin }) {
  const address = email.validateSync(typedAddress);
  const password = newPassword.validateSync(stdin ? await readPassword() : randomPassword());
  const passwordHash = await hashPassword(password);

  async function change(tx) {
    const { db } = tx;
    const user = await findUserBySubject(db, emailSubject(address));
    if (!user) throw new Error(`No account signs in with ${address} and a password.`);
    await db.updateTable('users').set({ passwordHash }).where('id', '=', user.id).execute();
    await signOutEverywhere(tx, user.id);
  }
  await withInstallation(settings, ({ transact }) => transact(change));
  console.log(`${address} is signed out everywhere.`);
  console.log(stdin ? 'The password is changed.' : `New password: ${password}`);
}
