import { deviceName as deviceNameRule } from '@family/rules/accounts/accountSchemas';
import { useMutation, useQuery } from '@tanstack/react-query';
import { DEVICE_NAME } from '../device/name';
import { http } from './client';
import { queryClient } from './queryClient';

const SIGN_INS_KEY = ['signIns'];

// A device's owner can give it any name, and none may stand in the way of signing in.
export const deviceName = DEVICE_NAME && deviceNameRule.isValidSync(DEVICE_NAME) ? DEVICE_NAME : undefined;

export const nameThisDevice = async () => deviceName && http.put('/me/device-name', { deviceName });

/** The query for this account's sign-ins, last used first. */
export const useSignIns = () =>
  useQuery({
    queryKey: SIGN_INS_KEY,
    queryFn: async ({ signal }) => (await http.get('/me/sign-ins', { signal })).data.signIns,
    staleTime: 0,
    gcTime: 0,
    meta: { topics: ['signIns', 'me'] },
  });

export const useEndSignIn = () =>
  useMutation({
    // One that has already ended, perhaps by a try whose reply was lost, is as good.
    mutationFn: (id) =>
      http.delete(`/me/sign-ins/${id}`).catch((error) => error.status === 404 || Promise.reject(error)),
    onSettled: () => queryClient.invalidateQueries({ queryKey: SIGN_INS_KEY }),
  });

/** The query for a new `{code, link, expiresAt}`. Each fetch replaces the code, so only `refetch` makes another. */
export const usePairingCode = (memberId) =>
  useQuery({
    queryKey: ['pairingCode', memberId],
    queryFn: async () => (await http.post(`/members/${encodeURIComponent(memberId)}/pairing`)).data,
    staleTime: 'static',
    retry: false,
    gcTime: 0,
  });
