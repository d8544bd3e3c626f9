import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createRoom } from '../server/testing/people.js';
import { seeText } from './support/page.js';
import { startProduct } from './support/product.js';
import { button, field, tab } from './support/steps.js';

async function openSecondTab(page) {
  const second = await page.context().newPage();
  await second.goto(page.url());
  return second;
}

test('two tabs holding the same unsent writes deliver each once', async (t) => {
  const product = await startProduct(t);
  const ana = await product.signUp('Ana');
  const room = await createRoom([ana]);
  const first = await product.open(ana, { path: '/app/todos' });
  await first.context().route('**/rooms/*/todos', (route) => route.abort());
  async function add(page, title, waiting) {
    await field(page, 'Add a to-do to Uncategorised').fill(title);
    await page.keyboard.press('Enter');
    await seeText(page, waiting);
  }
  await add(first, 'From the first tab', '1 waiting');
  const second = await openSecondTab(first);
  await add(second, 'From the second tab', '2 waiting');

  await first.context().unrouteAll();
  await seeText(first, 'From the second tab');
  await second.waitForFunction(() => !Object.keys(localStorage).join().includes('/outbox/'));
  const todos = await ana.get(`/rooms/${room.id}/todos`);
  assert.deepEqual(
    todos.map(({ title }) => title),
    ['From the first tab', 'From the second tab'],
  );
});

test('signing out in one tab signs out the other, and leaves no room on the device', async (t) => {
  const product = await startProduct(t);
  const ana = await product.signUp('Ana');
  const room = await createRoom([ana]);
  const first = await product.open(ana);
  await seeText(first, room.goal);
  const second = await openSecondTab(first);
  await seeText(second, room.goal);

  await tab(first, 'My').click();
  await button(first, 'Sign out').click();
  await button(second, 'Sign in').waitFor();
  await second.waitForFunction((goal) => !JSON.stringify(localStorage).includes(goal), room.goal);
  assert.equal(await second.getByText(room.goal).count(), 0);
});
