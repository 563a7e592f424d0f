import { DAY } from '@family/rules/time/durations';
import { setUpHousehold } from '../../testing/household';

const home = setUpHousehold(() => ({ ...require('./drafts'), ...require('../api/media') }));

const draftsOnDisk = (phone) => [...phone.parts.disk.items.keys()].filter((key) => key.includes('/drafts/'));

async function relaunch(phone) {
  phone.kill();
  await phone.launch();
  await phone.app.loadDrafts();
}

test('the last of many quick changes outlasts a kill, and an erased draft stays erased', async () => {
  const phone = await home.phoneOf(home.kid);
  const { saveDraft } = phone.app;
  await Promise.all(['H', 'He', 'Hello'].map((text) => saveDraft('kept', { text })));
  await Promise.all([saveDraft('erased', { text: 'No' }), saveDraft('erased', null)]);
  await relaunch(phone);
  expect(['kept', 'erased'].map(phone.app.getDraft)).toEqual([{ text: 'Hello' }, null]);
});

test('a draft and its files go after a month', async () => {
  const phone = await home.phoneOf(home.kid);
  phone.parts.files.files.set('file:///app/cache/clip.m4a', Buffer.from('sound'));
  await phone.app.saveDraft('old', { uploadKeys: [await phone.app.keepUpload('file:///app/cache/clip.m4a')] });
  await home.time.pass(31 * DAY);
  await relaunch(phone);
  expect([draftsOnDisk(phone), [...phone.parts.files.files.keys()]]).toEqual([[], ['file:///app/cache/clip.m4a']]);
});

test('drafts go on sign-out, even one that is still being saved', async () => {
  const phone = await home.phoneOf(home.kid);
  await phone.app.saveDraft('first', { text: 'Private' });
  await Promise.all([phone.app.endSession(), phone.app.saveDraft('second', { text: 'Late' })]);
  await phone.signIn(await home.server.signInAgain(home.kid));
  await phone.app.loadDrafts();
  expect([draftsOnDisk(phone), phone.app.getDraft('first')]).toEqual([[], null]);
});

test("a sign-in that merely expired keeps its drafts for that account's return", async () => {
  const phone = await home.phoneOf(home.kid);
  await phone.app.saveDraft('kept', { text: 'Half a thought' });
  await phone.app.expireSession(home.kid.token);
  await phone.signIn(await home.server.signInAgain(home.kid));
  await phone.app.loadDrafts();
  expect(phone.app.getDraft('kept')).toEqual({ text: 'Half a thought' });
});
