import { changeChoices } from '@family/rules/alerts/choices';
import { useMutation, useMutationState, useQuery } from '@tanstack/react-query';
import { http } from './client';
import { queryClient } from './queryClient';

const CHOICES_KEY = ['alertChoices'];

/** The query, with `choices` as they will be once the changes on their way have been saved. */
export function useAlertChoices() {
  const query = useQuery({
    queryKey: CHOICES_KEY,
    queryFn: async ({ signal }) => (await http.get('/alert-choices', { signal })).data,
    meta: { persist: true, topics: ['alertChoices', 'members'] },
  });
  const pending = useMutationState({
    filters: { mutationKey: CHOICES_KEY, status: 'pending' },
    select: ({ state }) => state.variables,
  });
  const choices = query.data && pending.reduce((sofar, change) => changeChoices(sofar, change), query.data.choices);
  return { ...query, choices };
}

/** Gives a function that saves one change. Quick changes are sent in the order in which they were made. */
export const useChangeChoices = (onError) =>
  useMutation({
    mutationKey: CHOICES_KEY,
    scope: { id: 'alertChoices' },
    mutationFn: async (change) => (await http.patch('/alert-choices', change)).data,
    onSuccess: (data) => queryClient.setQueryData(CHOICES_KEY, data),
    onError,
  }).mutate;
