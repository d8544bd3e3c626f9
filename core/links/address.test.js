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
    ['https://example.com/Week 1 notes.pdf', 'https://example.com/Week%201%20notes.pdf'],
    [
      'Hi\nNotes: https://example.com/1주차 자료.hwp?v=2',
      'https://example.com/1주차%20자료.hwp?v=2',
    ],
    ['`https://example.com/My files/a b.docx`', 'https://example.com/My%20files/a%20b.docx'],
    ['https://example.com/a is worth reading', 'https://example.com/a'],
    ['https://example.com/a.pdf and b.pdf', 'https://example.com/a.pdf'],
    ['https://example.com/a\nnotes.pdf', 'https://example.com/a'],
    ['[https://example.com/a](https://example.com/a)', 'https://example.com/a'],
    ['See [example.org](https://example.com/a_(b) "Title").', 'https://example.com/a_(b)'],
    ['<https://example.com/a?b=1&amp;c=2|the notes>', 'https://example.com/a?b=1&c=2'],
    ['https://example.com/a|b**c', 'https://example.com/a|b**c'],
    ['see https://example.com/_a_/b_ now', 'https://example.com/_a_/b_'],
    ['https://example.com를', 'https://example.com'],
    ['https://example.com/위키/고양이', 'https://example.com/위키/고양이'],
    ['https://example.com/3가지', 'https://example.com/3가지'],
    ['no link', null],
    ['ana@example.com', null],
    ['https://', null],
  ];
  assert.deepEqual(
    examples.map(([text]) => [text, findLink(text)]),
    examples,
  );
});

test('marks of stress and particles are no part of a link', () => {
  const url = 'https://example.com/a_b?c=1';
  const stressed = ['**', '*', '_', '__', '~', '~~', '`', '```', '||'].map(
    (mark) => mark + url + mark,
  );
  const followed = ['를', '에서', '입니다.', '로', '을참고', 'を見て'].map(
    (particle) => url + particle,
  );
  for (const text of [...stressed, ...followed, `**Read ${url}**`, `**${url}**를`]) {
    assert.deepEqual([findLink(text), findLink(`여기 ${text} 봐`)], [url, url], text);
  }
});

test('a fragment that names a page makes another link', () => {
  const key = (fragment) => pageKey(`https://example.com/${fragment}`);
  const pages = [
    '',
    '#/lesson/1',
    '#/lesson/2',
    '#!/x',
    '#gid=0',
    '#gid=77',
    '#inbox/a',
    '#/?id=1',
  ];
  assert.equal(new Set(pages.map(key)).size, pages.length);
  for (const anchor of ['#', '#/', '#top', '#:~:text=cell', '#utm_source=x']) {
    assert.equal(key(anchor), key(''), anchor);
  }
  assert.equal(key('#/lesson/1/?utm_source=x'), key('#/lesson/1'));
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

test('host case, an anchor, a trailing slash and tracking do not make another page', () => {
  const key = (rest) => pageKey(`https://example.com${rest}`);
  assert.equal(
    pageKey('https://EXAMPLE.com:443/a/?utm_source=x&id=1&fbclid=2#top'),
    key('/a?id=1'),
  );
  assert.equal(key('/세포'), key('/%ec%84%b8%ed%8f%ac'));
  const different = ['/a', '/A', '/a?id=1', '/a?id=2', '/a?q=%BD%BA', '/a?q=%BD%BB', '/a?100%'];
  assert.equal(new Set(different.map(key)).size, different.length);
});
