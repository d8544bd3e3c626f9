import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PASSWORD } from '../server/testing/people.js';
import { seeText } from './support/page.js';
import { startProduct } from './support/product.js';
import { button, choose, countTaps, field } from './support/steps.js';
import { startModel } from './support/suggestions.js';

test('from sign-up to a plan shared with a teammate is 11 taps, typing aside', async (t) => {
  const product = await startProduct(t, { AI_URL: (await startModel(t)).url });
  const ben = await product.signUp('Ben');
  const page = await product.open(null, { permissions: ['clipboard-write'] });
  const taps = await countTaps(page);

  await button(page, 'Create an account').click();
  await field(page, 'Name').fill('Ana');
  await field(page, 'E-mail').fill('ana@example.com');
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Create account').click();
  await button(page, 'Create room').click();
  await field(page, 'Room name').fill('Biology');
  await field(page, 'Goal').fill('Present our river study');
  await button(page, 'Suggest to-dos').click();
  await button(page, 'Try again').waitFor();
  await button(page, 'Tick all').click();
  await button(page, 'Create room').click();

  await button(page, 'Invite a teammate').click();
  const code = await page.getByTestId('invite-code').textContent();
  await choose(page, /^Copy/);
  await choose(page, 'Close');
  await ben.post('/rooms/join', { code });
  await button(page, /^Share out/).click();
  await choose(page, /^Assign/);
  await seeText(page, /^Next for you|^Due today/);
  assert.equal(await taps(), 11);
});
