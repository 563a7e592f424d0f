import { execFile } from 'node:child_process';
import { open, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { LIMITS } from '@family/rules/limits';
import once from 'lodash/once.js';
import { invalid, tooLarge } from '../errors.js';

const LONGEST_SIDE = 2048;
const THUMBNAIL_SIDE = 360;
// JPEG and PNG are decoded a strip at a time, but their progressive forms and WebP must fit in memory whole.
const MAX_PIXELS_DECODED_WHOLE = 13_000_000;
export const DAMAGED_EXIT_CODE = 65;

const SIGNATURES = { jpeg: /^ffd8ff/, png: /^89504e470d0a1a0a/, webp: /^52494646.{8}57454250/ };
const HEIF_SIGNATURE = /^.{8}66747970(68656963|68656978|6d696631|61766966)/;

// Loaded with the first image, since it adds tens of megabytes to a server that may never see one.
const loadSharp = once(async () => {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  sharp.concurrency(1);
  return sharp;
});

/** Gives 'jpeg', 'png' or 'webp' by a file's first bytes, or undefined. No other format ever reaches a decoder. */
export async function identifyImage(path) {
  const handle = await open(path);
  const { buffer } = await handle.read(Buffer.alloc(12), 0, 12, 0).finally(() => handle.close());
  const start = buffer.toString('hex');
  if (HEIF_SIGNATURE.test(start)) throw invalid('HEIC and AVIF images are not supported. Send a JPEG', 'file');
  return Object.keys(SIGNATURES).find((format) => SIGNATURES[format].test(start));
}

const refuseAsDamaged = () => Promise.reject(invalid('This image is damaged and cannot be read', 'file'));

/** Gives the image's number of pixels, from its header alone. */
async function requireDecodable(image) {
  const { width, height, format, isProgressive } = await image.metadata().catch(refuseAsDamaged);
  if (width * height > LIMITS.imagePixels) {
    throw tooLarge(`An image can be at most ${LIMITS.imagePixels / 1e6} megapixels`);
  }
  if ((isProgressive || format === 'webp') && width * height > MAX_PIXELS_DECODED_WHOLE) {
    throw tooLarge(`A progressive or WebP image can be at most ${MAX_PIXELS_DECODED_WHOLE / 1e6} megapixels`);
  }
  return width * height;
}

// sharp writes no metadata unless it is asked to.
const shrink = (image, side, format) =>
  image
    .autoOrient()
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .toFormat(format)
    .toBuffer()
    .catch(refuseAsDamaged);

// The limit on pixels is checked apart, where it can be told from damage.
const openOriginal = (sharp, path) => sharp(path, { failOn: 'error', limitInputPixels: false });

export const shrinkOriginal = async (path, format) =>
  shrink(openOriginal(await loadSharp(), path), LONGEST_SIDE, format);

/** The allocator keeps what a large decode took, so it runs in a process that ends. The app's own photos are smaller. */
async function shrinkApart(path, format) {
  const command = [join(import.meta.dirname, 'shrinkImage.js'), path, format];
  const options = { encoding: 'buffer', maxBuffer: Infinity };
  try {
    return (await promisify(execFile)(process.execPath, command, options)).stdout;
  } catch (error) {
    if (error.code === DAMAGED_EXIT_CODE) return refuseAsDamaged();
    // Ended by the system for its memory. Sending it again would only do the same.
    throw error.signal === 'SIGKILL' ? tooLarge('This image is too large for the server') : error;
  }
}

/** Replaces an image with an upright copy that has no metadata, writes its thumbnail, and gives their size in bytes. */
export async function cleanImage({ path, thumbnailPath, format }) {
  const sharp = await loadSharp();
  const pixels = await requireDecodable(openOriginal(sharp, path));
  const image = await (pixels > LONGEST_SIDE ** 2 ? shrinkApart : shrinkOriginal)(path, format);
  const thumbnail = await shrink(sharp(image), THUMBNAIL_SIDE, format);
  await writeFile(path, image);
  await writeFile(thumbnailPath, thumbnail, { mode: 0o600 });
  return image.length + thumbnail.length;
}
