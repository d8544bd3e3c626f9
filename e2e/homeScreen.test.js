import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import sharp from 'sharp';
import { fromRoot, listFiles } from '../scripts/lib/files.js';
import { writeServiceWorker } from '../scripts/lib/serviceWorker.js';
import { openDevice } from './support/browser.js';
import { startFront } from './support/front.js';
import { seeText } from './support/page.js';
import { field, tab, waitUntilStored } from './support/steps.js';
import { startTeam } from './support/team.js';

const SCRIPT = /<script src="([^"]+)"/;
const NEXT_SCRIPT = '/_expo/static/js/web/index-next.js';

const untilKept = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);
const addField = (page) => field(page, 'Add a to-do to Uncategorised');
const runsNextRelease = (page) => page.locator(`script[src="${NEXT_SCRIPT}"]`);

const keptPaths = (page) =>
  page.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = await Promise.all(stores.map((store) => store.keys()));
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });

async function addTodo(page, title) {
  await addField(page).fill(title);
  await page.keyboard.press('Enter');
  await seeText(page, '1 waiting');
}

/** This build with its script under another name, as a change of the code would leave it. */
async function buildNextRelease(t) {
  const folder = mkdtempSync(path.join(tmpdir(), 'goalrooms-'));
  t.after(() => rmSync(folder, { recursive: true }));
  const at = (name) => path.join(folder, name);
  cpSync(fromRoot('app/dist'), folder, { recursive: true });
  const html = readFileSync(at('index.html'), 'utf8');
  const oldScript = SCRIPT.exec(html)[1];
  renameSync(at(oldScript), at(NEXT_SCRIPT));
  writeFileSync(at('index.html'), html.replace(oldScript, NEXT_SCRIPT));
  await writeServiceWorker(folder);

  function serve({ url }, response) {
    const isScript = url === '/service-worker.js' || url === NEXT_SCRIPT;
    if (!isScript && !url.startsWith('/app')) return false;
    response.writeHead(200, { 'content-type': isScript ? 'text/javascript' : 'text/html' });
    return response.end(readFileSync(at(isScript ? url : 'index.html')));
  }
  return { serve, oldScript };
}

test('the manifest lets a browser install the app, with icons of the stated sizes', async (t) => {
  const { product } = await startTeam(t);
  const page = await product.open(null);
  const devTools = await page.context().newCDPSession(page);
  const { errors, data } = await devTools.send('Page.getAppManifest');
  assert.deepEqual(errors, []);
  const { display, icons, start_url: start } = JSON.parse(data);
  assert.equal(display, 'standalone');

  const appleIcon = await page.locator('link[rel=apple-touch-icon]').getAttribute('href');
  for (const { src, sizes } of [...icons, { src: appleIcon, sizes: '192x192' }]) {
    const { width, height } = await sharp(await (await page.request.get(src)).body()).metadata();
    assert.equal(`${width}x${height}`, sizes);
  }
  await page.goto(start);
  await field(page, 'E-mail').waitFor();
});

test('after one visit the app starts with no connection and no server', async (t) => {
  const { product, ana, room, stored } = await startTeam(t);
  const page = await product.open(ana, { serviceWorkers: 'allow' });
  await untilKept(page);
  await page.reload();
  await waitUntilStored(page, 'joined the room');

  await t.test("it keeps the build's files, and no answer of the API", async () => {
    const built = listFiles('app/dist')
      .map((file) => file.replace('app/dist', '').replace('/index.html', '/app'))
      .filter((file) => !/\.(br|gz)$|^\/(metadata\.json|service-worker\.js)$/.test(file));
    assert.deepEqual((await keptPaths(page)).sort(), built.sort());
  });

  await t.test("the server's own pages still come from the server", async () => {
    for (const address of [`/join/${room.inviteCode}`, '/health', '/apple']) {
      assert.equal((await page.goto(address)).fromServiceWorker(), false, address);
    }
  });

  await t.test('each address opens, and a change waits through a restart', async () => {
    await product.server.stop();
    await page.context().setOffline(true);
    for (const address of ['/', '/app', '/app/home?from=icon']) {
      await page.goto(address);
      for (const text of ['Offline', room.goal]) await seeText(page, text);
    }
    await tab(page, 'To-dos').click();
    await addTodo(page, 'Read');
    await page.reload();
    await seeText(page, '1 waiting');

    await product.server.start();
    await page.context().setOffline(false);
    const todos = await stored((all) => all.length > 0);
    assert.deepEqual(
      todos.map(({ title }) => title),
      ['Read'],
    );
  });
});

test('a new release takes over, and loses neither a queued write nor typed text', async (t) => {
  const { product, ana, stored } = await startTeam(t);
  const [front, next] = await Promise.all([startFront(t, product.url), buildNextRelease(t)]);
  const device = await openDevice(product.browser, front.url, {
    person: ana,
    serviceWorkers: 'allow',
  });
  const [used, untouched] = [await device.newPage(), await device.newPage()];
  await used.goto('/app/todos');
  await untilKept(used);
  await used.reload();

  const refuseWrites = ({ method }, response) => method !== 'GET' && response.writeHead(503).end();
  front.answer = refuseWrites;
  await addTodo(used, 'Read');
  await addField(used).fill('Half a thou');
  await untouched.goto('/app/home');
  await seeText(untouched, '1 waiting');

  front.answer = (...exchange) => refuseWrites(...exchange) || next.serve(...exchange);
  await untouched.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await runsNextRelease(untouched).waitFor({ state: 'attached' });
  await seeText(untouched, '1 waiting');
  assert.equal(await runsNextRelease(used).count(), 0);
  assert.equal(await addField(used).inputValue(), 'Half a thou');
  assert.ok(!(await keptPaths(used)).includes(next.oldScript));

  await Promise.all([used.close(), untouched.close()]);
  const restarted = await device.newPage();
  await restarted.goto('/app');
  assert.equal(await runsNextRelease(restarted).count(), 1);
  await seeText(restarted, '1 waiting');
  front.answer = next.serve;
  const todos = await stored((all) => all.length > 0);
  assert.deepEqual(
    todos.map(({ title }) => title),
    ['Read'],
  );
});
