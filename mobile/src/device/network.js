import { addNetworkStateListener } from 'expo-network';

/** Reports whether there is any network. The internet need not be reachable, as the server may be at home. */
export function onNetworkChange(listener) {
  const subscription = addNetworkStateListener(({ isConnected }) => listener(Boolean(isConnected)));
  return () => subscription.remove();
}
