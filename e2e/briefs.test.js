import assert from 'node:assert/strict';
import { test } from 'node:test';
import { longDate } from '../core/dates.js';
import { pdfOf } from '../server/areas/ai/testing/pdfOf.js';
import { assertAccessible, seeText } from './support/page.js';
import { button, checkbox, choose, field } from './support/steps.js';
import { startModel, startNewRoom, suggestion } from './support/suggestions.js';
import { inDays, startTeam } from './support/team.js';

const [PROPOSAL, LECTURE, REPORT] = [14, 20, 60].map(inDays);
const spelled = (date) => longDate(date, inDays(0));
const BRIEF = [
  'River study',
  `The proposal is due on ${spelled(PROPOSAL)}.`,
  `There is a guest lecture on ${spelled(LECTURE)}.`,
  `Hand in the report by ${spelled(REPORT)}.`,
].join('\n');
const SCRIPT = {
  deadlines: { [spelled(PROPOSAL)]: 'Proposal', [spelled(REPORT)]: 'Report' },
  parts: { Proposal: ['Choose a river', 'Write the proposal'], Report: ['Take water samples'] },
};

const deadline = (page, name) => checkbox(page, new RegExp(`^Deadline: ${name}`));
const deadlinesOf = async (person, room) =>
  (await person.get(`/rooms/${room.id}/categories`)).flatMap(({ name, dueDate }) =>
    dueDate ? [[name, dueDate]] : [],
  );

async function paste(page, brief) {
  await button(page, 'Plan from a brief').click();
  await field(page, 'Brief').fill(brief);
  await choose(page, 'Make a plan');
  await button(page, 'Try again').waitFor();
}

async function choosePdf(page, buffer, name = 'brief.pdf') {
  const chooser = page.waitForEvent('filechooser');
  await choose(page, 'Choose a PDF');
  await (await chooser).setFiles({ name, mimeType: 'application/pdf', buffer });
}

test('a pasted brief gives a new room its deadlines, its end and dated to-dos', async (t) => {
  const model = await startModel(t, SCRIPT);
  const { ana, page, create } = await startNewRoom(t, model, '');
  await paste(page, BRIEF);
  await page.getByText(`“The proposal is due on ${spelled(PROPOSAL)}.”`).waitFor();
  await seeText(page, '0 of 3 ticked');
  await assertAccessible(page);

  model.script({ parts: { Report: ['Take water samples', 'Chart the results'] } });
  await button(page, 'Plan this part: Report').click();
  await seeText(page, '0 of 4 ticked');
  await button(page, 'Correct the deadline Proposal').click();
  await field(page, 'Name').fill('report');
  await seeText(page, 'Another part of the plan has this name.');
  await field(page, 'Name').fill('Pitch');
  await choose(page, 'Save');
  for (const title of ['Write the proposal', 'Take water samples', 'Chart the results']) {
    await suggestion(page, title).click();
  }
  await checkbox(page, /^End the room on/).click();
  await seeText(page, '3 to-dos and 2 deadlines will be added with the room.');
  await field(page, 'Goal').fill('Study the river');

  const { room, todos } = await create();
  assert.equal(room.endDate, REPORT);
  assert.deepEqual(await deadlinesOf(ana, room), [
    ['Pitch', PROPOSAL],
    ['Report', REPORT],
  ]);
  assert.equal(todos.length, 3);
  assert.ok(todos[0].dueDate <= PROPOSAL);
  assert.ok(todos.slice(1).every(({ dueDate }) => dueDate > PROPOSAL && dueDate <= REPORT));
});

test('an unclear date is asked about once', async (t) => {
  const year = Number(inDays(0).slice(0, 4)) + 1;
  const model = await startModel(t, {
    ...SCRIPT,
    deadlines: { '3/4': 'Proposal', '5/6': 'Report' },
  });
  const { ana, page, create } = await startNewRoom(t, model);
  await paste(page, `The proposal is due on 3/4/${year}.\nHand in the report by 5/6/${year}.`);
  assert.equal(await page.getByText('Which date is meant?').count(), 2);
  await assertAccessible(page);
  await button(page, `3 April ${year}`).click();
  await deadline(page, `Report, \\w+ 5 June ${year}`).waitFor();
  await button(page, 'Try again').click();
  await button(page, 'Try again').waitFor();
  await button(page, 'Tick all').click();
  await checkbox(page, /^End the room on/).click();

  const { room, todos } = await create();
  assert.deepEqual(await deadlinesOf(ana, room), [
    ['Proposal', `${year}-04-03`],
    ['Report', `${year}-06-05`],
  ]);
  assert.ok(todos.length === 3 && todos.every(({ dueDate }) => dueDate));
});

test('a PDF plans a running room, and moves what the room has only when ticked', async (t) => {
  const model = await startModel(t, SCRIPT);
  const { ana, room, openList, stored } = await startTeam(t, undefined, { AI_URL: model.url });
  await ana.post(`/rooms/${room.id}/categories`, { name: 'Proposal', dueDate: inDays(7) });
  const page = await openList(ana);
  await button(page, 'Plan from a brief').click();
  await choosePdf(page, pdfOf([BRIEF]));
  await field(page, 'Brief').filter({ hasText: 'River study' }).waitFor();
  await assertAccessible(page);
  assert.equal(model.requests.length, 0);
  await choose(page, 'Make a plan');
  await seeText(page, '0 of 3 ticked');
  await suggestion(page, 'Write the proposal').click();
  await seeText(page, `The room has ${spelled(inDays(7))}. Tick to move it.`);
  await deadline(page, 'Proposal').click();
  await deadline(page, 'Report').click();
  await checkbox(page, /^End the room on/).click();
  const moved = page.waitForResponse(
    (answer) => answer.url().endsWith(room.id) && answer.request().method() === 'PATCH',
  );
  await button(page, 'Add 1 to-do and 2 deadlines').click();
  await moved;

  assert.equal((await stored((todos) => todos.length === 1))[0].title, 'Write the proposal');
  assert.equal((await ana.get('/rooms'))[0].endDate, REPORT);
  assert.deepEqual(await deadlinesOf(ana, room), [
    ['Proposal', PROPOSAL],
    ['Report', REPORT],
  ]);
});

test('a scan, a locked file, another format and a failed plan lose nothing', async (t) => {
  const model = await startModel(t, { fail: true });
  const { page } = await startNewRoom(t, model);
  await button(page, 'Plan from a brief').click();
  await field(page, 'Brief').fill(BRIEF);
  for (const [file, cause] of [
    [pdfOf(['']), 'it may be a scan'],
    [pdfOf([BRIEF], { locked: true }), 'locked with a password'],
    [Buffer.from('A Word file'), 'is not a PDF'],
  ]) {
    await choosePdf(page, file);
    await page.getByText(cause).waitFor();
  }
  await choose(page, 'Close');
  await button(page, 'Keep editing').click();
  await choose(page, 'Make a plan');
  await seeText(page, 'Suggestions unavailable');
  await button(page, /^Your brief/).click();
  assert.equal(await field(page, 'Brief').inputValue(), BRIEF);
  await choose(page, 'Close');

  model.script(SCRIPT);
  await button(page, 'Try again').click();
  await deadline(page, 'Report').waitFor();
  assert.doesNotMatch(await page.evaluate(() => JSON.stringify(globalThis.localStorage)), /guest/);
});

test('a room made offline arrives with its deadline, sizes and routine', async (t) => {
  const parts = {
    Proposal: ['Choose a river | small'],
    Report: ['Log the water level | small 3x'],
  };
  const { ana, page } = await startNewRoom(t, await startModel(t, { ...SCRIPT, parts }));
  await paste(page, BRIEF);
  await suggestion(page, 'Choose a river').click();
  await page.getByRole('switch', { name: /^Use the suggested sizes/ }).click();
  await button(page, /^Routine · 3 times a week/).click();
  await deadline(page, 'Report').click();
  await page.context().setOffline(true);
  await button(page, 'Create room').click();
  await seeText(page, 'Log the water level');
  const saved = page.waitForResponse((answer) => answer.url().endsWith('/routines'));
  await page.context().setOffline(false);
  await saved;

  const [room] = await ana.get('/rooms');
  const stored = (name) => ana.get(`/rooms/${room.id}/${name}`);
  assert.deepEqual(await deadlinesOf(ana, room), [['Proposal', PROPOSAL]]);
  assert.deepEqual(
    (await stored('todos')).map(({ size }) => size),
    ['small'],
  );
  assert.deepEqual(
    (await stored('routines')).map(({ timesPerWeek }) => timesPerWeek),
    [3],
  );
});
