import { SPOTS } from './cast.js';

/** A place on a gentle S from one spot to another, as `progress` goes from 0 to 1. */
export function between(from, to, progress) {
  const [a, b] = [SPOTS[from], SPOTS[to]];
  const [north, east] = [b.lat - a.lat, b.lng - a.lng];
  const aside = 0.07 * Math.sin(2 * Math.PI * progress);
  return { lat: a.lat + north * progress - east * aside, lng: a.lng + east * progress + north * aside };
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
