import { create } from 'zustand';
import { readStored, writeStored } from '../device/storage';
import { logFailure } from '../utils/logFailure';
import { familyKey, familyScope, isInFamily } from './session';

const KEY = 'sharing';

const NOTHING_KNOWN = {
  // As the server last said them, and saved for background tasks.
  shareLocation: false,
  reporting: 'nowhere',
  hiddenUntil: null,
  resumesHere: false,
  // As the device last said them.
  access: null,
  notifications: null,
  quietSince: null,
};

export const useSharingState = create(() => NOTHING_KNOWN);

let loadedScope;

export async function restoreSharing() {
  const scope = familyScope();
  if (!isInFamily() || loadedScope === scope) return;
  const stored = await readStored(familyKey(KEY));
  if (familyScope() !== scope || loadedScope === scope) return;
  loadedScope = scope;
  useSharingState.setState(stored ?? {});
}

export async function saveSharing({ shareLocation, reporting, hiddenUntil, resumesHere }) {
  if (!isInFamily()) return;
  const sharing = { shareLocation, reporting, hiddenUntil, resumesHere };
  loadedScope = familyScope();
  useSharingState.setState(sharing);
  await writeStored(familyKey(KEY), sharing);
}

export function followSharingWrite(key) {
  if (key !== familyKey(KEY)) return;
  loadedScope = undefined;
  restoreSharing().catch(logFailure('follow another tab'));
}

export function resetSharing() {
  loadedScope = undefined;
  useSharingState.setState(NOTHING_KNOWN);
}
