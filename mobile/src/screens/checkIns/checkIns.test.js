import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '../../../App';
import { thisPhone } from '../../../testing/phone';
import { startServer } from '../../../testing/server';
import { until } from '../../../testing/until';

const PARK = { lat: 35.1, lng: 135.2, accuracyM: 15 };

let server, phone, mum, kid;

const button = (name) => screen.findByRole('button', { name });
const tap = async (name) => void fireEvent.press(await button(name));
const holdHelp = async () => fireEvent(await button('I need help'), 'longPress');
const checkInsOf = async (member) => (await member.api.get('/check-ins')).data.checkIns;
const untilMumHas = (checkIns) => until(async () => expect(await checkInsOf(mum)).toMatchObject(checkIns));
const mumSends = (fields) => mum.api.put(`/check-ins/${randomUUID()}`, fields);

beforeAll(async () => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  jest.spyOn(console, 'warn').mockImplementation();
  server = await startServer();
  phone = await thisPhone(server);
});
beforeEach(async () => {
  [mum, kid] = await server.createFamily('Mum', 'Kid');
  await mum.api.patch('/me', { phoneNumber: '+44 7700 900123' });
  phone.parts.location.place = PARK;
  await phone.signIn(kid);
  render(<App />);
  await button('I need help');
});
afterEach(() => {
  phone.setSignal(true);
  phone.setAppState('active');
  return phone.app.endSession();
});
afterAll(() => {
  phone.close();
  return server.stop();
});

test('one tap checks in with a fresh position, and sharing stays off', async () => {
  await screen.findByText('Each sends this one position. Sharing stays off.');
  await tap("I'm here");

  await untilMumHas([{ kind: 'here', userId: kid.id, point: PARK }]);
  await screen.findByText('You checked in');
  expect((await kid.api.get('/me')).data.user.shareLocation).toBe(false);
});

test('a tap only explains, and a hold can be cancelled', async () => {
  await tap('I need help');
  await screen.findByText('Hold the button to call your family for help');
  await holdHelp();
  await screen.findByText(/^Calling your family in/);
  await tap('Cancel');
  phone.setAppState('background');

  await phone.app.flushQueue();
  expect(await checkInsOf(mum)).toEqual([]);
});

test('putting the phone away calls at once, with no fix and past a stuck queue, and the sender follows it', async () => {
  phone.parts.location.place = null;
  phone.app.defineOperation('endless', { lane: 'messages', send: (_, { signal }) => once(signal, 'abort') });
  const blocker = await phone.app.enqueue('endless', {});
  await holdHelp();
  phone.setAppState('background');
  await untilMumHas([{ kind: 'help', point: null }]);
  await phone.app.discardOperation(blocker.id);
  phone.setAppState('active');
  await screen.findByText('Sent, but nobody has received it yet');
  await screen.findByText('This does not contact emergency services.');

  const [alert] = (await mum.api.get('/notifications')).data.notifications;
  await mum.api.post('/notifications/acknowledge', { throughId: alert.id });
  await screen.findByText('Received by Mum');
  await mum.api.post(`/check-ins/${alert.data.checkInId}/answer`, {});
  await screen.findByText('Mum is on it');
  await tap("I'm safe");
  await untilMumHas([]);
});

test('with no network it says so, offers a call and a text, and later says when it was pressed', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  phone.setSignal(false);
  await holdHelp();
  await tap('Send now');
  await screen.findByText(/^Not sent: no connection/);
  await until(() => expect(phone.app.getOperations().at(-1).payload.point).toMatchObject(PARK));
  await tap('Call Mum');
  await tap('Text Mum');
  expect(openURL.mock.calls.map(([url]) => decodeURIComponent(url))).toEqual([
    'tel:+447700900123',
    expect.stringMatching(/^sms:\+447700900123.body=I need help.*35\.1.*135\.2/),
  ]);

  await server.shiftClock(10 * 60_000);
  phone.setSignal(true);
  await untilMumHas([{ kind: 'help', point: PARK }]);
  const { notifications } = (await mum.api.get('/notifications')).data;
  expect(notifications.filter(({ data }) => data.kind === 'checkIn')).toMatchObject([
    { body: expect.stringMatching(/^Kid needs help.*Pressed at/) },
  ]);
});

test("another member's call can be answered offline, and a request is answered by checking in", async () => {
  await mumSends({ kind: 'help', point: PARK });
  await mumSends({ kind: 'request', askedId: kid.id });
  await screen.findByLabelText('Mum asks you to check in');
  await button('Directions');

  phone.setSignal(false);
  await tap("I'm on it");
  await screen.findByText('Waiting to send');
  phone.setSignal(true);
  await screen.findByText('You are on it');
  await tap('Pick me up');
  await untilMumHas([{ kind: 'pickUp' }, { kind: 'help', answeredBy: kid.id }]);
});
