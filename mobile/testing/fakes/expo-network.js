import { nativeCalls, nativeListeners, phonePart } from '../hardware';

const network = phonePart('network', () => ({ isConnected: true }));

export const addNetworkStateListener = nativeListeners(phonePart('networkListeners', () => new Set()));

export const getNetworkStateAsync = nativeCalls()(() => ({ ...network, isInternetReachable: network.isConnected }));
