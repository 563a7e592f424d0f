import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MINUTE } from '../time/durations.js';
import { readPoints } from './points.js';

const NOW = Date.UTC(2030, 0, 2);
const at = (ms) => new Date(NOW + ms).toISOString();
const good = { lat: 35.6, lng: 139.7, accuracyM: 12.5, recordedAt: at(0) };

test('unsound points are dropped, and the rest kept', () => {
  const unsound = [
    ...[null, 7, 'here', [], {}],
    ...[{ lat: '35.6' }, { lat: 90.1 }, { lng: -181 }, { lat: 0, lng: 0 }].map((fault) => ({ ...good, ...fault })),
    ...[NOW, 'today', '2030-01-02T00:00:00', at(-DAY - 1), at(5 * MINUTE + 1)].map((recordedAt) => ({
      ...good,
      recordedAt,
    })),
  ];
  assert.deepEqual(readPoints(unsound, NOW), []);
  assert.deepEqual(readPoints([...unsound, good], NOW), [
    { ...good, recordedAt: NOW, batteryPct: null, speedMps: null },
  ]);
});

test('points are sorted, and one instant in any offset is one point', () => {
  const times = [at(5 * MINUTE), '2030-01-02T09:00:00+09:00', at(-DAY), at(0)];
  const points = readPoints(
    times.map((recordedAt) => ({ ...good, recordedAt })),
    NOW,
  );
  assert.deepEqual(
    points.map(({ recordedAt }) => recordedAt - NOW),
    [-DAY, 0, 5 * MINUTE],
  );
});

test('a missing, zero or negative accuracy is unknown, and so is an impossible battery level', () => {
  for (const unknown of [undefined, null, -1, '5']) {
    const [{ accuracyM, batteryPct }] = readPoints([{ ...good, accuracyM: unknown, batteryPct: unknown }], NOW);
    assert.deepEqual([accuracyM, batteryPct], [null, null]);
  }
  const [{ accuracyM, batteryPct }] = readPoints([{ ...good, accuracyM: 0, batteryPct: 0 }], NOW);
  assert.deepEqual([accuracyM, batteryPct], [null, 0]);
});

test("Android's speed of 0 and iOS's of -1 are unknown", () => {
  const speedOf = (speedMps) => readPoints([{ ...good, speedMps }], NOW)[0].speedMps;
  assert.deepEqual([0, -1, '9', 9].map(speedOf), [null, null, null, 9]);
});
