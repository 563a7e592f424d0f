import { TOO_MANY_IMAGES } from '@family/rules/entries/entrySchemas';
import { LIMITS } from '@family/rules/limits';
import lodash from 'lodash';
import { conflict } from '../../errors.js';
import { inMemberTransaction } from '../transactions.js';
import { attachMedia, detachImage } from '../media/attachments.js';
import { requireRecord } from './records.js';
import { saveChange } from './saveChange.js';

const REMEMBERED_REMOVALS = 20;

function withRemovals(record, keys) {
  const removedImageKeys = lodash.union(record.history.removedImageKeys, keys).slice(-REMEMBERED_REMOVALS);
  return { ...record, history: { ...record.history, removedImageKeys } };
}

/** Attaches and detaches until an entry has these images. One that was removed stays so, however late it is resent. */
export async function withImageKeys(transaction, record, wantedKeys) {
  const { entry, history } = record;
  const imageKeys = lodash.difference(wantedKeys, history.removedImageKeys);
  if (imageKeys.length > LIMITS.imagesPerEntry) throw conflict('too_many_images', TOO_MANY_IMAGES, 'imageKeys');

  const removedKeys = lodash.difference(entry.imageKeys, imageKeys);
  for (const key of removedKeys) await detachImage(transaction, entry.id, key);
  for (const key of lodash.difference(imageKeys, entry.imageKeys)) {
    await attachMedia(transaction, { key, kind: 'image', holderId: entry.id, field: 'imageKeys' });
  }
  return withRemovals({ ...record, entry: { ...entry, imageKeys } }, removedKeys);
}

const changeImages = (context, user, entryId, work) =>
  inMemberTransaction(context, user, async (transaction) => {
    const before = await requireRecord(transaction.tx, transaction.family.id, entryId);
    const { history, ...after } = await work(transaction, before);
    if (lodash.isEqual({ ...after, history }, before)) return before.entry;
    // A whole list that was written before this must not undo it.
    const stamps = { ...history.stamps, imageKeys: transaction.now };
    return saveChange(transaction, before, { ...after, history: { ...history, stamps } });
  });

export const addImage = (context, user, entryId, key) =>
  changeImages(context, user, entryId, (transaction, record) =>
    withImageKeys(transaction, record, lodash.union(record.entry.imageKeys, [key])),
  );

/** The removal is remembered even if the image is not there, since its addition may still be on the way. */
export const removeImage = (context, user, entryId, key) =>
  changeImages(context, user, entryId, (transaction, record) =>
    withImageKeys(transaction, withRemovals(record, [key]), lodash.without(record.entry.imageKeys, key)),
  );
