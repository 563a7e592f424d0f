// The decoder that `images.js` runs.
import { writeFile } from 'node:fs/promises';
import { LIMITS } from '@family/rules/limits';
import sharp from 'sharp';
import { invalid, tooLarge } from '../errors.js';
import { answerJobs } from './decoder.js';

const LONGEST_SIDE = 2048;
const THUMBNAIL_SIDE = 360;
// JPEG and PNG are decoded a strip at a time, but their progressive forms and WebP must fit in memory whole.
const MAX_PIXELS_DECODED_WHOLE = 13_000_000;

const refuseAsDamaged = () => Promise.reject(invalid('This image is damaged and cannot be read', 'file'));

/** Goes by the image's header alone. */
async function requireDecodable(image) {
  const { width, height, format, isProgressive } = await image.metadata().catch(refuseAsDamaged);
  if (width * height > LIMITS.imagePixels) {
    throw tooLarge(`An image can be at most ${LIMITS.imagePixels / 1e6} megapixels`);
  }
  if ((isProgressive || format === 'webp') && width * height > MAX_PIXELS_DECODED_WHOLE) {
    throw tooLarge(`A progressive or WebP image can be at most ${MAX_PIXELS_DECODED_WHOLE / 1e6} megapixels`);
  }
}

// sharp writes no metadata unless it is asked to.
const shrink = (image, side, format) =>
  image
    .autoOrient()
    // Dark writing on a transparent ground would vanish in the dark theme.
    .flatten({ background: 'white' })
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .toFormat(format)
    .toBuffer()
    .catch(refuseAsDamaged);

async function clean({ path, thumbnailPath, format }) {
  // The limit on pixels is checked apart, where it can be told from damage.
  const original = sharp(path, { failOn: 'error', limitInputPixels: false });
  await requireDecodable(original);
  const image = await shrink(original, LONGEST_SIDE, format);
  const thumbnail = await shrink(sharp(image), THUMBNAIL_SIDE, format);
  await writeFile(path, image);
  await writeFile(thumbnailPath, thumbnail, { mode: 0o600 });
  return image.length + thumbnail.length;
}

// The cache would keep the original open while it is replaced. One thread leaves the other cores to the server.
sharp.cache(false);
sharp.concurrency(1);
answerJobs(clean);
