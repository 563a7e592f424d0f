// A decoder that `audio.js` runs. It gives a clip's `{contentType, seconds}`, or null.
import { readFile } from 'node:fs/promises';
import { ADTS, BufferSource, Input, Logging, LogLevel, MP3, MP4, OGG, WAVE, WEBM } from 'mediabunny';
import { answerJobs } from './decoder.js';

const CONTENT_TYPES = new Map([
  [MP4, 'audio/mp4'],
  [WEBM, 'audio/webm'],
  [OGG, 'audio/ogg'],
  [WAVE, 'audio/wav'],
  [MP3, 'audio/mpeg'],
  [ADTS, 'audio/aac'],
]);

async function measure(bytes) {
  const input = new Input({ source: new BufferSource(bytes), formats: [...CONTENT_TYPES.keys()] });
  if (!(await input.getTracks()).every((track) => track.isAudioTrack())) return null;
  // Goes by the last sample, since a browser's streamed recording states no duration.
  const seconds = await input.computeDuration();
  if (!Number.isFinite(seconds) || seconds <= 0) return null;
  return { contentType: CONTENT_TYPES.get(await input.getFormat()), seconds };
}

Logging.level = LogLevel.Silent;
const unreadable = () => null;
answerJobs(async ([path]) => measure(await readFile(path)).catch(unreadable));
