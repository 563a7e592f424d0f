import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { HOUR, MINUTE } from '@family/rules/time/durations';
import { setUpHousehold } from '../../../testing/household';
import { until } from '../../../testing/until';

const SOUND = readFileSync(require.resolve('../../../../backend/testing/recordings/plain.m4a'));
const household = setUpHousehold(() => ({ ...require('.'), ...require('../../api/media') }));

const threadOf = async (member) => (await member.api.get('/messages?with=everyone')).data.messages;
const inMinutes = (count) => ({ sendAt: household.time.now() + count * MINUTE, chosenAt: household.time.now() });
const uploadsOn = (phone) => [...phone.parts.files.files.keys()].filter((uri) => uri.includes('/uploads/'));

async function drain(phone) {
  phone.setSignal(true);
  await until(async () => {
    await phone.app.flushQueue();
    expect(phone.app.getOperations()).toEqual([]);
  });
}

async function clipOn(phone) {
  const uri = 'file:///app/cache/recording.m4a';
  phone.parts.files.files.set(uri, SOUND);
  return { uri, audioKey: await phone.app.keepUpload(uri), durationS: 2 };
}

test('messages written offline outlast a kill, a cleared cache and a lost reply, and arrive once and in order', async () => {
  const phone = await household.phoneOf(household.mum);
  const clip = await clipOn(phone);
  phone.setSignal(false);
  await phone.app.queueText(null, 'Listen');
  await phone.app.queueVoice(null, clip);
  await phone.app.queueText(null, 'Got that?');

  phone.kill();
  phone.parts.files.files.delete(clip.uri);
  await phone.launch();
  phone.radio.loseNextReply(/POST \/api\/media/);
  await drain(phone);

  const messages = await threadOf(household.kid);
  expect(messages.map(({ text, kind }) => text ?? kind)).toEqual(['Got that?', 'voice', 'Listen']);
  expect(uploadsOn(phone)).toEqual([]);
});

test('of messages scheduled offline, one whose time has passed goes on arrival, and one nearly due still waits', async () => {
  const phone = await household.phoneOf(household.mum);
  phone.setSignal(false);
  await phone.app.queueText(null, 'Passed', inMinutes(5));
  await phone.app.queueText(null, 'Nearly due', inMinutes(60.9));

  await household.time.pass(HOUR);
  await drain(phone);

  expect(await threadOf(household.mum)).toMatchObject([
    { text: 'Nearly due', status: 'scheduled' },
    { text: 'Passed', status: 'sent' },
  ]);
});

test('cancelling a message that is still queued holds, whether or not the server has it', async () => {
  const phone = await household.phoneOf(household.mum);
  phone.radio.loseNextReply(/PUT \/api\/messages/);
  const arrived = await phone.app.queueText(null, 'Reached the server', inMinutes(5));
  await until(async () => expect(await threadOf(household.mum)).toHaveLength(1));
  phone.setSignal(false);
  const waiting = await phone.app.queueVoice(null, await clipOn(phone), inMinutes(5));

  for (const operation of [arrived, waiting]) await phone.app.cancelScheduled({ ...operation.payload, operation });
  await drain(phone);

  expect([await threadOf(household.mum), uploadsOn(phone)]).toEqual([[], []]);
});

test('cancelling a message that the server holds fails at once with no network', async () => {
  const phone = await household.phoneOf(household.mum);
  const sendAt = new Date(inMinutes(5).sendAt).toISOString();
  const { message } = (await household.mum.api.put(`/messages/${randomUUID()}`, { text: 'Later', sendAt })).data;
  phone.setSignal(false);

  await expect(phone.app.cancelScheduled(message)).rejects.toMatchObject({ code: 'offline' });
});

test('a message to someone who has gone fails, and blocks neither a read mark nor the next message', async () => {
  const { mum, kid } = household;
  const phone = await household.phoneOf(mum);
  const { message } = (await kid.api.put(`/messages/${randomUUID()}`, { text: 'Bye' })).data;
  phone.setSignal(false);
  await phone.app.queueText(kid.id, 'Wait');
  await phone.app.queueReadMark(message.id);
  await phone.app.queueText(null, 'Anyone?');

  await kid.api.delete('/me');
  phone.setSignal(true);
  await phone.app.flushQueue();

  await until(() => expect(phone.app.getOperations()).toMatchObject([{ status: 'failed', payload: { text: 'Wait' } }]));
  expect(await threadOf(mum)).toMatchObject([{ text: 'Anyone?' }]);
});

test('a clip whose upload alone keeps failing lets the messages behind it go', async () => {
  const phone = await household.phoneOf(household.mum);
  const { app } = phone;
  const breakUploads = app.http.interceptors.request.use((request) => {
    if (request.url.startsWith('/media')) phone.radio.loseNextReply(/POST \/api\/media/);
    return request;
  });
  const voice = await app.queueVoice(null, await clipOn(phone));
  await app.queueText(null, 'Behind it');

  await until(async () => {
    await app.pingServer();
    await app.flushQueue();
    expect(app.getOperations()).toMatchObject([{ id: voice.id, status: 'failed' }]);
  });
  expect(await threadOf(household.kid)).toMatchObject([{ text: 'Behind it' }]);

  app.http.interceptors.request.eject(breakUploads);
  await app.retryOperation(voice.id);
  await drain(phone);
  expect(await threadOf(household.kid)).toHaveLength(2);
});
