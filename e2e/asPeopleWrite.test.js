import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createRoom } from '../server/testing/people.js';
import { assertAccessible, seeText } from './support/page.js';
import { startProduct } from './support/product.js';
import { button, field } from './support/steps.js';
import { startTeam } from './support/team.js';

const NOW = '2027-03-01T10:00Z';
const addField = (page) => field(page, 'Add a to-do to Uncategorised');

test('a pasted list and table are shown first, and keep their ticks, people and dates', async (t) => {
  const { product, ana, ben, stored } = await startTeam(t);
  const page = await product.open(ana, { path: '/app/todos', now: NOW });
  await addField(page).fill('# Week 1\n● **Read**\n---\n- [x] Book');
  await button(page, 'Add 2').click();
  await seeText(page, 'Heading');
  await button(page, 'Add 2 to-dos').click();
  await seeText(page, 'Added 2 to-dos');

  await addField(page).fill('Task\tWho\tDue\nWrite\tben\t2027-04-09\nPrint\tZed\t03/04/2027');
  await page.keyboard.press('Enter');
  await page.getByText('Which day is “03/04/2027”?').waitFor();
  await assertAccessible(page);
  await button(page, '3 Apr').click();
  await button(page, 'Add 2 to-dos').click();
  const todos = await stored((all) => all.length === 4);
  assert.deepEqual(
    todos.map(({ title, status, assigneeId, dueDate }) => [title, status, assigneeId, dueDate]),
    [
      ['Read', 'open', null, null],
      ['Book', 'done', ana.user.id, null],
      ['Write', 'open', ben.user.id, '2027-04-09'],
      ['Print', 'open', null, '2027-04-03'],
    ],
  );
});

test('the form refuses a folder name that is taken, and the server takes it', async (t) => {
  const { product, ana, room } = await startTeam(t);
  const page = await product.open(ana, { path: '/app/resources' });
  await button(page, 'New folder').click();
  await field(page, 'Folder name').fill(' GENERAL ');
  await button(page, 'Create folder').click();
  await seeText(page, 'There is a folder “General” already.');
  assert.equal((await ana.post(`/rooms/${room.id}/folders`, { name: 'General' })).name, 'General');
});

test('a right-to-left name and title keep their places in the feed', async (t) => {
  const product = await startProduct(t);
  const sara = await product.signUp('سارة');
  const room = await createRoom([sara]);
  await sara.post(`/rooms/${room.id}/todos`, { title: 'פרק 3' });
  const page = await product.open(sara);
  const entry = page.getByTestId('feed-entry').filter({ hasText: 'added' });
  const lefts = await entry.evaluate(
    (row, words) => {
      const walker = document.createTreeWalker(row, NodeFilter.SHOW_TEXT);
      const nodes = [];
      while (walker.nextNode()) nodes.push(walker.currentNode);
      return words.map((word) => {
        const node = nodes.find(({ data }) => data.length > 3 && data.includes(word));
        const range = new Range();
        range.setStart(node, node.data.indexOf(word));
        range.setEnd(node, node.data.indexOf(word) + word.length);
        return range.getBoundingClientRect().left;
      });
    },
    ['سارة', 'added', '“', '3', 'פרק', '”'],
  );
  assert.deepEqual(
    lefts,
    lefts.toSorted((a, b) => a - b),
  );
});

test('Edit room shows the date that a teammate has moved, and why it refuses', async (t) => {
  const product = await startProduct(t);
  const [ana, ben] = await Promise.all(['Ana', 'Ben'].map((name) => product.signUp(name)));
  const room = await createRoom([ana, ben], { startDate: '2027-03-01', endDate: '2027-03-30' });
  const page = await product.open(ana, { now: NOW });
  await button(page, 'Edit room').click();
  await field(page, 'Room name').fill('River study');
  await ben.patch(`/rooms/${room.id}`, { endDate: '2027-03-10' });
  await seeText(page, 'A teammate has moved the end to 10 March.');
  await page.getByRole('button', { name: /^Start date/ }).click();
  await page.getByTestId('day-2027-03-20').click();
  await button(page, 'Save').click();
  await seeText(page, 'The end date must be on or after the start date.');
  await page.getByRole('button', { name: /^End date.*10 Mar/ }).waitFor();
  assert.equal(await field(page, 'Room name').inputValue(), 'River study');
});

test('in the US a date begins with its month, and times have AM and PM', async (t) => {
  const { product, ana } = await startTeam(t);
  const page = await product.open(ana, { path: '/app/calendar', locale: 'en-US', now: NOW });
  await seeText(page, 'Mon March 1');
  await button(page, 'Add event').click();
  await field(page, 'Title').fill('Call');
  await page.getByRole('button', { name: /^Start: 9:00\sAM/ }).click();
  await page.getByRole('option', { name: 'PM' }).click();
  await button(page, 'Confirm').click();
  await button(page, 'Save').click();
  await page.getByText(/^9:00\sPM–10:00\sPM/).waitFor();
});
