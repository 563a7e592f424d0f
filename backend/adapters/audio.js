import { parseBuffer } from 'music-metadata';
import { isWebm, measureWebmAudio } from './webm.js';

// By the start of music-metadata's name for the container.
const CONTENT_TYPES = [
  [/^(M4A|mp4|isom|iso\d)/i, 'audio/mp4'],
  [/^ADTS/, 'audio/aac'],
  [/^MPEG/, 'audio/mpeg'],
  [/^Ogg/, 'audio/ogg'],
  [/^WAVE/, 'audio/wav'],
];

// Safari streams its recording as an MP4 in fragments, and music-metadata gives the length of only one.
const isFragmentedMp4 = (bytes) => bytes.subarray(0, 4096).includes('mvex');

/**
 * What a file's own bytes say: `{contentType, seconds}`, with no `seconds` if it does not tell.
 * Undefined unless it is sound alone, in a form that phones or browsers record.
 */
export async function identifyAudio(bytes) {
  if (isWebm(bytes)) {
    const seconds = measureWebmAudio(bytes);
    return seconds === undefined ? undefined : { contentType: 'audio/webm', seconds };
  }
  const unreadable = () => ({ format: {} });
  const { format } = await parseBuffer(bytes, undefined, { duration: true, skipCovers: true }).catch(unreadable);
  const [, contentType] = CONTENT_TYPES.find(([name]) => name.test(format.container ?? '')) ?? [];
  if (!contentType || !format.hasAudio || format.hasVideo) return undefined;
  if (isFragmentedMp4(bytes)) return { contentType, seconds: undefined };
  return format.duration > 0 ? { contentType, seconds: format.duration } : undefined;
}
