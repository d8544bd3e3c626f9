import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTestServer } from '../../../testing/startTestServer.js';
import { pdfOf } from '../testing/pdfOf.js';

const PAGE = 'Group project (40%)\nThe proposal is due on 15 January, at the café.';

async function start(t, aiLimits = { pdfMs: 120_000 }) {
  const server = await startTestServer({}, { aiLimits });
  t.after(server.close);
  const { token } = await server.signUp('Ana');
  return async (bytes, field = 'file') => {
    const body = new FormData();
    body.set(field, new Blob([bytes]), 'brief.pdf');
    const headers = { authorization: `Bearer ${token}` };
    const response = await fetch(`${server.url}/ai/brief`, { method: 'POST', headers, body });
    return { status: response.status, ...(await response.json()) };
  };
}

test('a PDF gives its text, page after page, with no model', async (t) => {
  const send = await start(t);
  assert.deepEqual(await send(pdfOf([PAGE, 'Survey 50 people.'])), {
    status: 200,
    text: `${PAGE}\nSurvey 50 people.`,
    truncated: false,
  });
});

test('a PDF of a few words and no picture is no scan', async (t) => {
  const send = await start(t);
  assert.equal((await send(pdfOf(['Essay due 3 May']))).text, 'Essay due 3 May');
});

test('a long PDF is cut to a brief’s length or 50 pages, and says so', async (t) => {
  const send = await start(t);
  const wordy = await send(
    pdfOf(
      Array(10).fill(
        Array(25)
          .fill(PAGE + PAGE)
          .join('\n'),
      ),
    ),
  );
  assert.deepEqual([wordy.text.length, wordy.truncated], [20_000, true]);
  const long = await send(pdfOf(Array.from({ length: 51 }, (_, at) => `Page ${at + 1}`)));
  assert.deepEqual([long.text.split('\n').at(-1), long.truncated], ['Page 50', true]);
});

test('a file that cannot be read gets a message that names the cause', async (t) => {
  const send = await start(t);
  for (const [bytes, status, message] of [
    [pdfOf(['', '2']), 400, /scan/],
    [pdfOf(['Scanned by Office 3'], { pictured: true }), 400, /scan/],
    [pdfOf([PAGE], { locked: true }), 400, /password/],
    ['PK\x03\x04 a Word file', 400, /not a PDF/],
    ['', 400, /not a PDF/],
    ['%PDF-1.4 and then nothing', 400, /damaged/],
    [Buffer.alloc(10e6 + 1), 413, /10 MB/],
  ]) {
    const answer = await send(bytes);
    assert.equal(answer.status, status);
    assert.match(answer.message, message);
  }
  assert.match((await send(pdfOf([PAGE]), 'other')).message, /field "file"/);
});

test('a PDF that unpacks without bound, or takes too long, is given up on', async (t) => {
  const send = await start(t);
  assert.equal((await send(pdfOf([Buffer.alloc(300e6, ' ')]))).code, 'pdf_unreadable');
  assert.equal((await send(pdfOf([PAGE]))).status, 200);
  const sendInHaste = await start(t, { pdfMs: 1 });
  assert.equal((await sendInHaste(pdfOf([PAGE]))).code, 'pdf_unreadable');
});
