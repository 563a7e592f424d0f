import { createPhone } from '../../testing/phone';
import { startServer } from '../../testing/server';
import saved from '../../testing/storage-1.0.json';

// What release 1.0 left on a phone that was offline. Every later release must open it, so never regenerate it.

const load = () => ({
  ...require('./entries/replica'),
  ...require('./entries/view'),
  ...require('./location/buffer'),
  ...require('./location/choice'),
});

let server, phone;

/** Writes the saved storage to the phone, as if it had been this member's on this server. */
function install(member) {
  const { serverUrl, userId, familyId } = saved.items.session;
  const { items, folders, files } = JSON.parse(
    JSON.stringify(saved)
      .replaceAll(serverUrl, phone.radio.url)
      .replaceAll(encodeURIComponent(serverUrl), encodeURIComponent(phone.radio.url))
      .replaceAll(userId, member.id)
      .replaceAll(familyId, member.family.id),
  );
  for (const [key, value] of Object.entries(items)) phone.parts.disk.items.set(key, JSON.stringify(value));
  for (const folder of folders) phone.parts.files.folders.add(folder);
  for (const [uri, text] of Object.entries(files)) phone.parts.files.files.set(uri, Buffer.from(text));
  phone.parts.keychain.items.set('token', { value: member.token });
}

beforeAll(async () => {
  server = await startServer();
  phone = await createPhone(server, load);
});
afterAll(() => {
  phone.close();
  return server.stop();
});

test("release 1.0's storage opens with its sign-in, cache, entries and buffer, and its queue is sent", async () => {
  const [kid] = await server.createFamily('Kid');
  phone.kill();
  install(kid);
  await phone.launch();
  const { app } = phone;
  await Promise.all([app.restoreQueries(), app.loadReplica()]);

  expect(app.useSession.getState()).toMatchObject({ status: 'signedIn', userId: kid.id });
  expect(app.cachedMe().family.name).toBe('The Parks');
  expect(app.isSharingHere()).toBe(true);
  const points = app.getOperations(app.POINTS).flatMap(({ payload }) => payload.rows.map(app.toPoint));
  expect(points).toMatchObject([{ lat: 35.01, lng: 135.76, accuracyM: 10, batteryPct: 87 }]);
  const entries = [...app.getView().entries.values()];
  expect(entries.map(({ title }) => title)).toEqual(['Feed the cat', 'Water the plants']);

  await app.flushQueue(['changes']);
  expect((await kid.api.get(`/entries/${entries[1].id}`)).data.entry.title).toBe('Water the plants');
});
