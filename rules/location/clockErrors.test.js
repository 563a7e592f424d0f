import assert from 'node:assert/strict';
import { test } from 'node:test';
import { correctFixTime, countExpired, isServerBehind, mendTimes, runsBackwards } from './clockErrors.js';
import { DAY, HOUR, MINUTE } from '../time/durations.js';

const START = Date.UTC(2030, 0, 1);
const END = START + 18 * MINUTE;
const TRUTH = [3, 6, 9, 12, 15].map((minutes) => START + minutes * MINUTE);
const ERRORS = [-400 * DAY, -20 * HOUR, -7 * MINUTE, 7 * MINUTE, 20 * HOUR, 400 * DAY];

const outBy = (error, first, end = Infinity) =>
  TRUTH.map((time, index) => (index >= first && index < end ? time + error : time));

test("a fix's time is corrected once, whichever clock stamped it", () => {
  const phoneNow = START + 3 * HOUR;
  assert.equal(correctFixTime(phoneNow - 999.6, phoneNow, -3 * HOUR), START - 1000);
  assert.equal(correctFixTime(START - 1000, phoneNow, -3 * HOUR), START - 1000);
});

test('times are mended wherever in an outage the clock was set, and by however much', () => {
  for (const error of ERRORS) {
    for (let first = 0; first <= TRUTH.length; first += 1) {
      assert.deepEqual(mendTimes(outBy(error, first), { from: START, to: END + error, correction: -error }), TRUTH);
    }
  }
});

test('times are mended when the clock was set right again before the outage ended', () => {
  for (const error of ERRORS) {
    for (let first = 0; first < TRUTH.length; first += 1) {
      for (let end = first + 1; end <= TRUTH.length; end += 1) {
        const stamped = outBy(error, first, end);
        assert.ok(runsBackwards([START, ...stamped, END]));
        assert.deepEqual(mendTimes(stamped, { from: START, to: END, correction: 0 }), TRUTH);
      }
    }
  }
});

test('after a flat battery has reset the clock, the points end shortly before it was set right', () => {
  const mended = mendTimes(outBy(-400 * DAY, 0), { from: START - 8 * HOUR, to: END, correction: 0 });
  assert.deepEqual(mended, outBy(-7 * MINUTE, 0));
});

test('a long silence is left as it is', () => {
  const times = outBy(5 * HOUR, 2);
  assert.deepEqual(mendTimes(times, { from: START, to: END + 5 * HOUR, correction: 0 }), times);
});

test('times expire after a day of recording, and never because of one leap', () => {
  const hourly = Array.from({ length: 28 }, (_, hour) => START + hour * HOUR);
  assert.equal(countExpired(hourly), 3);
  assert.equal(countExpired(outBy(400 * DAY, 2)), 0);
});

test("a server's clock is behind if it goes back away from the phone's, and not if it was fast and is put right", () => {
  const now = Date.UTC(2030, 0, 1);
  assert.equal(isServerBehind(0, now, { offset: 0, checkedAt: null }), true);
  assert.equal(isServerBehind(now - DAY, now, { offset: 0, checkedAt: now - HOUR }), true);
  assert.equal(isServerBehind(now, now, { offset: 35 * DAY, checkedAt: now + 35 * DAY }), false);
  // Here it is the phone that has been set forward.
  assert.equal(isServerBehind(now, now + DAY, { offset: 0, checkedAt: now - HOUR }), false);
});
