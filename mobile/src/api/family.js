import { useMutation, useQuery } from '@tanstack/react-query';
import { useSession } from '../stores/session';
import { http } from './client';
import { refreshMe, storeMe } from './me';
import { queryClient } from './queryClient';
import { inviteFieldsOf } from './signIn';
import { refetchStatus } from './status';

const INVITE_KEY = ['invite'];

/** The family's `{name, takenColors}`, for someone who is about to join it. */
export const useFamilyPreview = (invite) =>
  useQuery({
    queryKey: ['familyPreview', invite],
    queryFn: async () => (await http.post('/families/preview', inviteFieldsOf(invite))).data,
    enabled: Boolean(invite.code),
    // Each try of a wrong code counts against the hour's guesses.
    retry: false,
    gcTime: 0,
  });

/** This try or an earlier one may have worked and lost its reply, so a failure counts only if there is still no family. */
async function enterFamily(path, fields) {
  try {
    storeMe((await http.post(path, fields)).data);
  } catch (failure) {
    const { family } = await refreshMe().catch(() => Promise.reject(failure));
    if (!family) throw failure;
  }
}

export const createFamily = (fields) => enterFamily('/families', fields);

export const joinFamily = (profile, invite) => enterFamily('/families/join', { ...profile, ...inviteFieldsOf(invite) });

/** Takes a profile with an `id` of the phone's making, so that a second try adds nobody. */
export async function addMember(profile) {
  await http.post('/members', profile);
  await refetchStatus();
}

export const editMember = (id, changes) => http.patch(`/members/${id}`, changes);

/** Changes any of `{name, timeZone, organiserId}`. */
export const useUpdateFamily = () =>
  useMutation({ mutationFn: async (changes) => storeMe((await http.patch('/family', changes)).data) });

// They are already out, perhaps by a try whose reply was lost.
const unlessOut = (error) => ['not_found', 'no_family'].includes(error.code) || Promise.reject(error);

/** Takes a member's id. One's own id leaves the family. */
export const useRemoveMember = () =>
  useMutation({
    async mutationFn(id) {
      await http.delete(`/members/${id}`).catch(unlessOut);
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
