import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createRoom } from '../server/testing/people.js';
import { assertAccessible, seeText } from './support/page.js';
import { startProduct } from './support/product.js';
import { button, field, roomSwitcher, signIn, waitUntilStored } from './support/steps.js';

async function start(t) {
  const product = await startProduct(t);
  const [ana, ben] = [await product.signUp('Ana'), await product.signUp('Ben')];
  return { product, ana, ben, room: await createRoom([ana]) };
}

async function enterCode(page, text) {
  await field(page, 'Invite code').fill(text);
  await button(page, 'Find room').click();
}

async function seePreview(page, { name, goal }) {
  for (const text of [name, goal, '1 member'])
    await seeText(page.getByTestId('room-preview'), text);
}

test('Acceptance check 3: whoever enters the code appears without a refresh', async (t) => {
  const { product, ana, ben, room } = await start(t);
  const anas = await product.open(ana);
  await anas.getByTestId('member-row').getByText('Ana').click();
  const code = await anas.getByTestId('invite-code').textContent();
  await assertAccessible(anas);
  await button(anas, 'Close').click();

  const bens = await product.open(ben);
  await button(bens, 'Join by code').click();
  await enterCode(bens, ` ${code.slice(0, 3)}-${code.slice(3)} `.toLowerCase());
  await seePreview(bens, room);
  await assertAccessible(bens);
  await button(bens, 'Join').click();
  await roomSwitcher(bens, room.name).waitFor();

  await seeText(anas.getByTestId('member-row'), 'Ben');
  await seeText(anas, 'Ben joined the room');
});

test('Acceptance check 4: the 21st person is told that the room is full', async (t) => {
  const { product, ana, ben, room } = await start(t);
  const early = await product.open(await product.signUp('Cy'), {
    path: `/app/join/${room.inviteCode}`,
  });
  await seePreview(early, room);
  for (let count = 1; count < 20; count += 1) {
    await (await product.signUp(`Member ${count}`)).post('/rooms/join', { code: room.inviteCode });
  }

  const page = await product.open(ben, { path: '/app/join' });
  await enterCode(page, room.inviteCode);
  await seeText(page, 'Room is full.');
  await button(early, 'Join').click();
  await seeText(early, 'Room is full.');
  assert.equal((await ana.get('/rooms'))[0].memberIds.length, 20);
  for (const device of [page, early]) assert.equal(await button(device, 'Join').count(), 0);
  await assertAccessible(page);

  const members = await product.open(ana, { path: `/app/join/${room.inviteCode}` });
  await roomSwitcher(members, room.name).waitFor();

  await ana.post(`/rooms/${room.id}/leave`);
  await button(page, 'Check again').click();
  await button(page, 'Join').click();
  await roomSwitcher(page, room.name).waitFor();
});

test('Acceptance check 11: an invite link opened while signed out shows its room after sign-in', async (t) => {
  const { product, ben, room } = await start(t);
  const page = await product.open(null, { path: `/join/${room.inviteCode}` });
  await seeText(page, room.inviteCode);
  await assertAccessible(page);
  await page.getByRole('link', { name: 'Continue in browser' }).click();
  await signIn(page, ben);
  await seePreview(page, room);
  assert.deepEqual(await ben.get('/rooms'), []);
});

test("a messenger's link outlasts closing the app, until it is turned down", async (t) => {
  const { product, ben, room } = await start(t);
  const first = await product.open(null, {
    path: `/join/${room.inviteCode.toLowerCase()}/?utm_source=kakao`,
  });
  await first.getByRole('link', { name: 'Continue in browser' }).click();
  await waitUntilStored(first, room.inviteCode);
  const page = await first.context().newPage();
  await first.close();

  await page.goto('/');
  await signIn(page, ben);
  await seePreview(page, room);
  await button(page, 'Back').click();
  await page.waitForURL('/app/rooms');
  await page.goto('/');
  await seeText(page, 'No rooms yet — create one or enter a code.');
});

test('a shared invitation can be pasted whole, and a new code ends the old one', async (t) => {
  const { product, ana, ben, room } = await start(t);
  const anas = await product.open(ana, { permissions: ['clipboard-read', 'clipboard-write'] });
  const readClipboard = () => anas.evaluate(() => globalThis.navigator.clipboard.readText());
  await button(anas, 'Invite a teammate').click();
  await button(anas, 'Get a new code').click();
  await button(anas, 'New code').click();
  await anas.getByText(room.inviteCode).waitFor({ state: 'detached' });
  const [{ inviteCode }] = await ana.get('/rooms');
  await button(anas, 'Copy').click();
  await seeText(anas, 'Code copied');
  assert.equal(await readClipboard(), inviteCode);
  await button(anas, 'Share link').click();
  const invitation = await readClipboard();
  assert.ok(
    invitation.endsWith(`${product.url}/join/${inviteCode}\nCode: ${inviteCode}`),
    invitation,
  );

  const bens = await product.open(ben, { path: `/app/join/${room.inviteCode}` });
  await seeText(bens, 'Code not found.');
  await enterCode(bens, 'ABC');
  await seeText(bens, 'An invite code has 6 letters and digits.');
  await field(bens, 'Invite code').selectText();
  await bens.keyboard.insertText(invitation);
  await bens.keyboard.press('Enter');
  await seePreview(bens, room);
});
