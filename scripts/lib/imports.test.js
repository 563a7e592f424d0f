import assert from 'node:assert/strict';
import { test } from 'node:test';
import { importsFile } from './imports.js';

const STORAGE = 'backend/testing/storage.js';

test('an import is found through the files between', () => {
  assert.equal(importsFile('backend/tests/access.test.js', STORAGE), true);
});

test('a test with no database does not reach it', () => {
  assert.equal(importsFile('backend/adapters/billing/stores.test.js', STORAGE), false);
});
