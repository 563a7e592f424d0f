import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { after, test } from 'node:test';
import { DAY, HOUR, MINUTE } from '@family/rules/time/durations';
import { LIMITS } from '@family/rules/limits';
import sharp from 'sharp';
import { sweepMedia } from '../services/media/sweep.js';
import { addEntry, putFields, filesOf, formWith, picture, uploadImage } from '../testing/entries.js';
import { startTestApp } from '../testing/testApp.js';

const server = await startTestApp();
const { context } = server;
after(() => server.close());

const files = (member) => filesOf(context.config.dataDir, member);
const statusOf = async (member, key) => (await member.call('GET', `/media/${key}`)).status;
const jpeg = await picture().jpeg().toBuffer();

test('an image loses its metadata, stays upright and gets a thumbnail', async () => {
  const [ann] = await server.family('Ann');
  const red = await picture(500, 600).tint('red').png().toBuffer();
  const sideways = await picture(1000, 600)
    .composite([{ input: red, left: 0, top: 0 }])
    .withExif({ IFD0: { Artist: 'Ann Secret' }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  assert.ok(sideways.includes('Ann Secret'));

  const upload = await ann.call('POST', '/media', formWith(sideways));
  assert.equal(upload.status, 201);
  const { body, headers } = await ann.call('GET', `/media/${upload.body.key}`);
  assert.equal(headers['content-type'], 'image/jpeg');
  assert.equal(headers['x-content-type-options'], 'nosniff');
  const { width, height, exif, xmp, icc, orientation } = await sharp(body).metadata();
  assert.deepEqual([width, height, exif, xmp, icc, orientation], [600, 1000, ...Array(4).fill(undefined)]);
  const [topRed, , topBlue] = await sharp(body).extract({ left: 300, top: 100, width: 1, height: 1 }).raw().toBuffer();
  assert.ok(topRed > topBlue, 'what was on the left is now on top');

  const thumbnail = await sharp(await ann.ok('GET', `/media/${upload.body.key}/thumbnail`)).metadata();
  assert.deepEqual([thumbnail.width, thumbnail.height, thumbnail.exif], [216, 360, undefined]);
});

test('the type comes from the content, not from the name', async () => {
  const [ann] = await server.family('Ann');
  for (const format of ['png', 'webp']) {
    const key = await uploadImage(ann, await picture().toFormat(format).toBuffer());
    assert.equal((await ann.call('GET', `/media/${key}`)).headers['content-type'], `image/${format}`);
  }
});

test('a large photo is shrunk', async () => {
  const [ann] = await server.family('Ann');
  const key = await uploadImage(ann, await picture(8000, 6000).jpeg().toBuffer());
  assert.equal((await sharp(await ann.ok('GET', `/media/${key}`)).metadata()).width, 2048);
});

test('what is damaged, too large or not an image is refused clearly, and leaves no file', async () => {
  const [ann] = await server.family('Ann');
  const raw = { width: 300, height: 300, channels: 3 };
  const noisy = await sharp(randomBytes(270_000), { raw }).jpeg().toBuffer();
  const padded = (bytes) => Buffer.concat([jpeg], bytes);
  const cases = [
    [formWith(noisy.subarray(0, noisy.length / 2)), 400, /damaged/],
    [formWith((await picture(4000, 3000).jpeg().toBuffer()).subarray(0, 5000)), 400, /damaged/],
    [formWith(jpeg.subarray(0, 20)), 400, /damaged/],
    [formWith('<svg xmlns="http://www.w3.org/2000/svg"><script>alert(1)</script></svg>'), 400, /JPEG, PNG or WebP/],
    [formWith(''), 400, /JPEG, PNG or WebP/],
    [formWith(Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic')), 400, /HEIC/],
    [formWith(jpeg, { field: 'photo' }), 400, /field "file"/],
    [new FormData(), 400, /field "file"/],
    [{ file: 'text' }, 400, /field "file"/],
    [formWith(padded(LIMITS.imageBytes + 1)), 413, /15 MB/],
    [formWith(padded(2 * LIMITS.imageBytes)), 413, /15 MB/],
    [formWith(await picture(8000, 6300).png().toBuffer()), 413, /50 megapixels/],
    [formWith(await picture(4000, 3500).jpeg({ progressive: true }).toBuffer()), 413, /progressive/],
  ];
  for (const [form, status, message] of cases) {
    const reply = await ann.call('POST', '/media', form);
    assert.equal(reply.status, status, String(message));
    assert.match(reply.body.error.message, message);
  }
  assert.deepEqual(await files(ann), []);
  await uploadImage(ann, padded(LIMITS.imageBytes));
});

test('a form that stops half way is refused, and leaves no file', async () => {
  const [ann] = await server.family('Ann');
  const response = await fetch(`${server.url}/api/media`, {
    method: 'POST',
    headers: { authorization: `Bearer ${ann.token}`, 'content-type': 'multipart/form-data; boundary=b' },
    body: Buffer.concat([Buffer.from('--b\r\ncontent-disposition: form-data; name=file; filename=a\r\n\r\n'), jpeg]),
  });
  assert.equal(response.status, 400);
  assert.deepEqual(await files(ann), []);
});

test("until it is attached a file is its uploader's alone, and then the family's", async () => {
  const [[ann, bob], [stranger]] = [await server.family('Ann', 'Bob'), await server.family('Eve')];
  const key = await uploadImage(ann);
  const readers = () => Promise.all([ann, bob, stranger, server.nobody].map((member) => statusOf(member, key)));
  const attach = (member) => member.refusal('PUT', `/entries/${randomUUID()}`, { title: 'Mine', imageKeys: [key] });
  assert.deepEqual(await readers(), [200, 404, 404, 401]);
  assert.deepEqual(await attach(bob), [400, 'invalid']);

  await addEntry(ann, { imageKeys: [key] });
  assert.deepEqual(await readers(), [200, 200, 404, 401]);
  assert.equal(await statusOf(stranger, `${key}/thumbnail`), 404);
  assert.deepEqual(await attach(stranger), [400, 'invalid']);

  await ann.ok('DELETE', `/members/${bob.id}`);
  assert.equal(await statusOf(bob, key), 403);
});

test('a part of a file can be asked for', async () => {
  const [ann] = await server.family('Ann');
  const response = await fetch(`${server.url}/api/media/${await uploadImage(ann)}`, {
    headers: { authorization: `Bearer ${ann.token}`, range: 'bytes=0-1' },
  });
  assert.equal(response.status, 206);
  assert.equal(Buffer.from(await response.arrayBuffer()).toString('hex'), 'ffd8');
});

test("an upload under the phone's own key can be repeated, but not taken over", async () => {
  const [ann, bob] = await server.family('Ann', 'Bob');
  const key = randomUUID();
  const upload = (member) => member.call('POST', `/media?key=${key}`, formWith(jpeg));
  for (const { body } of await Promise.all([upload(ann), upload(ann)])) assert.deepEqual(body, { key });
  assert.equal((await upload(bob)).status, 409);
  assert.equal((await files(ann)).length, 2);
  assert.equal(await statusOf(ann, key), 200);
});

test('a file goes when the last entry lets go of it', async () => {
  const [ann] = await server.family('Ann');
  const key = await uploadImage(ann);
  const [first, second] = [await addEntry(ann, { imageKeys: [key] }), await addEntry(ann, { imageKeys: [key] })];
  await putFields(ann, first, { imageKeys: [] });
  assert.equal(await statusOf(ann, key), 200);
  await ann.ok('DELETE', `/entries/${second.id}`);
  assert.equal(await statusOf(ann, key), 404);
  assert.deepEqual(await files(ann), []);
});

test('an unattached file is kept for 7 days', async () => {
  const [ann] = await server.family('Ann');
  const [loose, attached] = [await uploadImage(ann), await uploadImage(ann)];
  await addEntry(ann, { imageKeys: [attached] });
  server.advance(7 * DAY - 10 * MINUTE);
  await sweepMedia(context);
  assert.equal(await statusOf(ann, loose), 200);

  server.advance(10 * MINUTE);
  assert.equal(await statusOf(ann, loose), 404);
  await sweepMedia(context);
  assert.equal((await files(ann)).length, 2);
  assert.equal(await statusOf(ann, attached), 200);
});

test('the sweep removes what a crash left, but not an upload under way or an unknown family', async () => {
  const [ann] = await server.family('Ann');
  const unknown = { familyId: randomUUID() };
  async function leaveFile({ familyId }) {
    const file = await context.media.newFile(familyId);
    await writeFile(context.media.pathOf(familyId, file), jpeg);
    return file;
  }
  await leaveFile(ann);
  const foreign = await leaveFile(unknown);
  server.advance(2 * HOUR);
  const underWay = await leaveFile(ann);
  await sweepMedia(context);
  assert.deepEqual([await files(ann), await files(unknown)], [[underWay], [foreign]]);
});

test("a family's media has a limit", async () => {
  const [ann] = await server.family('Ann');
  const key = await uploadImage(ann);
  const bytes = LIMITS.mediaBytesPerFamily - 100;
  await context.db.write((tx) => tx.updateTable('media').set({ bytes }).where('key', '=', key).execute());
  assert.deepEqual(await ann.refusal('POST', '/media', formWith(jpeg)), [413, 'too_large']);
  assert.equal((await files(ann)).length, 2);
});

test('a transparent image is put on white', async () => {
  const [ann] = await server.family('Ann');
  const clear = sharp({ create: { width: 8, height: 8, channels: 4, background: 'transparent' } });
  const { key } = await ann.ok('POST', '/media', formWith(await clear.png().toBuffer()));
  for (const path of [`/media/${key}`, `/media/${key}/thumbnail`]) {
    const pixels = await sharp((await ann.call('GET', path)).body)
      .raw()
      .toBuffer();
    assert.deepEqual(new Set(pixels), new Set([255]));
  }
});
