import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PHONE, SMALL_PHONE } from './support/browser.js';
import { assertAccessible, longPress } from './support/page.js';
import { button, field, tab } from './support/steps.js';
import { startTeam } from './support/team.js';

// A browser shows no keyboard, so the window gives up the height that one would take.
const ABOVE_KEYBOARD = { ...SMALL_PHONE, height: SMALL_PHONE.height - 253 };

async function openSmallPhone(t) {
  const { product, ana } = await startTeam(t, ({ ben }) => [{ title: 'Map', assigneeId: ben.id }]);
  return product.open(ana, { viewport: SMALL_PHONE });
}

async function openNudgeSheet(page) {
  await longPress(button(page.getByTestId('member-row'), /^Ben/));
  await page.getByRole('dialog').waitFor();
}

async function assertFitsAboveKeyboard(page, label) {
  await page.setViewportSize(ABOVE_KEYBOARD);
  await field(page, label).click();
  const edgesInView = await field(page, label).evaluate((input) => {
    input.scrollIntoView({ block: 'nearest' });
    const { left, width, top, bottom } = input.getBoundingClientRect();
    return [top + 2, bottom - 2].map(
      (y) => document.elementFromPoint(left + width / 2, y) === input,
    );
  });
  assert.deepEqual(edgesInView, [true, true], `${label} is covered`);
  await page.setViewportSize(SMALL_PHONE);
}

test('every tab keeps its 44 point targets on the smallest phone', async (t) => {
  const page = await openSmallPhone(t);
  for (const name of ['Home', 'To-dos', 'Calendar', 'Resources', 'My']) {
    await tab(page, name).click();
    await assertAccessible(page);
  }
});

test('the tallest fields fit between a header, a footer and the keyboard', async (t) => {
  const page = await openSmallPhone(t);
  await openNudgeSheet(page);
  await button(page, 'My own words').click();
  await assertFitsAboveKeyboard(page, 'Your message');
  await page.goto('/app/calendar');
  await button(page, 'Add event').click();
  await assertFitsAboveKeyboard(page, 'Note (optional)');
  await page.goto('/app/new-room');
  await assertFitsAboveKeyboard(page, 'Goal');
  await page.goto('/app/contact');
  await assertFitsAboveKeyboard(page, 'Message');
});

test('the nudge presets hold still when one is picked, and stay level at large text', async (t) => {
  const page = await openSmallPhone(t);
  await page.setViewportSize(PHONE);
  await openNudgeSheet(page);
  await assertAccessible(page);
  const [offer, own] = [button(page, 'Offer help'), button(page, 'My own words')];
  const before = await offer.boundingBox();
  await offer.click();
  assert.deepEqual(await offer.boundingBox(), before);

  await page.addStyleTag({ content: '[role=button] * { font: 30px/40px sans-serif !important }' });
  const [left, right] = [await offer.boundingBox(), await own.boundingBox()];
  assert.ok(right.height > 80, 'the longest title wraps');
  assert.deepEqual([left.y, left.height], [right.y, right.height]);
});
