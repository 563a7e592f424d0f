import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { logFailure } from '../utils/logFailure';

const LONGEST_SIDE = 2048;
const JPEG_QUALITY = 0.8;

const MAY_BE_TRANSPARENT = /png|webp|gif/;

/** Always makes a new JPEG or PNG, since the server cannot decode HEIC. That also leaves the photo's metadata behind. */
async function shrink(asset) {
  const context = ImageManipulator.manipulate(asset.uri);
  const held = [context];
  async function render() {
    held.push(await context.renderAsync());
    return held.at(-1);
  }
  try {
    // The picker gives 0 or -1 for a size that it could not read.
    const { width, height } = asset.width > 0 ? asset : await render();
    // In a JPEG what is transparent turns black, along with any dark text on it. Only a browser can put white behind
    // it, so a phone leaves that to the server.
    const keepsAlpha = !context.extent && MAY_BE_TRANSPARENT.test(asset.mimeType);
    context.extent?.({ width, height, backgroundColor: 'white' });
    if (Math.max(width, height) > LONGEST_SIDE)
      context.resize({ [width >= height ? 'width' : 'height']: LONGEST_SIDE });
    const image = await render();
    return (await image.saveAsync({ format: keepsAlpha ? SaveFormat.PNG : SaveFormat.JPEG, compress: JPEG_QUALITY }))
      .uri;
  } finally {
    held.forEach((bitmap) => bitmap.release());
  }
}

async function prepare({ assets }, room) {
  const chosen = assets ?? [];
  const outcome = { uris: [], unreadable: 0, surplus: Math.max(chosen.length - room, 0) };
  // One at a time, as a decoded photo takes about 50 MB.
  for (const asset of chosen.slice(0, room)) {
    try {
      outcome.uris.push(await shrink(asset));
    } catch (error) {
      logFailure('read a photo')(error);
      outcome.unreadable += 1;
    }
  }
  return outcome;
}

/**
 * Gives `{uris, unreadable, surplus}`: up to `room` shrunk images, and how many others were damaged or did not fit.
 * The system's picker needs no permission. Browsers and some Android galleries ignore its limit.
 */
export async function choosePhotos(room) {
  const options = {
    mediaTypes: ['images'],
    allowsMultipleSelection: room > 1,
    selectionLimit: room,
    orderedSelection: true,
  };
  return prepare(await launchImageLibraryAsync(options), room);
}

/** As `choosePhotos`, or null if the camera is not allowed. */
export async function photoFromCamera() {
  if (!(await requestCameraPermissionsAsync()).granted) return null;
  return prepare(await launchCameraAsync({ mediaTypes: ['images'] }), 1);
}

/** As `choosePhotos`, for what was taken or chosen while Android had killed the app behind the camera or the picker. */
export const recoverPhotos = async (room) => prepare((await getPendingResultAsync()) ?? {}, room);
