import { setTimeout as sleep } from 'node:timers/promises';
import { domainOf, pageKey } from '../../../core/links/address.js';
import { Refusal } from '../../../core/refusal.js';
import { addressSchema, summaryRequestSchema } from '../../../core/schemas/link.js';
import { findRecord } from '../../../core/writes/records.js';
import { listOf, object, orNull, text } from '../../platform/http/jsonTypes.js';
import { whenCallerLeaves } from '../../platform/http/whenCallerLeaves.js';
import { roomIdOfRecord } from '../rooms/queries.js';
import { addJob } from './jobs.js';
import { linkLimits } from './limits.js';
import { createPreviewer } from './previewer.js';
import { createLinkWorker } from './worker.js';

const NOUN = 'link';
const CHECK_MS = 100;

const PREVIEW = {
  summary: 'Fetch the title and image of a page',
  body: addressSchema,
  answer: object({ title: text, imageUrl: orNull(text), domain: text }),
};
const SUMMARY = {
  summary: 'Summarise a saved link',
  body: summaryRequestSchema,
  answer: object({ summary: text, tags: listOf(text) }),
};

const needsWork = ([stored, link]) =>
  link.aiState === 'pending' &&
  (stored?.aiState !== 'pending' || pageKey(stored.url) !== pageKey(link.url));

const noSummary = (reason) => new Refusal(503, 'ai_unavailable', 'Summary unavailable', { reason });

export default async function linkRoutes(app) {
  const limits = linkLimits(app.settings);
  const previewer = createPreviewer(app, limits);
  const worker = createLinkWorker(app, previewer, limits);
  let isStopping = false;

  app.addHook('onListen', worker.start);
  app.addHook('preClose', async () => {
    isStopping = true;
    await worker.stop();
    await previewer.close();
  });

  app.rooms.onChange(async (tx, { replaced, actorId }) => {
    for (const [, link] of replaced.resources.filter(needsWork)) {
      await addJob(tx, link, actorId);
      tx.afterCommit(worker.wake);
    }
  });

  app.post('/links/preview', { schema: PREVIEW }, async ({ body, user }, reply) => {
    const page = await previewer.preview(body.url, {
      userId: user.id,
      signal: whenCallerLeaves(reply),
    });
    const domain = domainOf(body.url);
    return { title: page.title || domain, imageUrl: page.imageUrl, domain };
  });

  const retryIfFailed = (resourceId, userId) => async (tx) => {
    const roomId = await roomIdOfRecord(tx.db, 'resources', resourceId, NOUN);
    const state = await app.rooms.enter(tx, roomId, userId, NOUN);
    const link = findRecord(state.resources, resourceId, NOUN);
    const put = { resources: [{ ...link, aiState: 'pending' }] };
    if (link.aiState === 'failed') await app.rooms.commit(tx, state, { put }, { actorId: userId });
    return roomId;
  };

  // Any server may be the one that does the work, so this waits for the stored result.
  app.post('/ai/link-summary', { schema: SUMMARY }, async (request, reply) => {
    const { body, user } = request;
    const signal = whenCallerLeaves(reply);
    const roomId = await app.database.transact(retryIfFailed(body.resourceId, user.id));
    for (let waited = 0; waited < limits.answerMs && !isStopping; waited += CHECK_MS) {
      signal.throwIfAborted();
      const { resources } = await app.rooms.read(roomId, user.id, NOUN);
      const { aiState, summary, tags } = findRecord(resources, body.resourceId, NOUN);
      if (aiState === 'done' && !summary) throw noSummary('Only web pages are summarised.');
      if (aiState === 'done') return { summary, tags };
      if (aiState === 'failed') throw noSummary('The page could not be read or summarised.');
      if (app.ai.status().state === 'downloading') break;
      await sleep(CHECK_MS);
    }
    throw noSummary('The link is waiting for the language model, and gets its summary later.');
  });
}
