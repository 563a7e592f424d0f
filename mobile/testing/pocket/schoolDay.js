import { offsetBy } from '@family/rules/location/geo';
import { HOUR, MINUTE, SECOND } from '@family/rules/time/durations';

// Everything lies along one road, so a place is a number of metres.
export const SPOTS = { Home: 0, School: 1500, Park: 2600, Pool: 7000 };
export const RADIUS_M = 200;
const WORK = -4000;
const [WALK, BUS, CAR] = [1.3, 7, 11];

export const clock = (text) => Number(text.slice(0, 2)) * HOUR + Number(text.slice(3)) * MINUTE;

export const along = (metres) => offsetBy({ lat: 35.01, lng: 135.76 }, metres, 90);

/** Each trip is when it starts, where it ends, and its speed in metres a second. The bus drives through two spots. */
export const TRIPS = {
  child: [
    ['07:50', SPOTS.School, WALK],
    ['15:20', SPOTS.Park, WALK],
    ['16:20', SPOTS.Pool, BUS],
    ['18:00', SPOTS.Home, BUS],
  ],
  parent: [
    ['08:20', WORK, CAR],
    ['17:20', SPOTS.Home, CAR],
  ],
};

/** Where someone is, and how fast they go, `time` after midnight. */
export function whereabouts(trips, time) {
  let metres = SPOTS.Home;
  for (const [start, to, speedMps] of trips) {
    const covered = ((time - clock(start)) / SECOND) * speedMps;
    if (covered <= 0) break;
    if (covered < Math.abs(to - metres)) return { ...along(metres + Math.sign(to - metres) * covered), speedMps };
    metres = to;
  }
  return { ...along(metres), accuracyM: 25 };
}

/** What the family should be told of the child, each as `{type, spotName, at}`: a departure and an arrival a trip. */
export function trueCrossings() {
  const nameOf = (metres) => Object.keys(SPOTS).find((name) => SPOTS[name] === metres);
  return TRIPS.child.flatMap(([start, to, speedMps], index) => {
    const from = TRIPS.child[index - 1]?.[1] ?? SPOTS.Home;
    const after = (metres) => clock(start) + (metres / speedMps) * SECOND;
    return [
      { type: 'depart', spotName: nameOf(from), at: after(RADIUS_M) },
      { type: 'arrive', spotName: nameOf(to), at: after(Math.abs(to - from) - RADIUS_M) },
    ];
  });
}
