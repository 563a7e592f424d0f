import { SECOND } from '@family/rules/time/durations';
import { DecoderDied, createDecoder } from './decoder.js';

/** A few kilobytes of MP4 can declare millions of samples, so a clip is read within limits. Past them, it gives null. */
function bounded(module) {
  const limits = { timeLimitMs: 30 * SECOND, execArgv: ['--max-old-space-size=96'] };
  const decode = createDecoder(new URL(module, import.meta.url), limits);
  return (...paths) => decode(paths).catch((error) => (error instanceof DecoderDied ? null : Promise.reject(error)));
}

/** Gives `{contentType, seconds}` by the bytes at a path, or null unless it is sound alone, as phones or browsers record. */
export const identifyAudio = bounded('measureAudio.js');

/** Resolves with whether the clip at one path could be written to another as MP4. */
export const convertToAac = bounded('convertAudio.js');
