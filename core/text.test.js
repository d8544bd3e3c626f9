import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { readInviteCode } from './inviteCode.js';
import { displayName } from './schemas/account.js';
import { cleanLine, cleanParagraphs, comparable, fitsIn, normalised } from './text.js';

test('a character is what a person sees as one', () => {
  for (const name of [`${'a'.repeat(19)}👨‍👩‍👧‍👦`, `${'가'.repeat(19)}풋`]) {
    assert.equal(displayName.validateSync(name), name);
    assert.equal(displayName.validateSync(name.normalize('NFD')), name);
    assert.throws(() => displayName.validateSync(`${name}x`), /20 characters or fewer/);
  }
});

test('one character cannot carry unlimited marks', () => {
  assert.equal(fitsIn(`a${'\u0301'.repeat(5000)}`, 20), false);
});

test('a pile of marks is left unsorted, as sorting it would take seconds', () => {
  for (const [high, low] of ['\u0301\u0316', '\u0301\uff9e']) {
    const pile = `a${high.repeat(500)}${low.repeat(500)}`;
    assert.equal(cleanLine(pile), pile);
    assert.equal(comparable(pile), pile);
  }
  assert.equal(cleanLine('e\u0302\u0323'.repeat(500)), 'ệ'.repeat(500));
});

test('a pile of any mark is found, at the start and after a letter or an emoji', () => {
  const marks = Array.from({ length: 0xf0000 }, (_, code) => String.fromCodePoint(code));
  for (const mark of marks.filter((character) => /\p{M}/u.test(character))) {
    for (const start of ['', 'a', '가', '📚']) {
      const pile = `${start}${mark.repeat(31)}${'e\u0301'.repeat(150)}`;
      assert.equal(normalised(pile, 'NFC'), pile);
    }
  }
});

test('pasted text is cleaned', () => {
  assert.equal(cleanLine('\ufeff Read\r\n\tchapter\u200b 3\u00a0'), 'Read chapter 3');
  assert.equal(cleanParagraphs(' one\r\n\r\ntwo\u0000 '), 'one\n\ntwo');
  assert.equal(cleanLine('It\u0092s'), 'Its');
  assert.equal(cleanLine('\u001b[1;32mPassed\u001b[0m [3m]'), 'Passed [3m]');
});

test('text that draws nothing is empty, while the same marks stay within a word or emoji', () => {
  for (const blank of ['\u3164\u200d ', ...'\ufe0f\u034f\u2063\u061c\u17b4\u{e0020}\u{e0100}']) {
    assert.equal(cleanLine(blank), '');
  }
  for (const text of ['❤️', '1️⃣', '🏴󠁧󠁢󠁳󠁣󠁴󠁿', 'می\u200cخواهم']) assert.equal(cleanLine(text), text);
});

test('cleaning twice changes nothing more, and leaves text that a database can store', () => {
  const property = fc.property(fc.string({ unit: 'binary' }), (text) => {
    const cleaned = cleanLine(`${text}\ud83d`);
    assert.equal(cleanLine(cleaned), cleaned);
    assert.ok(cleaned.isWellFormed() && !cleaned.includes('\0'));
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('an invite code is read however it was typed or pasted', () => {
  const forms = [
    'abc234',
    ' ABC-234 ',
    'abc 234',
    'ＡＢＣ２３４',
    '\u200eABC234',
    '\u202aABC234\u202c',
    '*ABC234*',
    '`ABC234`',
    '(ABC234),',
    'Code:\nABC234',
    '초대 코드: ABC234',
    'https://example.com/join/\u200bABC234',
    'https://example.com/join/abc234/?utm_source=kakao',
    'goalrooms://join/ABC234',
    'Join “Code review” on Goal Rooms: https://example.com/join/ABC234\nCode: ABC234',
    'Join “Code review” on Goal Rooms. Code: ABC234',
    'Invite code ABC234',
    '초대코드 ABC234',
    '초대 코드는 abc234입니다',
    'Code: ABC-234',
    'the code is abc 234, see you',
    'Code: please use ABC234',
    'Code: thanks, use ABC 234',
    'ABC234 is the code for SUMMER',
    'Join us with **ABC234** 🙂',
    'ABC234 👍🏽',
  ];
  for (const form of forms) assert.equal(readInviteCode(form), 'ABC234', form);
  for (const form of [
    '',
    'ABC23',
    'ABC2345',
    '/join/ABC2345',
    'Code: please',
    'see example.com/ABC234',
  ]) {
    assert.equal(readInviteCode(form), null, form);
  }
});
