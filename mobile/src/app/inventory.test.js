// Everything that the app stores on a phone. The server's stores are listed in backend/testing/inventory.js.
import { readFileSync, readdirSync } from 'node:fs';
import { join, sep } from 'node:path';
import { DAY } from '@family/rules/time/durations';
import { setUpHousehold } from '../../testing/household';
import { until } from '../../testing/until';

/** Each file that writes to the phone, and what ends what it writes besides leaving, deletion and signing out. */
const WRITERS = {
  'api/queryClient.js': 'whereabouts after 3 days without a refresh, and messages after 30',
  'api/media.js': 'a file, once it is sent or its draft ends',
  'sync/drafts.js': 'a draft, after 30 days',
  'sync/operations.js': 'a write once it is sent or discarded, and unsent points after a day',
  'sync/entries/journal.js': 'an entry, when it is deleted',
  'sync/location/captureState.js': 'the last fix, at the next one',
  'sync/location/fences.js': "the spots' circles, when they change",
  'sync/location/jobBudget.js': 'times only',
  'alerts/delivery.js': 'ids only',
  'alerts/lastCheck.js': 'a time only',
  'stores/sharing.js': 'a switch only',
  'screens/onboarding/useFirstSteps.js': 'switches only',
  // These belong to the phone, and stay.
  'stores/session.js': 'ids only',
  'api/signOut.js': 'an old token, once its server has heard of the sign-out',
  'stores/appearance.js': 'a choice only',
  'stores/pendingInvite.js': 'a code only',
  'sync/clock.js': 'a time only',
};
const WRITES = /\b(writeStored|writeToken|writeText|copyFile|createJSONStorage)\(/;

const HOME = { lat: 35.0123456, lng: 135.7654321 };
const WORDS = ['Feed the axolotl', 'I broke the vase', 'Half a thought'];

const home = setUpHousehold(() => ({
  ...require('../api/account'),
  ...require('../api/media'),
  ...require('../sync/drafts'),
  ...require('../sync/entries'),
}));

const everythingOn = ({ parts: { disk, files } }) => [...disk.items, ...files.files].flat().join('\n');

/** The kid's phone, once it holds their mum's whereabouts and the family's words. */
async function usedPhone() {
  const { mum, kid, time } = home;
  await mum.api.patch('/me', { shareLocation: true });
  await mum.api.post('/locations', { points: [{ ...HOME, accuracyM: 10, recordedAt: new Date(time.now() + 1000) }] });
  await mum.api.put(`/entries/${crypto.randomUUID()}`, { type: 'todo', title: WORDS[0] });
  await mum.api.put(`/messages/${crypto.randomUUID()}`, { text: WORDS[1] });

  const phone = await home.phoneOf(kid);
  const { app } = phone;
  app.persistQueries();
  for (const [queryKey, path] of [
    [['status'], '/status'],
    [['inbox'], '/notifications'],
    [['thread', 'everyone'], '/messages?with=everyone'],
  ]) {
    const queryFn = async () => (await app.http.get(path)).data;
    await app.queryClient.fetchQuery({ queryKey, queryFn, meta: { persist: true } });
  }
  await app.refreshEntries();
  phone.parts.files.files.set('file:///app/cache/photo.jpg', Buffer.from('A photo'));
  await app.saveDraft('thread/everyone', {
    text: WORDS[2],
    uploadKeys: [await app.keepUpload('file:///app/cache/photo.jpg')],
  });
  phone.parts.files.files.delete('file:///app/cache/photo.jpg');
  await until(() => [HOME.lat, 'A photo', ...WORDS].forEach((it) => expect(everythingOn(phone)).toContain(String(it))));
  return phone;
}

test('every file that writes to the phone is listed', () => {
  const source = join(__dirname, '..');
  const writers = readdirSync(source, { recursive: true })
    .filter((file) => file.endsWith('.js') && !file.endsWith('.test.js') && !file.startsWith('device'))
    .filter((file) => WRITES.test(readFileSync(join(source, file), 'utf8')));
  expect(writers.map((file) => file.replaceAll(sep, '/')).sort()).toEqual(Object.keys(WRITERS).sort());
});

test('with no network, whereabouts are gone after three days and messages after thirty', async () => {
  const phone = await usedPhone();
  async function openAfter(ms) {
    phone.kill();
    home.time.setPhoneClockOutBy(ms);
    await phone.launch();
    await Promise.all([phone.app.restoreQueries(), phone.app.loadDrafts()]);
    return everythingOn(phone);
  }

  expect(await openAfter(2 * DAY)).toContain(String(HOME.lat));
  expect(await openAfter(4 * DAY)).not.toContain(String(HOME.lat));
  expect(everythingOn(phone)).toContain(WORDS[1]);
  expect(phone.app.queryClient.getQueryData(['status']).members).toMatchObject([
    { nickname: 'Mum' },
    { nickname: 'Kid' },
  ]);
  expect(await openAfter(31 * DAY)).not.toMatch(/I broke the vase|Half a thought|A photo/);
});

test.each([
  ['is removed', async ({ app }) => home.mum.api.delete(`/members/${home.kid.id}`).then(app.refreshMe)],
  ['deletes their account', ({ app }) => app.deleteAccount()],
  ['signs out', ({ app }) => app.signOut()],
])('nothing of the family is left once the member %s', async (_, end) => {
  const phone = await usedPhone();
  await end(phone);
  await until(() => {
    for (const trace of [HOME.lat, 'A photo', 'Mum', ...WORDS])
      expect(everythingOn(phone)).not.toContain(String(trace));
    expect([...phone.parts.disk.items.keys()].filter((key) => key.includes(home.kid.family.id))).toEqual([]);
    expect([...phone.parts.files.files.keys()]).toEqual([]);
  });
});
