import assert from 'node:assert/strict';
import { test } from 'node:test';
import { chooseFiles } from './testRuns.js';

const FILES = ['backend/spots.test.js', 'e2e/plan.test.js', 'e2e/spots.test.js'];

test('with no filter, every file is chosen', () => {
  assert.deepEqual(chooseFiles(FILES, []), FILES);
});

test('a filter is any part of a path, also as a shell completes it', () => {
  assert.deepEqual(chooseFiles(FILES, ['spots']), [FILES[0], FILES[2]]);
  assert.deepEqual(chooseFiles(FILES, ['./backend/', '.\\e2e\\plan.test.js']), [FILES[0], FILES[1]]);
});

test('a filter that matches nothing is refused, even beside one that does', () => {
  assert.throws(() => chooseFiles(FILES, ['spots', 'palns']), /No test file has palns in its path/);
});
