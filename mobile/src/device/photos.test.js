import { File } from 'expo-file-system';
import sharp from 'sharp';
import { bench } from '../../testing/hardware';
import { describeImage, photoAsset } from '../../testing/photos';
import { choosePhotos, photoFromCamera } from './photos';

const { imagePicker, imageManipulator } = bench.phone.parts;
const describeAll = ({ uris }) => Promise.all(uris.map((uri) => describeImage(new File(uri).bytesSync())));

afterEach(() => expect(imageManipulator.held).toBe(0));

test('photos become JPEGs whose longest side is at most 2048, and small ones are not enlarged', async () => {
  imagePicker.chosen = [await photoAsset(4096, 1024), await photoAsset(1024, 4096), await photoAsset(300, 200)];
  expect(await describeAll(await choosePhotos(4))).toEqual(['jpeg 2048x512', 'jpeg 512x2048', 'jpeg 300x200']);
});

test('a photo whose size the picker could not read is shrunk all the same', async () => {
  imagePicker.chosen = [{ ...(await photoAsset(1024, 4096)), width: 0, height: 0 }];
  expect(await describeAll(await choosePhotos(4))).toEqual(['jpeg 512x2048']);
});

test('a damaged file costs no other, and those beyond the room are counted', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  imagePicker.chosen = [await photoAsset(9, 9, Buffer.from('torn')), await photoAsset(30, 20), await photoAsset(8, 8)];
  const outcome = await choosePhotos(2);
  expect(outcome).toMatchObject({ unreadable: 1, surplus: 1 });
  expect(await describeAll(outcome)).toEqual(['jpeg 30x20']);
  warn.mockRestore();
});

test('cancelling gives nothing', async () => {
  imagePicker.chosen = null;
  expect(await choosePhotos(4)).toEqual({ uris: [], unreadable: 0, surplus: 0 });
});

test('the camera is asked for first, and a refusal is told apart from cancelling', async () => {
  imagePicker.chosen = [await photoAsset(40, 30)];
  imagePicker.allowsCamera = false;
  expect(await photoFromCamera()).toBeNull();
  imagePicker.allowsCamera = true;
  expect(await describeAll(await photoFromCamera())).toEqual(['jpeg 40x30']);
});

test('an image that may be transparent stays a PNG, since a JPEG would turn it black', async () => {
  const clear = sharp({ create: { width: 30, height: 20, channels: 4, background: 'transparent' } });
  imagePicker.chosen = [{ ...(await photoAsset(30, 20, await clear.png().toBuffer())), mimeType: 'image/png' }];
  const { uris } = await choosePhotos(4);
  expect(await sharp(new File(uris[0]).bytesSync()).metadata()).toMatchObject({ format: 'png', hasAlpha: true });
});
