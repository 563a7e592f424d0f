import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MINUTE } from '@family/rules/time/durations';
import { iso } from '@family/rules/time/iso';
import { checkIn } from '../../testing/checkIns.js';
import { addEntry } from '../../testing/entries.js';
import { linkIn, startMailbox } from '../../testing/mailbox.js';
import { startTestApp } from '../../testing/testApp.js';
import { until } from '../../testing/until.js';
import { HOME } from '../../testing/walking.js';
import { pass, report } from '../../testing/warnings.js';

const mailbox = await startMailbox();
const server = await startTestApp(mailbox.env);
after(() => Promise.all([server.close(), mailbox.close()]));

async function prove({ credentials: { email, password } }) {
  await server.nobody.ok('POST', '/auth/link', { email });
  const token = linkIn(mailbox.lastTo(email)).searchParams.get('token');
  await server.nobody.ok('POST', '/auth/link/redeem', { token, password });
}

/** Mum and Dad have proven their addresses, and Gran has not. `sent()` gives `[nickname, subject]` for each mail. */
async function startFamily(t) {
  const members = await server.family('Mum', 'Dad', 'Gran', 'Kid');
  const [mum, dad, gran, kid] = members;
  for (const member of [mum, dad]) await prove(member);
  const send = t.mock.method(server.context.mailer, 'send');
  const nameAt = (address) => members.find(({ credentials }) => credentials.email === address).nickname;
  const sent = () => send.mock.calls.map(({ arguments: [{ to, subject }] }) => [nameAt(to), subject]);
  return { mum, dad, gran, kid, sent };
}

test('a warning that no device has collected in two minutes is mailed, once, with no place in it', async (t) => {
  const { mum, dad, gran, kid, sent } = await startFamily(t);
  const plan = { title: 'Swimming', start: iso(server.now()), place: { name: 'Pool', ...HOME }, lateAlert: true };
  await addEntry(mum, { ...plan, assigneeIds: [kid.id] });
  await report(kid, 3000);
  await pass(server, 10 * MINUTE);
  await dad.ok('POST', '/notifications/acknowledge', { throughId: (await dad.inbox('late'))[0].id });
  await pass(server, MINUTE);
  assert.deepEqual(sent(), []);

  await pass(server, 10 * MINUTE);
  assert.deepEqual(sent(), [['Mum', 'Kid has not arrived for a plan']]);
  await until(() => mailbox.lastTo(mum.credentials.email).includes('Kid has not arrived'), 'the mail');
  assert.doesNotMatch(mailbox.lastTo(mum.credentials.email), /Pool|Swimming|35\.6|139\.7/);
  const roadOf = async (member) => (await member.ok('GET', '/alert-choices')).mail;
  assert.deepEqual([await roadOf(mum), await roadOf(gran)], ['ready', 'unproven']);
});

test('a warning that has been cleared meanwhile is not mailed', async (t) => {
  const { kid, sent } = await startFamily(t);
  await report(kid, 900, { batteryPct: 9 });
  await report(kid, 900, { batteryPct: 50 });
  await pass(server, 3 * MINUTE);
  assert.deepEqual(sent(), []);
});

test('a call for help is mailed at once, and not again as it repeats', async (t) => {
  const { kid, sent } = await startFamily(t);
  await checkIn(kid, 'help');
  await pass(server, 0);
  assert.deepEqual(sent().sort(), [
    ['Dad', 'Kid needs help'],
    ['Mum', 'Kid needs help'],
  ]);
  await pass(server, 10 * MINUTE);
  assert.equal(sent().length, 2);
});
