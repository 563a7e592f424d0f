import { randomUUID } from 'node:crypto';
import { File, Paths } from 'expo-file-system';
import sharp from 'sharp';

/** A JPEG in the phone's cache, as the image picker hands it over. With `bytes`, a file of just those. */
export async function photoAsset(width, height, bytes) {
  const file = new File(Paths.cache, `${randomUUID()}.jpg`);
  const blank = sharp({ create: { width, height, channels: 3, background: 'teal' } });
  file.write(bytes ?? (await blank.jpeg().toBuffer()));
  return { uri: file.uri, width, height, type: 'image', mimeType: 'image/jpeg' };
}

export async function describeImage(bytes) {
  const { format, width, height } = await sharp(Buffer.from(bytes)).metadata();
  return `${format} ${width}x${height}`;
}
