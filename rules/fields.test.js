import assert from 'node:assert/strict';
import { test } from 'node:test';
import { email } from './accounts/accountSchemas.js';
import { idList, instant, longitude, name, verbatim } from './fields.js';

test('a number may come as text, but is never pieced together', () => {
  assert.equal(longitude().validateSync(' 13.5 '), 13.5);
  for (const given of ['1 3', '13,5', [13], ''])
    assert.throws(() => longitude().validateSync(given), /from -180 to 180/);
});

test('a name must show something, and keeps the joiners inside an emoji', () => {
  assert.throws(() => name('Name', 20).validateSync('\u200b \u202e'), /Name is required/);
  assert.equal(name('Name', 20).validateSync('👩\u200d🚀'), '👩\u200d🚀');
});

test('a name that only looks like one is refused, and what came along with a pasted one is dropped', () => {
  for (const blank of ['\u3164', '\u2800\u2800', '\uffa0 \u115f', '\u0301', '\ufe0f', '\u{e0041}']) {
    assert.throws(() => name('Name', 20).validateSync(blank), /Name is required/);
  }
  assert.throws(() => name('Name', 20).validateSync('Ann\u202e'), /reverses text/);
  assert.equal(name('Name', 20).validateSync('\u202aA\u200bnn\u2067 \u0007\n Lee\u202c'), 'Ann Lee');
  assert.equal(name('Name', 20).validateSync('علی\u200cرضا'), 'علی\u200cرضا');
});

test('characters are counted as people count them', () => {
  for (const character of ['👨‍👩‍👧‍👦', '🇯🇵', '👍🏽', '1️⃣', '🏴󠁧󠁢󠁳󠁣󠁴󠁿', '👩🏽‍❤️‍💋‍👨🏿', 'e\u0301', 'กิ']) {
    assert.equal(name('Name', 20).validateSync(character.repeat(20)), character.repeat(20));
    assert.throws(() => name('Name', 20).validateSync(character.repeat(21)), /at most 20 characters/);
  }
  assert.throws(() => name('Name', 20).validateSync(`e${'\u0301'.repeat(400)}`), /at most 20 characters/);
});

test('what is too long gets one error, and no other check sees it', () => {
  for (const [field, given, error] of [
    [email, '@'.repeat(100_000), 'E-mail can have at most 254 characters'],
    [verbatim('Code'), 'x'.repeat(100_000), 'Code is too long'],
    [idList('Member'), Array(80_000).fill({}), 'Members must be a shorter list'],
  ]) {
    const watched = field.test(() => assert.fail('a later test ran'));
    assert.throws(() => watched.validateSync(given, { abortEarly: false }), { errors: [error] });
  }
});

test('an instant keeps an offset whose plus sign became a space', () => {
  assert.equal(instant('from').validateSync('2030-01-31T18:00 09:00'), Date.parse('2030-01-31T09:00Z'));
  assert.throws(() => instant('from').validateSync('2030-01-31 18:00'), /with an offset/);
});

test('an address may be typed in full width, and needs a whole domain', () => {
  assert.equal(email.validateSync('Ａｎｎ＠example.com'), 'ann@example.com');
  assert.throws(() => email.validateSync('ann@gmail'), /does not look like/);
});

test('a list of ids holds each once', () => {
  assert.deepEqual(idList('Member').validateSync(['a', 'b', 'a']), ['a', 'b']);
});
