import { DAY } from '@family/rules/time/durations';
import partition from 'lodash/partition';
import { useEffect } from 'react';
import { create } from 'zustand';
import { releaseUpload } from '../api/media';
import { readManyStored, removeStored, storedKeys, writeStored } from '../device/storage';
import { DRAFTS_FOLDER } from '../stores/familyStorage';
import { familyKey, familyScope, isInFamily, useSession } from '../stores/session';
import { logFailure } from '../utils/logFailure';
import { withLock } from '../utils/withLock';

// What a member has typed, chosen or recorded and not yet sent, under a name such as "thread/everyone". A draft is any
// JSON object. It outlasts a kill, and goes with the family's other data on leaving and sign-out.

const KEPT_FOR_MS = 30 * DAY;
const EMPTY = { loadedFor: null, drafts: {} };

/** A mirror of the disk, by storage key. */
const useDraftStore = create(() => EMPTY);

const keyOf = (name) => familyKey(`${DRAFTS_FOLDER}${name}`);

/** Files from `keepUpload` that a draft lists in `uploadKeys` expire with it. */
async function expire([key, { draft }]) {
  await Promise.all((draft.uploadKeys ?? []).map(releaseUpload));
  await removeStored([key]);
}

async function readUnexpired() {
  const stored = await readManyStored(await storedKeys(keyOf('')));
  const [expired, kept] = partition(stored, ([, { savedAt }]) => Date.now() - savedAt > KEPT_FOR_MS);
  await Promise.all(expired.map(expire));
  return Object.fromEntries(kept.map(([key, { draft }]) => [key, draft]));
}

/** Reads the drafts from disk, once for each family, and erases those that nobody has touched for a month. */
export const loadDrafts = () =>
  withLock('drafts', async () => {
    const scope = familyScope();
    if (!isInFamily() || useDraftStore.getState().loadedFor === scope) return;
    const stored = await readUnexpired().catch(logFailure('read the drafts'));
    if (scope !== familyScope()) return;
    useDraftStore.setState(({ drafts }) => ({ loadedFor: scope, drafts: { ...stored, ...drafts } }));
  });

export const forgetDrafts = () => useDraftStore.setState(EMPTY);

export const getDraft = (name) => useDraftStore.getState().drafts[keyOf(name)] ?? null;

/** Shows at once, and resolves when the disk has been tried. A draft of null is erased. */
export function saveDraft(name, draft) {
  const key = keyOf(name);
  useDraftStore.setState(({ drafts }) => ({ drafts: { ...drafts, [key]: draft } }));
  return withLock('drafts', async () => {
    // Of many quick changes only the last is written, and none once the member has left.
    if (!isInFamily() || useDraftStore.getState().drafts[key] !== draft || key !== keyOf(name)) return;
    await (draft ? writeStored(key, { draft, savedAt: Date.now() }) : removeStored([key]));
  }).catch(logFailure('save a draft'));
}

/** Gives `{draft, isLoaded}`, where `draft` is null if there is none. */
export function useSavedDraft(name) {
  const scope = useSession(familyScope);
  useEffect(() => void loadDrafts(), [scope]);
  return {
    draft: useDraftStore(({ drafts }) => drafts[keyOf(name)] ?? null),
    isLoaded: useDraftStore(({ loadedFor }) => loadedFor === scope),
  };
}
