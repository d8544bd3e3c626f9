// Seeded fuzzing of what reads typed or pasted text.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { readInviteCode } from './inviteCode.js';
import { domainOf, findLink, pageKey } from './links/address.js';
import { Refusal } from './refusal.js';
import { parse } from './schemas/fields.js';
import { addressSchema } from './schemas/link.js';
import { joinSchema } from './schemas/room.js';
import { awkwardText, piledMarks } from './testing/awkwardInput.js';

const CODE_PIECES = ['ABC234', 'abc', '234', '/join/', '/join/ABC234', 'Code: ', '코드:', '*'];
const LINK_PIECES = [
  ...['https://', 'HTTP://', 'https://example.com/', 'example.org', 'www.', 'xn--', '한국.kr'],
  ...['javascript:', 'mailto:', '[::1]', ':99999', '/', '.', '@', '(', ')', '%E0%A4', '?utm_id=1'],
];

/** Checks what `read` finds in each text, and that it found enough for that to mean something. */
function fuzz(pieces, read, check) {
  const texts = fc.sample(awkwardText(pieces), { seed: 1, numRuns: 3000 });
  const results = texts.map((text) => [read(text), JSON.stringify(text)]);
  const found = results.filter(([result]) => result !== null);
  for (const [result, text] of found) check(result, text);
  assert.ok(found.length > 100 && found.length < texts.length);
}

function parseOrNull(schema, value) {
  try {
    return parse(schema, value);
  } catch (error) {
    if (error instanceof Refusal) return null;
    throw error;
  }
}

test('any text gives an invite code that reads the same again, or none', () => {
  fuzz(CODE_PIECES, readInviteCode, (code, text) => {
    assert.match(code, /^[A-Z0-9]{6}$/, text);
    assert.deepEqual(parse(joinSchema, { code }), { code }, text);
  });
});

test('any text gives a web link that can be shown and compared, or none', () => {
  fuzz(LINK_PIECES, findLink, (link, text) => {
    assert.match(link, /^https?:\/\/\S+$/, text);
    assert.ok(link.isWellFormed() && !link.includes('\0'), text);
    assert.ok(domainOf(link) && pageKey(link), text);
  });
});

test('a link that the form accepts, the server accepts unchanged', () => {
  const accept = (url) => parseOrNull(addressSchema, { url });
  fuzz(LINK_PIECES, accept, (body, text) => assert.deepEqual(accept(body.url), body, text));
});

test('a text too long to be an invitation or a shared link is not searched', () => {
  const text = `https://example.com/join/ABC234 ${piledMarks(128_000)}`;
  assert.deepEqual([readInviteCode(text), findLink(text)], [null, null]);
});
