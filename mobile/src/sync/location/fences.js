import { isResting, isUnforeseen } from '@family/rules/location/capture';
import { metresBetween } from '@family/rules/location/geo';
import { watches } from '@family/rules/location/spots';
import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';
import { fetchSpots } from '../../api/sharing';
import { readStored, writeStored } from '../../device/storage';
import { familyKey, useSession } from '../../stores/session';
import { serverNow } from '../clock';
import { changeCaptureState, readCaptureState } from './captureState';

const KEY = 'fences';
// iOS allows 20, and one is kept for the place of rest.
const MOST_SPOTS = 19;
const REST = 'rest';
const REST_RADIUS_M = 150;

/** Saves the spots that watch this member, for background tasks, which have no query cache. */
export async function refreshSpotFences() {
  const { userId } = useSession.getState();
  const key = familyKey(KEY);
  const spots = await fetchSpots();
  const watching = spots.filter((spot) => watches(spot, userId));
  const circles = watching.map((spot) => pick(spot, 'id', 'lat', 'lng', 'radiusM'));
  if (key === familyKey(KEY)) await writeStored(key, circles);
}

export const readSpotCircles = async () => (await readStored(familyKey(KEY))) ?? [];

/** The circles whose crossing should wake the app. They only prompt a fix: the server decides events. */
export async function fencesFor(state, now) {
  const { last, rest } = state;
  const byDistance = sortBy(await readSpotCircles(), (spot) => last && metresBetween(last, spot) - spot.radiusM);
  // A still phone looks for its position rarely and roughly, so leaving must wake it.
  const resting = isResting(state, now) ? [{ id: REST, lat: rest.lat, lng: rest.lng, radiusM: REST_RADIUS_M }] : [];
  return [...sortBy(byDistance.slice(0, MOST_SPOTS), 'id'), ...resting];
}

/** Takes a geofence's `{id, lat, lng, radiusM, isInside}`. Resolves with whether it calls for a fix, and a quicker pace. */
export async function noteCrossing(crossing) {
  const isBackAtRest = crossing.id === REST && crossing.isInside;
  if (isBackAtRest || !isUnforeseen(await readCaptureState(), crossing)) return false;
  await changeCaptureState((state) => ({ ...state, wokenAt: serverNow() }));
  return true;
}
