import { useMutation, useQuery } from '@tanstack/react-query';
import { http } from './client';
import { queryClient } from './queryClient';

const SPOTS_KEY = ['spots'];
const NONE = [];

/** The query, with `spots` (none until it has loaded) and the plan's `limit` beside its usual fields. */
export function useSpots() {
  const query = useQuery({
    queryKey: SPOTS_KEY,
    queryFn: async ({ signal }) => (await http.get('/spots', { signal })).data,
    meta: { persist: true, topics: ['spots', 'plan'] },
  });
  return { ...query, spots: query.data?.spots ?? NONE, limit: query.data?.limit };
}

// A refusal also refetches: it means that the plan or the spots have changed meanwhile.
const onSettled = (_, error) => !error?.isTemporary && queryClient.invalidateQueries({ queryKey: SPOTS_KEY });

/** Makes a spot if it `isNew`, and otherwise changes it. The app makes the `id`, so a repeat saves no second one. */
export const useSaveSpot = () =>
  useMutation({
    mutationFn: ({ id, isNew, ...fields }) =>
      isNew ? http.post('/spots', { id, ...fields }) : http.patch(`/spots/${id}`, fields),
    onSettled,
  });

// One that is already gone, as after a lost reply, is as good as deleted.
const deleteSpot = (id) =>
  http.delete(`/spots/${id}`).catch((error) => error.code === 'not_found' || Promise.reject(error));

export const useDeleteSpot = () => useMutation({ mutationFn: deleteSpot, onSettled });
