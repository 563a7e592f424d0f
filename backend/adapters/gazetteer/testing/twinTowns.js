import { Extract, rectangle } from './extract.js';

const ON_A_MOOR = { lat: 55.3, lng: -2.3 };

export const SCHOOL_GROUNDS = rectangle([600, 100], [900, 400]);

function addBorders(extract) {
  const [south, north] = [
    [0, -3000],
    [0, 3000],
  ].map((place) => extract.node(place));
  const river = extract.line([south, north], { waterway: 'river', name: 'Quill' });
  for (const [name, far] of [
    ['Westmoor', -3000],
    ['Eastmoor', 4000],
  ]) {
    const rest = extract.line([south, [far, -3000], [far, 3000], north]);
    extract.relation(
      { outer: [river, rest] },
      { type: 'boundary', boundary: 'administrative', admin_level: '8', name },
    );
  }
  extract.node([-300, 0], { place: 'town', name: 'Westmoor' });
  extract.node([2500, 0], { place: 'town', name: 'Eastmoor' });
  extract.node([800, 0], { place: 'suburb', name: 'Millside' });
}

function addStreets(extract) {
  const street = (name, ...places) => extract.line(places, { highway: 'residential', name });
  const corner = extract.node([500, 0]);
  street('High Street', [100, 0], corner);
  street('High Street', corner, [1200, 0]);
  street('High Street', [-2000, 500], [-1000, 500]);
  street('School Lane', [100, -20], [100, -300]);
  street("St Mary's Road", [300, -500], [900, -500]);
  street('Karl-Müller-Straße', [300, -700], [900, -700]);
  extract.line(
    [
      [300, -900],
      [900, -900],
    ],
    { highway: 'tertiary', name: 'Ffordd y Felin', 'name:en': 'Mill Road' },
  );
  // Its middle node lies beyond the extract's edge.
  street('Edge Way', [3000, 2000], [3200, 2000], 999_999, [3600, 2000], [3800, 2000]);
  extract.node([400, 5], { highway: 'bus_stop', name: 'High Street' });
}

function addHouses(extract) {
  const address = (number, street = 'High Street') => ({ 'addr:housenumber': number, 'addr:street': street });
  extract.outline(rectangle([200, 10], [210, 20]), { building: 'house', ...address('12'), 'addr:postcode': 'QU1 2AB' });
  extract.node([220, 15], address('12A'));
  extract.node([240, 15], address('120'));
  extract.node([260, 15], address('14-18'));
  extract.node([205, 12], { shop: 'bakery', name: 'Crumbs', ...address('12') });
  extract.node([-1500, 510], address('12'));
  extract.node([400, -890], address('3', 'Ffordd y Felin'));
  const house = extract.outline(rectangle([400, -490], [410, -480]), { building: 'yes', 'addr:housenumber': '7' });
  extract.relation({ house: [house] }, { type: 'associatedStreet', name: "St Mary's Road" });
}

function addPlaces(extract, schoolName) {
  extract.outline(SCHOOL_GROUNDS, { amenity: 'school', name: schoolName, 'name:cy': 'Ysgol Gŵyr' });
  extract.outline(rectangle([700, 200], [760, 260]), { building: 'school', name: 'Block B' });
  extract.node([-2500, 0], { amenity: 'school', name: 'Westmoor School' });
  extract.node([1000, -40], { leisure: 'sports_centre', sport: 'swimming', name: 'Café Lido' });

  const [west, east] = [
    [1500, 1000],
    [2100, 1000],
  ].map((place) => extract.node(place));
  const outer = [700, 1300].map((north) => extract.line([west, [1500, north], [2100, north], east]));
  const inner = [extract.outline(rectangle([1700, 900], [1900, 1100]))];
  extract.relation({ outer, inner }, { type: 'multipolygon', leisure: 'park', name: 'Ring Park' });
}

/** Two made-up towns with a river for their border. Westmoor's middle is nearer to much of Eastmoor than its own is. */
export function twinTowns({ origin = ON_A_MOOR, schoolName = 'Quillfeather Academy', ...options } = {}) {
  const extract = new Extract(origin, options);
  addBorders(extract);
  addStreets(extract);
  addHouses(extract);
  addPlaces(extract, schoolName);
  return extract;
}
