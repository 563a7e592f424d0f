import { invalid } from '../../errors.js';
import { deleteAttachments, findMedia, insertAttachment, setMediaExpiry } from '../../models/media/media.js';
import { removeFilesAfterCommit } from './files.js';

const NOT_FOUND = { image: 'Image not found. Upload it again', voice: 'Voice clip not found. Upload it again' };

export const isAttached = (media) => media.expiresAt === null;

/** Whether media is the user's by a rule that needs no look at what holds it: their own upload, or an entry's image. */
export function isOpenTo(media, user, now) {
  if (media?.familyId !== user.familyId) return false;
  if (!isAttached(media)) return media.uploaderId === user.id && media.expiresAt > now;
  return media.kind === 'image' || media.uploaderId === user.id;
}

/** Attaches an `image` to an entry or a `voice` clip to a message, and returns its row. `field` names it in a refusal. */
export async function attachMedia({ tx, now, member }, { key, kind, holderId, field }) {
  const media = await findMedia(tx, key);
  if (!isOpenTo(media, member, now) || media.kind !== kind) throw invalid(NOT_FOUND[kind], field);
  await setMediaExpiry(tx, key, null);
  await insertAttachment(tx, key, holderId);
  return media;
}

async function detach(transaction, attachments) {
  removeFilesAfterCommit(transaction, await deleteAttachments(transaction.tx, attachments));
}

// Each of these also deletes whatever nothing else refers to.

export const detachClips = (transaction, messageIds) => detach(transaction, { kind: 'voice', holderIds: messageIds });

export const detachAllImages = (transaction, entryIds) => detach(transaction, { kind: 'image', holderIds: entryIds });

export const detachImage = (transaction, entryId, key) =>
  detach(transaction, { kind: 'image', holderIds: [entryId], key });
