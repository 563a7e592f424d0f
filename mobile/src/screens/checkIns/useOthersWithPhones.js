import { useMembers } from '../../api/status';
import { useSession } from '../../stores/session';

export function useOthersWithPhones() {
  const myId = useSession((session) => session.userId);
  return useMembers().filter(({ id, hasPhone }) => id !== myId && hasPhone !== false);
}
