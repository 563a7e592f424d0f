import { randomUUID } from 'node:crypto';
import { File, Paths } from 'expo-file-system';
import { nativeCalls, phonePart } from '../hardware';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png', WEBP: 'webp' };

// `held` counts the native objects not yet released, each of which keeps a whole bitmap in memory.
const memory = phonePart('imageManipulator', () => ({ held: 0 }));
const native = nativeCalls();

function shared(methods) {
  memory.held += 1;
  return { ...methods, release: () => void (memory.held -= 1) };
}

function manipulate(uri) {
  let size;
  const context = shared({
    resize(wanted) {
      size = wanted;
      return context;
    },
    renderAsync: native(async () => {
      const image = require('sharp')(new File(uri).bytesSync()).resize(size);
      const { width, height } = (await image.clone().toBuffer({ resolveWithObject: true })).info;
      const saveAsync = native(async ({ format, compress }) => {
        const file = new File(Paths.cache, `${randomUUID()}.${format}`);
        file.write(await image.toFormat(format, { quality: compress * 100 }).toBuffer());
        return { uri: file.uri, width, height };
      });
      return shared({ width, height, saveAsync });
    }),
  });
  return context;
}

export const ImageManipulator = { manipulate };
