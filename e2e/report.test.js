import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { extractText } from 'unpdf';
import { assertAccessible, seeText } from './support/page.js';
import { buttonLike, openTeamView } from './support/plannedTeam.js';
import { startProduct } from './support/product.js';
import { playSchoolTeam } from './support/schoolTeam.js';

async function openReport(t) {
  const product = await startProduct(t);
  const { people, now } = await playSchoolTeam(product);
  const page = await product.open(people[0], { now });
  await openTeamView(page);
  await buttonLike(page, 'Report').click();
  return { product, page };
}

test('the report of four people and 40 to-dos prints on two pages', async (t) => {
  const { product, page } = await openReport(t);
  await page.getByText(/on time · took over 4/).waitFor();
  await assertAccessible(page);
  await buttonLike(page, 'Print or save as PDF').click();
  const frame = page.frameLocator('#printed-page');
  await frame.locator('h1').waitFor({ state: 'attached' });
  const paper = await product.browser.newPage();
  await paper.setContent(
    await frame.locator('html').evaluate((html) => `<!doctype html>${html.outerHTML}`),
  );

  for (const format of ['A4', 'Letter']) {
    const pdf = new Uint8Array(await paper.pdf({ format }));
    const { totalPages, text } = await extractText(pdf, { mergePages: true });
    assert.ok(totalPages <= 2, `${totalPages} pages of ${format}`);
    for (const words of ['김민지', 'Rehearse 40', 'deadlines met'])
      assert.ok(text.includes(words), words);
  }
});

test('the CSV is saved for a spreadsheet, and offline the text is still there', async (t) => {
  const { page } = await openReport(t);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    buttonLike(page, 'CSV').click(),
  ]);
  const csv = await readFile(await download.path(), 'utf8');
  assert.match(download.suggestedFilename(), / report 2027-04-05\.csv$/);
  assert.match(csv, /^\uFEFF"Title","Category","Person"/);
  assert.equal(csv.trimEnd().split('\r\n').length, 41);

  await page.context().setOffline(true);
  await seeText(page, 'The full report needs a connection.');
  await buttonLike(page, 'Share as text').waitFor();
});
