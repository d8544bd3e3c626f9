import assert from 'node:assert/strict';
import { startTestServer } from '../../server/testing/startTestServer.js';
import { launchBrowser, openDevice } from './browser.js';

/** The real server and a browser. `close` rejects if any page threw an uncaught error. */
export async function launchProduct(serverOptions) {
  const browser = await launchBrowser();
  const server = await startTestServer(serverOptions).catch(async (error) => {
    await browser.close();
    throw error;
  });
  const pageErrors = [];

  /** A page on a new device, at `path`, signed in as `person` unless that is null. */
  async function open(person, { path = '/', ...options } = {}) {
    const context = await openDevice(browser, server.url, { person, ...options });
    context.on('weberror', (thrown) => pageErrors.push(thrown.error().stack));
    const page = await context.newPage();
    await page.goto(path);
    return page;
  }

  async function close() {
    await browser.close();
    await server.close();
    assert.deepEqual(pageErrors, [], `A page threw:\n${pageErrors.join('\n')}`);
  }

  return { ...server, server, browser, open, close };
}

/** The same for the length of one test. */
export async function startProduct(t, serverOptions) {
  const product = await launchProduct(serverOptions);
  t.after(product.close);
  return product;
}
