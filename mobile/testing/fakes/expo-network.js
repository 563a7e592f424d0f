import { nativeListeners, phonePart } from '../hardware';

export const addNetworkStateListener = nativeListeners(phonePart('networkListeners', () => new Set()));
