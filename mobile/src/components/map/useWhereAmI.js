import { useMutation } from '@tanstack/react-query';
import { findMyPosition } from '../../device/whereAmI';

/** `find()` asks the phone where it is and calls `onFound`. `failure` then says what to do if it could not tell. */
export function useWhereAmI(onFound) {
  const { mutate, isPending, error, reset } = useMutation({ mutationFn: () => findMyPosition() });
  return {
    // Given here, the callback is dropped if its screen has closed by then.
    find: () => mutate(undefined, { onSuccess: ({ lat, lng }) => onFound({ lat, lng }) }),
    isFinding: isPending,
    failure: error?.message,
    dismissFailure: reset,
  };
}
