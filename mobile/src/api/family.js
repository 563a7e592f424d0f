import { useMutation, useQuery } from '@tanstack/react-query';
import { useSession } from '../stores/session';
import { http } from './client';
import { refreshMe, storeMe } from './me';
import { queryClient } from './queryClient';
import { refetchStatus } from './status';

const INVITE_KEY = ['invite'];

/** The family's `{name, takenColors}`, for someone who is about to join it. */
export const useFamilyPreview = (inviteCode) =>
  useQuery({
    queryKey: ['familyPreview', inviteCode],
    queryFn: async () => (await http.post('/families/preview', { inviteCode })).data,
    enabled: Boolean(inviteCode),
    // Each try of a wrong code counts against the hour's guesses.
    retry: false,
    gcTime: 0,
  });

export const createFamily = async (fields) => storeMe((await http.post('/families', fields)).data);

export const joinFamily = async (fields) => storeMe((await http.post('/families/join', fields)).data);

/** Changes any of `{name, timeZone, organiserId}`. */
export const useUpdateFamily = () =>
  useMutation({ mutationFn: async (changes) => storeMe((await http.patch('/family', changes)).data) });

/** Takes a member's id. One's own id leaves the family. */
export const useRemoveMember = () =>
  useMutation({
    async mutationFn(id) {
      await http.delete(`/members/${id}`);
      await (id === useSession.getState().userId ? refreshMe() : refetchStatus());
    },
  });

/** `{code, expiresAt, link}`. The server replaces the code when a member goes, and when an expired one is viewed. */
export const useInvite = () =>
  useQuery({
    queryKey: INVITE_KEY,
    queryFn: async ({ signal }) => (await http.get('/family/invite', { signal })).data,
    meta: { persist: true, topics: ['me', 'members'] },
  });

export const useReplaceInvite = () =>
  useMutation({
    mutationFn: async () => queryClient.setQueryData(INVITE_KEY, (await http.post('/family/invite')).data),
  });
