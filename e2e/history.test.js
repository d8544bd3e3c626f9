import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HISTORY_PAGE_SIZE } from '../core/history/lines.js';
import { assertAccessible, seeText } from './support/page.js';
import { button, checkbox } from './support/steps.js';
import { startTeam } from './support/team.js';

const visibleRows = (page, testId) => page.getByTestId(testId).filter({ visible: true });

test('a to-do’s page follows its history, with both times of a late tick', async (t) => {
  const { ana, ben, todos, openTodo } = await startTeam(t, ({ ben }) => [
    { title: 'Collect samples', assigneeId: ben.id },
  ]);
  const page = await openTodo(ana, todos[0]);
  await seeText(page, 'Ana added it for Ben');
  const edit = (body) => ben.patch(`/todos/${todos[0].id}`, body);
  for (const dueDate of ['2020-03-03', '2020-03-09']) await edit({ dueDate });
  await edit({ size: 'large' });
  await edit({ status: 'done', doneAt: '2020-03-08T12:00:00Z' });
  await seeText(page, 'Ben moved the date from 3 Mar 2020 to 9 Mar 2020');
  await page.getByText(/^Dated \d Mar 2020, \d\d:\d\d\sReceived /).waitFor();
  assert.equal(await visibleRows(page, 'history-line').count(), 4);
  await button(page, 'Show earlier changes').click();
  await seeText(page, 'Ana added it for Ben');
  await assertAccessible(page);
});

test('the room’s history pages back, shows a deletion as it happens, and waits for a connection', async (t) => {
  const { product, ana, ben, todos } = await startTeam(t, () =>
    Array.from({ length: HISTORY_PAGE_SIZE + 2 }, (_, n) => ({ title: `Task ${n + 1}` })),
  );
  const page = await product.open(ana, { path: '/app/home' });
  await button(page, 'History').waitFor();
  await page.route('**/history*', (route) => route.abort());
  await button(page, 'History').click();
  await page.getByText(/^History (appears when you are back online|did not load)\.$/).waitFor();
  await page.unroute('**/history*');

  await ben.delete(`/todos/${todos[1].id}`);
  await seeText(page, 'Ben deleted “Task 2”');
  await assertAccessible(page);
  const first = page.getByText('Ana added “Task 1”', { exact: true });
  while ((await first.count()) === 0) {
    await visibleRows(page, 'history-line').last().scrollIntoViewIfNeeded();
    await page.waitForTimeout(100);
  }
  await first.click();
  await seeText(page, 'Ana added it');
});

test('the feed says that a to-do is finished once, and only while it is', async (t) => {
  const { product, ana, ben, room, todos, openList } = await startTeam(t, () => [
    { title: 'Read' },
  ]);
  const [home, bens] = [await product.open(ana, { path: '/app/home' }), await openList(ben)];
  const finished = home.getByText('Ben finished “Read”', { exact: true });
  for (const status of ['done', 'open', 'done'])
    await ben.patch(`/todos/${todos[0].id}`, { status });
  await ben.post(`/rooms/${room.id}/todos`, { title: 'Write' });
  await seeText(home, 'Ben added “Write”');
  assert.equal(await finished.count(), 1);
  await button(bens, /^Write/).waitFor();
  await checkbox(bens, 'Read').click();
  await finished.waitFor({ state: 'detached' });
});
