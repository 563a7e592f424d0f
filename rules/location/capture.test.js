import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { filterFixes, isPointDue, isUnforeseen, journeyStart, paceOf, quietSince } from './capture.js';
import { HOUR, MINUTE, SECOND } from '../time/durations.js';
import { metresBetween, offsetBy } from './geo.js';

const HOME = { lat: 35, lng: 135 };
const START = Date.UTC(2030, 0, 1);
const fix = (metres, ms, accuracyM = 10) => ({ ...offsetBy(HOME, metres), accuracyM, recordedAt: START + ms });
const after = (fixes, state = {}) => filterFixes(state, fixes, Math.max(...fixes.map((it) => it.recordedAt)));

test('a move of 50 m is recorded, and a shorter one is not', () => {
  const fixes = [fix(0, 0), fix(49, SECOND), fix(51, 2 * SECOND), fix(99, 3 * SECOND)];
  assert.deepEqual(after(fixes).points, [fixes[0], fixes[2]]);
});

test('with a fix every 2 minutes, every fix is within 50 m and 10 minutes of a point, however fixes are batched', () => {
  const steps = fc.array(fc.record({ metres: fc.nat(70), seconds: fc.integer({ min: 1, max: 120 }) }), {
    size: 'large',
  });
  const property = fc.property(steps, (walk) => {
    let [metres, ms] = [0, 0];
    const fixes = [fix(0, 0), ...walk.map((step) => fix((metres += step.metres), (ms += step.seconds * SECOND)))];
    let state = {};
    const points = fixes.flatMap((next) => {
      assert.ok(!state.last || next.recordedAt - state.last.recordedAt <= 10 * MINUTE);
      const result = after([next], state);
      state = result.state;
      assert.ok(metresBetween(state.last, next) < 50);
      return result.points;
    });
    assert.deepEqual(after([...fixes, ...fixes].reverse()).points, points);
  });
  fc.assert(property, { seed: 7, numRuns: 50 });
});

test('a member is recorded on coming to rest, and then within every 10 minutes', () => {
  const fixes = Array.from({ length: 20 }, (_, minute) => fix(0, minute * MINUTE));
  assert.deepEqual(after(fixes).points, [fixes[0], fixes[5], fixes[13]]);
});

test('a usable fix replaces a vague one at once', () => {
  assert.equal(after([fix(0, 0, 2000), fix(10, SECOND, 15)]).points.length, 2);
});

test('a cached fix from before sharing was turned on is skipped, and does not delay the first point', () => {
  const fresh = fix(0, 2 * SECOND);
  assert.deepEqual(after([fix(0, 0), fresh], { since: START + SECOND }).points, [fresh]);
});

test('capture goes on after the clock is set back', () => {
  const { state } = after([fix(0, HOUR)]);
  assert.equal(after([fix(0, 0)], state).points.length, 1);
});

test('a member is still after 5 minutes, and an indoor fix that wanders does not wake the receiver', () => {
  const { state } = after([fix(0, 0), fix(80, 2 * MINUTE, 120)]);
  assert.equal(paceOf(state, START + 4 * MINUTE), 'moving');
  assert.equal(paceOf(state, START + 5 * MINUTE), 'still');
  assert.equal(paceOf(after([fix(80, 6 * MINUTE)], state).state, START + 6 * MINUTE), 'moving');
});

test('while an alert is pending, extra fixes are taken for up to 15 minutes', () => {
  const state = { ...after([fix(0, 0), fix(0, 10 * MINUTE)]).state, pendingSince: START + 10 * MINUTE };
  assert.equal(isPointDue(state, START + 10 * MINUTE + 19 * SECOND), false);
  assert.equal(isPointDue(state, START + 10 * MINUTE + 20 * SECOND), true);
  assert.equal(paceOf(state, START + 24 * MINUTE), 'moving');
  assert.equal(paceOf(state, START + 25 * MINUTE), 'still');
});

test('a task is quiet after an hour with no point', () => {
  assert.equal(quietSince({ last: fix(0, 0) }, START + HOUR), null);
  assert.equal(quietSince({ last: fix(0, 0) }, START + HOUR + 1), START);
  assert.equal(quietSince({ since: START }, START + 2 * HOUR), START);
  assert.equal(quietSince({}, START), null);
});

test('a silence is still reported just after the point that ends it', () => {
  const { state } = after([fix(0, 0), fix(0, 3 * HOUR)]);
  assert.equal(quietSince(state, START + 3 * HOUR + 5 * SECOND), START);
  assert.equal(quietSince(state, START + 3 * HOUR + 5 * MINUTE), null);
});

test('a time with no permission is not blamed on the task', () => {
  const blocked = { last: fix(0, 0), issue: 'permission', issueAt: START };
  const now = START + 3 * HOUR;
  assert.equal(quietSince({ ...blocked, issue: null, issueAt: now }, now), null);
  assert.equal(quietSince(after([fix(0, 3 * HOUR)], blocked).state, now), null);
});

test("an accurate fix across a spot's edge is recorded however short the step, and a vague one is not", () => {
  const spots = [{ ...HOME, radiusM: 200 }];
  const fixes = [fix(210, 0), fix(195, SECOND, 120), fix(195, 2 * SECOND), fix(180, 3 * SECOND), fix(205, 4 * SECOND)];
  assert.deepEqual(filterFixes({}, fixes, START + MINUTE, { spots }).points, [fixes[0], fixes[2], fixes[4]]);
});

test('a geofence matters only if it disagrees with the last point, and then keeps a resting phone awake for a while', () => {
  const { state } = after([fix(0, 0), fix(0, HOUR)]);
  assert.equal(isUnforeseen(state, { ...HOME, radiusM: 200, isInside: true }), false);
  assert.equal(isUnforeseen(state, { ...HOME, radiusM: 200, isInside: false }), true);
  const woken = { ...state, wokenAt: START + HOUR };
  assert.equal(paceOf(woken, START + HOUR + MINUTE), 'moving');
  assert.equal(paceOf(woken, START + HOUR + 2 * MINUTE), 'still');
});

test('points hold a journey only if they part by more than their errors', () => {
  assert.equal(journeyStart([]), null);
  assert.equal(journeyStart([fix(0, 0), fix(150, MINUTE, 120), fix(3000, HOUR, 2000)]), null);
  assert.equal(journeyStart([fix(0, 0), fix(150, MINUTE)]), START);
});
