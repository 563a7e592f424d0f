import * as SecureStore from 'expo-secure-store';

const KEY = 'token';
// With the default setting, the background task could not read the token while an iPhone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Rejects between a restart of an iPhone and its first unlock. */
export const readToken = () => SecureStore.getItemAsync(KEY, OPTIONS);
export const writeToken = (token) => SecureStore.setItemAsync(KEY, token, OPTIONS);
export const removeToken = () => SecureStore.deleteItemAsync(KEY, OPTIONS);
