import { removeAddress } from '../../calendar/addresses.js';
import { endSessions } from './sessions.js';

/** Ends all that lets someone into the account without signing in again. */
export async function signOutEverywhere(tx, userId) {
  await endSessions(tx, userId);
  await removeAddress(tx.db, userId);
}
