import { open } from 'node:fs/promises';
import { MINUTE } from '@family/rules/time/durations';
import { invalid, tooLarge } from '../errors.js';
import { DecoderDied, createDecoder } from './decoder.js';

const SIGNATURES = { jpeg: /^ffd8ff/, png: /^89504e470d0a1a0a/, webp: /^52494646.{8}57454250/ };
const HEIF_SIGNATURE = /^.{8}66747970(68656963|68656978|6d696631|61766966)/;

/** Gives 'jpeg', 'png' or 'webp' by a file's first bytes, or undefined. No other format ever reaches a decoder. */
export async function identifyImage(path) {
  const handle = await open(path);
  const { buffer } = await handle.read(Buffer.alloc(12), 0, 12, 0).finally(() => handle.close());
  const start = buffer.toString('hex');
  if (HEIF_SIGNATURE.test(start)) throw invalid('HEIC and AVIF images are not supported. Send a JPEG', 'file');
  return Object.keys(SIGNATURES).find((format) => SIGNATURES[format].test(start));
}

const decode = createDecoder(new URL('imageProcess.js', import.meta.url), { timeLimitMs: MINUTE });

/** Replaces an image with an upright copy that has no metadata, writes its thumbnail, and gives their size in bytes. */
export const cleanImage = ({ path, thumbnailPath, format }) =>
  decode({ path, thumbnailPath, format }).catch((error) => {
    throw error instanceof DecoderDied ? tooLarge('This image is too large for the server') : error;
  });
