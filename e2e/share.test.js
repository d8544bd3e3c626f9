import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SCRIPTED_SUMMARY } from '../server/areas/ai/testing/scriptedModel.js';
import { ARTICLE_TITLE } from '../server/areas/links/testing/mockSite.js';
import { createRoom } from '../server/testing/people.js';
import { linkCard, startWithLinks } from './support/links.js';
import { assertAccessible, seeText } from './support/page.js';
import { button, field, roomSwitcher, signIn } from './support/steps.js';

const sharing = (text) => `/app/share?${new URLSearchParams({ text })}`;
const picker = (page) => page.getByRole('dialog', { name: 'Save to Goal Rooms' });

test('Acceptance check 8: a shared page gets its title and image, then a summary and tags', async (t) => {
  const { product, site, model, ana } = await startWithLinks(t);
  const thesis = await createRoom([ana], { name: 'Thesis', endDate: '2099-01-01' });
  const papers = await ana.post(`/rooms/${thesis.id}/folders`, { name: 'Papers' });
  model.script({ holdAfter: 0 });
  const page = await product.open(ana, { path: sharing(`${site.url}/rivers`) });
  await button(page, 'Room: Biology project').waitFor();
  await assertAccessible(page);
  for (const name of ['Room: Biology project', /^Thesis/, 'Folder: General', 'Papers', 'Save']) {
    await button(page.getByRole('dialog'), name).click();
  }

  const card = linkCard(page, ARTICLE_TITLE);
  await seeText(card, 'Summarising…');
  const widthOf = (image) => image.decode().then(() => image.naturalWidth);
  assert.ok((await card.locator('img').evaluate(widthOf)) > 0);
  await model.asked(1);
  model.release();
  for (const text of [SCRIPTED_SUMMARY.summary, ...SCRIPTED_SUMMARY.tags])
    await seeText(card, text);
  const [link] = await ana.get(`/rooms/${thesis.id}/resources`);
  assert.equal(link.folderId, papers.id);

  await button(page, 'Back').click();
  await button(page, 'Papers, 1 link').waitFor();
  await roomSwitcher(page, 'Thesis').waitFor();
});

test('rooms under way are offered before one that has ended', async (t) => {
  const { product, site, ana } = await startWithLinks(t);
  await createRoom([ana], { name: 'Last term', startDate: '2020-01-01', endDate: '2020-02-01' });
  const page = await product.open(ana, { path: sharing(site.url) });
  await button(page, 'Room: Biology project').click();
  const rooms = page.getByRole('dialog', { name: 'Choose a room' });
  await rooms.getByText(/^Ended/).waitFor();
  assert.match(await rooms.innerText(), /Biology project\s+D-\d+\s+Last term\s+Ended/);
});

test('the link is taken out of shared text, and a reload does not share it again', async (t) => {
  const { product, site, ana } = await startWithLinks(t);
  const page = await product.open(ana, { path: sharing('no link') });
  await seeText(picker(page), 'No link found');
  for (const [text, url] of [
    [`Source: News (${site.url}/a?id=1).`, `${site.url}/a?id=1`],
    [`제목\n${site.url}/wiki/Cell_(biology)`, `${site.url}/wiki/Cell_(biology)`],
  ]) {
    await page.goto(sharing(text));
    assert.equal(await field(page, 'Link').inputValue(), url);
  }
  await page.reload();
  await roomSwitcher(page, 'Biology project').waitFor();
  assert.equal(await picker(page).count(), 0);
});

test('a share while signed out says so, and waits for the sign-in', async (t) => {
  const { product, site, ana } = await startWithLinks(t);
  const page = await product.open(null, { path: sharing(site.url) });
  await seeText(page, 'Open the app to sign in first.');
  await assertAccessible(page);
  await button(page, 'Continue').click();
  await signIn(page, ana);
  await button(picker(page), 'Save').click();
  await seeText(page, ARTICLE_TITLE);
});

test('a share by someone with no room waits for their first', async (t) => {
  const { product, site, room } = await startWithLinks(t);
  const ben = await product.signUp('Ben');
  const page = await product.open(ben, { path: sharing(site.url) });
  await seeText(page, 'Create or join a room first.');
  await button(page, 'Continue').click();
  await page.getByRole('button', { name: /^Join/ }).click();
  await page.getByRole('textbox').fill(room.inviteCode);
  await page.keyboard.press('Enter');
  await seeText(page, '1 member');
  await button(page, 'Join').click();
  await button(picker(page), 'Save').click();
  await seeText(page, ARTICLE_TITLE);
});
