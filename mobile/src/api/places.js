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

// A hundred metres is close enough for towns, and a member who moves a little asks nothing new.
const roughly = (point) => point && { lat: round(point.lat, 3), lng: round(point.lng, 3) };

/** Gives `{places}`, best first. The last results stay while the next ones load. */
export const usePlaceSearch = (text, near) =>
  useQuery({
    ...lookUp('/places', { q: text, ...roughly(near) }),
    enabled: text !== '',
    placeholderData: keepPreviousData,
    retry: false,
    meta: { topics: ['spots'] },
  });

/** The name of the town nearest to a point, if there is a point, a town and a network. */
export const useNearestTown = (point) =>
  useQuery({ ...lookUp('/places/nearest', roughly(point)), enabled: Boolean(point) }).data?.name;

/** Gives `{towns, nearestTown}` for a map that has no names of its own. */
export const useMapLabels = (bounds) =>
  useQuery({ ...lookUp('/map/labels', bounds), placeholderData: keepPreviousData }).data;

/** The operator's `{url, credit}` for map tiles, or nothing. */
export const useMapTiles = () => useQuery(lookUp('/map/tiles')).data?.tiles;
