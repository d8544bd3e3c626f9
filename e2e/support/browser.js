import { chromium } from 'playwright-core';
import { findChromium } from '../../scripts/lib/systemPackages.js';

const SESSION_KEY = 'goalrooms/session';

export const PHONE = { width: 390, height: 844 };
export const SMALL_PHONE = { width: 320, height: 568 };

export function launchBrowser() {
  const executablePath = findChromium();
  if (!executablePath) throw new Error('Chromium was not found. Install it or set CHROMIUM_PATH.');
  return chromium.launch({ executablePath, args: ['--disable-gpu', '--disable-quic'] });
}

/**
 * A phone-sized browser of one's own, signed in if `person` is given. Its clock starts at `now` and
 * runs on. Other options are Playwright's, such as `timezoneId`, `locale` and `viewport`.
 */
export async function openDevice(browser, url, { person, now, ...options } = {}) {
  const session = person && JSON.stringify({ token: person.token, user: person.user });
  const localStorage = session ? [{ name: SESSION_KEY, value: session }] : [];
  const context = await browser.newContext({
    baseURL: url,
    viewport: PHONE,
    locale: 'en-GB',
    timezoneId: 'UTC',
    reducedMotion: 'reduce',
    // A worker would answer for the app's files before a test's routes could.
    serviceWorkers: 'block',
    storageState: { cookies: [], origins: [{ origin: url, localStorage }] },
    ...options,
  });
  context.setDefaultTimeout(15_000);
  if (now) await context.clock.install({ time: new Date(now) });
  return context;
}
