import { useState } from 'react';
import { useMediaSource } from '../../hooks/useMediaSource';
import { useConnection } from '../../stores/connection';

/**
 * Gives the `props` for an expo-image that shows an entry's image, or none while it is on its way or `hasFailed`.
 * A phone's image view fetches for itself and never tries again, so one that fails is taken down until `retry` is
 * called or the connection changes.
 */
export function usePicture(key, options) {
  const { source, isError, refetch } = useMediaSource(key, options);
  const isOffline = useConnection(({ offline }) => offline);
  const [failure, setFailure] = useState(null);
  if (failure && (failure.source !== source || failure.isOffline !== isOffline)) setFailure(null);

  const onError = () => setFailure({ source, isOffline });
  return {
    props: source && !failure ? { source, recyclingKey: source.uri, onError } : undefined,
    hasFailed: source ? Boolean(failure) : isError,
    retry: () => (source ? setFailure(null) : refetch()),
  };
}
