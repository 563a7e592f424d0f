import * as SecureStore from 'expo-secure-store';

const KEY = 'token';
// With the default setting, the background task could not read the token while an iPhone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Rejects between a restart of an iPhone and its first unlock. */
export const readToken = (key = KEY) => SecureStore.getItemAsync(key, OPTIONS);
export const writeToken = (token, key = KEY) => SecureStore.setItemAsync(key, token, OPTIONS);
export const removeToken = (key = KEY) => SecureStore.deleteItemAsync(key, OPTIONS);
