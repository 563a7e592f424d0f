import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { DAY } from '@family/rules/time/durations';
import { LIMITS } from '@family/rules/limits';
import { cleanImage, identifyImage } from '../../adapters/images.js';
import { thumbnailOf } from '../../adapters/media.js';
import { limitBacklog } from '../../backlog.js';
import { conflict, invalid, tooLarge } from '../../errors.js';
import { findMedia, insertMedia, setMediaExpiry, sumMediaBytes } from '../../models/media/media.js';
import { inMemberTransaction } from '../transactions.js';
import { inspectClip } from '../messages/clips.js';
import { isAttached } from './attachments.js';
import { removeFilesAfterCommit } from './files.js';

const UNATTACHED_LIFE_MS = 7 * DAY;
const MB = 1024 * 1024;

// One image at a time bounds memory, and leaves the other threads to the rest of the server.
const inImageTurn = limitBacklog({ atOnce: 1, waiting: 32 });
const inClipTurn = limitBacklog({ atOnce: 2, waiting: 32 });

export const fileTooLarge = () => tooLarge(`A file can be at most ${LIMITS.imageBytes / MB} MB`);
const cutShort = () => invalid('The upload was cut short', 'file');

async function receive(stream, path) {
  // A pipeline would wait for ever on a part that broke off before it began.
  if (stream.destroyed) throw cutShort();
  const limit = new AbortController();
  stream.once('limit', () => limit.abort());
  try {
    await pipeline(stream, createWriteStream(path, { mode: 0o600 }), { signal: limit.signal });
  } catch (error) {
    // Only the disk's errors name a system call that writes. The rest are the sender's.
    if (['open', 'write'].includes(error.syscall)) throw error;
    if (!stream.truncated) throw cutShort();
  }
  if (stream.truncated) throw fileTooLarge();
}

/** Goes by the file's content, never by its name or declared type. */
async function prepare(store, familyId, file) {
  const [path, thumbnailPath] = [file, thumbnailOf(file)].map((name) => store.pathOf(familyId, name));
  const format = await identifyImage(path);
  if (format) {
    const bytes = await inImageTurn(() => cleanImage({ path, thumbnailPath, format }));
    await store.persist(familyId, [file, thumbnailOf(file)]);
    return { kind: 'image', contentType: `image/${format}`, bytes };
  }
  const clip = await inClipTurn(() => inspectClip(path));
  if (!clip) throw invalid('Send a JPEG, PNG or WebP image, or a voice clip', 'file');
  await store.persist(familyId, [file]);
  return { kind: 'voice', contentType: clip.contentType, durationS: clip.durationS, bytes: (await stat(path)).size };
}

async function record(transaction, media) {
  const { tx, now, family, member } = transaction;
  const expiresAt = now + UNATTACHED_LIFE_MS;
  if (await insertMedia(tx, { ...media, familyId: family.id, uploaderId: member.id, expiresAt })) {
    if ((await sumMediaBytes(tx, family.id)) <= LIMITS.mediaBytesPerFamily) return;
    throw tooLarge(`Your family's ${LIMITS.mediaBytesPerFamily / MB / 1024} GB for images and voice clips is full`);
  }

  // The same upload again, from a phone that never heard the reply.
  const first = await findMedia(tx, media.key);
  if (first?.uploaderId !== member.id || first.familyId !== family.id) throw conflict('key_taken', 'Use another key');
  if (!isAttached(first)) await setMediaExpiry(tx, media.key, expiresAt);
  removeFilesAfterCommit(transaction, [{ familyId: family.id, file: media.file }]);
}

/** Streams an upload to disk, so that none is ever held in memory, and gives its key once file and row are safe. */
export async function storeUpload(context, user, stream, key = randomUUID()) {
  const { media: store } = context;
  const file = await store.newFile(user.familyId);
  let prepared;
  try {
    await receive(stream, store.pathOf(user.familyId, file));
    prepared = await prepare(store, user.familyId, file);
    await inMemberTransaction(context, user, (transaction) => record(transaction, { key, file, ...prepared }));
    return key;
  } catch (error) {
    // A commit whose answer was lost may have gone through, so that file is left to the sweep.
    if (!prepared || error.status) await store.remove(user.familyId, file);
    throw error;
  }
}
