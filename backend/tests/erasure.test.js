import assert from 'node:assert/strict';
import { test } from 'node:test';
import lodash from 'lodash';
import { addEntry, putFields, picture, tick, uploadImage } from '../testing/entries.js';
import { createHousehold } from '../testing/household.js';
import { say, speak } from '../testing/messages.js';
import { startTestApp } from '../testing/testApp.js';
import { findTraces, readEverything } from '../testing/traces.js';
import { hashToken } from '../services/accounts/tokens.js';

const mediaIn = (stored) =>
  Object.keys(stored)
    .filter((place) => /^media\W/.test(place))
    .sort();

/** Gives the household's child a hand in all that the others own, and returns what would betray them. */
async function liveFully({ organiser, child, nobody, ...things }) {
  const shared = await addEntry(child, { type: 'todo', title: 'Shared chore', assigneeIds: [organiser.id, child.id] });
  const theirs = await addEntry(organiser, { type: 'todo', points: 50, assigneeIds: [child.id] });
  const addedKey = await uploadImage(child);
  await putFields(child, theirs, { imageKeys: [addedKey] });
  await tick(child, shared);
  await tick(organiser, theirs);
  await child.ok('POST', `/members/${organiser.id}/badges/${things.badgeCode}/praise`, {});
  await organiser.addSpot({ name: 'School', lat: 1, lng: 1, watchedUserIds: [child.id, organiser.id] });
  const received = await say(organiser, 'About that vase', { recipientId: child.id });
  await child.ok('POST', `/messages/${received.id}/read`);
  await organiser.ok('POST', `/messages/${things.direct.id}/read`);
  await child.ok('PUT', '/me/push-token', { token: 'token-of-that-phone' });
  await nobody.ok('POST', '/auth/link', { email: child.credentials.email });

  const { entry, imageKey, looseKey, announcement, direct, voice, scheduled, points } = things;
  return [
    ...[child.id, child.credentials.email, child.nickname, hashToken(child.token), 'token-of-that-phone'],
    ...[entry.title, imageKey, looseKey, addedKey, voice.audioKey],
    ...[announcement, direct, scheduled, received].map(({ text }) => text),
    ...points.flatMap(({ lat }) => [String(Math.round(lat * 1e7))]),
  ];
}

for (const [when, beforehand] of [
  ['as a member', async () => {}],
  [
    'after moving to another family',
    async ({ child, stranger }) => {
      await child.ok('DELETE', `/members/${child.id}`);
      await child.ok('POST', '/families/join', {
        inviteCode: stranger.inviteCode,
        nickname: child.nickname,
        character: 1,
      });
      await speak(child);
    },
  ],
]) {
  test(`an account deleted ${when} leaves nothing in any table or file`, async (t) => {
    const server = await startTestApp();
    t.after(() => server.close());
    const household = await createHousehold(server);
    const withoutOthersPhoto = mediaIn(await readEverything(server.context));
    const keptKey = await uploadImage(household.organiser, await picture(20, 20).png().toBuffer());
    const othersFiles = mediaIn(await readEverything(server.context)).filter(
      (file) => !withoutOthersPhoto.includes(file),
    );
    const traces = await liveFully(household);
    const found = findTraces(await readEverything(server.context), traces).map(([, trace]) => trace);
    assert.deepEqual(new Set(found), new Set(traces), 'the search must be able to find each trace');

    await beforehand(household);
    await household.child.ok('DELETE', '/me');

    const stored = await readEverything(server.context);
    assert.deepEqual(findTraces(stored, traces), []);
    assert.deepEqual(mediaIn(stored), othersFiles);
    assert.match(stored.entries, /Shared chore/);
    await household.organiser.ok('GET', `/media/${keptKey}`);
  });
}

test('once everyone has deleted their account, every table and the media folder are empty', async (t) => {
  const server = await startTestApp();
  t.after(() => server.close());
  const household = await createHousehold(server);
  await liveFully(household);
  for (const who of ['third', 'child', 'removed', 'stranger', 'organiser']) await household[who].ok('DELETE', '/me');

  // Attempts and departures are hashes, and the runs and the lock are about the server alone.
  const impersonal = ['attempts', 'departures.log', 'serverRuns', 'server.lock'];
  const stored = lodash.omit(await readEverything(server.context), impersonal);
  assert.deepEqual(
    Object.entries(stored).filter(([, text]) => text !== '[]'),
    [],
  );
});
