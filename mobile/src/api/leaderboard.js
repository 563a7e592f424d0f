import { useMutation, useQuery } from '@tanstack/react-query';
import { http } from './client';
import { queryClient } from './queryClient';

const LEADERBOARD_KEY = ['leaderboard'];

/** The query for `[{id, monthPoints, totalPoints, badges: [{badgeCode, awardedAt, praisedBy}]}]`. */
export function useLeaderboard() {
  return useQuery({
    queryKey: LEADERBOARD_KEY,
    queryFn: async ({ signal }) => (await http.get('/leaderboard', { signal })).data.members,
    meta: { persist: true, topics: ['badges', 'members'] },
  });
}

export function usePraise(memberId, badgeCode) {
  return useMutation({
    mutationFn: () => http.post(`/members/${memberId}/badges/${badgeCode}/praise`, {}),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: LEADERBOARD_KEY }),
  });
}
