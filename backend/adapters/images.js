import { execFile } from 'node:child_process';
import { open } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { HttpError, invalid, tooLarge } from '../errors.js';

const SIGNATURES = { jpeg: /^ffd8ff/, png: /^89504e470d0a1a0a/, webp: /^52494646.{8}57454250/ };
const HEIF_SIGNATURE = /^.{8}66747970(68656963|68656978|6d696631|61766966)/;
const GIVE_UP_AFTER_MS = 60_000;

/** Gives 'jpeg', 'png' or 'webp' by a file's first bytes, or undefined. No other format ever reaches a decoder. */
export async function identifyImage(path) {
  const handle = await open(path);
  const { buffer } = await handle.read(Buffer.alloc(12), 0, 12, 0).finally(() => handle.close());
  const start = buffer.toString('hex');
  if (HEIF_SIGNATURE.test(start)) throw invalid('HEIC and AVIF images are not supported. Send a JPEG', 'file');
  return Object.keys(SIGNATURES).find((format) => SIGNATURES[format].test(start));
}

function explainEnd(error) {
  // Ended for its memory or its time. Sending it again would only do the same.
  throw error.signal === 'SIGKILL' ? tooLarge('This image is too large for the server') : error;
}

/**
 * Replaces an image with an upright copy that has no metadata, writes its thumbnail, and gives their size in bytes.
 * Each runs in a process that ends, so that no decoder stalls the server, crashes it or keeps its memory.
 */
export async function cleanImage({ path, thumbnailPath, format }) {
  const command = [join(import.meta.dirname, 'imageProcess.js'), path, thumbnailPath, format];
  const options = { timeout: GIVE_UP_AFTER_MS, killSignal: 'SIGKILL' };
  const { stdout } = await promisify(execFile)(process.execPath, command, options).catch(explainEnd);
  const { bytes, failure } = JSON.parse(stdout);
  if (!failure) return bytes;
  const { status, code, message, fields } = failure;
  throw status ? new HttpError(status, code, message, fields) : Object.assign(new Error(message), failure);
}
