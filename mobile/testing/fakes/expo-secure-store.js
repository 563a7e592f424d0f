import { nativeCalls, phonePart } from '../hardware';

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

// `state` is 'unlocked', 'locked', or 'restarted' for a phone not yet unlocked since it was turned on.
const keychain = phonePart('keychain', () => ({ items: new Map(), state: 'unlocked' }));
const native = nativeCalls();

export const getItemAsync = native((key) => {
  const item = keychain.items.get(key);
  const opensWhenLocked = item?.keychainAccessible === AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
  if (item && (keychain.state === 'restarted' || (keychain.state === 'locked' && !opensWhenLocked))) {
    throw new Error('User interaction is not allowed.');
  }
  return item?.value ?? null;
});

// An update keeps the accessibility that the item was first written with.
export const setItemAsync = native((key, value, options) => {
  keychain.items.set(key, { ...(keychain.items.get(key) ?? options), value });
});

export const deleteItemAsync = native((key) => void keychain.items.delete(key));
