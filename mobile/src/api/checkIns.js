import { useQuery } from '@tanstack/react-query';
import { isInFamily, useSession } from '../stores/session';
import { http } from './client';
import { queryClient } from './queryClient';

const CHECK_INS_KEY = ['checkIns'];

/** The query for the family's open check-ins, newest first. */
export const useCheckInsQuery = () =>
  useQuery({
    queryKey: CHECK_INS_KEY,
    queryFn: async ({ signal }) => (await http.get('/check-ins', { signal })).data.checkIns,
    enabled: useSession(isInFamily),
    meta: { persist: true, topics: ['checkIns', 'receipts', 'members'] },
  });

async function store({ data: { checkIn } }) {
  // An answer that is already on its way may be older than this one.
  await queryClient.cancelQueries({ queryKey: CHECK_INS_KEY }, { revert: false });
  queryClient.setQueryData(CHECK_INS_KEY, (checkIns = []) => [
    ...(checkIn.endedAt ? [] : [checkIn]),
    ...checkIns.filter(({ id }) => id !== checkIn.id),
  ]);
  queryClient.invalidateQueries({ queryKey: CHECK_INS_KEY });
}

export const putCheckIn = ({ id, ...fields }) => http.put(`/check-ins/${id}`, fields).then(store);

export const postAnswer = ({ id }) => http.post(`/check-ins/${id}/answer`).then(store);

export const postEnd = ({ id }) => http.post(`/check-ins/${id}/end`).then(store);
