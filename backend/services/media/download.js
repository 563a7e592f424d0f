import { thumbnailOf } from '../../adapters/media.js';
import { notFound } from '../../errors.js';
import { findMedia } from '../../models/media/media.js';
import { mayRead } from './attachments.js';
import { portableClip } from './portableClip.js';

const FORMS = {
  original: { locate: (_, media) => media },
  thumbnail: { kind: 'image', locate: (_, media) => ({ ...media, file: thumbnailOf(media.file) }) },
  portableClip: { kind: 'voice', locate: portableClip },
};

/** Where one of a file's forms is, for someone who may see its entry or message. To anyone else it does not exist. */
export async function locateMedia({ db, media: store }, user, key, form) {
  const media = await findMedia(db.read, key);
  const { kind = media?.kind, locate } = FORMS[form];
  if (!(await mayRead(db.read, media, user, Date.now())) || media.kind !== kind) throw notFound('File not found');
  const { file, contentType } = await locate(store, media);
  return { folder: store.folderOf(media.familyId), file, contentType };
}
