import { removeStored, storedKeys } from '../device/storage';
import { createListeners } from '../utils/listeners';

export const QUEUE_FOLDER = 'queue/';
export const DRAFTS_FOLDER = 'drafts/';

const forgetting = createListeners('leaving a family');

/** Ids are unique only within one server, so its address is part of every key. */
export const accountPrefix = ({ serverUrl, userId }) => `${encodeURIComponent(serverUrl)}/${userId}/`;

export const familyPrefix = (session) => `${accountPrefix(session)}${session.familyId ?? 'none'}/`;

/**
 * Called on leaving, removal and sign-out with `{userId, keepsQueue}`, before the stored keys go.
 * `keepsQueue` is true when the sign-in merely expired, so that unsent work and its files wait for the account's return.
 */
export const onFamilyForgotten = forgetting.add;

export async function forgetFamily(prefix, { userId, keepsQueue = false }) {
  await forgetting.notify({ userId, keepsQueue });
  const isUnsent = (key) => [QUEUE_FOLDER, DRAFTS_FOLDER].some((folder) => key.includes(`/${folder}`));
  await removeKeys(prefix, (key) => keepsQueue && isUnsent(key));
}

/** An account that comes back may have changed family since it left a queue here. */
export const forgetOtherFamilies = (session) =>
  removeKeys(accountPrefix(session), (key) => key.startsWith(familyPrefix(session)));

async function removeKeys(prefix, isKept) {
  await removeStored((await storedKeys(prefix)).filter((key) => !isKept(key)));
}
