import { HOUR, MINUTE } from '@family/rules/time/durations';
import { offsetBy } from '@family/rules/location/geo';
import { endsDuring, linesDuring, prepareRoute, stampsDuring } from './routeDrawing';

const step = (minute, until = minute) => ({
  ...offsetBy({ lat: 35, lng: 135 }, 60 * minute),
  at: minute * MINUTE,
  until: until * MINUTE,
});
const leg = (from, length) => Array.from({ length }, (_, index) => step(from + index));

function draw(route, from, to) {
  const shown = [[route], { from: from * MINUTE, to: to * MINUTE }];
  return { lines: linesDuring(...shown), stamps: stampsDuring(...shown), last: endsDuring(...shown) };
}

test('a long leg is drawn whole, and no line crosses a gap', () => {
  const { lines } = draw(prepareRoute({ memberId: 'a', legs: [leg(0, 450), leg(600, 10), leg(700, 1)] }), 0, 1440);
  const hops = lines.flatMap(({ points }) => points.slice(1).map(({ at }, before) => at - points[before].at));
  expect(hops).toEqual(Array(449 + 9).fill(MINUTE));
});

test('moving one end of the span changes only the piece at that end', () => {
  const route = prepareRoute({ memberId: 'a', legs: [leg(0, 1400)] });
  const [before, after] = [draw(route, 0, 1300), draw(route, 0, 1305)];
  expect(after.lines.filter(({ points }, index) => points !== before.lines[index].points)).toHaveLength(1);
});

test('timestamps are offered for the start, then stays, then the edges of gaps, then the roundest times', () => {
  const legs = [[step(50), step(51, 70), ...leg(71, 55)], leg(300, 3)];
  const { stamps, last } = draw(prepareRoute({ memberId: 'a', legs }), 0, 1440);
  expect(stamps.slice(0, 6).map(({ at }) => at / MINUTE)).toEqual([50, 51, 125, 300, 71, 120]);
  expect(last).toMatchObject([{ memberId: 'a', at: 302 * MINUTE }]);
});

test('a stay is cut to the span, and an empty span draws nothing', () => {
  const route = prepareRoute({ memberId: 'a', legs: [[step(0, 480), step(481)]] });
  expect(draw(route, 60, 120)).toMatchObject({ lines: [], stamps: [], last: [{ at: HOUR, until: 2 * HOUR }] });
  expect(draw(route, 600, 700)).toEqual({ lines: [], stamps: [], last: [] });
});

test("a route is prepared once, so that another member's arriving redraws none of it", () => {
  const route = { memberId: 'a', legs: [leg(0, 10)] };
  expect(prepareRoute(route)).toBe(prepareRoute(route));
});
