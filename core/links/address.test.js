import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { parse } from '../schemas/fields.js';
import { addressSchema } from '../schemas/link.js';
import { domainOf, findLink, pageKey } from './address.js';

test('the link is found in what people type, paste and share', () => {
  const examples = [
    ['Source: News (https://example.com/a?id=1).', 'https://example.com/a?id=1'],
    ['제목\nhttps://example.com/wiki/Cell_(biology)', 'https://example.com/wiki/Cell_(biology)'],
    ['  example.com/x ', 'https://example.com/x'],
    ['example.com:8080/x', 'https://example.com:8080/x'],
    ['Https://Example.com/Path', 'https://Example.com/Path'],
    ['\u200bhttps://example.com/wiki/Acme_Inc.\n', 'https://example.com/wiki/Acme_Inc.'],
    ['\u200ehttps://example.com/a\u200e', 'https://example.com/a'],
    ['ראו \u2066https://example.com/a\u2069', 'https://example.com/a'],
    ['Example.org: a book https://example.com/b', 'https://example.com/b'],
    ['Source:https://example.com/c', 'https://example.com/c'],
    ['읽어 봐 https://example.com/위키/세포?q=1#절 🙂', 'https://example.com/위키/세포?q=1#절'],
    ['“https://example.com/d”', 'https://example.com/d'],
    ['看这个https://example.com/e。', 'https://example.com/e'],
    ['<https://example.com/f>, thanks', 'https://example.com/f'],
    ['no link', null],
    ['ana@example.com', null],
    ['https://', null],
  ];
  assert.deepEqual(
    examples.map(([text]) => [text, findLink(text)]),
    examples,
  );
});

test('a refused link says why', () => {
  const refuses = (url, message) => assert.throws(() => parse(addressSchema, { url }), { message });
  for (const url of ['ftp://example.com/a', 'javascript:open(location.host)', 'file:///notes.md']) {
    refuses(url, 'Use a link that starts with http:// or https://.');
  }
  refuses('no link', 'No link found');
  refuses('  ', 'Paste or type a link.');
  refuses(`https://example.com/${'a'.repeat(4000)}`, 'Use 4000 characters or fewer.');
  refuses('a. '.repeat(300_000), 'Use 4000 characters or fewer.');
  refuses(7, 'url must be text.');
});

test('a found link is found again unchanged, and has a domain and a key', () => {
  const piece = fc.constantFrom('https://', 'example.com', 'www.', '가', ...' /?#%().:@[]&=\n');
  const text = fc.array(piece, { maxLength: 12 }).map((pieces) => pieces.join(''));
  fc.assert(
    fc.property(text, (given) => {
      const link = findLink(given);
      return !link || Boolean(findLink(link) === link && domainOf(link) && pageKey(link));
    }),
    { seed: 1, numRuns: 3000 },
  );
});

test('host case, fragment, a trailing slash and tracking do not make another page', () => {
  const key = (rest) => pageKey(`https://example.com${rest}`);
  assert.equal(
    pageKey('https://EXAMPLE.com:443/a/?utm_source=x&id=1&fbclid=2#top'),
    key('/a?id=1'),
  );
  assert.equal(key('/세포'), key('/%ec%84%b8%ed%8f%ac'));
  const different = ['/a', '/A', '/a?id=1', '/a?id=2', '/a?q=%BD%BA', '/a?q=%BD%BB', '/a?100%'];
  assert.equal(new Set(different.map(key)).size, different.length);
});
