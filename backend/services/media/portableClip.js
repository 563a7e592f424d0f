import { existsSync } from 'node:fs';
import { rename } from 'node:fs/promises';
import { convertToAac } from '../../adapters/audio.js';
import { aacCopyOf } from '../../adapters/media.js';
import { limitBacklog } from '../../backlog.js';

const MP4 = 'audio/mp4';

// One at a time, so a player's several requests for one clip convert it once.
const inTurn = limitBacklog({ atOnce: 1, waiting: 32 });

async function makeCopy(store, { familyId, file }, copyPath) {
  if (existsSync(copyPath)) return true;
  // Under a name of its own until it is whole, so that what a crash leaves is swept and never served.
  const draft = await store.newFile(familyId);
  if (!(await convertToAac(store.pathOf(familyId, file), store.pathOf(familyId, draft)))) return false;
  await store.persist(familyId, [draft]);
  await rename(store.pathOf(familyId, draft), copyPath);
  return true;
}

/**
 * A clip as MP4, which every platform plays: an iPhone cannot open the WebM or Ogg that some browsers record. The copy
 * is made when it is first asked for, and kept beside the clip. One that cannot be converted is given as it is.
 */
export async function portableClip(store, clip) {
  if (clip.contentType === MP4) return clip;
  const file = aacCopyOf(clip.file);
  const copyPath = store.pathOf(clip.familyId, file);
  const hasCopy = existsSync(copyPath) || (await inTurn(() => makeCopy(store, clip, copyPath)));
  return hasCopy ? { file, contentType: MP4 } : clip;
}
