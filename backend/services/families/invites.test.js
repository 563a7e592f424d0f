import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { DAY, HOUR } from '@family/rules/time/durations';
import { MEMBER_COLORS } from '@family/rules/accounts/palette';
import { startTestApp } from '../../testing/testApp.js';

const server = await startTestApp({ RATE_LIMIT_FACTOR: '1', PUBLIC_URL: 'https://family.example/' });
after(() => server.close());
beforeEach(() => server.advance(HOUR));

const guess = async (client, inviteCode) => (await client.call('POST', '/families/preview', { inviteCode })).status;

test('a code works as people type it, previews the family, and the family is told of the join', async () => {
  const [organiser] = await server.family('Mum');
  const joiner = await server.signUp();
  const { code, link } = await organiser.ok('GET', '/family/invite');
  assert.match(code, /^[A-HJKMNP-Z2-9]{6}$/);
  assert.match(link, new RegExp(`^https://family.example/join\\?code=${code}&key=\\w{24}$`));

  const inviteCode = ` ${code.slice(0, 3)} ${code.slice(3).toLowerCase()}\n`;
  const preview = await joiner.ok('POST', '/families/preview', { inviteCode });
  assert.deepEqual(preview, { name: 'The Testers', takenColors: [MEMBER_COLORS[0]] });
  const profile = { inviteCode, nickname: 'Kid', character: 3 };
  const taken = await joiner.refusal('POST', '/families/join', { ...profile, color: MEMBER_COLORS[0] });
  assert.deepEqual(taken, [409, 'color_taken']);
  assert.equal((await joiner.ok('POST', '/families/join', profile)).user.color, MEMBER_COLORS[1]);
  assert.deepEqual(
    (await organiser.inbox('family')).map(({ body }) => body),
    ['Kid joined the family'],
  );
  assert.deepEqual(await joiner.refusal('POST', '/families/join', profile), [409, 'in_family']);
});

test('a code lasts 7 days, and is replaced when a member views it after that', async () => {
  const [organiser] = await server.family('Mum');
  const joiner = await server.signUp();
  server.advance(7 * DAY);
  const { status, body } = await joiner.call('POST', '/families/preview', { inviteCode: organiser.inviteCode });
  assert.deepEqual([status, body.error.message], [404, 'Code not found']);
  const { code } = await organiser.ok('GET', '/family/invite');
  assert.notEqual(code, organiser.inviteCode);
  assert.equal(await guess(joiner, code), 200);
});

test('wrong guesses are limited to 10 an hour for an account and 30 for an address', async () => {
  const [{ inviteCode }] = await server.family('Mum');
  for (let account = 0; account < 3; account++) {
    const guesser = await server.signUp();
    assert.equal(await guess(guesser, inviteCode), 200);
    for (let count = 0; count < 10; count++) assert.equal(await guess(guesser, 'WRONG0'), 404);
    assert.equal(await guess(guesser, inviteCode), 429);
  }
  const latecomer = await server.signUp();
  assert.equal(await guess(latecomer, inviteCode), 429);
  server.advance(HOUR);
  assert.equal(await guess(latecomer, inviteCode), 200);
});

test('colours repeat only when all are taken, and a family ends at 30 members', async () => {
  const [organiser] = await server.family('Mum');
  const join = async (count) => {
    server.advance(HOUR);
    const profile = { inviteCode: organiser.inviteCode, nickname: `Kid ${count}`, character: 0 };
    return (await server.signUp()).refusal('POST', '/families/join', profile);
  };
  for (let count = 1; count < 30; count++) await join(count);
  const colors = (await organiser.ok('GET', '/status')).members.map(({ color }) => color);
  assert.deepEqual([colors.length, colors.slice(0, 12)], [30, MEMBER_COLORS]);
  assert.deepEqual(await join(30), [409, 'family_full']);
});
