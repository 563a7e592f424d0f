import { metresBetween, offsetBy } from '@family/rules/location/geo';
import fc from 'fast-check';
import identity from 'lodash/identity';
import { cameraFor, isWithin, shows, viewThrough } from './camera';
import { clusterAt } from './clusters';
import { boxAt, declutter } from './declutter';

const HOME = { lat: 35, lng: 135 };
const FRAME = { width: 390, height: 844, inset: { top: 60, bottom: 160 } };

test('a camera shows every place that it was made for', () => {
  const degrees = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });
  const place = fc.record({ lat: degrees(70), lng: degrees(170), radiusM: fc.option(fc.nat(1000)) });
  const property = fc.property(fc.array(place, { minLength: 1 }), (places) => {
    const camera = cameraFor(places, FRAME, 16);
    const { bounds } = viewThrough(camera, FRAME);
    return shows(camera, places, FRAME) && places.every((one) => isWithin(bounds, one));
  });
  fc.assert(property, { seed: 1 });
});

test('a lone place is seen from the closest zoom allowed, above what covers the foot of the map', () => {
  const camera = cameraFor([HOME], FRAME, 16);
  expect(camera.zoom).toBe(16);
  expect(camera.lat).toBeLessThan(HOME.lat);
  expect(shows(camera, [offsetBy(HOME, 100, 90)], FRAME)).toBe(true);
  expect(shows(camera, [offsetBy(HOME, 500, 90)], FRAME)).toBe(false);
});

test('places cluster from afar and part close up, unless they are in the same room', () => {
  const places = [HOME, offsetBy(HOME, 400), offsetBy(HOME, 3)];
  const sizesAt = (zoom) => clusterAt(places, zoom, identity).map(({ items }) => items.length);
  expect([sizesAt(12.5), sizesAt(15.75).sort(), sizesAt(18).sort()]).toEqual([[3], [1, 2], [1, 2]]);

  const [cluster] = clusterAt(places, 10, identity);
  expect(cluster.items).toEqual(places);
  expect(metresBetween(cluster, HOME)).toBeCloseTo(403 / 3, 0);
});

test('of two labels that would overlap, the first stays', () => {
  const labels = [HOME, offsetBy(HOME, 100, 90), offsetBy(HOME, 5000, 90)];
  const boxesAt = (zoom) => (label) => boxAt(label, zoom, { width: 80, height: 30 });
  expect(declutter(labels, boxesAt(13))).toEqual([labels[0], labels[2]]);
  expect(declutter(labels, boxesAt(17))).toEqual(labels);
  expect(declutter(labels, boxesAt(17), { most: 1 })).toEqual([labels[0]]);
  expect(declutter(labels, boxesAt(13), { avoiding: [boxesAt(13)(HOME)] })).toEqual([labels[2]]);
});
