import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';
import { readJson, ROOT } from './lib/paths.js';

const manifestOf = (folder) => readJson(join(ROOT, folder, 'package.json'));

test("the root lists the server's dependencies, since an install from a git URL reads no workspace's", () => {
  const { dependencies, overrides } = manifestOf('.');
  assert.deepEqual(dependencies, {
    ...manifestOf('rules').dependencies,
    ...manifestOf('backend').dependencies,
    'light-my-request': overrides['light-my-request'],
  });
});
