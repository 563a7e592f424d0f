import { invalid } from '../../errors.js';
import {
  deleteAttachments,
  findMedia,
  insertAttachment,
  listHolderIds,
  setMediaExpiry,
} from '../../models/media/media.js';
import { mayHearClip } from '../messages/clips.js';
import { removeFilesAfterCommit } from './files.js';

const NOT_FOUND = { image: 'Image not found. Upload it again', voice: 'Voice clip not found. Upload it again' };

export const isAttached = (media) => media.expiresAt === null;

/** An upload is its uploader's until it is attached. Then an image is the family's, and a clip goes by its message. */
export async function mayRead(db, media, user, now) {
  if (media?.familyId !== user.familyId) return false;
  if (!isAttached(media)) return media.uploaderId === user.id && media.expiresAt > now;
  if (media.kind === 'image') return true;
  for (const messageId of await listHolderIds(db, media.key)) {
    if (await mayHearClip(db, user, messageId)) return true;
  }
  return false;
}

/** Attaches an `image` to an entry or a `voice` clip to a message, and returns its row. `field` names it in a refusal. */
export async function attachMedia({ tx, now, member }, { key, kind, holderId, field }) {
  const media = await findMedia(tx, key);
  // Only its speaker can pass a clip on.
  const isUsable = media?.kind === kind && (kind === 'image' || media.uploaderId === member.id);
  if (!isUsable || !(await mayRead(tx, media, member, now))) throw invalid(NOT_FOUND[kind], field);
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
