import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { DAY, HOUR, MINUTE } from '../time/durations.js';
import { advanceTrack, settleTrack, settlesAt } from './advance.js';
import { offsetBy } from './geo.js';
import { EMPTY_TRACK, currentSpot, isPending, rebaseSpot, restartTrack, trackAsOf } from './track.js';

const HOME = { id: 'home', name: 'Home', lat: 48.85, lng: 2.35, radiusM: 200 };
const START = Date.UTC(2030, 0, 1);

/** Steps are `[metres north of Home, accuracy, minutes since the last step, speed]`. */
function pointsOf(steps, from = START) {
  let recordedAt = from;
  return steps.map(([metres, accuracyM, minutes = 1, speedMps = null]) => {
    recordedAt += minutes * MINUTE;
    return { ...offsetBy(HOME, metres), accuracyM, recordedAt, speedMps, batteryPct: null };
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
    ['after a long stay a short way is enough', [[900, 10], [50, 10], [280, 20, 20]], 'arrive@2 depart@22', 'arrive@2 depart@22'],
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

  test('and while a moving member is on the threshold, where a last short step would go unrecorded', () => {
    const pendingAfter = (...steps) => isPending(walk([[300, 10], ...steps]).track, [HOME]);
    assert.deepEqual([pendingAfter([210, 10]), pendingAfter([210, 10], [210, 10, 9])], [true, false]);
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

describe('events that are held back', () => {
  const ride = (...metres) => metres.map((at) => [at, 10, 0.25, 10]);
  const rest = (metres, count) => Array(count).fill([metres, 10, 0.5]);
  const night = [[0, 10], [0, 10, 240]]; // prettier-ignore

  /** What the family hears and when, if the phone then falls silent. */
  function told(steps, spots = [HOME]) {
    const { track, confirmations } = walk(steps, spots);
    const all = [...confirmations, ...(settlesAt(track) ? settleTrack(track, spots).confirmations : [])];
    return brief(all.map(({ type, confirmedAt }) => ({ type, at: confirmedAt })));
  }

  // prettier-ignore
  const cases = [
    ['a ride through alerts nobody', ride(400, 250, 100, -50, -250), ''],
    ['nor with a halt of a minute and a half', [...ride(400, 250, 100), ...rest(90, 3), ...ride(-50, -250)], ''],
    ['nor when only its quick steps show it', [600, 450, 300, 150, 0, -150, -300].map((at) => [at, 10, 0.25]), ''],
    ['nor when it slows just at the edge', [...ride(400, 220), [190, 10, 0.25, 1], ...ride(50, -250)], ''],
    ['a ride that stops is told after two minutes', [...ride(400, 100), ...rest(90, 6)], 'arrive@2.5'],
    ['or sooner once the rider walks', [...ride(400, 150), [110, 10, 0.5], [70, 10, 0.5]], 'arrive@1.5'],
    ['or after two minutes of silence', ride(400, 100), 'arrive@2.5'],
    ['which a backlog shows too', [...ride(400, 100), [-900, 10, 20, 10]], 'arrive@2.5 depart@20.5'],
    ['steps to and fro are no ride', [[900, 10], [0, 10], [900, 10], [0, 10]], 'arrive@2 depart@3 arrive@4'],
    ['a sharp arrival after a jump waits two minutes at most', [[40_000, 10], [0, 10]], 'arrive@4'],
    ['silence does not settle a vague arrival', [[900, 10], [100, 300]], ''],
    ['one stray fix in the night wakes nobody', [...night, [500, 10], [0, 10, 0.5]], ''],
    ['nor do two with a return between', [...night, [500, 10], [0, 10], [500, 10], [0, 10]], ''],
    ['a real departure is told by its second point', [...night, [500, 10], [560, 10]], 'depart@243'],
    ['or after two minutes of silence', [...night, [500, 10]], 'depart@244'],
  ];
  for (const [what, steps, expected] of cases) test(what, () => assert.equal(told(steps), expected));

  test('a stray fix that lands in the spot next door is no arrival there', () => {
    const shop = { ...HOME, ...offsetBy(HOME, 500), id: 'shop' };
    assert.equal(told([...night, [500, 10], [0, 10]], [HOME, shop]), '');
  });

  test('a ride through is logged as passed, and is never shown as being there', () => {
    assert.equal(currentSpot(walk(ride(400, 100)).track, [HOME]), null);
    assert.deepEqual(
      walk(ride(400, 100, -250)).events.map(({ passed }) => passed),
      [false, true],
    );
  });

  test('a ride through stays one when the spot is resized meanwhile', () => {
    const { track } = walk(ride(400, 100));
    const larger = { ...HOME, radiusM: 300 };
    const after = advanceTrack(rebaseSpot(track, larger), pointsOf(ride(-100, -500), track.newestAt), [larger]);
    assert.deepEqual(after.confirmations, []);
  });
});

describe('times', () => {
  test('a crossing found far away after a long silence has its span, and a near or quick one has none', () => {
    const school = { ...HOME, ...offsetBy(HOME, 3000), id: 'school' };
    const spansOf = (step) => walk([[3000, 10], step], [HOME, school]).events.map(({ notBefore }) => notBefore);
    assert.deepEqual(spansOf([0, 10, 400]), [START + MINUTE, START + MINUTE]);
    assert.deepEqual([spansOf([0, 10, 29]), spansOf([2500, 10, 400])], [[null, null], [null]]);
  });

  test('a stay needs its arrival, and says how much of it went unheard', () => {
    const stayOf = (...steps) => walk([...steps, [400, 10]]).events.at(-1).stay;
    assert.equal(stayOf([0, 10]), null);
    assert.deepEqual(stayOf([900, 10], [0, 10], [0, 10, 50], [0, 10, 180]), { unheardMs: 3 * HOUR });
  });

  test('a spot that is resized around a member keeps their time of arrival', () => {
    const larger = { ...HOME, radiusM: 500 };
    const { track } = walk([[900, 10], [0, 10]]); // prettier-ignore
    assert.equal(currentSpot(rebaseSpot(track, larger), [larger]).since, START + 2 * MINUTE);
  });

  test('an arrival older than the history is forgotten, and then so is the position', () => {
    const { track } = walk([[900, 10], [0, 10], [0, 10, 2 * 24 * 60]]); // prettier-ignore
    assert.equal(currentSpot(trackAsOf(track, START + 4 * DAY, 3 * DAY), [HOME]).since, null);
    const forgotten = trackAsOf(track, START + 6 * DAY, 3 * DAY);
    assert.doesNotMatch(JSON.stringify(forgotten), /lat/);
    const [departure] = advanceTrack(forgotten, pointsOf([[900, 10]], START + 6 * DAY), [HOME]).events;
    assert.equal(departure.notBefore, track.newestAt);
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
    fc.constantFrom(0.1, 0.5, 1, 11, 70),
    fc.constantFrom(null, null, 1.4, 10),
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

  test("the server's timer settles exactly what a backlog would", () => {
    const property = fc.property(walks, (points) => {
      let track = EMPTY_TRACK;
      const live = [];
      const keep = (result) => {
        track = result.track;
        live.push(...result.confirmations);
      };
      for (const point of points) {
        if (point.recordedAt > (settlesAt(track) ?? Infinity)) keep(settleTrack(track, spots));
        keep(advanceTrack(track, [point], spots));
      }
      const backlog = advanceTrack(EMPTY_TRACK, points, spots).confirmations;
      for (const spot of spots) assert.deepEqual(ofSpot(live, spot), ofSpot(backlog, spot));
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
