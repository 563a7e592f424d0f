import { HttpError } from '../../errors.js';

const RESERVED_SHARE = 0.1;
const MOST_RESERVED_BYTES = 1024 ** 3;

// Uploads under way have been given room that the disk does not show yet.
let promisedBytes = 0;

/** Runs `store` only if `bytes` more still leave a tenth of the disk, or 1 GB, for points, alerts and messages. */
export async function withDiskRoom({ media, log }, bytes, store) {
  const { freeBytes, totalBytes } = await media.measureDisk();
  if (freeBytes - promisedBytes - bytes < Math.min(totalBytes * RESERVED_SHARE, MOST_RESERVED_BYTES)) {
    log.warn({ freeBytes }, 'refused an upload, as the disk is nearly full');
    throw new HttpError(503, 'storage_full', "The server's disk is too full for photos and voice clips");
  }
  promisedBytes += bytes;
  return store().finally(() => (promisedBytes -= bytes));
}
