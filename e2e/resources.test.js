import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SCRIPTED_SUMMARY } from '../server/areas/ai/testing/scriptedModel.js';
import { waitUntil } from '../server/areas/ai/testing/waitUntil.js';
import { answer, article, ARTICLE_TITLE } from '../server/areas/links/testing/mockSite.js';
import { linkCard, startWithLinks } from './support/links.js';
import { assertAccessible, seeText } from './support/page.js';
import { button, field, waitUntilStored } from './support/steps.js';

async function openFolder(t, pages) {
  const started = await startWithLinks(t, pages);
  const page = await started.product.open(started.ana, {
    path: `/app/folders/${started.folder.id}`,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await seeText(page, 'No links yet');
  return { ...started, page };
}

async function addLink(page, text) {
  await button(page, 'Add link').click();
  await field(page, 'Link').fill(text);
  await button(page, 'Save').click();
}

async function pressInTurn(page, ...names) {
  for (const name of names) await button(page, name).click();
}

test('a pasted link opens as it was given, and is refused a second time', async (t) => {
  const { page, site } = await openFolder(t);
  const url = `${site.url}/rivers?utm_source=chat#gravel`;
  await page.evaluate((text) => navigator.clipboard.writeText(text), `Look: ${url}`);
  await pressInTurn(page, 'Add link', 'Paste');
  await waitUntil(async () => (await field(page, 'Link').inputValue()) === url);
  await button(page, 'Save').click();
  await seeText(page, SCRIPTED_SUMMARY.summary);
  await assertAccessible(page);

  const opened = page.context().waitForEvent('page');
  await page.getByRole('link', { name: ARTICLE_TITLE }).click();
  await (await opened).waitForURL(url);
  await (await opened).close();

  await addLink(page, `${site.url}/rivers/`);
  await seeText(page, 'This link is already in that folder.');
  await field(page, 'Link').fill('no link');
  await seeText(page, 'No link found');
  await field(page, 'Link').fill(site.url.replace('http', 'ftp'));
  await seeText(page, 'Use a link that starts with http:// or https://.');
  await assertAccessible(page);
});

test('a blocked page and a failed summary offer Retry, and tags filter the list', async (t) => {
  const pages = {
    '/blocked': answer('<title>Just a moment...</title>', 'text/html', 403),
    '/maps': article({ title: 'Maps' }),
  };
  const { page, site, model } = await openFolder(t, pages);
  model.script({ cutOff: true });
  await addLink(page, `${site.url}/blocked`);
  await addLink(page, `${site.url}/maps`);
  await button(page, 'Retry the summary of Maps').waitFor();
  await assertAccessible(page);

  model.script({ summary: { summary: 'A guide to maps.', tags: ['AI', 'ai', '#AI', 'Guide'] } });
  await button(page, 'Retry the summary of Maps').click();
  await seeText(page, 'A guide to maps.');
  assert.equal(
    await linkCard(page, 'Maps')
      .getByText(/^#?ai$/i)
      .count(),
    1,
  );
  model.script();
  delete pages['/blocked'];
  await button(page, 'Retry the summary of 127.0.0.1').click();
  await seeText(page, SCRIPTED_SUMMARY.summary);

  const shown = () => page.getByRole('article').count();
  await button(page, 'AI').click();
  await linkCard(page, ARTICLE_TITLE).waitFor({ state: 'detached' });
  assert.equal(await shown(), 1);
  await button(page, 'Guide').click();
  await seeText(page, ARTICLE_TITLE);
  assert.equal(await shown(), 2);
});

test('links are renamed, moved and deleted, and so are folders', async (t) => {
  const { page, site, ana, room } = await openFolder(t, { '/maps': article({ title: 'Maps' }) });
  await addLink(page, `${site.url}/rivers`);
  await addLink(page, `${site.url}/maps`);
  await pressInTurn(page, 'Options for Maps', 'Delete link', 'Delete');
  await pressInTurn(page, `Options for ${ARTICLE_TITLE}`, 'Edit link');
  await field(page, 'Title').fill('Read this first');
  await pressInTurn(page, 'Folder: General', 'New folder');
  await field(page, 'Folder name').fill('Papers');
  await pressInTurn(page, 'Create folder', 'Save');
  await seeText(page, 'No links yet');

  await pressInTurn(page, 'Folder options', 'Rename folder');
  await field(page, 'Folder name').fill('자료');
  await pressInTurn(page, 'Save', 'Back');
  await page.goto('/app/resources');
  await button(page, '자료, 0 links').waitFor();
  await assertAccessible(page);
  await button(page, 'Papers, 1 link').click();
  await seeText(page, 'Read this first');
  await pressInTurn(page, 'Folder options', 'Delete folder');
  await seeText(page, '“Papers” and its 1 link will be deleted for everyone in the room.');
  await pressInTurn(page, 'Delete', '자료, 0 links');
  await waitUntil(async () => (await ana.get(`/rooms/${room.id}/folders`)).length === 1);
  assert.deepEqual(await ana.get(`/rooms/${room.id}/resources`), []);
});

test('a link saved offline shows at once and is read after reconnecting', async (t) => {
  const { page, site } = await openFolder(t);
  await page.context().setOffline(true);
  await addLink(page, `${site.url}/rivers`);
  await seeText(page, 'Summary waits for a connection');
  await waitUntilStored(page, '/rivers');
  assert.deepEqual(site.requests, []);
  await page.context().setOffline(false);
  await seeText(linkCard(page, ARTICLE_TITLE), SCRIPTED_SUMMARY.summary);
});

test('a link being typed survives the deletion of its folder', async (t) => {
  const { page, site, ana, room, folder } = await openFolder(t);
  await ana.post(`/rooms/${room.id}/folders`, { name: 'Papers' });
  await button(page, 'Add link').click();
  await field(page, 'Link').fill(site.url);
  await ana.delete(`/folders/${folder.id}`);
  await seeText(page, 'This folder is no longer available');
  await button(page, 'Save').click();
  await seeText(page, 'That folder is no longer in this room.');
  await pressInTurn(page, 'Folder: Choose', 'Papers', 'Save');
  await seeText(page, ARTICLE_TITLE);
});
