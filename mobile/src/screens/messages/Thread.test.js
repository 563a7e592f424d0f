import { randomUUID } from 'node:crypto';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { FlatList, Linking } from 'react-native';
import { App } from '../../../App';
import { thisPhone } from '../../../testing/phone';
import { startServer } from '../../../testing/server';
import { until } from '../../../testing/until';

const RECORD = 'Record a voice message';
const touchAt = (pageX) => ({ nativeEvent: { pageX } });

let server, phone, audio, mum, kid;

const button = (name) => screen.findByRole('button', { name });
const tap = async (name) => void fireEvent.press(await button(name));
const thread = async () => (await kid.api.get('/messages?with=everyone')).data.messages;
const messagesOnceThereAre = (count) =>
  until(async () => {
    const messages = await thread();
    expect(messages).toHaveLength(count);
    return messages;
  });
const recordingEnds = () => waitFor(() => expect(screen.queryAllByText(/\/ 1:00/).length).toBe(0));

/** Nothing is laid out here, so the list is told what a phone would find in view. */
const bringIntoView = (...messages) =>
  screen
    .UNSAFE_getByType(FlatList)
    .props.onViewableItemsChanged({ viewableItems: messages.map(({ id }) => ({ key: id })) });
const kidSays = async (text) => (await kid.api.put(`/messages/${randomUUID()}`, { text })).data.message;

async function hold() {
  const record = await button(RECORD);
  fireEvent(record, 'pressIn', touchAt(350));
  fireEvent(record, 'longPress', touchAt(350));
}

const letGoAt = async (pageX) => fireEvent(await button(RECORD), 'pressOut', touchAt(pageX));

async function speakFor(ms) {
  await waitFor(() => expect(audio.recorder?.state).toBe('recording'));
  await screen.findByText(/^(Recording|Slide left to cancel)$/);
  audio.recordedMs = ms;
}

async function sendClip() {
  await hold();
  await speakFor(2000);
  await letGoAt(340);
  await recordingEnds();
}

beforeAll(async () => {
  // A real server answers when it likes, so its updates cannot be wrapped in `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  server = await startServer();
  phone = await thisPhone(server);
  ({ audio } = phone.parts);
});
beforeEach(async () => {
  Object.assign(audio, { permission: 'undetermined', answer: 'granted', isBusy: false, recorder: null, players: [] });
  [mum, kid] = await server.createFamily('Mum', 'Kid');
  await phone.signIn(mum);
  render(<App />);
  fireEvent.press(await screen.findByRole('tab', { name: 'Messages' }));
  await tap(/^Everyone/);
  await screen.findByText('Say hello');
});
afterEach(() => {
  phone.setSignal(true);
  phone.setAppState('active');
  phone.parts.files.isFull = false;
  return phone.app.endSession();
});
afterAll(() => {
  phone.close();
  return server.stop();
});

test('holding records AAC and letting go sends it, while a slide or a slip sends nothing', async () => {
  await hold();
  await speakFor(3000);
  await letGoAt(200);
  await recordingEnds();
  await hold();
  await speakFor(100);
  await letGoAt(350);
  await screen.findByText(/too short/);
  await sendClip();

  const [message] = await messagesOnceThereAre(1);
  expect(message).toMatchObject({ kind: 'voice', durationS: 2, senderId: mum.id });
  expect((await kid.api.get(`/media/${message.audioKey}`)).headers['content-type']).toBe('audio/mp4');
  expect(audio.recorder.options).toMatchObject({ extension: '.m4a', numberOfChannels: 1 });
  expect(audio.mode.allowsRecording).toBe(false);
});

test.each([
  ['reaches 60 seconds', () => (audio.recordedMs = 60_040)],
  ['goes to the background', () => phone.setAppState('background')],
])('a recording started by a tap stops when it %s, and waits to be sent', async (_, interrupt) => {
  await tap(RECORD);
  await speakFor(2000);
  interrupt();

  await screen.findByText('Ready to send');
  await waitFor(() => expect(audio.recorder.state).toBe('idle'));
  expect(await thread()).toEqual([]);
  await tap('Send voice message');
  await messagesOnceThereAre(1);
});

test('letting go to answer the permission prompt leaves the microphone off', async () => {
  let allow;
  audio.answer = new Promise((resolve) => (allow = () => resolve('granted')));
  await hold();
  await screen.findByText('Starting');
  await letGoAt(350);
  allow();

  await recordingEnds();
  expect(audio.recorder).toBeNull();
});

test('a recording goes on while iOS is still putting the permission prompt away', async () => {
  phone.setAppState('inactive');
  await tap(RECORD);
  await speakFor(2000);

  await screen.findByText('0:02 / 1:00');
  expect(audio.recorder.state).toBe('recording');
  await tap('Discard the recording');
  await recordingEnds();
});

test('a microphone that is already allowed is not asked for again', async () => {
  Object.assign(audio, { permission: 'granted', answer: 'denied' });
  await sendClip();
  await messagesOnceThereAre(1);
});

test('a microphone that another app holds says so, and works once it is free', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  audio.isBusy = true;
  await tap(RECORD);
  await screen.findByText(/Another app may be using the microphone/);
  await recordingEnds();

  audio.isBusy = false;
  await sendClip();
  await messagesOnceThereAre(1);
});

test('a denied microphone leads to Settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  audio.answer = 'denied';

  await tap(RECORD);
  await screen.findByText('The microphone is off');
  await tap('Open Settings');

  expect(openSettings).toHaveBeenCalled();
});

test('a clip that cannot be saved waits to be sent again', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  await tap(RECORD);
  await speakFor(2000);
  const { stop } = audio.recorder;
  audio.recorder.stop = () => stop().then(() => (phone.parts.files.isFull = true));

  await tap('Send voice message');
  await screen.findByText('The message could not be saved on this device');
  phone.parts.files.isFull = false;
  await tap('Send voice message');

  await messagesOnceThereAre(1);
});

test('clips play from the server with the token, and one at a time', async () => {
  await sendClip();
  await sendClip();
  const [newest] = await messagesOnceThereAre(2);
  await waitFor(() => expect(phone.app.getOperations()).toEqual([]));
  const playFirstIdle = () => fireEvent.press(screen.getAllByRole('button', { name: 'Play voice message, 0:02' })[0]);

  playFirstIdle();
  await waitFor(() => expect(audio.players[0]?.isPlaying).toBe(true));
  expect(audio.players[0].source).toMatchObject({
    uri: expect.stringContaining(`/api/media/${newest.audioKey}/clip.m4a`),
    headers: { Authorization: `Bearer ${mum.token}` },
  });
  expect(audio.mode.playsInSilentMode).toBe(true);

  playFirstIdle();
  await waitFor(() => expect(audio.players[1]?.isPlaying).toBe(true));
  expect(audio.players[0]).toMatchObject({ isPlaying: false, isReleased: true });

  await tap('Pause voice message');
  await waitFor(() => expect(audio.players[1]).toMatchObject({ isPlaying: false, isReleased: false }));
});

async function playNewClip() {
  await sendClip();
  await messagesOnceThereAre(1);
  await waitFor(() => expect(phone.app.getOperations()).toEqual([]));
  await tap(/^Play voice message/);
  await waitFor(() => expect(audio.players[0]?.isPlaying).toBe(true));
  return audio.players[0];
}

test('a clip waits while it buffers, and shows as stopped once the system has cut it off', async () => {
  const player = await playNewClip();
  player.report({ currentTime: 0.5 });
  player.report({ currentTime: 1, playing: false, isBuffering: true });
  await screen.findByText('0:01');
  await button('Pause voice message');

  player.pause();
  player.report({ currentTime: 1 });

  await button(/^Play voice message/);
  await waitFor(() => expect(player.isReleased).toBe(true));
});

test.each([
  ['its format', true, 'This device cannot play that voice message'],
  ['the network', false, 'The voice message could not be loaded'],
])('a clip that fails because of %s says so', async (_, hasSignal, words) => {
  const player = await playNewClip();
  phone.setSignal(hasSignal);
  player.report({ error: 'Cannot Open' });
  await screen.findByText(words);
});

test('text that is too long is kept, with its error, and a draft outlasts leaving the thread', async () => {
  fireEvent.changeText(screen.getByLabelText('Message'), 'x'.repeat(1001));
  await screen.findByText('A message can have at most 1000 characters');
  expect(await button('Send')).toBeDisabled();

  fireEvent.changeText(screen.getByLabelText('Message'), 'Half a thought');
  await tap('Back');
  await tap(/^Everyone/);
  await tap('Send');

  expect(await messagesOnceThereAre(1)).toMatchObject([{ text: 'Half a thought' }]);
});

test('a message that arrives while the app is behind stays unread until it comes to the front', async () => {
  phone.setAppState('background');
  const message = await kidSays('Hello?');
  await screen.findByText('Hello?');
  bringIntoView(message);
  expect(await thread()).toMatchObject([{ readBy: [] }]);

  phone.setAppState('active');

  await until(async () => expect(await thread()).toMatchObject([{ readBy: [mum.id] }]));
});

test('a refused message says why, and can be deleted', async () => {
  await phone.app.enqueue('message.send', {
    ...{ id: randomUUID(), senderId: mum.id, recipientId: null, kind: 'voice', audioKey: randomUUID(), durationS: 3 },
    writtenAt: new Date().toISOString(),
  });

  await screen.findByText(/^Not sent\. Voice clip not found/);
  await tap('Delete');
  await screen.findByText('Delete this message?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1));

  await screen.findByText('Say hello');
});

test('a message whose recipient left before it could be sent shows in the thread list', async () => {
  await tap('Back');
  await tap(/^Kid/);
  phone.setSignal(false);
  fireEvent.changeText(await screen.findByLabelText('Message'), 'Wait for me');
  await tap('Send');
  await tap('Back');

  await kid.api.delete(`/members/${kid.id}`);
  phone.setSignal(true);

  await screen.findByText('To members who have left');
  await screen.findByText('Wait for me');
  await tap('Delete');
  await screen.findByText('Delete this message?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1));
  await waitFor(() => expect(phone.app.getOperations()).toEqual([]));
});

test('only what has been on screen is marked as read, from the first unread message on', async () => {
  const [first, second, third] = [await kidSays('One'), await kidSays('Two'), await kidSays('Three')];
  const readTexts = async () => (await thread()).filter(({ readBy }) => readBy.length > 0).map(({ text }) => text);
  await screen.findByText('Three');

  bringIntoView(second);
  await screen.findByText('More unread above');
  expect([await readTexts(), phone.app.getOperations()]).toEqual([[], []]);
  bringIntoView(first);
  await until(async () => expect(await readTexts()).toEqual(['Two', 'One']));
  bringIntoView(third);
  await until(async () => expect(await readTexts()).toHaveLength(3));
});

test('a finished recording and its send time outlast leaving, and a time that has passed is asked about', async () => {
  await tap('Send later');
  await tap('Use this time');
  await tap(RECORD);
  await speakFor(60_000);
  await until(() => expect([...phone.parts.disk.items.values()].join()).toMatch(/"timing".*"audioKey"/));
  await screen.findByText('Ready to send');
  await tap('Back');
  await tap(/^Everyone/);
  await screen.findByText('Ready to send');
  await screen.findByText(/^Sends /);

  await server.shiftClock(3 * 3_600_000);
  await phone.app.pingServer();
  await tap('Send voice message');
  await button('Pick another time');
  expect(await thread()).toEqual([]);
  await tap('Send now');
  expect(await messagesOnceThereAre(1)).toMatchObject([{ kind: 'voice', status: 'sent' }]);
});

test('a cancel that the server has not heard says so, and says when it came too late', async () => {
  phone.setSignal(false);
  fireEvent.changeText(screen.getByLabelText('Message'), 'Never mind');
  await tap('Send later');
  await tap('Schedule');
  await tap(/^1 scheduled/);
  // As if the request had arrived and only its reply was lost.
  const [{ payload }] = phone.app.getOperations();
  await mum.api.put(`/messages/${payload.id}`, payload);
  await tap(/^Cancel the message/);
  await tap('Cancel message');
  await screen.findByText('Not cancelled yet');

  await server.shiftClock(6 * 3_600_000);
  phone.setSignal(true);
  await screen.findByText('That message has already been sent');
});
