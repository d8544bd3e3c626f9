import { Refusal } from '../../../../core/refusal.js';
import { signOutEverywhere } from './signOutEverywhere.js';

const SUSPENDED = 'Whoever runs this server has suspended this account.';

const store = (tx, id, suspendedAt, suspensionReason) =>
  tx.db.updateTable('users').set({ suspendedAt, suspensionReason }).where('id', '=', id).execute();

export async function suspend(tx, userId, reason) {
  await store(tx, userId, tx.now, reason || null);
  await signOutEverywhere(tx, userId);
}

export const reinstate = (tx, userId) => store(tx, userId, null, null);

/** Holds the account, so that a session cannot begin while a suspension ends the others. */
export async function requireNotSuspended(tx, userId) {
  const query = tx.db.selectFrom('users').select(['suspendedAt', 'suspensionReason']);
  const user = await tx.locking(query.where('id', '=', userId)).executeTakeFirst();
  if (!user?.suspendedAt) return;
  const reason = user.suspensionReason ? ` Their reason: ${user.suspensionReason}` : '';
  throw new Refusal(403, 'suspended', SUSPENDED + reason);
}
