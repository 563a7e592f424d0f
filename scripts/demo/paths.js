import lodash from 'lodash';
import { SPOTS } from './cast.js';
import { along, cornersBetween } from './streets.js';
import { inTown } from './town.js';

const STEPS_IN_A_BLOCK = 60;

/** Evenly spaced places along the streets from one spot to another. */
const walkBetween = lodash.memoize(
  (from, to) => {
    const turns = [SPOTS[from].place, ...cornersBetween(SPOTS[from].corner, SPOTS[to].corner), SPOTS[to].place];
    const blocks = (a, b) => Math.hypot(b[0] - a[0], b[1] - a[1]);
    return turns
      .slice(1)
      .flatMap((turn, index) => along(turns[index], turn, Math.ceil(STEPS_IN_A_BLOCK * blocks(turns[index], turn))));
  },
  (from, to) => `${from} ${to}`,
);

/** A place on the way from one spot to another, as `progress` goes from 0 to 1. */
export function between(from, to, progress) {
  const walk = from === to ? [SPOTS[from].place] : walkBetween(from, to);
  return inTown(walk[Math.round(progress * (walk.length - 1))]);
}

/** Where someone is on their round, `elapsedMs` after it began with a stay at its first stop. */
export function onRound({ stops, stayMs, walkMs }, elapsedMs) {
  const leg = Math.floor(elapsedMs / (stayMs + walkMs));
  const walkedMs = (elapsedMs % (stayMs + walkMs)) - stayMs;
  return between(stops[leg % stops.length], stops[(leg + 1) % stops.length], walkedMs > 0 ? walkedMs / walkMs : 0);
}

export const fixAt = ({ lat, lng }, time, { batteryPct }) => ({
  lat,
  lng,
  accuracyM: 12,
  batteryPct,
  recordedAt: new Date(time).toISOString(),
});
