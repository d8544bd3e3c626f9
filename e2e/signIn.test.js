import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createRoom, PASSWORD } from '../server/testing/people.js';
import { assertAccessible, seeText } from './support/page.js';
import { startProduct } from './support/product.js';
import { button, field, roomSwitcher, signIn, tab } from './support/steps.js';

test('a refused sign-in says so and keeps what was typed', async (t) => {
  const product = await startProduct(t);
  const ana = await product.signUp('Ana');
  const page = await product.open(null);
  await signIn(page, ana, 'not the password');
  await seeText(page, 'Sign-in failed, try again');
  assert.equal(await field(page, 'E-mail').inputValue(), ana.email);
  await assertAccessible(page);

  await button(page, 'Forgot your password?').click();
  await page.getByText(/whoever runs your team’s server/).waitFor();
  await button(page, 'Close').click();
  await signIn(page, { email: ` ${ana.email.toUpperCase()} ` });
  await seeText(page, 'No rooms yet — create one or enter a code.');
  await page.waitForURL('/app/rooms');
});

test('a name is counted as a person sees it, and one too long stays in its field', async (t) => {
  const product = await startProduct(t);
  const names = [`${'a'.repeat(19)}👨‍👩‍👧‍👦`, `${'가'.repeat(19)}풋`];
  for (const [index, name] of names.entries()) {
    const email = `person${index}@example.com`;
    const page = await product.open(null);
    await button(page, 'Create an account').click();
    await field(page, 'Name').fill(`${name}x`);
    await page.getByText(/20 characters/).waitFor();
    assert.equal(await field(page, 'Name').inputValue(), `${name}x`);
    await assertAccessible(page);

    await field(page, 'Name').fill(index === 0 ? name : name.slice(0, -1));
    if (index === 1) {
      const keyboard = await page.context().newCDPSession(page);
      for (const text of ['ㅍ', '푸', '풋']) {
        await keyboard.send('Input.imeSetComposition', {
          text,
          selectionStart: 1,
          selectionEnd: 1,
        });
      }
      await keyboard.send('Input.insertText', { text: '풋' });
    }
    await field(page, 'E-mail').fill(email);
    await field(page, 'Password').fill(PASSWORD);
    await button(page, 'Create account').click();
    await button(page, 'Join by code').waitFor();
    const { user } = await product.guest.post('/auth/email', { email, password: PASSWORD });
    assert.equal(user.displayName, name);
  }
});

test("a room's link is kept through sign-in, but not for the next person", async (t) => {
  const product = await startProduct(t);
  const [ana, ben] = [await product.signUp('Ana'), await product.signUp('Ben')];
  await createRoom([ana, ben], { name: 'Choir' });
  const thesis = await createRoom([ana], { name: 'Thesis' });
  const page = await product.open(null, { path: `/app/rooms/${thesis.id}` });
  await page.waitForURL(/sign-in/);
  await page.reload();
  await signIn(page, ana);
  await roomSwitcher(page, 'Thesis').waitFor();

  await tab(page, 'My').click();
  await button(page, 'Sign out').click();
  await signIn(page, ben);
  await roomSwitcher(page, 'Choir').waitFor();
  await page.waitForURL('/app/home');

  await page.goto(`/app/rooms/${thesis.id}`);
  await seeText(page, 'You are not in this room');
  await assertAccessible(page);
});
