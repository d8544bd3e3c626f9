import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startWithSite } from './testing/startWithSite.js';

const refusal = ({ status, body }) => [status, body.message];
const DUPLICATE = [409, 'This link is already in that folder.'];

test('a folder holds a page once, and the link stays as it was given', async (t) => {
  const { ana, room, folder, site, path, save } = await startWithSite(t);
  const add = (folderId, url) => ana.request('POST', path, { folderId, url });
  const given = '/a/?utm_source=chat#part-2';
  assert.equal((await save(given)).url, site.url + given);
  assert.deepEqual(refusal(await add(folder.id, `See ${site.url}/a.`)), DUPLICATE);

  const other = await ana.post(`/rooms/${room.id}/folders`, { name: ' 자료 ' });
  const { body: copy } = await add(other.id, `${site.url}/a`);
  const move = await ana.request('PATCH', `/resources/${copy.id}`, { folderId: folder.id });
  assert.deepEqual([other.name, refusal(move)], ['자료', DUPLICATE]);
  assert.deepEqual(refusal(await add(folder.id, 'no link')), [400, 'No link found']);
  assert.equal((await add(room.id, site.url)).status, 400);
});

test('a member cannot write what the server fills in', async (t) => {
  const { ana, save, settled } = await startWithSite(t);
  const link = await settled(await save('/a'));
  const edit = (body) => ana.request('PATCH', `/resources/${link.id}`, body);
  assert.deepEqual((await edit({ imageUrl: '/media/x', summary: 'x', tags: ['x'] })).body, link);
  assert.equal((await edit({ aiState: 'done' })).status, 400);
  assert.equal((await edit({ title: ' ' })).body.title, link.domain);
});

test('deleting a folder deletes its links and no others', async (t) => {
  const { ana, room, folder, site, path, save } = await startWithSite(t);
  const other = await ana.post(`/rooms/${room.id}/folders`, { name: 'Keep' });
  const kept = await ana.post(path, { folderId: other.id, url: site.url });
  await save('/a');
  await ana.delete(`/folders/${folder.id}`);
  assert.deepEqual(
    (await ana.get(path)).map(({ id }) => id),
    [kept.id],
  );
});

test('a member’s title outlives a change of address, and a page’s does not', async (t) => {
  const { ana, site, save, settled } = await startWithSite(t);
  const link = await settled(await save('/a'));
  const edit = (body) => ana.patch(`/resources/${link.id}`, body);
  assert.notEqual(link.title, link.domain);
  assert.equal((await edit({ url: `${site.url}/b` })).title, link.domain);

  await edit({ title: 'Week 1' });
  assert.equal((await edit({ url: `${site.url}/c` })).title, 'Week 1');
  assert.equal((await settled(link)).title, 'Week 1');

  await edit({ title: '', url: `${site.url}/a` });
  assert.equal((await settled(link)).title, link.title);
});
