import AsyncStorage from '@react-native-async-storage/async-storage';

export const readStored = async (key) => JSON.parse(await AsyncStorage.getItem(key));

export const writeStored = (key, value) => AsyncStorage.setItem(key, JSON.stringify(value));

/** Gives `[key, value]` for each key that still exists. */
export async function readManyStored(keys) {
  const pairs = keys.length > 0 ? await AsyncStorage.multiGet(keys) : [];
  return pairs.filter(([, text]) => text !== null).map(([key, text]) => [key, JSON.parse(text)]);
}

export const storedKeys = async (prefix) => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

export async function removeStored(keys) {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
