// What happens to a saved link: its preview, then its summary.
import { byId } from '../../../core/roomState.js';
import { AiUnavailableError } from '../ai/AiUnavailableError.js';
import { endJob, passToSummary } from './jobs.js';

// Less than a sentence, such as "Loading…". From that, a model would make a summary up.
const LEAST_TEXT_BYTES = 20;
const FAILED = { aiState: 'failed' };
// Not a failure, since Retry could not change it.
const NOTHING_TO_SUMMARISE = { aiState: 'done' };

/** Stores `edits(link)`, unless `advance` finds that the job is no longer the caller's. */
function store(app, job, advance, edits) {
  return app.database.transact(async (tx) => {
    const state = await app.rooms.lock(tx, job.roomId);
    if (!(await advance(tx, job))) return;
    const link = byId(state.resources).get(job.resourceId);
    await app.rooms.commit(tx, state, { put: { resources: [{ ...link, ...edits(link) }] } });
  });
}

export const giveUp = (app, job) => store(app, job, endJob, () => FAILED);

export async function addPreview(app, previewer, job, signal) {
  const page = await previewer.preview(job.url, { userId: job.userId, roomId: job.roomId, signal });
  const hasContent = Buffer.byteLength(page.text) >= LEAST_TEXT_BYTES;
  const advance = hasContent ? (tx) => passToSummary(tx, job, page) : endJob;
  await store(app, job, advance, (link) => ({
    // A title that a member wrote stays.
    title: (link.title === link.domain && page.title) || link.title,
    imageUrl: page.imageUrl ?? link.imageUrl,
    ...(!hasContent && (page.isFile ? NOTHING_TO_SUMMARISE : FAILED)),
  }));
}

export async function addSummary(app, job, signal) {
  try {
    const page = { title: job.pageTitle, text: job.pageText };
    const { summary, tags } = await app.ai.summariseLink(page, { signal, owner: job.userId });
    await store(app, job, endJob, () => ({ summary, tags, aiState: 'done' }));
  } catch (error) {
    if (!(error instanceof AiUnavailableError) || signal.aborted) throw error;
    if (error.details.why === 'downloading') throw error;
    await giveUp(app, job);
  }
}
