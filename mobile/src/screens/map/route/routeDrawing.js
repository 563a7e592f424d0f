import { MINUTE } from '@family/rules/time/durations';
import { isStay, stepsDuring } from '@family/rules/location/route';
import maxBy from 'lodash/maxBy';
import memoize from 'lodash/memoize';
import minBy from 'lodash/minBy';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';

const STEPS_PER_PIECE = 200;
const ROUND_MINUTES = [60, 30, 15, 5, 1];
const RANK = { start: 0, stay: 1, edgeOfGap: 2, roundTime: 3 };

/** Cuts legs into pieces that share their ends, so that scrubbing redraws only the two pieces at the ends of the span. */
function piecesOf(legs) {
  return legs.flatMap((leg) =>
    range(0, leg.length - 1, STEPS_PER_PIECE).map((start) => leg.slice(start, start + STEPS_PER_PIECE + 1)),
  );
}

function rankOf(step, index, leg) {
  if (isStay(step)) return RANK.stay;
  if (index === 0 || index === leg.length - 1) return RANK.edgeOfGap;
  const minuteOf = (moment) => Math.floor(moment / MINUTE);
  const passes = (minutes) =>
    Math.floor(minuteOf(step.at) / minutes) > Math.floor(minuteOf(leg[index - 1].at) / minutes);
  const roundness = ROUND_MINUTES.findIndex(passes);
  return roundness < 0 ? null : RANK.roundTime + roundness;
}

/** Two corners of the box around the steps, which is all that a camera needs of thousands of them. */
function cornersOf(steps) {
  if (steps.length === 0) return [];
  return [minBy, maxBy].map((extreme) => ({ lat: extreme(steps, 'lat').lat, lng: extreme(steps, 'lng').lng }));
}

/** All the work on a member's day that does not depend on the span shown. It is done once for each route. */
export const prepareRoute = memoize(({ memberId, legs }) => {
  const steps = legs.flatMap((leg) =>
    leg.map((step, index) => ({ ...step, memberId, rank: rankOf(step, index, leg) })),
  );
  const stamps = steps.filter(({ rank }) => rank !== null);
  return { memberId, steps, stamps, pieces: piecesOf(legs), corners: cornersOf(steps) };
});
prepareRoute.cache = new WeakMap();

const clipped = (step, { from, to }) => ({ ...step, at: Math.max(step.at, from), until: Math.min(step.until, to) });

/** The lines of prepared routes in a span of time. */
export const linesDuring = (routes, span) =>
  routes.flatMap(({ memberId, pieces }) =>
    pieces
      .map((piece, index) => ({ key: `${memberId} ${index}`, memberId, points: stepsDuring(piece, span) }))
      .filter(({ points }) => points.length > 1),
  );

/** Each member's last step in the span. */
export const endsDuring = (routes, span) =>
  routes.flatMap(({ steps }) => stepsDuring(steps, span).slice(-1)).map((step) => clipped(step, span));

/** The steps before those that could carry a timestamp, best first. */
export function stampsDuring(routes, span) {
  const offered = routes.flatMap(({ steps, stamps }) => {
    const during = stepsDuring(steps, span);
    if (during.length < 2) return [];
    const between = stepsDuring(stamps, span).filter((stamp) => stamp !== during[0] && stamp !== during.at(-1));
    return [{ ...clipped(during[0], span), rank: RANK.start }, ...between];
  });
  return sortBy(offered, 'rank');
}
