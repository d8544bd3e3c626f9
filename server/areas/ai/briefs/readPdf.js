import { fork } from 'node:child_process';
import { Refusal } from '../../../../core/refusal.js';
import { BRIEF_LENGTH, PDF_LIMITS } from '../../../../core/suggestions/requestSchema.js';
import { cleanParagraphs, firstCharacters } from '../../../../core/text.js';

const PROGRAM = new URL('./pdfProcess.js', import.meta.url);
// Some letters take several code units, and a page's spaces are squeezed afterwards.
const LIMITS = { pages: PDF_LIMITS.pages, letters: BRIEF_LENGTH * 3, memoryBytes: 400e6 };
// A scan can still hold a page number or the scanner's stamp.
const FEWEST_LETTERS = 25;
// A picture is a stream, and a stream's dictionary is never packed.
const PICTURE = /\/Subtype\s*\/Image/;
// Readers look this far for the signature.
const HEADER_BYTES = 1024;

const MESSAGES = {
  not_a_pdf: 'This file is not a PDF. Save it as one, or paste its text.',
  pdf_locked: 'This PDF is locked with a password. Open it and paste its text.',
  pdf_without_text:
    'This PDF has no text that can be read; it may be a scan. Type or paste the text.',
  pdf_unreadable: 'This PDF is damaged or too complex to read. Paste its text instead.',
};

export const refusePdf = (code) => new Refusal(400, code, MESSAGES[code]);

/** In a process of its own, which can be stopped whatever the file makes it do. */
function extract(bytes, signal) {
  const child = fork(PROGRAM, {
    execArgv: [],
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
    signal,
    killSignal: 'SIGKILL',
  });
  return new Promise((resolve, reject) => {
    child.once('message', resolve).on('error', reject);
    child.once('exit', () => resolve({ fault: 'ended' }));
    child.send({ bytes, limits: LIMITS });
  }).finally(() => child.kill('SIGKILL'));
}

function isScan(bytes, text) {
  const letters = text.replace(/\P{L}/gu, '').length;
  return letters === 0 || (letters < FEWEST_LETTERS && PICTURE.test(bytes.toString('latin1')));
}

/** { text, truncated } of a PDF, cut to the length of a brief. */
export async function readPdf(bytes, signal) {
  if (!bytes.subarray(0, HEADER_BYTES).includes('%PDF-')) throw refusePdf('not_a_pdf');
  const { fault, text: read, isWhole } = await extract(bytes, signal);
  if (fault) throw refusePdf(fault === 'PasswordException' ? 'pdf_locked' : 'pdf_unreadable');

  const whole = cleanParagraphs(read)
    .replace(/[^\S\n]+/g, ' ')
    .replace(/\n{3,}/g, '\n\n');
  if (isScan(bytes, whole)) throw refusePdf('pdf_without_text');
  const text = firstCharacters(whole, BRIEF_LENGTH);
  return { text, truncated: !isWhole || text !== whole };
}
