import { MINUTE } from '@family/rules/durations';
import { isStay, stepsDuring } from '@family/rules/route';
import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';

const STEPS_PER_PIECE = 200;
const ROUND_MINUTES = [60, 30, 15, 5, 1];
const RANK = { end: 0, stay: 1, edgeOfGap: 2, roundTime: 3 };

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

/** All the work on a member's day that does not depend on the span shown. */
export function prepareRoute({ memberId, legs }) {
  const stamps = legs.flatMap((leg) =>
    leg.map((step, index) => ({ ...step, memberId, rank: rankOf(step, index, leg) })),
  );
  return { memberId, steps: stamps, pieces: piecesOf(legs), stamps: stamps.filter(({ rank }) => rank !== null) };
}

/** What to draw of prepared routes for a span of time: `lines`, each member's `last` step, and `stamps`, best first. */
export function drawRoutes(routes, span) {
  const clipped = (step) => ({ ...step, at: Math.max(step.at, span.from), until: Math.min(step.until, span.to) });
  const drawn = routes.map(({ memberId, steps, pieces, stamps }) => {
    const during = stepsDuring(steps, span);
    return {
      lines: pieces
        .map((piece, index) => ({ key: `${memberId} ${index}`, memberId, points: stepsDuring(piece, span) }))
        .filter(({ points }) => points.length > 1),
      last: during.slice(-1).map(clipped),
      stamps: [
        ...(during.length > 1 ? [{ ...clipped(during[0]), rank: RANK.end }] : []),
        ...stepsDuring(stamps, span).filter((stamp) => stamp !== during[0] && stamp !== during.at(-1)),
      ],
    };
  });
  return {
    lines: drawn.flatMap(({ lines }) => lines),
    last: drawn.flatMap(({ last }) => last),
    stamps: sortBy(
      drawn.flatMap(({ stamps }) => stamps),
      'rank',
    ),
  };
}

/** Two corners of the box around a prepared route, which is all that a camera needs of its thousands of steps. */
export function cornersOf({ steps }) {
  if (steps.length === 0) return [];
  return [minBy, maxBy].map((extreme) => ({ lat: extreme(steps, 'lat').lat, lng: extreme(steps, 'lng').lng }));
}
