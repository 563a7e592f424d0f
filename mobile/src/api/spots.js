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

/** Makes a spot, or with an `id` changes one. */
export const useSaveSpot = () =>
  useMutation({
    mutationFn: ({ id, ...fields }) => (id ? http.patch(`/spots/${id}`, fields) : http.post('/spots', fields)),
    onSettled,
  });

export const useDeleteSpot = () => useMutation({ mutationFn: (id) => http.delete(`/spots/${id}`), onSettled });
