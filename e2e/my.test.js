import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listInquiries } from '../server/areas/inquiries/queries.js';
import { colourAt } from '../server/areas/media/testImages.js';
import { createRoom } from '../server/testing/people.js';
import { assertAccessible, seeText } from './support/page.js';
import { chooseFiles, jpegFile } from './support/photos.js';
import { startProduct } from './support/product.js';
import { button, choose } from './support/steps.js';

async function openMy(t) {
  const product = await startProduct(t);
  const [ana, ben] = await Promise.all(['Ana', 'Ben'].map(product.signUp));
  const room = await createRoom([ana, ben]);
  const page = await product.open(ana, { path: '/app/my' });
  await seeText(page, 'Leave room');
  const answered = (method, path) =>
    page.waitForResponse(
      (response) => response.request().method() === method && response.url().endsWith(path),
    );
  const inquiries = () => listInquiries(product.app.database.db);
  return { product, page, ana, ben, room, answered, inquiries };
}

async function writeInquiry(page) {
  await button(page, 'Contact us').click();
  await page.getByRole('textbox', { name: 'Message' }).fill('The chart is empty');
  await chooseFiles(page, 'Attach a screenshot', await jpegFile('red'));
  await seeText(page, 'Screenshot attached');
}

const countQueuedFiles = (page) =>
  page.evaluate(async () => {
    const result = (request) =>
      new Promise((done) => (request.onsuccess = () => done(request.result)));
    const database = await result(indexedDB.open('goalrooms'));
    return result(database.transaction('queuedFiles').objectStore('queuedFiles').count());
  });

test('Acceptance check 12: an inquiry is stored with its screenshot, and a toast says so', async (t) => {
  const { page, ana, inquiries } = await openMy(t);
  await assertAccessible(page);
  await writeInquiry(page);
  await assertAccessible(page);
  await button(page, 'Send').click();
  await seeText(page, 'Message sent');
  await seeText(page, 'Leave room');

  const [{ message, screenshotKey }] = await inquiries();
  assert.equal(message, 'The chart is empty');
  assert.deepEqual(await colourAt(await ana.get(`/media/${screenshotKey}`), 5, 5), [1, 0, 0]);
});

test('an inquiry written offline is said to be waiting, holds up signing out, and goes later', async (t) => {
  const { page, answered, inquiries } = await openMy(t);
  await page.context().setOffline(true);
  await writeInquiry(page);
  await button(page, 'Send').click();
  await seeText(page, 'Message saved');
  await button(page, 'Sign out').click();
  await seeText(page, 'Sign out with 2 unsent changes?');
  await choose(page, 'Cancel');
  assert.deepEqual(await inquiries(), []);

  await Promise.all([answered('POST', '/inquiries'), page.context().setOffline(false)]);
  assert.ok((await inquiries())[0].screenshotKey);
});

test('going back from an unsent inquiry asks first', async (t) => {
  const { page } = await openMy(t);
  await writeInquiry(page);
  await button(page, 'Back').click();
  await choose(page, 'Keep editing');
  assert.equal(
    await page.getByRole('textbox', { name: 'Message' }).inputValue(),
    'The chart is empty',
  );
});

test('a name of 20 characters is taken whole, and a 21st gets an error and stays', async (t) => {
  const { page, ana, answered } = await openMy(t);
  const field = page.getByRole('textbox', { name: 'Display name' });
  async function saveAndRead() {
    await Promise.all([answered('PATCH', '/me'), button(page, 'Save name').click()]);
    return (await ana.get('/me')).displayName;
  }

  const family = `${'a'.repeat(19)}👨‍👩‍👧‍👦`;
  await field.fill(family);
  assert.equal(await saveAndRead(), family);

  await field.fill('가'.repeat(19));
  const keyboard = await page.context().newCDPSession(page);
  for (const text of ['ㅍ', '푸', '풋']) {
    await keyboard.send('Input.imeSetComposition', { text, selectionStart: 1, selectionEnd: 1 });
  }
  await keyboard.send('Input.insertText', { text: '풋' });
  const korean = `${'가'.repeat(19)}풋`;
  assert.equal(await saveAndRead(), korean);

  await field.fill(`${korean}a`);
  await button(page, 'Save name').click();
  await seeText(page, 'Use 20 characters or fewer.');
  assert.equal(await field.inputValue(), `${korean}a`);
});

test('a new avatar reaches teammates, and can be removed', async (t) => {
  const { page, ana, ben, answered } = await openMy(t);
  await button(page, 'Add photo').click();
  await Promise.all([
    answered('PATCH', '/me'),
    chooseFiles(page, 'Choose from library', await jpegFile('blue')),
  ]);
  const { avatarUrl } = await ana.get('/me');
  assert.deepEqual(await colourAt(await ben.get(avatarUrl), 5, 5), [0, 0, 1]);

  await button(page, 'Change photo').click();
  await Promise.all([answered('PATCH', '/me'), button(page, 'Remove photo').click()]);
  assert.equal((await ana.get('/me')).avatarUrl, null);
});

test('leaving asks first, and takes the user out of the room', async (t) => {
  const { page, ben, room, answered } = await openMy(t);
  await page.getByRole('button', { name: /^Leave room/ }).click();
  await Promise.all([answered('POST', '/leave'), choose(page, 'Leave')]);
  assert.deepEqual((await ben.get(`/rooms/${room.id}`)).memberIds, [ben.id]);
  await page.getByText(/No rooms yet/).waitFor();
});

test('signing out ends the session', async (t) => {
  const { page, ana } = await openMy(t);
  await button(page, 'Sign out').click();
  await button(page, 'Sign in').waitFor();
  assert.equal((await ana.request('GET', '/me')).status, 401);
});

test('deleting the account empties the device of its cache, writes and files', async (t) => {
  const { page, ana } = await openMy(t);
  await page.route('**/media', (route) => route.abort());
  await writeInquiry(page);
  await button(page, 'Send').click();
  await seeText(page, 'Message saved');
  assert.equal(await countQueuedFiles(page), 1);

  await button(page, 'Delete account').click();
  await choose(page, 'Delete');
  await seeText(page, 'Account deleted');
  assert.equal((await ana.request('GET', '/me')).status, 401);
  assert.ok(!(await page.evaluate(() => JSON.stringify(localStorage))).includes(ana.id));
  assert.equal(await countQueuedFiles(page), 0);
});

test('offline, deleting the account says that it needs a connection', async (t) => {
  const { page } = await openMy(t);
  await page.context().setOffline(true);
  await button(page, 'Delete account').click();
  await choose(page, 'Delete');
  await page.getByText(/This needs a connection/).waitFor();
  await seeText(page, 'Sign out');
});

test("a deleted user's work reads Former member on a teammate's screen, without a refresh", async (t) => {
  const { product, page, ana, ben, room } = await openMy(t);
  await ana.post(`/rooms/${room.id}/todos`, { title: 'Draw the map', assigneeId: ana.id });
  const teammate = await product.open(ben, { path: '/app/home' });
  await teammate.getByText(/Ana added “Draw the map”/).waitFor();

  await button(page, 'Delete account').click();
  await choose(page, 'Delete');

  await teammate.getByText(/Former member added “Draw the map”/).waitFor();
  assert.equal(await teammate.getByText(/\bAna\b/).count(), 0);
});
