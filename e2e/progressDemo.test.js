import { test } from 'node:test';
import { buildDemo } from '../server/demo/buildDemo.js';
import { launchBrowser, openDevice } from './support/browser.js';
import { assertAccessible, seeText } from './support/page.js';

test("opening the demo's address leads to its team without signing in", async (t) => {
  const browser = await launchBrowser();
  const app = await buildDemo({ AI_MODEL: 'off' });
  t.after(() => browser.close().then(() => app.close()));
  const url = await app.listen({ port: 0, host: app.settings.host });
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const page = await (await openDevice(browser, url, { timezoneId: timeZone })).newPage();

  await page.goto('/');
  await seeText(page, 'TOEIC 900');
  await page.getByTestId('room-card').filter({ hasText: 'Leftovers' }).click();
  await seeText(page, 'Design · D-6 · 3 of 6');
  await page.getByRole('button', { name: /^Team progress/ }).click();
  for (const mark of ['4 ahead', 'Behind by 2', 'Needs help', 'Quiet']) await seeText(page, mark);
  await seeText(page, '14 of 34 h');
  await assertAccessible(page);
});

test('a browser that keeps the web version from another server still enters the demo', async (t) => {
  const browser = await launchBrowser();
  const app = await buildDemo({ AI_MODEL: 'off' });
  t.after(() => browser.close().then(() => app.close()));
  const url = await app.listen({ port: 0, host: app.settings.host });
  const page = await (await openDevice(browser, url, { serviceWorkers: 'allow' })).newPage();

  await page.goto('/app/sign-in');
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.goto('/');
  await page.getByTestId('room-card').first().waitFor();
});
