import { addPhoto, entryOn, filesIn, loadEntries, pickFile, restart, settle } from '../../../testing/entries';
import { setUpHousehold } from '../../../testing/household';
import { until } from '../../../testing/until';

const home = setUpHousehold(loadEntries);
const TRIP = { type: 'plan', title: 'Trip', start: '2130-05-01', allDay: true };

const keysOnServer = async (id) => (await home.mum.api.get(`/entries/${id}`)).data.entry.imageKeys;
const sourceOf = ({ app }, key, options) => app.queryClient.fetchQuery(app.mediaSourceQuery(key, options));
const statusesOn = (phone, id) => entryOn(phone, id).images.map(({ status }) => status);
const queuedFiles = (phone) => filesIn(phone, 'documents/uploads');

async function phoneWithEntry() {
  const phone = await home.phoneOf(home.kid);
  const id = await phone.app.createEntry(TRIP);
  await settle(phone);
  return { phone, id };
}

test('acceptance 10: an entry and its image wait offline, outlast a restart and a cleared cache, then sync', async () => {
  const phone = await home.phoneOf(home.kid);
  phone.setSignal(false);
  const id = await phone.app.createEntry(TRIP);
  const picked = pickFile(phone);
  const key = await addPhoto(phone, id, picked);
  phone.parts.files.files.delete(picked);
  await restart(phone);
  expect(entryOn(phone, id)).toMatchObject({ sync: { status: 'pending' }, images: [{ key, status: 'pending' }] });
  expect(await sourceOf(phone, key)).toEqual({ uri: queuedFiles(phone)[0] });

  const progress = new Set();
  phone.app.onOperationsChange((operations) => operations.forEach((it) => it.progress && progress.add(it.progress)));
  phone.setSignal(true);
  await settle(phone);
  expect([...progress]).toEqual([expect.closeTo(0.5), 1]);
  expect(entryOn(phone, id)).toMatchObject({ sync: null, images: [{ key, status: 'saved' }] });
  expect([await keysOnServer(id), queuedFiles(phone)]).toEqual([[key], []]);

  const { uri, headers } = await sourceOf(phone, key, { thumbnail: true });
  expect(uri).toBe(`${phone.radio.url}/api/media/${key}/thumbnail`);
  const reply = await home.mum.api.get(uri, { headers });
  expect([headers.Authorization, reply.headers['content-type']]).toEqual([`Bearer ${home.kid.token}`, 'image/jpeg']);
  expect(await sourceOf(phone, key)).toMatchObject({ uri: `${phone.radio.url}/api/media/${key}` });
});

test('an upload that breaks off leaves the entry saved, and can be retried after a restart', async () => {
  const { phone, id } = await phoneWithEntry();
  phone.setSignal(false);
  const key = await addPhoto(phone, id);
  await until(() => expect(statusesOn(phone, id)).toEqual(['stalled']));
  await restart(phone);
  expect(entryOn(phone, id)).toMatchObject({ sync: null, images: [{ status: 'stalled' }] });

  phone.setSignal(true);
  await phone.app.retryImage(key);
  await until(() => expect(statusesOn(phone, id)).toEqual(['saved']));
});

test('lost replies add an image once', async () => {
  const { phone, id } = await phoneWithEntry();
  const keys = [];
  for (const request of [/POST \/api\/media/, /PUT .*images/]) {
    phone.radio.loseNextReply(request);
    keys.push(await addPhoto(phone, id));
    await settle(phone);
  }
  expect(phone.radio.requests.filter((request) => request.startsWith('POST /api/media'))).toHaveLength(4);
  expect(await keysOnServer(id)).toEqual(keys);
});

test("a damaged image fails with the server's reason, and the next goes ahead", async () => {
  const { phone, id } = await phoneWithEntry();
  const damaged = await addPhoto(phone, id, pickFile(phone, Buffer.from('ffd8ff00', 'hex')));
  await addPhoto(phone, id);
  await settle(phone);
  expect(entryOn(phone, id).images).toMatchObject([
    { status: 'saved' },
    { key: damaged, status: 'failed', message: 'This image is damaged and cannot be read' },
  ]);
  await phone.app.removeImage(id, damaged);
  await settle(phone);
  expect([statusesOn(phone, id), queuedFiles(phone)]).toEqual([['saved'], []]);
});

test('a fifth image fails visibly and stays on its phone until there is room', async () => {
  const { phone, id } = await phoneWithEntry();
  const mums = await home.phoneOf(home.mum);
  await mums.app.pullChanges();
  mums.setSignal(false);
  const fifth = await addPhoto(mums, id);
  for (let count = 0; count < 4; count++) await addPhoto(phone, id);
  await settle(phone);
  mums.setSignal(true);
  await settle(mums);
  await restart(mums);
  expect(entryOn(mums, id).images[4]).toEqual({
    key: fifth,
    status: 'failed',
    message: expect.stringMatching(/most 4/),
  });
  expect(queuedFiles(mums)).toHaveLength(1);

  const [first, ...others] = await keysOnServer(id);
  await mums.app.removeImage(id, first);
  await mums.app.retryImage(fifth);
  await settle(mums);
  expect(await keysOnServer(id)).toEqual([...others, fifth]);
});

test('a queued image goes with its entry, whoever deletes it', async () => {
  const { phone, id } = await phoneWithEntry();
  phone.setSignal(false);
  const own = await phone.app.createEntry(TRIP);
  for (const entryId of [id, own]) await addPhoto(phone, entryId);
  await phone.app.removeEntry(own);
  await home.mum.api.delete(`/entries/${id}`);
  phone.setSignal(true);
  await settle(phone);
  await until(() => expect(queuedFiles(phone)).toEqual([]));
  expect([phone.app.getView().entries.size, phone.app.getOperations()]).toEqual([0, []]);
});

test("an expired sign-in keeps a queued image for the account's return, and signing out does not", async () => {
  const { phone, id } = await phoneWithEntry();
  await home.kid.api.post('/auth/sign-out', {});
  const key = await addPhoto(phone, id);
  await until(() => expect(phone.app.useSession.getState().status).toBe('signedOut'));
  await phone.signIn(await home.server.signInAgain(home.kid));
  await settle(phone);
  expect(await keysOnServer(id)).toEqual([key]);

  phone.setSignal(false);
  await addPhoto(phone, id);
  await phone.app.endSession();
  expect(queuedFiles(phone)).toEqual([]);
});
