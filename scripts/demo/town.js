// Thistlebury, which does not exist, drawn as an OpenStreetMap extract on an empty English moor.
import lodash from 'lodash';
import { Extract } from '../../backend/adapters/gazetteer/testing/extract.js';
import { along, COLUMNS, LENGTHS, onPlan, RIVER_ROW, ROWS } from './streets.js';

const ORIGIN = { lat: 55.3, lng: -2.36 };
const MAIN_STREETS = { 'High Street': 'primary', 'Mill Road': 'secondary', 'Foundry Road': 'tertiary' };
const HOUSES_ON_A_SIDE = 6;

// Each is `[west, south, east, north]` on the plan. No houses are built on these.
const GROUNDS = [
  [[0.1, 6.1, 1.9, 6.9], { amenity: 'school', name: 'Thistlebury Primary School' }],
  [[4.08, 6.08, 5.92, 7.92], { leisure: 'park', name: 'Jubilee Park' }],
  [[5.1, 3.1, 5.9, 3.9], { leisure: 'sports_centre', sport: 'swimming', name: 'Thistlebury Baths' }],
  [[3.1, 0.1, 4.9, 0.9], { office: 'company', name: 'Kettle Works' }],
  [[2.1, 4.1, 2.9, 4.9], { leisure: 'garden', name: 'Market Green' }],
  [[0.1, 2.1, 0.9, 2.9], { landuse: 'allotments' }],
  [[-1.6, 4.4, -0.2, 9.6], { natural: 'wood', name: 'Owl Wood' }],
];

const ON_THE_GROUNDS = [
  [[0.7, 6.2, 1.5, 6.45], { building: 'school' }],
  [[1.3, 6.45, 1.5, 6.75], { building: 'school' }],
  [[0.2, 6.5, 0.8, 6.82], { leisure: 'pitch' }],
  [[5.2, 3.2, 5.55, 3.75], { building: 'yes' }],
  [[5.62, 3.3, 5.8, 3.7], { leisure: 'swimming_pool' }],
  [[3.25, 0.2, 3.9, 0.7], { building: 'industrial' }],
  [[4.05, 0.2, 4.7, 0.55], { building: 'industrial' }],
];

const POINTS = [
  [[3.4, 3.5], { place: 'town', name: 'Thistlebury' }],
  [[3.3, 4.14], { amenity: 'library', name: 'Carnegie Library' }],
  [[1.6, 4.14], { shop: 'bakery', name: 'Crumbs' }],
  [[4.4, 3.86], { shop: 'supermarket', name: 'Basket & Barrow' }],
  [[1.4, 3.86], { amenity: 'doctors', name: 'Teasel Surgery' }],
];

/** Where a place on the plan is on the globe. */
export const inTown = (place) => new Extract(ORIGIN).at(onPlan(place));

function edgeOf([west, south, east, north], count) {
  const corners = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
  ];
  return corners.flatMap((corner, index) => along(corner, corners[(index + 1) % 4], count).slice(0, -1)).map(onPlan);
}

const isFree = ([column, row]) =>
  !GROUNDS.some(([[west, south, east, north]]) => column > west && column < east && row > south && row < north);

function addHouses(town, { name, from: [column, row] }) {
  for (const [index, side] of lodash.range(HOUSES_ON_A_SIDE).flatMap((each) => [
    [each, 1],
    [each, -1],
  ])) {
    const [x, y] = [column + 0.19 + index * 0.124, row + side * 0.17];
    const number = 2 * (column * HOUSES_ON_A_SIDE + index) + (side > 0 ? 1 : 2);
    const depth = 0.045 + 0.012 * ((number * 7 + row) % 3);
    const tags = { building: 'house', 'addr:street': name, 'addr:housenumber': number };
    if (isFree([x, y])) town.outline(edgeOf([x - 0.042, y - depth, x + 0.042, y + depth], 1), tags);
  }
}

function addWater(town) {
  const bank = (offset) =>
    lodash
      .range(-4, COLUMNS.length + 3, 0.2)
      .map((column) => onPlan([column, RIVER_ROW + offset + 0.08 * Math.sin(column * 2.2)]));
  town.outline([...bank(-0.1), ...bank(0.1).reverse()], { natural: 'water', name: 'River Tansy' });
  const pond = lodash.range(0, 6.2, 0.3).map((angle) => [5.3 + 0.3 * Math.cos(angle), 7.4 + 0.22 * Math.sin(angle)]);
  town.outline(pond.map(onPlan), { natural: 'water' });
}

export function drawTown() {
  const town = new Extract(ORIGIN);
  const addStreet = (name, from, to, count) =>
    town.line(along(from, to, count).map(onPlan), { highway: MAIN_STREETS[name] ?? 'residential', name });
  for (const length of LENGTHS) {
    addStreet(length.name, length.from, length.to);
    if (length.from[1] === length.to[1]) addHouses(town, length);
  }
  addStreet('High Street', [-4, 4], [0, 4], 16);
  addStreet('High Street', [COLUMNS.length - 1, 4], [COLUMNS.length + 3, 4], 16);
  addStreet('Mill Road', [3, -6], [3, 0], 24);
  addStreet('Mill Road', [3, ROWS.length - 1], [3, ROWS.length + 5], 24);
  for (const [from, to] of [
    [
      [4, 7],
      [5, 6.9],
    ],
    [
      [5, 6],
      [5, 6.9],
    ],
    [
      [5, 6.9],
      [6, 7],
    ],
  ]) {
    town.line(along(from, to).map(onPlan), { highway: 'footway' });
  }
  addWater(town);
  for (const [box, tags] of [...GROUNDS, ...ON_THE_GROUNDS]) town.outline(edgeOf(box, 4), tags);
  for (const [place, tags] of POINTS) town.node(onPlan(place), tags);
  return town;
}
