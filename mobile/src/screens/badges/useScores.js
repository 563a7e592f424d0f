import { useLeaderboard } from '../../api/leaderboard';
import { useMembers } from '../../api/status';

/** The family in joining order, each member with their points and badges. */
export function useScores() {
  const query = useLeaderboard();
  const members = useMembers().flatMap((member) => {
    const score = query.data?.find(({ id }) => id === member.id);
    return score ? [{ ...score, ...member }] : [];
  });
  return { query, members };
}
