// Whether there is space for a user's next image: in their quota, and on the disk.
import { conflict, Refusal } from '../../../core/refusal.js';
import { readDiskSpace } from '../../platform/diskSpace.js';
import { isUnused } from './queries.js';

// So that a quota bounds the number of files and rows too.
const LEAST_CHARGE = 50_000;
const UNATTACHED_SHARE = 1 / 5;

const inMegabytes = (bytes) => `${(bytes / 1e6).toLocaleString('en')} MB`;

export const chargeFor = ({ full, thumbnail }) =>
  Math.max(LEAST_CHARGE, full.length + thumbnail.length);

/** Exact while the caller holds the account. Without `bytes`: whether any image could fit. */
export async function requireQuota(db, { storageQuota }, userId, bytes = LEAST_CHARGE) {
  const uploads = db
    .selectFrom('media')
    .select((eb) => eb.fn.sum('bytes').as('sum'))
    .where('uploaderId', '=', userId);
  const usedWith = async (query) => Number((await query.executeTakeFirst()).sum) + bytes;

  const used = await usedWith(uploads);
  if (used > storageQuota) {
    const message = `Your photos fill your ${inMegabytes(storageQuota)}. Remove some to add more.`;
    throw conflict('quota_full', message);
  }
  const most = storageQuota * UNATTACHED_SHARE;
  if (used > most && (await usedWith(uploads.where(isUnused))) > most) {
    const message = `You have ${inMegabytes(most)} of photos that were never added to anything, which is the limit.`;
    throw conflict('quota_full', message);
  }
}

/** Gives withSpace(bytes, work), which counts those bytes as taken until the work has ended. */
export function guardDiskReserve(settings) {
  let promised = 0;
  return async (bytes, work) => {
    const { spare } = await readDiskSpace(settings);
    if (promised + bytes > spare) {
      const message = 'The server has no space for more photos. Tell its operator.';
      throw new Refusal(507, 'server_full', message);
    }
    promised += bytes;
    return work().finally(() => (promised -= bytes));
  };
}
