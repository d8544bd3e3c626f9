import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createRoom } from '../server/testing/people.js';
import { assertAccessible, seeText } from './support/page.js';
import { chooseFiles, jpegFile, seeImages } from './support/photos.js';
import { startProduct } from './support/product.js';
import { button, checkbox, choose, countTaps, tab } from './support/steps.js';

// A Wednesday.
const NOW = '2031-04-16T10:00:00Z';
const DAYS = {
  monday: '2031-04-14',
  today: '2031-04-16',
  tomorrow: '2031-04-17',
  friday: '2031-04-18',
};
const PERIOD = { startDate: '2031-04-07', endDate: '2031-05-30' };

async function start(t, roomFields) {
  const product = await startProduct(t);
  product.clock.set(Date.parse(NOW));
  const [ana, ben] = await Promise.all(['Ana', 'Ben'].map((name) => product.signUp(name)));
  const room = await createRoom([ana, ben], { ...PERIOD, ...roomFields });
  return {
    product,
    ana,
    ben,
    room,
    add: (title, dueDate, { id } = room, assigneeId = ana.id) =>
      ana.post(`/rooms/${id}/todos`, { title, dueDate, assigneeId }),
    open: (person, path) => product.open(person, { path, now: NOW, timezoneId: 'UTC' }),
  };
}

const today = (page) => page.getByRole('region', { name: 'Today' });
const boxes = (page) =>
  today(page)
    .getByRole('checkbox')
    .evaluateAll((all) => all.map((box) => box.ariaLabel));

test('today’s routine is one tap after opening the app, however much is overdue', async (t) => {
  const { ana, room, add, open } = await start(t);
  for (let count = 1; count <= 8; count += 1) await add(`Late ${count}`, DAYS.monday);
  await ana.post(`/rooms/${room.id}/routines`, { title: '30 words', weekdays: [1, 2, 3, 4, 5] });
  const page = await open(ana);
  const taps = await countTaps(page);

  const saved = page.waitForResponse(/\/routines\/.*\/days/);
  const box = today(page).getByRole('checkbox', { name: '30 words' });
  await box.waitFor();
  const [{ y, height }, bar] = [await box.boundingBox(), await tab(page, 'Home').boundingBox()];
  assert.ok(y + height <= bar.y);
  await box.click();
  await saved;

  const { routines } = await ana.get(`/rooms/${room.id}/progress?today=${DAYS.today}`);
  assert.equal(routines[0].people.find(({ id }) => id === ana.id).kept, 1);
  assert.equal(await taps(), 1);
});

test('the goal, the members, the standing and three things show without scrolling', async (t) => {
  const goal = '모두 함께 합격하기 We will write, measure and present our whole study. '
    .repeat(4)
    .slice(0, 200);
  const { ana, ben, room, add, open } = await start(t, { goal });
  for (const number of [1, 2, 3])
    await add(`${number} ${'A title of two lines '.repeat(4)}`, DAYS.monday);
  await ben.post(`/rooms/${room.id}/nudges`, { toId: ana.id });
  const page = await open(ana);
  await page.getByTestId('received-nudges').waitFor();

  // A phone's status bar and home bar take this much more than a browser's page.
  const bottom = (await tab(page, 'Home').boundingBox()).y - 81;
  const parts = [
    page.getByRole('heading', { name: goal.trim() }),
    page.getByTestId('member-row'),
    page.getByRole('button', { name: /^Team progress.*overdue/ }),
    today(page).getByTestId('today-row').nth(2),
  ];
  for (const part of parts) {
    const { y, height } = await part.boundingBox();
    assert.ok(y >= 0 && y + height <= bottom, `${part} ends at ${y + height}, past ${bottom}`);
  }
  await assertAccessible(page);
});

test('ticks keep their places, finish the day offline, and stay until midnight', async (t) => {
  const { product, ana, room, add, open } = await start(t);
  await add('Due', DAYS.today);
  await add('Late', DAYS.monday);
  await add('Later', DAYS.friday);
  const page = await open(ana);
  await seeText(today(page), '2 to do');
  await page.context().setOffline(true);

  await checkbox(today(page), 'Late').click();
  await seeText(today(page), '1 of 2 done');
  assert.deepEqual(await boxes(page), ['Late', 'Due']);
  await checkbox(today(page), 'Due').click();
  await seeText(today(page), 'All done');
  await seeText(today(page), 'Next for you · Due 18 Apr');
  assert.deepEqual(await boxes(page), ['Late', 'Due', 'Later']);
  await assertAccessible(page);

  await page.context().setOffline(false);
  await seeText(page, 'Ana finished “Due”');
  const done = (await ana.get(`/rooms/${room.id}/todos`)).filter(({ status }) => status === 'done');
  assert.equal(done.length, 2);
  const nextDay = await product.open(ana, { now: '2031-04-17T00:01Z', timezoneId: 'UTC' });
  await seeText(today(nextDay), 'Next for you · Due tomorrow');
  assert.deepEqual(await boxes(nextDay), ['Later']);
});

test('a to-do moves to tomorrow, and Undo brings it back to its place', async (t) => {
  const { ana, add, open } = await start(t);
  await add('Late', DAYS.monday);
  await add('Due', DAYS.today);
  const page = await open(ana);
  await button(page, 'Options for Late').click();
  await choose(page, 'Move to tomorrow');
  await seeText(page, 'Now due 17 Apr');
  assert.deepEqual(await boxes(page), ['Due']);

  await button(page, 'Undo').click();
  await seeText(today(page), '2 days overdue');
  assert.deepEqual(await boxes(page), ['Late', 'Due']);
});

test('a photo added in Today is seen in the feed, the list and on the person’s page', async (t) => {
  const { ana, ben, room, add, open } = await start(t);
  await add('Read', DAYS.today, room, 'everyone');
  const [page, bens] = [await open(ana), await open(ben)];
  await checkbox(today(page), 'Read').click();
  await button(page, 'Add a photo to Read').click();
  await chooseFiles(page, 'Choose from library', await jpegFile('teal'));
  await seeImages(today(page), 'thumbnail', 1);

  await seeImages(bens.getByTestId('feed-entry').filter({ hasText: 'finished' }), 'thumbnail', 1);
  await tab(bens, 'To-dos').click();
  await seeText(bens, '1 photo from teammates');
  await tab(bens, 'Home').click();
  await bens.getByRole('button', { name: /^Team progress/ }).click();
  await bens.getByTestId(`person-${ana.id}`).getByRole('button').first().click();
  await seeImages(bens.getByRole('button', { name: /^Read\s*Done/ }), 'thumbnail', 1);
});

test('the Room list has every running room’s day, and Home points to it', async (t) => {
  const { ana, add, open, room } = await start(t, { name: 'River study' });
  const choir = await createRoom([ana], { ...PERIOD, name: 'Choir' });
  const ended = await createRoom([ana], { ...PERIOD, endDate: DAYS.monday, name: 'Bake sale' });
  await add('Measure', DAYS.today, room);
  const song = await add('Learn the song', DAYS.monday, choir);
  await add('Count the money', DAYS.monday, ended);
  const page = await open(ana, '/app/rooms');
  await seeText(today(page), '2 to do');
  assert.deepEqual((await boxes(page)).sort(), ['Learn the song', 'Measure']);
  await assertAccessible(page);

  await page.getByTestId('room-card').filter({ hasText: 'Bake sale' }).click();
  await checkbox(today(page), 'Count the money').waitFor();
  await button(page, '2 things today in 2 other rooms').click();
  await checkbox(today(page), 'Measure').click();
  await seeText(today(page), '1 of 2 done');
  await today(page)
    .getByRole('button', { name: /^Learn the song.*Choir/ })
    .click();
  await page.waitForURL(`/app/todos/${song.id}`);
  await page.getByLabel('Memo', { exact: true }).waitFor();
});
