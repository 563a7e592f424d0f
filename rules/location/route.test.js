import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { MINUTE } from '../time/durations.js';
import { metresBetween, offsetBy } from './geo.js';
import { isStay, stepsDuring, traceRoute } from './route.js';

const HOME = { lat: 35, lng: 135 };
const START = Date.UTC(2030, 0, 1);
const at = (minute) => START + minute * MINUTE;
const record = (...rows) =>
  rows.map(([minute, metres, accuracyM = 10]) => ({
    ...offsetBy(HOME, metres),
    accuracyM,
    recordedAt: new Date(at(minute)).toISOString(),
  }));
const distances = (legs) => legs.map((leg) => leg.map((step) => Math.round(metresBetween(HOME, step))));

test('a walk is one leg, and no points are no legs', () => {
  assert.deepEqual(distances(traceRoute(record([0, 0], [1, 80], [2, 160]))), [[0, 80, 160]]);
  assert.deepEqual(traceRoute([]), []);
});

test('a silence during which the member moved is a gap', () => {
  const legs = traceRoute(record([0, 0], [1, 80], [120, 3000], [121, 3080]));
  assert.deepEqual(distances(legs), [
    [0, 80],
    [3000, 3080],
  ]);
});

test('a hop of many kilometres is a gap however short the silence', () => {
  assert.equal(traceRoute(record([0, 0], [1, 80], [9, 8000])).length, 2);
});

test('over an hour without a point is a gap, even in one place', () => {
  const legs = traceRoute(record([0, 0], [20, 0], [300, 0], [301, 140]));
  assert.deepEqual(distances(legs), [[0], [0, 140]]);
  assert.equal(legs[0][0].until, at(20));
});

test('no stay or line is drawn across time with sharing off, even if the first point after it is vague', () => {
  const [before, vague, after] = record([0, 0], [20, 0, 900], [21, 0]);
  assert.deepEqual(distances(traceRoute([before, { ...vague, afterHidden: true }, after])), [[0], [0]]);
});

test('a phone that lies still and silent for less makes a stay', () => {
  const legs = traceRoute(record([0, 0], [50, 60], [51, 140]));
  assert.deepEqual(distances(legs), [[0, 60, 140]]);
  assert.deepEqual([legs[0][0].at, legs[0][0].until], [at(0), at(49)]);
});

test('vague points, and points of unknown accuracy, are left out', () => {
  const legs = traceRoute(record([0, 0], [1, 2000, 900], [2, 1500, null], [3, 160]));
  assert.deepEqual(distances(legs), [[0, 160]]);
});

test('a fairly vague point that jumps out and back makes no spike', () => {
  assert.deepEqual(distances(traceRoute(record([0, 0], [5, 450, 150], [10, 60]))), [[0, 60]]);
});

test('a confident point that is impossibly far makes no spike', () => {
  assert.deepEqual(distances(traceRoute(record([0, 0], [0.5, 4000, 5], [1, 60]))), [[0, 60]]);
});

test('a real errand there and back is kept', () => {
  assert.deepEqual(distances(traceRoute(record([0, 0], [6, 450], [12, 20]))), [[0, 450, 20]]);
});

test('wobble in one place becomes a single stay', () => {
  const [[stay, next]] = traceRoute(record([0, 0], [10, 30, 40], [20, 12], [30, 55, 65], [31, 120]));
  assert.deepEqual([stay.at, stay.until, isStay(stay), isStay(next)], [at(0), at(30), true, false]);
});

test('a span of time keeps a stay that began before it', () => {
  const [leg] = traceRoute(record([0, 0], [30, 5], [31, 80], [32, 160]));
  assert.deepEqual(distances([stepsDuring(leg, { from: at(20), to: at(31) })]), [[0, 80]]);
  assert.equal(stepsDuring(leg, { from: at(0), to: at(32) }), leg);
});

test('steps run forward in time, and a span selects exactly those that touch it', () => {
  const row = fc.tuple(fc.nat(600), fc.nat(9000), fc.integer({ min: 1, max: 400 }));
  const rows = fc.uniqueArray(row, { selector: ([minute]) => minute, size: 'medium' });
  const property = fc.property(rows, fc.nat(600), fc.nat(600), (given, start, length) => {
    const steps = traceRoute(record(...given.toSorted(([a], [b]) => a - b))).flat();
    const span = { from: at(start), to: at(start + length) };
    assert.ok(steps.every((step, index) => step.at <= step.until && step.at > (steps[index - 1]?.until ?? 0)));
    assert.deepEqual(
      stepsDuring(steps, span),
      steps.filter((step) => step.until >= span.from && step.at <= span.to),
    );
  });
  fc.assert(property, { seed: 1 });
});
