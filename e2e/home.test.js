import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createRoom } from '../server/testing/people.js';
import { assertAccessible, seeText } from './support/page.js';
import { startProduct } from './support/product.js';
import { button } from './support/steps.js';

async function start(t) {
  const product = await startProduct(t);
  const [ana, ben] = [await product.signUp('Ana'), await product.signUp('Ben')];
  const room = await createRoom([ana, ben]);
  const addTodo = (title) => ben.post(`/rooms/${room.id}/todos`, { title });
  return { product, ana, ben, room, addTodo };
}

async function addSteps(addTodo, from, to) {
  for (let step = from; step <= to; step += 1) await addTodo(`Step ${step}`);
}

const countdown = (from) => Array.from({ length: from }, (_, index) => from - index);

/** Scrolls down to the room's first entry, and gives the step numbers in the order passed. */
async function readSteps(page) {
  const passed = [];
  await page.getByTestId('home').hover();
  while (!passed.at(-1)?.startsWith('Ana joined')) {
    const drawn = await page
      .getByTestId('feed-entry')
      .getByText(/^(Ana|Ben) \w/)
      .allTextContents();
    assert.equal(new Set(drawn).size, drawn.length);
    passed.push(...drawn.filter((text) => !passed.includes(text)));
    await page.mouse.wheel(0, 300);
    await page.waitForTimeout(100);
  }
  return passed.flatMap((text) => text.match(/\d+/) ?? []).map(Number);
}

const setVisibility = (page, state) =>
  page.evaluate((value) => {
    const { document } = globalThis;
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);

test(
  'what happened while the device slept arrives once and in order',
  { timeout: 90_000 },
  async (t) => {
    const { product, ana, addTodo } = await start(t);
    const page = await product.open(ana);
    await seeText(page, 'Ben joined the room');
    const streamsAwake = product.app.streams.countFor(ana.id);

    await setVisibility(page, 'hidden');
    await addSteps(addTodo, 1, 25);
    product.clock.set(Date.now());
    await addSteps(addTodo, 26, 35);
    assert.equal(await page.getByText(/Ben added/).count(), 0);
    await setVisibility(page, 'visible');

    await seeText(page, 'Ben added “Step 35”');
    assert.deepEqual(await readSteps(page), countdown(35));
    assert.ok(product.app.streams.countFor(ana.id) <= streamsAwake);
  },
);

test(
  'older activity comes a page at a time, and can be tried again',
  { timeout: 90_000 },
  async (t) => {
    const { product, ana, addTodo } = await start(t);
    await addSteps(addTodo, 1, 70);
    const page = await product.open(ana);
    await seeText(page, 'Ben added “Step 70”');
    await page.route(/activity\?before/, (route) => route.abort(), { times: 1 });
    await page.getByTestId('home').hover();
    while (!(await page.getByText('Older activity did not load.').count()))
      await page.mouse.wheel(0, 300);
    await button(page, 'Try again').click();
    await page.mouse.wheel(0, -10_000);
    await seeText(page, 'Ben added “Step 70”');

    assert.deepEqual(await readSteps(page), countdown(70));
    assert.ok((await page.getByTestId('feed-entry').count()) < 72);
  },
);

test('an entry opens its to-do while that exists, and outlives its author', async (t) => {
  const { product, ana, ben, room, addTodo } = await start(t);
  const todo = await addTodo('Read');
  await ben.post(`/rooms/${room.id}/nudges`, { toId: ana.id });
  const page = await product.open(ana);
  await seeText(page, 'Ben nudged you');
  await assertAccessible(page);
  await page.getByRole('button', { name: /Ben added “Read”/ }).click();
  await page.waitForURL(`/app/todos/${todo.id}`);
  await page.goBack();

  await ben.delete(`/todos/${todo.id}`);
  await ben.delete('/me');
  await seeText(page, 'Former member added “Read”');
  assert.equal(await page.getByRole('button', { name: /added “Read”/ }).count(), 0);
  assert.equal(await page.getByTestId('feed-entry').getByText(/Ben/).count(), 0);
});

test('old entries stay put while new ones come', async (t) => {
  const { product, ana, addTodo } = await start(t);
  await addSteps(addTodo, 1, 28);
  const page = await product.open(ana);
  await seeText(page, 'Ben added “Step 28”');
  const old = page.getByText('Ben added “Step 12”');
  const read = async () => (await old.count()) > 0 && (await old.boundingBox()).y;
  while (!((await read()) < 400 && (await read()))) {
    await page.getByTestId('home').evaluate((list) => (list.scrollTop += 200));
    await page.waitForTimeout(150);
  }
  // Measured within the list, which Chromium would hold in place, but Safari and phones do not.
  const feedTop = async () => (await button(page, 'History').boundingBox()).y;
  const before = (await read()) - (await feedTop());

  await addSteps(addTodo, 29, 31);
  await button(page, 'Show new activity: 3').waitFor();
  assert.equal((await read()) - (await feedTop()), before);
  await button(page, 'Show new activity: 3').click();
  await seeText(page, 'Ben added “Step 31”');
});
