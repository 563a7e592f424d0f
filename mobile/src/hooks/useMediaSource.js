import { useQuery } from '@tanstack/react-query';
import { mediaSourceQuery } from '../api/media';

/** A `source` for expo-image or expo-audio: the phone's own copy while it is queued, and the server's after that. */
export function useMediaSource(key, options) {
  const { data, isError, refetch } = useQuery(mediaSourceQuery(key, options));
  return { source: data, isError, refetch };
}
