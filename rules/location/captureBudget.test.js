import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE, SECOND } from '../time/durations.js';
import { ANDROID_QUOTA_MS, isOverBudget, spend } from './captureBudget.js';

test('runs that add up to half the quota a day never go over budget', () => {
  let budget = {};
  for (let now = 0; now < 3 * DAY; now += 2 * MINUTE) {
    budget = spend(budget, ANDROID_QUOTA_MS / 2 / 720, now);
    assert.equal(isOverBudget(budget, now), false);
  }
});

test('a busy spell goes over budget, and a rest brings it back', () => {
  const budget = spend({}, 8 * MINUTE, 0);
  assert.equal(isOverBudget(budget, SECOND), true);
  assert.equal(isOverBudget(budget, HOUR), false);
});

test('a clock that is set back adds nothing to what was spent', () => {
  assert.equal(spend({ spentMs: SECOND, at: DAY }, SECOND, 0).spentMs, 2 * SECOND);
});
