import { once } from 'node:events';
import { createServer } from 'node:http';
import { HOUR } from '@family/rules/time/durations';
import { createPhone } from '../../testing/phone';

// Plays what can stand between a phone and its server: a proxy, a cache or a Wi-Fi sign-in page.
let answer;
const middlebox = createServer((_, response) =>
  response.writeHead(answer.status, answer.headers).end(answer.body ?? '<html>'),
);
let phone;

beforeAll(() => once(middlebox.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => void middlebox.close());

beforeEach(async () => {
  phone = await createPhone(middlebox.address());
  await phone.app.setServerUrl(phone.radio.url);
  await phone.app.startSession({ token: 'secret', user: { id: 'kid', familyId: 'parks' } });
});
afterEach(() => phone.close());

test.each([
  ['a Wi-Fi sign-in page', 200, true],
  ['a proxy whose server is down', 502, true],
  ['a proxy that wants a password', 401, false],
])('the answer of %s neither delivers a write nor signs out', async (_, status, offline) => {
  answer = { status };
  await phone.app.setSharing(false);
  await phone.app.flushQueue();
  expect(phone.app.getOperations('sharing.switch')).toHaveLength(1);
  expect(phone.app.getOperations('sharing.switch')[0].error).toBeUndefined();
  expect(phone.app.useSession.getState().status).toBe('signedIn');
  expect(phone.app.useConnection.getState().offline).toBe(offline);
});

test('a fresh reply sets the clock, and one that may be cached does not', async () => {
  const headers = { 'X-Server-Time': Date.now() - 5 * HOUR };
  answer = { status: 200, headers: { ...headers, 'Cache-Control': 'private, max-age=86400' } };
  await phone.app.http.get('/media/photo');
  expect(phone.app.readClock().offset).toBe(0);

  const onLeap = jest.fn();
  phone.app.onClockChange(onLeap);
  answer = { status: 200, headers };
  await phone.app.pingServer();
  expect(onLeap).toHaveBeenCalledTimes(1);
  expect(Math.round(phone.app.readClock().offset / HOUR)).toBe(-5);
});

test.each([
  ['mail_failed', false],
  ['store_unavailable', false],
  ['unavailable', true],
])('a 503 of "%s" means offline: %s', async (code, offline) => {
  answer = { status: 503, headers: { 'X-Server-Time': Date.now() }, body: JSON.stringify({ error: { code } }) };
  await expect(phone.app.pingServer()).rejects.toMatchObject({ code });
  expect(phone.app.useConnection.getState().offline).toBe(offline);
});
