import { MINUTE } from '@family/rules/time/durations';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import round from 'lodash/round';
import { http } from './client';

function lookUp(path, params) {
  return {
    queryKey: ['places', path, params],
    queryFn: async ({ signal }) => (await http.get(path, { params, signal })).data,
    // Each keystroke and each move of the map is a query of its own, so none is kept for long.
    staleTime: 5 * MINUTE,
    gcTime: 5 * MINUTE,
  };
}

const rounded = (point, decimals) => point && { lat: round(point.lat, decimals), lng: round(point.lng, decimals) };

/** Gives `{places, hasStreets}`, best first. The last results stay while the next ones load. */
export const usePlaceSearch = (text, near) =>
  useQuery({
    // A hundred metres is close enough to rank by, and a member who moves a little asks nothing new.
    ...lookUp('/places', { q: text, ...rounded(near, 3) }),
    enabled: text !== '',
    placeholderData: keepPreviousData,
    retry: false,
    meta: { topics: ['spots'] },
  });

/** The grounds, street or town of a `{lat, lng, accuracyM}`, if there is a point, a name and a network. */
export function usePositionName(point) {
  const params = point && { ...rounded(point, 5), accuracyM: point.accuracyM };
  return useQuery({ ...lookUp('/places/nearest', params), enabled: Boolean(point) }).data?.name;
}

/** Gives `{towns, nearestTown}` for a map that has no names of its own. */
export const useMapLabels = (bounds) =>
  useQuery({ ...lookUp('/map/labels', bounds), placeholderData: keepPreviousData }).data;

/** Gives `{tiles, hasStreets}`: the operator's `{url, credit}` for outside tiles, and whether the server has its own. */
export const useMapSource = () => useQuery({ ...lookUp('/map/tiles'), staleTime: 0 }).data ?? {};

/** A vector tile's bytes, or null where no imported region reaches. */
export async function fetchStreetTile({ z, x, y }, signal) {
  const { status, data } = await http.get(`/map/tiles/${z}/${x}/${y}`, { responseType: 'arraybuffer', signal });
  return status === 204 ? null : data;
}
