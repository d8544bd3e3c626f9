import { reinstate } from '../../areas/accounts/auth/suspension.js';
import { changeAccount } from './changeAccount.js';

export default async function reinstateCommand(settings, [account]) {
  console.log(`${await changeAccount(settings, account, reinstate)} can sign in again.`);
}
