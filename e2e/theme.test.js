import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { fromRoot } from '../scripts/lib/files.js';
import { assertAccessible, setSystemScheme } from './support/page.js';
import { startTeam } from './support/team.js';

const { light, dark } = JSON.parse(readFileSync(fromRoot('app/src/ui/palettes.json')));

async function groundOf(locator) {
  const rgb = await locator.evaluate((element) => getComputedStyle(element).backgroundColor);
  return `#${Buffer.from(rgb.match(/\d+/g)).toString('hex').toUpperCase()}`;
}

test('the theme follows the system until one is chosen in My', async (t) => {
  const { product, ana, room } = await startTeam(t);
  const page = await product.open(ana, { path: '/app/account', colorScheme: 'dark' });
  const row = (name = '') => page.getByRole('button', { name: `Theme: ${name}` });
  const appGround = () => groundOf(page.getByRole('main'));

  async function choose(name) {
    await row().click();
    await page.getByRole('button', { name: new RegExp(`^${name}`) }).click();
    await row(name).waitFor();
  }

  async function groundBeforeTheAppLoads() {
    const loading = await page.context().newPage();
    await loading.route('**/_expo/**', (route) => route.abort());
    await loading.goto('/');
    return groundOf(loading.locator('body')).finally(() => loading.close());
  }

  await t.test('a change of the system shows at once', async () => {
    await row('System').waitFor();
    assert.equal(await appGround(), dark.page);
    assert.equal(await groundBeforeTheAppLoads(), dark.page);
    for (const [scheme, palette] of Object.entries({ light, dark })) {
      await setSystemScheme(page, scheme);
      assert.equal(await appGround(), palette.page);
    }
  });

  await t.test('a choice wins, also at the next start and before the app has loaded', async () => {
    await choose('Light');
    assert.equal(await appGround(), light.page);
    assert.equal(await groundBeforeTheAppLoads(), light.page);

    await setSystemScheme(page, 'light');
    await choose('Dark');
    await page.reload();
    await row('Dark').waitFor();
    assert.equal(await appGround(), dark.page);

    await choose('System');
    assert.equal(await appGround(), light.page);
  });

  await t.test('text that is too faint only in the dark is found', async () => {
    const label = page.getByText('Contact us');
    await label.scrollIntoViewIfNeeded();
    await assertAccessible(page);
    await label.evaluate(({ style }) => (style.color = 'black'));
    await assert.rejects(assertAccessible(page), /color-contrast \(dark\)/);
  });

  await t.test("the invite page has the app's colours in both", async () => {
    await page.goto(`/join/${room.inviteCode}`);
    for (const [scheme, palette] of Object.entries({ dark, light })) {
      await setSystemScheme(page, scheme);
      const parts = ['body', 'main', '.code', 'a.primary'].map((part) => page.locator(part));
      assert.deepEqual(await Promise.all(parts.map(groundOf)), [
        palette.page,
        palette.card,
        palette.field,
        palette.accent,
      ]);
    }
    await assertAccessible(page);
  });
});
