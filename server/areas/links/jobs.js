// The linkJobs table: the work that saved links wait for, shared by all servers.
import { randomUUID } from 'node:crypto';

const UNCLAIMED = { claim: null, claimedAt: null };

const isJob = (job) => (eb) => eb.and({ resourceId: job.resourceId, claim: job.claim });

/** Replaces any job that the link has, so that the result of the older one is dropped. */
export function addJob(tx, { id, roomId, url }, userId) {
  const job = { roomId, url, userId, stage: 'preview', queuedAt: tx.now, tries: 0, ...UNCLAIMED };
  return tx.db
    .insertInto('linkJobs')
    .values({ resourceId: id, ...job })
    .onConflict((clash) => clash.column('resourceId').doUpdateSet(job))
    .execute();
}

/**
 * A job of a stage that no live server holds, now held by the caller. Users are taken in turn: it
 * is the oldest of the next one `after` that id, passing over those in `except`.
 */
export async function claimJob(
  { database, now },
  stage,
  claimMs,
  { after = '', except = [] } = {},
) {
  const expired = new Date(Date.parse(now()) - claimMs).toISOString();
  const isFree = (eb) =>
    eb('stage', '=', stage).and(eb('claim', 'is', null).or('claimedAt', '<', expired));
  const next = database.db
    .selectFrom('linkJobs')
    .select('resourceId')
    .where(isFree)
    .$if(except.length > 0, (query) => query.where('userId', 'not in', except))
    .orderBy('userId')
    .orderBy('queuedAt')
    .limit(1);
  for (;;) {
    const oldest =
      (await next.where('userId', '>', after).executeTakeFirst()) ??
      (await next.executeTakeFirst());
    if (!oldest) return null;
    // Of two servers that chose the same job, only one still finds it free.
    const job = await database.transact((tx) =>
      tx.db
        .updateTable('linkJobs')
        .set((eb) => ({ claim: randomUUID(), claimedAt: tx.now, tries: eb('tries', '+', 1) }))
        .where('resourceId', '=', oldest.resourceId)
        .where(isFree)
        .returningAll()
        .executeTakeFirst(),
    );
    if (job) return job;
  }
}

/** Each of these returns whether the caller still held the job. */
async function updateJob(tx, job, fields) {
  const update = tx.db.updateTable('linkJobs').set(fields).where(isJob(job));
  return (await update.executeTakeFirst()).numUpdatedRows > 0n;
}

export const renewClaim = (tx, job) => updateJob(tx, job, { claimedAt: tx.now });

export const releaseJob = (tx, job) => updateJob(tx, job, { ...UNCLAIMED, tries: job.tries - 1 });

export function passToSummary(tx, job, { title, text }) {
  const page = { pageTitle: title, pageText: text };
  return updateJob(tx, job, { ...UNCLAIMED, ...page, stage: 'summary', tries: 0 });
}

export async function endJob(tx, job) {
  const removal = tx.db.deleteFrom('linkJobs').where(isJob(job));
  return (await removal.executeTakeFirst()).numDeletedRows > 0n;
}

export function releaseAllJobs(tx) {
  return tx.db.updateTable('linkJobs').set(UNCLAIMED).where('claim', 'is not', null).execute();
}
