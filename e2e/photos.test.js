import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import {
  colourAt,
  HEIC_START,
  picture,
  sidewaysPhoto,
  uploadPicture,
} from '../server/areas/media/testImages.js';
import { createRoom } from '../server/testing/people.js';
import { assertAccessible, seeText } from './support/page.js';
import { chooseFiles, jpegFile, seeImages } from './support/photos.js';
import { startProduct } from './support/product.js';
import { button } from './support/steps.js';

async function openTodo(t, photoCount = 0) {
  const product = await startProduct(t);
  const [ana, ben] = await Promise.all(['Ana', 'Ben'].map(product.signUp));
  const room = await createRoom([ana, ben]);
  const photoKeys = await Promise.all(Array.from({ length: photoCount }, () => uploadPicture(ana)));
  const todo = await ana.post(`/rooms/${room.id}/todos`, { title: 'Draw the map', photoKeys });
  const page = await product.open(ana, { path: `/app/todos/${todo.id}` });
  await seeText(page, `${photoCount} of 4`);
  const changes = await ben.stream(`/rooms/${room.id}/feed`);
  t.after(changes.close);

  /** The to-do as Ben's stream shows it, once `holds` is true of it. */
  async function storedTodo(holds) {
    for (;;) {
      const changed = (await changes.next('change')).put.todos?.[0];
      if (changed && holds(changed)) return changed;
    }
  }
  const storedKeys = async (count) =>
    (await storedTodo(({ photoKeys }) => photoKeys.length === count)).photoKeys;
  return { page, ana, ben, todo, storedTodo, storedKeys, settings: product.settings };
}

async function addPhotos(page, files) {
  await button(page, 'Add photo').click();
  await chooseFiles(page, 'Choose from library', files);
}

test('Acceptance check 7: photos survive edits, and open full screen', async (t) => {
  const { page, ben, storedTodo, storedKeys } = await openTodo(t);
  await addPhotos(page, [await jpegFile('red'), await jpegFile('blue')]);
  const keys = await storedKeys(2);

  await page.getByRole('textbox', { name: 'Memo' }).fill('Use the old survey');
  await page.getByRole('button', { name: /^Assignee/ }).click();
  await page.getByRole('dialog').getByRole('button', { name: /^Ben/ }).click();
  const edited = await storedTodo(({ assigneeId }) => assigneeId === ben.id);
  assert.deepEqual([edited.memo, edited.photoKeys], ['Use the old survey', keys]);
  await seeImages(page, 'thumbnail', 2);
  await page.reload();
  await seeImages(page, 'thumbnail', 2);
  await assertAccessible(page);

  await button(page, 'Photo 2').click();
  await seeImages(page.getByRole('dialog', { name: 'Photo 2 of 2' }), 'full', 1);
  await assertAccessible(page);
  await button(page, 'Next photo').click();
  await seeText(page, 'Photo 1 of 2');
  await button(page, 'Remove photo').click();
  await button(page, 'Remove').click();
  assert.deepEqual(await storedKeys(1), [keys[1]]);

  await page.goto('/app/todos');
  await seeImages(page, 'thumbnail', 1);
});

test('a sideways photo leaves the device upright at 1600 px, without its position', async (t) => {
  const { page, ben, storedKeys } = await openTodo(t);
  await page.route('**/media', (route) => route.abort());
  await addPhotos(page, [{ name: 'a.jpg', mimeType: 'image/jpeg', buffer: await sidewaysPhoto() }]);
  await seeImages(page, 'thumbnail', 1);
  const queued = await page
    .locator('[data-testid=photo-thumbnail] img')
    .last()
    .evaluate(async ({ src }) => [...new Uint8Array(await (await fetch(src)).arrayBuffer())]);
  const { format, width, height, exif } = await sharp(Buffer.from(queued)).metadata();
  assert.deepEqual([format, width, height, exif], ['jpeg', 1200, 1600, undefined]);

  await page.unroute('**/media');
  const [key] = await storedKeys(1);
  assert.deepEqual(await colourAt(await ben.get(`/media/${key}`), 1100, 100), [1, 0, 0]);
});

test('HEIC and other unreadable files are named, and transparency becomes white', async (t) => {
  const { page, ben, storedKeys } = await openTodo(t);
  await addPhotos(page, [{ name: 'IMG_1.HEIC', mimeType: 'image/heic', buffer: HEIC_START }]);
  await page.getByText(/HEIC photos can be added only in the phone app/).waitFor();
  await addPhotos(page, [{ name: 'a.txt', mimeType: 'text/plain', buffer: Buffer.from('notes') }]);
  await page.getByText(/not a readable image/).waitFor();

  const buffer = await picture(80, 60, '#0000').png().toBuffer();
  await addPhotos(page, [{ name: 'clear.png', mimeType: 'image/png', buffer }]);
  const [key] = await storedKeys(1);
  assert.deepEqual(await colourAt(await ben.get(`/media/${key}`), 5, 5), [1, 1, 1]);
});

test('a fifth photo is turned away', async (t) => {
  const { page, storedKeys } = await openTodo(t, 2);
  await addPhotos(page, Array(3).fill(await jpegFile()));
  await seeText(page, 'There was room for 2 of the 3.');
  await storedKeys(4);
  assert.equal(await button(page, 'Add photo').count(), 0);
});

test("a photo added offline survives a reload, and joins a teammate's", async (t) => {
  const { page, ben, todo, storedKeys } = await openTodo(t);
  // Only the API is cut off, so that the page itself can load again.
  const isApi = ({ pathname }) => !/^\/(app|_expo|assets)\//.test(pathname);
  await page.waitForFunction(() => Object.keys(localStorage).some((key) => key.includes('/room/')));
  await page.route(isApi, (route) => route.abort());
  await addPhotos(page, [await jpegFile('red')]);
  await button(page, 'Photo 1, waiting to upload').waitFor();
  await page.reload();
  await button(page, 'Photo 1, waiting to upload').waitFor();
  await seeImages(page, 'thumbnail', 1);

  await ben.patch(`/todos/${todo.id}`, { addPhotoKeys: [await uploadPicture(ben)] });
  await page.unroute(isApi);
  const [, key] = await storedKeys(2);
  assert.deepEqual(await colourAt(await ben.get(`/media/${key}`), 5, 5), [1, 0, 0]);
  await seeImages(page, 'thumbnail', 2);
});

test('a browser that withholds the camera gets an explanation', async (t) => {
  const { page } = await openTodo(t);
  await button(page, 'Add photo').click();
  await button(page, 'Take a photo').click();
  await seeText(page, 'No access to your camera');
  await assertAccessible(page);
});

test('the viewer says when a photo fails to load, and tries again', async (t) => {
  const { page } = await openTodo(t, 1);
  await page.route(/size=full/, (route) => route.fulfill({ status: 500 }));
  await button(page, 'Photo 1').click();
  await seeText(page, 'Couldn’t load this photo.');
  await assertAccessible(page);
  await page.unroute(/size=full/);
  await button(page, 'Try again').click();
  await seeImages(page, 'full', 1);
  await button(page, 'Try again').waitFor({ state: 'detached' });
});

test("a photo that was viewed is not left in the browser's cache after signing out", async (t) => {
  const { page, ana, todo } = await openTodo(t, 1);
  await seeImages(page, 'thumbnail', 1);
  await page.goto('/app/my');
  await button(page, 'Sign out').click();
  await button(page, 'Sign in').waitFor();
  const status = await page.evaluate(
    async ([url, headers]) => (await fetch(url, { headers, cache: 'force-cache' })).status,
    [`/media/${todo.photoKeys[0]}?size=thumbnail`, { Authorization: `Bearer ${ana.token}` }],
  );
  assert.equal(status, 401);
});

test('a photo that the server has no space for stays on the device, and is sent later', async (t) => {
  const { page, settings, storedKeys } = await openTodo(t);
  settings.diskReserve = Infinity;
  await addPhotos(page, [await jpegFile('red')]);
  await seeText(page, 'Couldn’t save 1 change');
  await page.reload();
  await button(page, 'Review').click();
  await seeText(page, 'Add a photo to “Draw the map”');
  await seeText(page, 'The server has no space for more photos. Tell its operator.');
  await assertAccessible(page);

  settings.diskReserve = 0;
  await button(page, 'Try again').click();
  await storedKeys(1);
  await seeText(page, '1 of 4');
});
