import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertAccessible, seeText } from './support/page.js';
import { button, field, tab, waitUntilStored } from './support/steps.js';
import { startTeam } from './support/team.js';

const isApi = ({ pathname }) => !/^\/($|app|_expo|assets|favicon)/.test(pathname);

const seeNoMore = (page, text) =>
  page.getByText(text).filter({ visible: true }).first().waitFor({ state: 'detached' });

async function addTodo(page, title) {
  await field(page, 'Add a to-do to Uncategorised').fill(title);
  await page.keyboard.press('Enter');
}

/** Ana writes a memo offline while `meanwhile` happens, and then opens "Couldn’t save". */
async function refuseMemo(t, meanwhile) {
  const { product, ana, ben, room } = await startTeam(t);
  const todo = await ben.post(`/rooms/${room.id}/todos`, { title: 'Pack', memo: 'Bring:' });
  const page = await product.open(ana, { path: `/app/todos/${todo.id}` });
  await field(page, 'Memo').waitFor();
  await page.context().setOffline(true);
  await field(page, 'Memo').fill('Bring:\nnets');
  await button(page, 'Back').click();
  await seeText(page, '1 waiting');
  await meanwhile(ben, `/todos/${todo.id}`);
  await page.context().setOffline(false);
  await seeText(page, 'Couldn’t save 1 change');
  return { page, ana, room, todo };
}

test('the app starts from what it has stored when the server cannot be reached', async (t) => {
  const { product, ana, room } = await startTeam(t);
  const page = await product.open(ana);
  await waitUntilStored(page, 'joined the room');
  await page.route(isApi, (route) => route.abort());
  await page.reload();

  for (const text of ['Offline', room.goal, 'Ben joined the room']) await seeText(page, text);
  await assertAccessible(page);
  await button(page, 'All rooms').click();
  await seeText(page.getByTestId('room-card'), room.name);
  await seeText(page, 'Offline');

  await page.unrouteAll();
  await seeNoMore(page, 'Offline');
});

test('to-dos added while the server answers 503 wait through a restart and arrive once', async (t) => {
  const { product, ana, room } = await startTeam(t);
  const page = await product.open(ana, { path: '/app/todos' });
  await waitUntilStored(page, room.goal);
  await page.route(isApi, (route) => route.fulfill({ status: 503, body: 'Service Unavailable' }));
  const titles = ['Read', 'Measure', 'Draw'];
  for (const title of titles) await addTodo(page, title);
  await seeText(page, '3 waiting');
  await page.reload();
  await seeText(page, '3 waiting');

  await page.unrouteAll();
  await page.waitForFunction(
    () => !Object.keys(globalThis.localStorage).some((key) => key.includes('/outbox/')),
  );
  await seeNoMore(page, /\d waiting/);
  assert.deepEqual(
    (await ana.get(`/rooms/${room.id}/todos`)).map(({ title }) => title),
    titles,
  );
});

test('a wait is shown only once it is long, and a full device is named', async (t) => {
  const { product, ana, room } = await startTeam(t);
  const page = await product.open(ana, { path: '/app/todos', now: Date.now() });
  await waitUntilStored(page, room.goal);
  const held = new Promise((resolve) => page.route(/\/rooms\/.+\/todos/, resolve));
  await page.clock.pauseAt(Date.now() + 5000);
  await page.evaluate(() => {
    globalThis.Storage.prototype.setItem = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await addTodo(page, 'Read');
  await seeText(page, 'This device is full');
  assert.equal(await page.getByText('1 waiting').count(), 0);
  await page.clock.runFor(3000);
  await seeText(page, '1 waiting');

  await page.clock.resume();
  await (await held).continue();
  await seeNoMore(page, /This device is full|1 waiting/);
});

test("a refused memo can be merged with the teammate's", async (t) => {
  const { page, ana, room } = await refuseMemo(t, (ben, path) =>
    ben.patch(path, { memo: 'Bring:\njars' }),
  );
  await button(page, 'Review').click();
  await seeText(page, 'A teammate changed this memo while you were writing.');
  await seeText(page.getByTestId('refused-write'), 'Bring: jars');
  await assertAccessible(page);
  const saved = page.waitForResponse((response) => response.request().method() === 'PATCH');
  await button(page, 'Keep both').click();
  await saved;
  assert.equal((await ana.get(`/rooms/${room.id}/todos`))[0].memo, 'Bring:\njars\nnets');
  assert.equal(await button(page, 'Review').count(), 0);
});

test('the text of an edit to a deleted to-do is kept until it is discarded', async (t) => {
  const { page } = await refuseMemo(t, (ben, path) => ben.delete(path));
  await waitUntilStored(page, 'refusal');
  await page.reload();
  await tab(page, 'My').click();
  await button(page, 'Review').click();
  for (const text of ['Edit to-do “Pack”', 'This to-do is no longer available.', 'Bring: nets']) {
    await seeText(page, text);
  }
  assert.equal(await button(page, 'Try again').count(), 0);

  await button(page, 'Discard').click();
  await button(page.getByRole('dialog', { name: 'Discard what you wrote?' }), 'Discard').click();
  await seeNoMore(page, /Couldn’t save/);
});

test('a refused change offers Try again once it could work', async (t) => {
  const { product, ana, ben, room } = await startTeam(t);
  const todo = await ben.post(`/rooms/${room.id}/todos`, { title: 'Pack' });
  const page = await product.open(ana, { path: '/app/todos', now: Date.now() });
  await button(page, /^Assign Pack/).click();
  await page.context().setOffline(true);
  await button(page.getByRole('dialog'), /^Ben/).click();
  await seeText(page, '1 waiting');
  // A refusal that comes at once is only a toast.
  await page.clock.setSystemTime(Date.now() + 60_000);
  await page.route(
    `**/todos/${todo.id}`,
    async (route) => {
      await ben.post(`/rooms/${room.id}/leave`);
      await route.continue();
    },
    { times: 1 },
  );
  await page.context().setOffline(false);
  await button(page, 'Review').click();
  await seeText(page, 'Edit to-do “Pack”');
  await button(page, 'Try again').waitFor({ state: 'detached' });

  await ben.post('/rooms/join', { code: room.inviteCode });
  const saved = page.waitForResponse((answer) => answer.url().endsWith(todo.id) && answer.ok());
  await button(page, 'Try again').click();
  await saved;
  assert.equal((await ana.get(`/rooms/${room.id}/todos`))[0].assigneeId, ben.id);
});

test('a new device whose server only fails says so, and still lets you sign out', async (t) => {
  const { product, ana } = await startTeam(t);
  const page = await product.open(ana, { path: '/health', now: Date.now() });
  const fault = { status: 500, json: { code: 'internal', message: 'Something went wrong.' } };
  await page.route(isApi, (route) => route.fulfill(fault));
  await page.goto('/app/home');
  await seeText(page, 'Loading your rooms…');
  await page.clock.fastForward(8000);
  await seeText(page, 'Your rooms haven’t loaded yet');
  await assertAccessible(page);
  await button(page, 'Your account').click();
  await button(page, 'Sign out').click();
  await button(page, 'Sign in').waitFor();
});
