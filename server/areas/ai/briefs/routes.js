import multipart from '@fastify/multipart';
import { invalid, Refusal } from '../../../../core/refusal.js';
import { PDF_LIMITS } from '../../../../core/suggestions/requestSchema.js';
import { flag, object, text } from '../../../platform/http/jsonTypes.js';
import { whenCallerLeaves } from '../../../platform/http/whenCallerLeaves.js';
import { createFairQueue } from '../../../platform/work/fairQueue.js';
import { readPdf, refusePdf } from './readPdf.js';

const READ_MS = 20_000;
const FORM_LIMITS = { fileSize: PDF_LIMITS.megabytes * 1e6, files: 1, fields: 4, fieldSize: 1000 };

const BRIEF = {
  summary: 'The text of a PDF, to plan from. Neither is stored',
  form: { ...object({ file: { contentMediaType: 'application/pdf' } }), required: ['file'] },
  answer: object({ text, truncated: flag }),
};

const noFile = () => invalid({ file: 'Send one PDF as the multipart field "file".' });
const tooLarge = () =>
  new Refusal(413, 'too_large', `A PDF can be up to ${PDF_LIMITS.megabytes} MB.`);

async function receive(request) {
  try {
    const part = await request.file({ limits: FORM_LIMITS });
    if (part.fieldname === 'file') return await part.toBuffer();
  } catch (error) {
    if (error.code === 'FST_REQ_FILE_TOO_LARGE') throw tooLarge();
  }
  throw noFile();
}

export default async function briefRoutes(app) {
  await app.register(multipart);
  // A file never touches the disk, so the first queue bounds how many are in memory.
  const receiving = createFairQueue({
    running: { most: 6, mostEach: 1 },
    waiting: { most: 60, mostEach: 2 },
  });
  const busy = () => new Refusal(503, 'busy', 'The server is busy. Try again in a moment.');
  const reading = createFairQueue({
    running: { most: 1 },
    waiting: { most: 6 },
    jobMs: app.settings.aiLimits?.pdfMs ?? READ_MS,
    refuse: (why) => (why === 'slow' ? refusePdf('pdf_unreadable') : busy()),
  });
  app.addHook('preClose', async () => [receiving, reading].forEach((queue) => queue.close()));

  app.post('/ai/brief', { schema: BRIEF }, async (request, reply) => {
    const owner = request.user.id;
    async function receiveAndRead(signal) {
      // A turn ends with its caller, even if the rest of the file never comes.
      const gone = new Promise((_, reject) => {
        signal.addEventListener('abort', () => reject(signal.reason));
      });
      const bytes = await Promise.race([receive(request), gone]);
      return reading.run(owner, (turn) => readPdf(bytes, turn), { signal });
    }
    return receiving.run(owner, receiveAndRead, { signal: whenCallerLeaves(reply) });
  });
}
