// The child process that reads one PDF; readPdf.js is its parent. It answers { text, isWhole } or { fault }.
import { Worker } from 'node:worker_threads';
import { getDocumentProxy } from 'unpdf';

// Unpacked streams lie outside the heap, where no limit of Node's applies. The watch has a thread
// of its own because unpacking does not yield.
const MEMORY_WATCH = `
  const { workerData: mostBytes } = require('node:worker_threads');
  setInterval(() => process.memoryUsage.rss() > mostBytes && process.kill(process.pid, 'SIGKILL'), 10);`;

async function textOf(bytes, { pages, letters }) {
  const pdf = await getDocumentProxy(new Uint8Array(bytes), { verbosity: 0 });
  let text = '';
  let read = 0;
  while (read < Math.min(pdf.numPages, pages) && text.length <= letters) {
    const page = await pdf.getPage((read += 1));
    const { items } = await page.getTextContent();
    text += `${items.map(({ str, hasEOL }) => str + (hasEOL ? '\n' : '')).join('')}\n`;
  }
  return { text: text.slice(0, letters), isWhole: read === pdf.numPages && text.length <= letters };
}

process.on('disconnect', () => process.exit());
process.once('message', async ({ bytes, limits }) => {
  new Worker(MEMORY_WATCH, { eval: true, workerData: limits.memoryBytes });
  const answer = await textOf(bytes, limits).catch(({ name }) => ({ fault: name }));
  process.send(answer, () => {});
});
