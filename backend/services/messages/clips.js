import { stat } from 'node:fs/promises';
import { LIMITS } from '@family/rules/limits';
import lodash from 'lodash';
import { identifyAudio } from '../../adapters/audio.js';
import { tooLarge } from '../../errors.js';
import { findMessage } from '../../models/messages/messages.js';
import { maySee } from './threads.js';

/** Gives `{contentType, durationS}` for an uploaded file, or null if it is not audio. Refuses one past the limits. */
export async function inspectClip(path) {
  if ((await stat(path)).size > LIMITS.voiceBytes) throw tooLarge('A file that is not a photo can be at most 2 MB');
  const audio = await identifyAudio(path);
  if (!audio) return null;
  const { contentType, seconds } = audio;
  // A recorder that is stopped at the limit runs a fraction of a second over.
  if (Math.floor(seconds) > LIMITS.voiceSeconds) {
    throw tooLarge(`A voice clip can be at most ${LIMITS.voiceSeconds} seconds long`);
  }
  return { contentType, durationS: lodash.clamp(Math.round(seconds), 1, LIMITS.voiceSeconds) };
}

export async function mayHearClip(db, user, messageId) {
  const message = await findMessage(db, messageId);
  return Boolean(message) && maySee(message, user);
}
