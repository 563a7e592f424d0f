import { hashKey, QueryObserver, useMutation, useQuery } from '@tanstack/react-query';
import noop from 'lodash/noop';
import { useSession } from '../stores/session';
import { callAll } from '../utils/listeners';
import { http } from './client';
import { ME_KEY, queryClient } from './queryClient';

const meQuery = {
  queryKey: ME_KEY,
  queryFn: async ({ signal }) => (await http.get('/me', { signal })).data,
  meta: { persist: true, topics: ['me', 'plan'] },
};

/** Calls `listener` with each `{user, family}` that the server sends. */
export const onMe = (listener) =>
  queryClient.getQueryCache().subscribe(({ query, action }) => {
    const isAnswer = action?.type === 'success' && query.queryHash === hashKey(ME_KEY);
    if (isAnswer) callAll([listener], "the account's details", query.state.data);
  });

/** The query, with `user` and `family` beside its usual fields. Both are undefined until it has loaded. */
export function useMe() {
  const enabled = useSession((session) => session.status === 'signedIn');
  const query = useQuery({ ...meQuery, enabled });
  return { ...query, user: query.data?.user, family: query.data?.family };
}

/** Keeps the query live whatever is on screen, as a removal must stop sharing. Returns a function that ends this. */
export const watchMe = () => new QueryObserver(queryClient, meQuery).subscribe(noop);

export const refreshMe = () => queryClient.fetchQuery({ ...meQuery, staleTime: 0, retry: false });

/** Takes any reply that holds `{user, family}`. An older answer still on its way is dropped. */
export function storeMe({ user, family }) {
  if (user.id !== useSession.getState().userId) return;
  queryClient.cancelQueries({ queryKey: ME_KEY });
  queryClient.getQueryCache().build(queryClient, meQuery);
  queryClient.setQueryData(ME_KEY, { user, family });
}

export async function updateMe(changes) {
  const { data } = await http.patch('/me', changes);
  storeMe(data);
  return data;
}

export const useUpdateMe = () => useMutation({ mutationFn: updateMe });

/** Gives a paired member an `{email, password}`. */
export const addAddress = async (credentials) => storeMe((await http.put('/me/address', credentials)).data);
