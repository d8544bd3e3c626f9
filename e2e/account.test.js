import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PASSWORD } from '../server/testing/people.js';
import { assertAccessible, seeText } from './support/page.js';
import { button, choose, field, signIn, tab } from './support/steps.js';
import { startTeam } from './support/team.js';

test('a password is changed in My, after a slip and a lost connection', async (t) => {
  const { product, ana } = await startTeam(t);
  const page = await product.open(ana, { path: '/app/my' });
  await button(page, 'Change password').click();
  await field(page, 'Current password').fill('not the one');
  await field(page, 'New password').fill('a newer password');
  await choose(page, 'Save');
  await seeText(page, 'This is not your current password.');
  await assertAccessible(page);

  await field(page, 'Current password').fill(PASSWORD);
  await page.context().setOffline(true);
  await choose(page, 'Save');
  await page
    .getByRole('dialog')
    .getByText(/connection/)
    .waitFor();
  await assertAccessible(page);
  await page.context().setOffline(false);
  await choose(page, 'Save');
  await seeText(page, 'Password changed');

  await button(page, 'Sign out').click();
  await signIn(page, ana, 'a newer password');
  await tab(page, 'Home').waitFor();
});

test('a nudge’s toast goes with the user who signs out', async (t) => {
  const { product, ana, ben, room } = await startTeam(t);
  const page = await product.open(ana, { path: '/app/my' });
  await button(page, 'Sign out').scrollIntoViewIfNeeded();
  await ben.post(`/rooms/${room.id}/nudges`, { toId: ana.id, message: 'Just between us' });
  await seeText(page, 'Just between us');
  await button(page, 'Sign out').click();
  await field(page, 'E-mail').waitFor();
  assert.equal(await page.getByText('Just between us').count(), 0);
});
