import assert from 'node:assert/strict';
import { test } from 'node:test';
import { initialsOf, shortName } from './shortNames.js';

const shortened = (...names) => names.map((name) => shortName(name, names));

test('an avatar shows a Korean given name, and otherwise the first letter', () => {
  const names = ['김민준', '김서연', '남궁지우', '민지', 'élodie', '👩‍🔬 Ana', ''];
  assert.deepEqual(names.map(initialsOf), ['민준', '서연', '지우', '민', 'É', '👩‍🔬', '']);
});

test('long names with the same start show where they differ', () => {
  assert.deepEqual(shortened('Alexandria Johnson', 'Alexandria Smith', 'Ben'), [
    'A. Johnson',
    'A. Smith',
    'Ben',
  ]);
  assert.deepEqual(shortened('Alexandria Johnson', 'Alexandria Johnston'), ['A…nson', 'A…nston']);
  assert.deepEqual(shortened('Christopher', 'Christopher Lee'), ['Christopher', 'C. Lee']);
  assert.deepEqual(shortened('컴퓨터공학과 김민준', '컴퓨터공학과 이서연'), [
    '컴. 김민준',
    '컴. 이서연',
  ]);
});

test('names that fit, or differ early, stay as they are', () => {
  for (const names of [
    ['김민준', '김민지'],
    ['Daniel K', 'Daniel P'],
    ['Alexandria', 'Alessandro'],
  ]) {
    assert.deepEqual(shortened(...names), names);
  }
});
