import assert from 'node:assert/strict';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { isInstalled } from './install.js';

const LUXON = { 'node_modules/luxon': { version: '3.7.0' } };

function project(t, { locked, recorded, present = Object.keys(recorded ?? {}) }) {
  const root = mkdtempSync(join(tmpdir(), 'family-install-'));
  t.after(() => rmSync(root, { recursive: true }));
  writeFileSync(join(root, 'package-lock.json'), JSON.stringify({ packages: { '': {}, ...locked } }));
  for (const path of ['node_modules', ...present]) mkdirSync(join(root, path), { recursive: true });
  if (recorded) writeFileSync(join(root, 'node_modules/.package-lock.json'), JSON.stringify({ packages: recorded }));
  return root;
}

test('an install that matches the lock file is kept', (t) => {
  assert.equal(isInstalled(project(t, { locked: LUXON, recorded: LUXON })), true);
});

test("another system's optional package is not missed", (t) => {
  const locked = { ...LUXON, 'node_modules/fsevents': { version: '2.3.3', optional: true } };
  assert.equal(isInstalled(project(t, { locked, recorded: LUXON })), true);
});

test('an interrupted install is done again', (t) => {
  assert.equal(isInstalled(project(t, { locked: LUXON, present: Object.keys(LUXON) })), false);
});

test('a changed version in the lock file calls for an install', (t) => {
  const locked = { 'node_modules/luxon': { version: '3.8.0' } };
  assert.equal(isInstalled(project(t, { locked, recorded: LUXON })), false);
});

test('a deleted package calls for an install', (t) => {
  assert.equal(isInstalled(project(t, { locked: LUXON, recorded: LUXON, present: [] })), false);
});
