import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createHousehold } from '../testing/household.js';
import { assertAsDocumented } from '../testing/replies.js';
import { ROUTES, exampleOf, nameOf, toCall } from '../testing/routeTable.js';
import { startTestApp } from '../testing/testApp.js';

const server = await startTestApp();
after(() => server.close());
const neverChanged = await createHousehold(server);

const privateTo = ({ child, direct, voice, scheduled, looseKey }) => [
  ...[direct.id, direct.text, voice.audioKey, scheduled.id, scheduled.text, looseKey],
  ...[child.credentials.email, child.token, '$argon2'],
];

const familyOnly = ({ organiser, child, spot, entry, imageKey, announcement, inviteCode, points }) => [
  ...[organiser.familyId, organiser.id, child.id, child.nickname, inviteCode, spot.id, spot.name],
  ...[entry.id, entry.title, imageKey, announcement.text, points.at(-1).lat.toFixed(7).slice(0, -1)],
];

async function callAs(who, name, household, secrets = []) {
  const reply = await household[who].call(...toCall(name, await exampleOf(name, household)));
  assertAsDocumented(server.app, name, reply);
  const { status, body } = reply;
  const text = Buffer.isBuffer(body) ? body.toString('latin1') : JSON.stringify(body);
  assert.deepEqual(
    secrets.filter((secret) => text.includes(secret)),
    [],
    `the reply to ${who} gives too much away`,
  );
  return status < 300 ? 'ok' : status;
}

test('testing/routes/ has every route, and no other', () => {
  assert.deepEqual(Object.keys(ROUTES).sort(), server.app.apiRoutes.map(nameOf).sort());
});

for (const [name, [expected, , insider = 'child']] of Object.entries(ROUTES)) {
  test(name, async () => {
    const household = name.startsWith('GET') ? neverChanged : await createHousehold(server);
    const before = await household.read();
    const answers = {};

    for (const who of ['nobody', 'removed', 'stranger']) {
      answers[who] = await callAs(who, name, household, [...familyOnly(household), ...privateTo(household)]);
    }
    assert.deepEqual(await household.read(), before, 'an outsider changed what the family sees');

    answers.third = await callAs('third', name, household, privateTo(household));
    assert.deepEqual(answers, expected);
    if (answers.third !== 'ok') assert.deepEqual(await household.read(), before, 'a refused call changed something');

    // So that the refusals are about who asked, and not about a mistake in the request.
    if (answers.third !== 'ok' && !(insider in answers)) assert.equal(await callAs(insider, name, household), 'ok');
  });
}

test('the code that a removed member knew no longer lets them see or join the family', async () => {
  const { removed } = neverChanged;
  const body = { inviteCode: removed.inviteCode, nickname: 'Back', character: 0 };
  for (const path of ['/families/preview', '/families/join']) {
    assert.deepEqual(await removed.refusal('POST', path, body), [404, 'not_found']);
  }
});
