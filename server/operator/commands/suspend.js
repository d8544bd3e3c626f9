import { TEXT_LIMITS } from '../../../core/limits.js';
import { line } from '../../../core/schemas/fields.js';
import { suspend } from '../../areas/accounts/auth/suspension.js';
import { changeAccount } from './changeAccount.js';

export default async function suspendCommand(settings, [account, typedReason]) {
  const reason = line(TEXT_LIMITS.suspensionReason).validateSync(typedReason);
  const name = await changeAccount(settings, account, (tx, id) => suspend(tx, id, reason));
  console.log(`${name} is suspended, and signed out everywhere.`);
}
