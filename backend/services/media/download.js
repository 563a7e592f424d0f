import { thumbnailOf } from '../../adapters/media.js';
import { notFound } from '../../errors.js';
import { findMedia, listHolderIds } from '../../models/media/media.js';
import { mayHearClip } from '../messages/clips.js';
import { isOpenTo } from './attachments.js';

async function mayRead(db, user, media) {
  if (isOpenTo(media, user, Date.now())) return true;
  if (media?.familyId !== user.familyId) return false;
  for (const messageId of await listHolderIds(db, media.key)) {
    if (await mayHearClip(db, user, messageId)) return true;
  }
  return false;
}

/** Where a file is, for someone who may see its entry or message. To anyone else it does not exist. */
export async function locateMedia({ db, media: store }, user, key, { thumbnail }) {
  const media = await findMedia(db.read, key);
  if (!(await mayRead(db.read, user, media)) || (thumbnail && media.kind !== 'image')) throw notFound('File not found');
  return {
    folder: store.folderOf(media.familyId),
    file: thumbnail ? thumbnailOf(media.file) : media.file,
    contentType: media.contentType,
  };
}
