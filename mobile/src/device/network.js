import { addNetworkStateListener } from 'expo-network';
import isEqual from 'lodash/isEqual';

/** Reports whether there is any network. The internet need not be reachable, as the server may be at home. */
export function onNetworkChange(listener) {
  let last;
  const subscription = addNetworkStateListener((state) => {
    // Android repeats the state with every change in the signal's strength.
    if (isEqual(state, last)) return;
    last = state;
    listener(Boolean(state.isConnected));
  });
  return () => subscription.remove();
}
