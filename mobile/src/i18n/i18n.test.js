import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import get from 'lodash/get';
import { en } from './en';

test('plurals work without Intl.PluralRules, as on Hermes', () => {
  const { PluralRules } = Intl;
  delete Intl.PluralRules;
  try {
    const { t } = require('.');
    expect([0, 1, 2].map((count) => t('common.time.days', { count }))).toEqual(['0 days', '1 day', '2 days']);
  } finally {
    Intl.PluralRules = PluralRules;
  }
});

test('a name is shown as it was typed, even if it looks like markup or a key', () => {
  const spot = '<b>Tom & Jo’s</b> $t(common.save) {{time}}';
  expect(require('.').t('status.where.at', { spot })).toBe(`At ${spot}`);
});

test('every key that the source spells out has its text', () => {
  const source = path.join(__dirname, '..');
  const keys = readdirSync(source, { recursive: true })
    .filter((file) => file.endsWith('.js') && !file.endsWith('.test.js'))
    .flatMap((file) => [...readFileSync(path.join(source, file), 'utf8').matchAll(/\bt\(\s*'([\w.]+)'/g)])
    .map(([, key]) => key);
  expect(keys.length).toBeGreaterThan(100);
  const hasText = (key) =>
    get(en, key) || get(en, `${key}_other`) || (get(en, `${key}_ios`) && get(en, `${key}_android`));
  expect(keys.filter((key) => !hasText(key))).toEqual([]);
});
