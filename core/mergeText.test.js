import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { mergeText } from './mergeText.js';

const LONG = 'word '.repeat(224) + 'last';
const PROSE = 'We meet in the lab. '.repeat(56).trim();

// [what happened, base, theirs, mine, merged]
const CASES = [
  ['both add a line', LONG, `${LONG}\njars`, `${LONG}\nnets`, `${LONG}\njars\nnets`],
  ['both go on writing', LONG, `${LONG} jars`, `${LONG} nets`, `${LONG} jars nets`],
  ['one adds a line, one goes on', LONG, `${LONG}\njars`, `${LONG} nets`, `${LONG} nets\njars`],
  ['one adds above, one below', PROSE, `Jars\n${PROSE}`, `${PROSE}\nNets`, `Jars\n${PROSE}\nNets`],
  ['both write in an empty memo', '', 'Buy jars', 'Buy nets', 'Buy jars\nBuy nets'],
  ['both fill a gap', '- \nend', '- jars\nend', '- nets\nend', '- jars nets\nend'],
  ['both add the same line', 'A', 'A\njars', 'A\njars\nnets', 'A\njars\nnets'],
  ['each edits a line', 'jars\nnets', '2 jars\nnets', 'jars\nbig nets', '2 jars\nbig nets'],
  ['each edits a word', 'At 4 on Monday', 'At 5 on Monday', 'At 4 on Friday', 'At 5 on Friday'],
  [
    'both change one word',
    `${PROSE} At 4.`,
    `${PROSE} At 5.`,
    `${PROSE} At 6.`,
    `${PROSE} At 5. At 6.`,
  ],
  ['one deletes a line, one adds', 'A\nB\nC', 'A\nC', 'A\nB\nC\nD', 'A\nC\nD'],
  ['one edits a line, one adds under it', 'At 4', 'At 5', 'At 4\nnets', 'At 5\nnets'],
  ['one clears it', 'Bring:', '', 'Bring:\nnets', 'nets'],
  ['there are no spaces', '集合。', '集合。網。', '集合。瓶。', '集合。網。瓶。'],
  [
    'there are emoji',
    '준비물 😀',
    '준비물 😀\n병 😃',
    '준비물 😀\n망 😄',
    '준비물 😀\n병 😃\n망 😄',
  ],
];

for (const [name, base, theirs, mine, merged] of CASES) {
  test(`merging when ${name}`, () => assert.equal(mergeText({ base, theirs, mine }), merged));
}

test('a merge holds every word that either added, and an edit made alone is unchanged', () => {
  const gap = fc.constantFrom(' ', '. ', '\n', '\n\n');
  const edit = fc.constantFrom('keep', 'keep', 'keep', 'drop', 'change', 'add');
  const places = fc.array(fc.record({ gap, theirs: edit, mine: edit }), { maxLength: 30 });
  fc.assert(
    fc.property(places, (all) => {
      const [base, theirs, mine] = ['base', 'theirs', 'mine'].map((side) =>
        all
          .map((place, index) => {
            const [old, own] = [`<${index}>${place.gap}`, `[${side}${index}]${place.gap}`];
            return { keep: old, drop: '', change: own, add: old + own }[place[side] ?? 'keep'];
          })
          .join('')
          .trim(),
      );
      const merged = mergeText({ base, theirs, mine });
      for (const word of (theirs + mine).match(/\[\w+\]/g) ?? []) {
        assert.equal(merged.split(word).length, 2, word);
      }
      assert.doesNotMatch(merged, /\S[<[]/);
      assert.equal(mergeText({ base, theirs: base, mine }), mine);
    }),
    { seed: 13, numRuns: 1000 },
  );
});
