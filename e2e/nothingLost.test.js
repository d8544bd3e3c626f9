import assert from 'node:assert/strict';
import { test } from 'node:test';
import { waitUntil } from '../server/areas/ai/testing/waitUntil.js';
import { colourAt } from '../server/areas/media/testImages.js';
import { createRoom } from '../server/testing/people.js';
import { assertAccessible, seeText } from './support/page.js';
import { chooseFiles, jpegFile, seeImages } from './support/photos.js';
import { button, choose, field, roomSwitcher, tab, waitUntilStored } from './support/steps.js';
import { inDays, startTeam } from './support/team.js';

const setOffline = (page, isOffline) => page.context().setOffline(isOffline);
const noteField = (page) => field(page, 'Note (optional)');

async function editingEvent(t, note) {
  const team = await startTeam(t);
  const { product, ana, ben, room } = team;
  const path = `/rooms/${room.id}/events`;
  const date = inDays(1);
  const { id } = await ana.post(path, { title: 'Trip', date, allDay: true, note });
  const page = await product.open(ana, { path: `/app/calendar?date=${date}` });
  const openEvent = () => button(page, /^Trip/).click();
  await openEvent();
  const seeNote = (wanted) => waitUntil(async () => (await ben.get(path))[0]?.note === wanted);
  return { ...team, page, event: `/events/${id}`, openEvent, seeNote };
}

test('two people writing one note both keep their words, online or not', async (t) => {
  const { page, ben, event, openEvent, seeNote } = await editingEvent(t, 'Bring:');
  await noteField(page).fill('Bring:\nnets');
  await ben.patch(event, { note: 'Bring:\njars' });
  await seeText(page, 'A teammate changed the note while you were writing');
  await button(page, 'Keep both').scrollIntoViewIfNeeded();
  await assertAccessible(page);
  await choose(page, 'Keep both');
  await choose(page, 'Save');
  await seeNote('Bring:\njars\nnets');

  await openEvent();
  await setOffline(page, true);
  await noteField(page).fill('Bring:\njars\nnets\nboots');
  await choose(page, 'Save');
  await ben.patch(event, { note: 'Bring:\n6 jars\nnets' });
  await setOffline(page, false);
  await button(page, 'Review').click();
  await seeText(page, 'The note now');
  await assertAccessible(page);
  await choose(page, 'Keep both');
  await seeNote('Bring:\n6 jars\nnets\nboots');
});

test('an event deleted while someone writes in it can be added again', async (t) => {
  const { page, ben, event, seeNote } = await editingEvent(t, '');
  await noteField(page).fill('Gate 3');
  await ben.delete(event);
  await seeText(page, 'This event has been deleted');
  await assertAccessible(page);
  await choose(page, 'Add it again');
  await seeNote('Gate 3');
});

test('a photo for a to-do that was deleted meanwhile is shown, and added again', async (t) => {
  const todos = ({ ana }) => [{ title: 'Draw the map', assigneeId: ana.id, dueDate: inDays(2) }];
  const { ana, ben, openTodo, stored, ...team } = await startTeam(t, todos);
  const page = await openTodo(ana, team.todos[0]);
  await button(page, 'Add photo').click();
  await setOffline(page, true);
  await chooseFiles(page, 'Choose from library', [await jpegFile('red')]);
  await button(page, 'Photo 1, waiting to upload').waitFor();
  await field(page, 'Memo').fill('North is up');
  await button(page, 'Back').click();
  await ben.delete(`/todos/${team.todos[0].id}`);
  await setOffline(page, false);

  await seeText(page, 'Couldn’t save 2 changes');
  await button(page, 'Review').click();
  await seeText(page, 'Add a photo to “Draw the map”');
  await seeImages(page.getByRole('dialog'), 'thumbnail', 1);
  await assertAccessible(page);
  await button(page, 'Add it again').first().click();
  const [todo, ...others] = await stored(([first]) => first?.memo === 'North is up');
  assert.deepEqual([todo.assigneeId, todo.dueDate, others], [ana.id, inDays(2), []]);
  assert.deepEqual(await colourAt(await ben.get(`/media/${todo.photoKeys[0]}`), 5, 5), [1, 0, 0]);
});

test('someone who turns out to be the last to leave is asked again', async (t) => {
  const { product, ana, ben, room } = await startTeam(t);
  const page = await product.open(ana, { path: '/app/my' });
  await button(page, /^Leave room/).click();
  await setOffline(page, true);
  await choose(page, 'Leave');
  await ben.post(`/rooms/${room.id}/leave`);
  await setOffline(page, false);

  await seeText(page, `Still leave “${room.name}”?`);
  await assertAccessible(page);
  assert.equal((await ana.get(`/rooms/${room.id}`)).archived, false);
  await choose(page, 'Leave');
  await waitUntil(async () => (await ana.get('/rooms')).length === 0);
  assert.equal(await button(page, 'Review').count(), 0);
});

test('a half-typed to-do and name outlast a visit to another room', async (t) => {
  const { product, ana, room } = await startTeam(t);
  await createRoom([ana], { name: 'Choir' });
  const page = await product.open(ana, { path: `/app/rooms/${room.id}` });
  const addField = field(page, /^Add a to-do/);
  async function switchRoom(from, to) {
    await roomSwitcher(page, from).click();
    await page.getByRole('dialog').getByText(to).click();
    await roomSwitcher(page, to).waitFor();
  }

  await tab(page, 'To-dos').click();
  await addField.fill('Book the la');
  await switchRoom(room.name, 'Choir');
  assert.equal(await addField.inputValue(), '');
  await tab(page, 'My').click();
  await field(page, 'Display name').fill('Anabel');
  await switchRoom('Choir', room.name);
  assert.equal(await field(page, 'Display name').inputValue(), 'Anabel');
  await tab(page, 'To-dos').click();
  assert.equal(await addField.inputValue(), 'Book the la');
});

test('a half-typed to-do outlasts a restart, and is gone once added', async (t) => {
  const { ana, openList, stored } = await startTeam(t);
  const page = await openList(ana);
  const addField = field(page, /^Add a to-do/);
  await addField.fill('Book the la');
  await waitUntilStored(page, 'Book the la');
  await page.reload();
  assert.equal(await addField.inputValue(), 'Book the la');

  await addField.fill('Book the lab');
  await addField.press('Enter');
  await stored((todos) => todos.length === 1);
  await page.waitForFunction(
    () => !Object.keys(globalThis.localStorage).some((key) => key.endsWith('/drafts')),
  );
  await page.reload();
  assert.equal(await addField.inputValue(), '');
});

test('a notification asks before it leaves a form', async (t) => {
  const { page, ana, ben } = await editingEvent(t, '');
  const choir = await createRoom([ben, ana], { name: 'Choir' });
  await noteField(page).fill('Gate 3');
  async function openNotification(title) {
    await ben.post(`/rooms/${choir.id}/todos`, { title, assigneeId: ana.id });
    await page.getByRole('dialog').getByText(title).click();
  }

  await openNotification('Print the scores');
  await button(page, 'Keep editing').click();
  assert.equal(await noteField(page).inputValue(), 'Gate 3');
  // Two that come within the time for reading one would share a toast.
  await page.waitForTimeout(2000);
  await openNotification('Tune the piano');
  await button(page, 'Discard').click();
  assert.equal(await field(page, 'Memo').inputValue(), '');
  assert.equal(await field(page, 'Title').inputValue(), 'Tune the piano');
});
