import assert from 'node:assert/strict';
import { test } from 'node:test';
import { email } from './accounts/accountSchemas.js';
import { idList, instant, longitude, name } from './fields.js';

test('a number may come as text, but is never pieced together', () => {
  assert.equal(longitude().validateSync(' 13.5 '), 13.5);
  for (const given of ['1 3', '13,5', [13], ''])
    assert.throws(() => longitude().validateSync(given), /from -180 to 180/);
});

test('a name must show something, and keeps the joiners inside an emoji', () => {
  assert.throws(() => name('Name', 20).validateSync('\u200b \u202e'), /Name is required/);
  assert.equal(name('Name', 20).validateSync('👩\u200d🚀'), '👩\u200d🚀');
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
