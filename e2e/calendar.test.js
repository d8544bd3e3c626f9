import assert from 'node:assert/strict';
import { test } from 'node:test';
import { waitUntil } from '../server/areas/ai/testing/waitUntil.js';
import { createRoom } from '../server/testing/people.js';
import { assertAccessible, seeText } from './support/page.js';
import { startProduct } from './support/product.js';
import { button, field, tab } from './support/steps.js';

const FRIDAY = '2027-04-09';

async function start(t, { events = [], ...device }) {
  const product = await startProduct(t);
  const [ana, ben] = [await product.signUp('Ana'), await product.signUp('Ben')];
  const room = await createRoom([ana, ben]);
  const path = `/rooms/${room.id}/events`;
  for (const event of events) await ben.post(path, { allDay: !event.startTime, ...event });
  const page = await product.open(ana, { now: `${FRIDAY}T10:00Z`, ...device });
  async function stored(holds) {
    await waitUntil(async () => holds(await ben.get(path)));
    return ben.get(path);
  }
  return { product, page, ben, path, stored };
}

const strip = (page) => page.getByRole('region', { name: 'This week' });
const titlesInStrip = (page) => strip(page).getByText(/^On /).allTextContents();
const eventsOn = (...dates) => dates.map((date) => ({ title: `On ${date}`, date }));
const wheel = (page, name) => page.getByRole('listbox', { name });

async function pickTime(page, label, time) {
  await page.getByRole('button', { name: new RegExp(`^${label}:`) }).click();
  const [hour, minute] = time.split(':');
  await wheel(page, 'Hour').getByRole('option', { name: hour }).click();
  await wheel(page, 'Minute').getByRole('option', { name: minute }).click();
  await button(page, 'Confirm').click();
}

test("Acceptance check 10: home's strip shows only this week's events", async (t) => {
  const { page } = await start(t, { events: eventsOn('2027-04-12', '2027-04-11', '2027-04-05') });
  await seeText(strip(page), 'On 2027-04-11');
  assert.deepEqual(await titlesInStrip(page), ['On 2027-04-05', 'On 2027-04-11']);
  await assertAccessible(page);

  await strip(page).getByText('On 2027-04-11').click();
  await seeText(page, 'Sun 11 April');
  await page.reload();
  await seeText(page, 'On 2027-04-11');
});

test("the week runs from Monday in the device's zone, and turns at midnight", async (t) => {
  const { page } = await start(t, {
    events: eventsOn('2027-02-28', '2027-03-01', '2027-03-06', '2027-03-07', '2027-03-08'),
    timezoneId: 'America/Los_Angeles',
    now: '2027-03-07T23:30-08:00',
  });
  await seeText(strip(page), 'On 2027-03-07');
  assert.deepEqual(await titlesInStrip(page), ['On 2027-03-01', 'On 2027-03-06', 'On 2027-03-07']);
  await page.clock.fastForward('31:00');
  await seeText(strip(page), 'On 2027-03-08');
  assert.deepEqual(await titlesInStrip(page), ['On 2027-03-08']);
});

test('an event is added, corrected, made all-day and deleted', async (t) => {
  const { page, stored } = await start(t, { path: '/app/calendar' });
  await page.getByTestId('day-2027-04-14').click();
  await button(page, 'Add event').click();
  await field(page, 'Title').fill(' 발표 연습 ');
  await pickTime(page, 'Start', '18:15');
  await button(page, 'End: 19:15').waitFor();
  await pickTime(page, 'End', '18:15');
  await button(page, 'Save').click();
  await seeText(page, 'The end must be later than the start.');
  await assertAccessible(page);
  await pickTime(page, 'End', '20:00');
  await button(page, 'Save').click();
  await seeText(page, '18:15–20:00');
  await button(page, 'Wed 14 April, 1 event').waitFor();
  await assertAccessible(page);

  await page.getByRole('button', { name: /^발표 연습/ }).click();
  await page.getByRole('switch', { name: 'All day' }).click();
  await button(page, 'Save').click();
  const [{ title, date, startTime, endTime }] = await stored(([event]) => event?.allDay);
  assert.deepEqual([title, date, startTime, endTime], ['발표 연습', '2027-04-14', null, null]);

  await page.getByRole('button', { name: /^발표 연습/ }).click();
  await button(page, 'Delete event').click();
  await button(page, 'Delete').click();
  await button(page, 'Wed 14 April').waitFor();
  await stored((events) => events.length === 0);
});

test('a wheel scrolled to 19:30 stays there when news arrives', async (t) => {
  const { page, ben, path, stored } = await start(t, { path: '/app/calendar' });
  await button(page, 'Add event').click();
  await field(page, 'Title').fill('Rehearsal');
  await button(page, 'Start: 09:00').click();
  for (const [name, steps, shown] of [
    ['Hour', 10, '19'],
    ['Minute', 30, '30'],
  ]) {
    await wheel(page, name).hover();
    await page.mouse.wheel(0, steps * 44);
    await wheel(page, name).getByRole('option', { name: shown, selected: true }).waitFor();
  }
  await ben.post(path, { title: 'Lunch', date: FRIDAY, allDay: true });
  await seeText(page, 'Lunch');
  await button(page, 'Confirm').click();
  await button(page, 'Save').click();
  const [, { startTime, endTime }] = await stored((events) => events.length === 2);
  assert.deepEqual([startTime, endTime], ['19:30', '20:30']);
});

test("edits made offline arrive later, and keep a teammate's edit of another field", async (t) => {
  const events = [{ title: 'Check-in', date: FRIDAY, startTime: '18:00', endTime: '19:00' }];
  const { page, ben, path, stored } = await start(t, { events, path: '/app/calendar' });
  await page.getByRole('button', { name: /^Check-in/ }).click();
  await page.context().setOffline(true);
  const [{ id }] = await ben.get(path);
  await ben.patch(`/events/${id}`, { endTime: '19:45' });
  await field(page, 'Note (optional)').fill('Room 4');
  await button(page, 'Save').click();
  await button(page, 'Add event').click();
  await field(page, 'Title').fill('Breakfast');
  await button(page, 'Save').click();
  await seeText(page, '2 waiting');
  await tab(page, 'Home').click();
  await seeText(strip(page), 'Breakfast');

  await page.context().setOffline(false);
  const [edited] = await stored((all) => all.length === 2);
  assert.deepEqual([edited.note, edited.endTime], ['Room 4', '19:45']);
});

test('a weekly call reads in each member’s own time, and changes from one week on', async (t) => {
  const device = { path: '/app/calendar', now: `${FRIDAY}T10:00Z` };
  const { product, page, ben, stored } = await start(t, { ...device, timezoneId: 'Asia/Seoul' });
  await button(page, 'Add event').click();
  await field(page, 'Title').fill('Call');
  await pickTime(page, 'Start', '19:00');
  await page.getByRole('switch', { name: 'Repeat weekly' }).click();
  await page.getByRole('button', { name: /^Until:/ }).click();
  const picker = page.getByRole('dialog').last();
  while (!(await picker.getByTestId('day-2027-04-30').count())) {
    await button(picker, 'Previous month').click();
  }
  await picker.getByTestId('day-2027-04-30').click();
  await seeText(page, '4 events');
  await button(page, 'Save').click();
  await seeText(page, '19:00–20:00 · Weekly');

  const berlin = await product.open(ben, { ...device, timezoneId: 'Europe/Berlin' });
  await berlin.getByTestId('day-2027-04-16').click();
  await berlin.getByText('19:00–20:00 in Seoul · 12:00–13:00 your time · Weekly').click();
  await button(berlin, 'All that follow too').click();
  await assertAccessible(berlin);
  await pickTime(berlin, 'Start', '20:00');
  await seeText(berlin, 'These are the times in Seoul. That is 13:00–14:00 your time.');
  await button(berlin, 'Save').click();
  await berlin.getByTestId('day-2027-04-23').click();
  await berlin.getByRole('button', { name: /^Call/ }).click();
  await button(berlin, 'All that follow too').click();
  await button(berlin, 'Delete these events').click();
  await button(berlin, 'Delete').click();

  const left = await stored((events) => events.length === 2);
  assert.deepEqual(
    left.map(({ date, startTime, timeZone }) => `${date} ${startTime} ${timeZone}`),
    ['2027-04-09 19:00 Asia/Seoul', '2027-04-16 20:00 Asia/Seoul'],
  );
  await tab(berlin, 'Home').click();
  await seeText(berlin, 'Ana scheduled “Call” every week');
  assert.equal(await berlin.getByText(/scheduled/).count(), 1);
});

test('an event that runs to midnight is offered 23:59', async (t) => {
  const { page } = await start(t, { path: '/app/calendar' });
  await button(page, 'Add event').click();
  await field(page, 'Title').fill('Night shift');
  await pickTime(page, 'Start', '22:00');
  await pickTime(page, 'End', '00:00');
  await button(page, 'End at 23:59').click();
  await button(page, 'Save').click();
  await seeText(page, '22:00–23:59');
});

test('This week brings back this month, wherever the calendar was paged to', async (t) => {
  const { page } = await start(t, {});
  for (let round = 0; round < 2; round += 1) {
    await button(page, 'This week, open the calendar').click();
    await seeText(page, 'April 2027');
    await button(page, 'Next month').click();
    await seeText(page, 'May 2027');
    await tab(page, 'Home').click();
  }
});
