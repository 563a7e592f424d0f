import assert from 'node:assert/strict';
import { test } from 'node:test';
import { signInSchema } from './accountSchemas.js';
import { profileSchema } from './familySchemas.js';

const nicknameOf = (nickname) => profileSchema.validateSync({ nickname, character: 0 }).nickname;

test('a huge address is refused without being searched', () => {
  for (const piece of ['@', 'a@', 'a.', '\u0301\u0316']) {
    const started = process.cpuUsage();
    const body = { email: `a${piece.repeat(100_000)}`, password: 'secret' };
    assert.throws(() => signInSchema.validateSync(body, { abortEarly: false }), { name: 'ValidationError' });
    assert.ok(process.cpuUsage(started).user < 500_000, `${piece} took over half a second of CPU`);
  }
});

test('a nickname that looks blank is refused', () => {
  for (const blank of ['\u3164', '\u2800\u2800', '\u200b \u200d', '\ufe0f', '\u115f\u1160']) {
    assert.throws(() => nicknameOf(blank), /Nickname is required/, JSON.stringify(blank));
  }
});

test('a nickname cannot reverse the words after it', () => {
  assert.throws(() => nicknameOf('Sam\u202e'), /reverses text/);
  assert.equal(nicknameOf('\u2067Sam'), 'Sam');
});

test('a nickname is measured in the characters that people see', () => {
  const families = '👨‍👩‍👧‍👦'.repeat(3);
  assert.equal(nicknameOf(families), families);
  assert.throws(() => nicknameOf('😀'.repeat(21)), /at most 20 characters/);
});
