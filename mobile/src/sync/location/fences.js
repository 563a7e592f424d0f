import { metresBetween } from '@family/rules/location/geo';
import { watches } from '@family/rules/location/spots';
import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';
import { fetchSpots } from '../../api/sharing';
import { readStored, writeStored } from '../../device/storage';
import { familyKey, useSession } from '../../stores/session';

const KEY = 'fences';
// iOS allows 20, and one is kept for the place of rest.
const MOST_SPOTS = 19;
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

/** The circles whose crossing should wake the app. They only prompt a fix: the server decides events. */
export async function fencesFor({ last, rest }, pace) {
  const spots = (await readStored(familyKey(KEY))) ?? [];
  const nearest = sortBy(spots, (spot) => last && metresBetween(last, spot) - spot.radiusM).slice(0, MOST_SPOTS);
  // A still phone looks for its position rarely and roughly, so leaving must wake it.
  const resting = pace === 'still' ? [{ id: 'rest', lat: rest.lat, lng: rest.lng, radiusM: REST_RADIUS_M }] : [];
  return [...sortBy(nearest, 'id'), ...resting];
}
