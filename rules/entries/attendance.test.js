import assert from 'node:assert/strict';
import { test } from 'node:test';
import { attendanceOf, firstArrival, isAttendanceShown } from './attendance.js';
import { MINUTE } from '../time/durations.js';
import { offsetBy } from '../location/geo.js';

const POOL = { name: 'Pool', lat: 35, lng: 135 };
const NOW = Date.parse('2030-05-01T16:00:00Z');

const memberAt = (metres, fields) => ({
  shareLocation: true,
  location: { ...offsetBy(POOL, metres), accuracyM: 20, recordedAt: NOW, ...fields },
});

test('a member is there within 200 m, or within the spot that the place is', () => {
  assert.deepEqual(attendanceOf(memberAt(190), POOL, NOW), { state: 'there' });
  const { state, metres } = attendanceOf(memberAt(600), POOL, NOW);
  assert.deepEqual([state, Math.round(metres)], ['notThere', 600]);
  assert.deepEqual(attendanceOf(memberAt(600), POOL, NOW, [{ ...POOL, radiusM: 800 }]), { state: 'there' });
});

test('a hidden, stale or vague position cannot tell', () => {
  const cases = [
    ['hidden', { shareLocation: false, location: null }],
    ['stale', { shareLocation: true, location: null }],
    ['stale', memberAt(5000, { recordedAt: NOW - 31 * MINUTE })],
    ['vague', memberAt(5000, { accuracyM: 300 })],
    ['vague', memberAt(0, { accuracyM: null })],
    ['vague', memberAt(250, { accuracyM: 100 })],
  ];
  for (const [reason, member] of cases) assert.deepEqual(attendanceOf(member, POOL, NOW), { state: 'unknown', reason });
});

test('driving past is not attending, and stopping is', () => {
  const passing = memberAt(50, { ridingUntil: new Date(NOW + 2 * MINUTE).toISOString() });
  assert.deepEqual(attendanceOf(passing, POOL, NOW), { state: 'unknown', reason: 'riding' });
  assert.deepEqual(attendanceOf(passing, POOL, NOW + 2 * MINUTE), { state: 'there' });

  const drive = (...metres) =>
    metres.map((at, i) => memberAt(at, { recordedAt: NOW + i * MINUTE, speedMps: 9 }).location);
  const arrival = (points) => firstArrival(points, POOL, { since: NOW, now: NOW + 10 * MINUTE, spots: [] });
  assert.deepEqual([arrival(drive(600, 50, -500)), arrival(drive(600, 50))], [null, NOW + MINUTE]);
});

test('attendance shows from 30 minutes before a timed plan with a place until its end', () => {
  const times = { start: '2030-05-01T16:00:00.000Z', end: '2030-05-01T16:45:00.000Z' };
  const entry = { type: 'plan', allDay: false, place: POOL, ...times };
  const shownAt = (minutes) => isAttendanceShown({ entry, ...times }, NOW + minutes * MINUTE);
  assert.deepEqual([-31, -30, 45, 46].map(shownAt), [false, true, true, false]);
  assert.equal(isAttendanceShown({ entry: { ...entry, place: null }, ...times }, NOW), false);
});
