import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { MINUTE } from '../time/durations.js';
import { offsetBy } from './geo.js';
import { EMPTY_TRACK, advanceTrack, currentSpot, isPending, rebaseSpot, restartTrack } from './track.js';

const HOME = { id: 'home', name: 'Home', lat: 48.85, lng: 2.35, radiusM: 200 };
const START = Date.UTC(2030, 0, 1);

/** Steps are `[metres north of Home, accuracy, minutes since the last step]`. */
function pointsOf(steps, from = START) {
  let recordedAt = from;
  return steps.map(([metres, accuracyM, minutes = 1]) => {
    recordedAt += minutes * MINUTE;
    return { ...offsetBy(HOME, metres), accuracyM, recordedAt, batteryPct: null };
  });
}

const walk = (steps, spots = [HOME]) => advanceTrack(EMPTY_TRACK, pointsOf(steps), spots);
const brief = (events) => events.map(({ type, at }) => `${type}@${(at - START) / MINUTE}`).join(' ');

describe('events and their confirmation', () => {
  // prettier-ignore
  const cases = [
    ['the first point only sets the state', [[10, 10], [20, 10]], '', ''],
    ['an accurate arrival is certain at once', [[900, 10], [150, 10]], 'arrive@2', 'arrive@2'],
    ['one point within half the radius is a departure', [[0, 10], [400, 100]], 'depart@2', 'depart@2'],
    ['one vaguer point is not', [[0, 10], [400, 101], [0, 10]], '', ''],
    ['two are, at the time of the first', [[0, 10], [600, 150], [700, 150]], 'depart@2', 'depart@2'],
    ['a point worse than 500 m makes no event', [[0, 10], [5000, 501], [5000, null]], '', ''],
    ['nor does it break a run of two', [[0, 10], [600, 150], [0, 900], [700, 150]], 'depart@2', 'depart@2'],
    ['a vague arrival waits for a second point', [[900, 10], [100, 300]], 'arrive@2', ''],
    ['and is then certain', [[900, 10], [100, 300], [90, 300]], 'arrive@2', 'arrive@2'],
    ['wobble at the edge alerts nobody', [[0, 10], [220, 20], [180, 20]], 'depart@2 arrive@3', ''],
    ['staying just outside for ten minutes is a departure', [[0, 10], [220, 20], [220, 20, 10]], 'depart@2', 'depart@2'],
    ['staying on the very edge is not', [[0, 10], [202, 10], [202, 10, 60]], 'depart@2', ''],
    ['walking round to the door is one arrival', [[900, 10], [150, 10], [280, 20], [150, 10]], 'arrive@2 depart@3 arrive@4', 'arrive@2'],
    ['a drop-off is still two alerts', [[900, 10], [50, 10], [400, 10]], 'arrive@2 depart@3', 'arrive@2 depart@3'],
    ['after a long stay a short way is enough', [[900, 10], [50, 10], [280, 20, 60]], 'arrive@2 depart@62', 'arrive@2 depart@62'],
    ['an impossible jump and back alerts nobody', [[0, 10], [40_000, 20], [40_000, 20], [0, 10]], 'depart@2 arrive@4', ''],
    ['a jump by two vague points is doubted too', [[0, 10], [40_000, 150], [40_000, 150]], 'depart@2', ''],
    ['a jump that lasts is a departure', [[0, 10], [40_000, 20], [40_000, 20, 10]], 'depart@2', 'depart@2'],
    ['a first fix that sharpens is no arrival', [[230, 400], [150, 20], [900, 20]], 'arrive@2 depart@3', 'depart@3'],
    ['nor a departure', [[150, 400], [600, 20], [50, 20]], 'depart@2 arrive@3', 'arrive@3'],
    ['a vague first fix far away is no guess', [[3000, 400], [50, 20, 10]], 'arrive@11', 'arrive@11'],
  ];
  for (const [what, steps, logged, confirmed] of cases) {
    test(what, () => {
      const { events, confirmations } = walk(steps);
      assert.deepEqual([brief(events), brief(confirmations)], [logged, confirmed]);
    });
  }

  test('a point that leaves one spot and enters another departs first', () => {
    const school = { ...HOME, ...offsetBy(HOME, 1000), id: 'school' };
    const { events } = walk([[0, 10], [1000, 10]], [school, HOME]); // prettier-ignore
    assert.equal(brief(events), 'depart@2 arrive@2');
  });

  test('a track is pending only while another point could make an alert', () => {
    const pendingAfter = (...steps) => isPending(walk([[0, 10], ...steps]).track, [HOME]);
    assert.deepEqual([pendingAfter([220, 20]), pendingAfter([600, 150])], [true, true]);
    assert.deepEqual([pendingAfter([50, 20]), pendingAfter([600, 20])], [false, false]);
  });

  test('a restarted track takes its state from the next point', () => {
    const { track } = walk([[0, 10]]);
    assert.deepEqual(advanceTrack(restartTrack(track), pointsOf([[900, 10]], track.newestAt), [HOME]).events, []);
  });

  test('a moved spot takes its state from the last usable point', () => {
    const { track } = walk([[0, 10], [9000, 2000]]); // prettier-ignore
    const moved = { ...HOME, ...offsetBy(HOME, 1000) };
    const { events } = advanceTrack(rebaseSpot(track, moved), pointsOf([[0, 10], [1000, 10]], track.newestAt), [moved]); // prettier-ignore
    assert.equal(brief(events), 'arrive@4');
  });
});

describe('where a member is shown', () => {
  const after = (...steps) => walk([[900, 10], [0, 10], ...steps]).track;

  test('a stay counts from the arrival, through wobble', () => {
    assert.deepEqual(currentSpot(after([220, 30], [100, 10]), [HOME]), {
      id: 'home',
      name: 'Home',
      since: START + 2 * MINUTE,
    });
  });

  test('a vague point that could be here leaves the marker', () => {
    const track = after([1500, 2000]);
    assert.deepEqual([track.marker.accuracyM, currentSpot(track, [HOME]).name], [10, 'Home']);
  });

  test('a vague point 8 km away moves it, and the member is not at Home', () => {
    const track = after([8000, 2000]);
    assert.deepEqual([track.marker.accuracyM, currentSpot(track, [HOME])], [2000, null]);
  });
});

describe('for any walk', () => {
  const spots = [
    HOME,
    { ...HOME, ...offsetBy(HOME, 250), id: 'near', radiusM: 100 },
    { ...HOME, id: 'town', radiusM: 600 },
  ];
  const step = fc.tuple(
    fc.oneof({ weight: 9, arbitrary: fc.integer({ min: 0, max: 900 }) }, { weight: 1, arbitrary: fc.constant(40_000) }),
    fc.constantFrom(5, 20, 60, 120, 300, 500, 900, null),
    fc.constantFrom(0.1, 1, 11),
  );
  const walks = fc.array(step, { minLength: 20, maxLength: 60 }).map((steps) => pointsOf(steps));
  const options = { seed: 20_300_101, numRuns: 300 };
  const ofSpot = (events, { id }) => events.filter(({ spot }) => spot.id === id);

  test('events do not depend on how points are split into uploads', () => {
    const property = fc.property(walks, fc.integer({ min: 1, max: 7 }), (points, size) => {
      const split = { track: EMPTY_TRACK, events: [], confirmations: [] };
      for (let start = 0; start < points.length; start += size) {
        const stored = JSON.parse(JSON.stringify(split.track));
        const part = advanceTrack(stored, points.slice(start, start + size), spots);
        split.track = part.track;
        split.events.push(...part.events);
        split.confirmations.push(...part.confirmations);
      }
      const whole = advanceTrack(EMPTY_TRACK, points, spots);
      assert.deepEqual(split.track, whole.track);
      for (const spot of spots) {
        assert.deepEqual(ofSpot(split.events, spot), ofSpot(whole.events, spot));
        assert.deepEqual(ofSpot(split.confirmations, spot), ofSpot(whole.confirmations, spot));
      }
    });
    fc.assert(property, options);
  });

  test('arrivals and departures alternate, in the log and in alerts', () => {
    const property = fc.property(walks, (points) => {
      const { events, confirmations } = advanceTrack(EMPTY_TRACK, points, spots);
      for (const list of spots.flatMap((spot) => [ofSpot(events, spot), ofSpot(confirmations, spot)])) {
        assert.ok(
          list.every(({ type }, index) => type !== list[index - 1]?.type),
          brief(list),
        );
      }
      assert.ok(confirmations.every(({ spot, at }) => ofSpot(events, spot).some((event) => event.at === at)));
    });
    fc.assert(property, options);
  });
});
