import { DAY } from '@family/rules/time/durations';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useMe } from '../../api/me';
import { queryClient } from '../../api/queryClient';
import { useSpots } from '../../api/spots';
import { useMembers } from '../../api/status';
import { readStored, writeStored } from '../../device/storage';
import { useNow } from '../../hooks/useNow';
import { familyKey } from '../../stores/session';
import { logFailure } from '../../utils/logFailure';

const NEW_FOR_MS = 7 * DAY;
const KEY = 'firstSteps';

const progressQuery = {
  queryKey: [KEY],
  queryFn: async () => (await readStored(familyKey(KEY))) ?? {},
  staleTime: 'static',
};

/** Keeps `{isTested, isClosed}` on this device, since a test alert is about this device. */
export function saveProgress(changes) {
  const progress = queryClient.setQueryData([KEY], (before) => ({ ...before, ...changes }));
  writeStored(familyKey(KEY), progress).catch(logFailure('save the first steps'));
}

/** For the organiser of a new family, whether each step is done. Null for anyone else, and once the list has gone. */
export function useFirstSteps() {
  const { user, family } = useMe();
  const members = useMembers();
  const spots = useSpots();
  const now = useNow();
  const { data: progress } = useQuery(progressQuery);

  const isNew = Boolean(family) && family.organiserId === user.id && now - Date.parse(family.createdAt) < NEW_FOR_MS;
  const isOpen = isNew && Boolean(progress && spots.data) && !progress.isClosed;
  const steps = isOpen && {
    members: members.length > 1,
    sharing: user.shareLocation,
    spot: spots.spots.length > 0,
    test: Boolean(progress.isTested),
  };

  // For good, or switching sharing off later would bring the list back.
  const isComplete = isOpen && Object.values(steps).every(Boolean);
  useEffect(() => {
    if (isComplete) saveProgress({ isClosed: true });
  }, [isComplete]);

  return isOpen && !isComplete ? steps : null;
}
