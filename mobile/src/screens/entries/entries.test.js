import { randomUUID } from 'node:crypto';
import { addDays } from '@family/rules/time/days';
import { HOUR, MINUTE } from '@family/rules/time/durations';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { App } from '../../../App';
import { thisPhone } from '../../../testing/phone';
import { describeImage, photoAsset } from '../../../testing/photos';
import { startServer } from '../../../testing/server';
import { tapNotification } from '../../../testing/system';
import { t } from '../../i18n';
import { forgetDrafts } from '../../sync/drafts';
import { formatClock, localTime } from '../../utils/time';
import { controlTime } from '../../../testing/time';

// Times with no offset are in the machine's zone, whichever that is.
const at = (wallTime) => localTime(wallTime).toMillis();
const instant = (wallTime) => new Date(at(wallTime)).toISOString();

let server, time, phone, mum, kid;

beforeAll(async () => {
  // A real server answers when it likes, so its updates cannot be wrapped in `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  server = await startServer();
  time = controlTime(server);
  await time.skipTo(at('2031-06-12T07:00'));
  phone = await thisPhone(server);
});
beforeEach(async () => {
  [mum, kid] = await server.createFamily('Mum', 'Kid');
  await phone.signIn(mum);
});
afterEach(() => act(() => phone.app.endSession()));
afterAll(() => {
  time.release();
  phone.close();
  return server.stop();
});

const tap = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));
const put = async (fields, id = randomUUID()) => (await kid.api.put(`/entries/${id}`, fields)).data.entry;

const pendingReminders = () =>
  [...phone.parts.notifications.scheduled.values()]
    .map(({ content, trigger }) => ({ ...content, at: Math.round(trigger.date / MINUTE) * MINUTE }))
    .sort((a, b) => a.at - b.at);

async function pickMoment(label, wallTime) {
  const timestamp = at(wallTime);
  if (Platform.OS === 'ios') {
    return fireEvent(await screen.findByLabelText(label), 'change', { nativeEvent: { timestamp, utcOffset: 0 } });
  }
  phone.parts.pickerDialogs.answer = timestamp;
  const before = screen.getByLabelText(label).props.accessibilityValue.text;
  await tap(label);
  await waitFor(() => expect(screen.getByLabelText(label).props.accessibilityValue.text).not.toBe(before));
}

async function pickChoice(label, text) {
  if (Platform.OS === 'ios') await tap(label);
  const picker = (await screen.findAllByLabelText(label)).find(({ props }) => props.items);
  const position = picker.props.items.findIndex((item) => item.label === text);
  const { value } = picker.props.items[position];
  if (Platform.OS === 'ios') fireEvent(picker, 'change', { nativeEvent: { newValue: value, newIndex: position } });
  else fireEvent(picker, 'select', { nativeEvent: { position } });
}

test("a plan made with the phone's own pickers and camera reaches the server, and its reminder is set", async () => {
  render(<App />);
  await tap('Calendar', 'tab');
  await tap('Add a plan');
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Sports day');
  // Each dialog answers with a whole instant, of which only its own half counts.
  await pickMoment('Starts: date', '2031-06-20T03:00');
  await pickMoment('Starts: time', '2031-06-12T13:45');
  await pickChoice('Reminder', '1 h before');

  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  Object.assign(phone.parts.imagePicker, { allowsCamera: false, chosen: [await photoAsset(3072, 1536)] });
  await tap('Take a photo');
  await tap('Open Settings');
  expect(openSettings).toHaveBeenCalled();
  phone.parts.imagePicker.allowsCamera = true;
  await tap('Take a photo');
  await screen.findByText('Photos · 1 of 4');
  await tap('Save');

  const entry = await waitFor(async () => {
    const [{ entryId }] = (await kid.api.get('/occurrences?from=2031-06-19&to=2031-06-21')).data.occurrences;
    const { data } = await kid.api.get(`/entries/${entryId}`);
    expect(data.entry.imageKeys).toHaveLength(1);
    return data.entry;
  });
  expect(entry).toMatchObject({ start: instant('2031-06-20T13:45'), end: instant('2031-06-20T14:45') });
  const image = await kid.api.get(`/media/${entry.imageKeys[0]}`, { responseType: 'arraybuffer' });
  expect(await describeImage(image.data)).toBe('jpeg 2048x1024');
  await waitFor(() => expect(pendingReminders()).toMatchObject([{ title: 'Sports day', at: at('2031-06-20T12:45') }]));

  await tap(/20.*1 entry/, 'radio');
  fireEvent.press(await screen.findByText('Sports day'));
  await tap('Photo 1 of 1');
  // A phone's image view does its own fetching, so only it can say that a photo did not come.
  const findPhoto = () => waitFor(() => screen.UNSAFE_getByProps({ allowDownscaling: false }));
  fireEvent(await findPhoto(), 'error', { nativeEvent: { error: 'The request timed out' } });
  await screen.findByText(/A photo needs a connection/);
  await tap(t('common.retry'));
  await findPhoto();
  await tap('Close');
});

test("reminders are only for one's own entries, and follow edits, ticks and deletes made elsewhere", async () => {
  const mine = { assigneeIds: [mum.id], alertMinutes: 30 };
  const place = { name: 'Pool', lat: 35, lng: 135 };
  const swim = await put({ ...mine, type: 'plan', title: 'Swim', start: instant('2031-06-13T16:00'), place });
  const bins = await put({ ...mine, type: 'todo', title: 'Bins', due: instant('2031-06-14T00:15') });
  await put({ ...mine, type: 'plan', title: 'Birthday', allDay: true, start: '2031-06-16', alertMinutes: 24 * 60 });
  await put({ ...mine, type: 'plan', title: 'Judo', start: instant('2031-06-13T10:00'), assigneeIds: [kid.id] });
  await put({ ...mine, type: 'plan', title: 'Quiet', start: instant('2031-06-13T11:00'), alertMinutes: null });
  render(<App />);

  await waitFor(() =>
    expect(pendingReminders()).toMatchObject([
      { title: 'Swim', body: `Starts ${formatClock(swim.start)} · Pool`, at: at('2031-06-13T15:30') },
      { title: 'Bins', body: `Due Tomorrow ${formatClock(bins.due)}`, at: at('2031-06-13T23:45') },
      { title: 'Birthday', body: 'Starts Tomorrow', at: at('2031-06-15T09:00') },
    ]),
  );

  await put({ alertMinutes: 60 }, swim.id);
  await kid.api.put(`/occurrences/${bins.id}`, { status: 'done' });
  await waitFor(() =>
    expect(pendingReminders()).toMatchObject([{ at: at('2031-06-13T15:00') }, { title: 'Birthday' }]),
  );

  await act(async () => tapNotification(phone, pendingReminders()[0]));
  await screen.findByText('1 h before');
  await kid.api.delete(`/entries/${swim.id}`);
  await waitFor(() => expect(pendingReminders()).toMatchObject([{ title: 'Birthday' }]));

  await act(() => phone.app.endSession());
  await waitFor(() => expect(pendingReminders()).toEqual([]));
});

test("the soonest 60 reminders are set by the phone's own clock, and topped up when the app is opened", async () => {
  time.setPhoneClockOutBy(10 * MINUTE);
  const daily = { assigneeIds: [mum.id], alertMinutes: 0, repeat: 'daily', timeZone: localTime(0).zoneName };
  await put({ ...daily, type: 'todo', title: 'Pills', due: instant('2031-06-12T08:00') });
  const remindersFrom = (day) => Array.from({ length: 60 }, (_, index) => at(`${addDays(day, index)}T08:10`));
  render(<App />);
  await waitFor(() => expect(pendingReminders().map((reminder) => reminder.at)).toEqual(remindersFrom('2031-06-12')));

  await time.pass(2 * HOUR);
  act(() => phone.setAppState('active'));
  await waitFor(() => expect(pendingReminders().map((reminder) => reminder.at)).toEqual(remindersFrom('2031-06-13')));
});

test('a draft, and the photo that was being taken, outlast a kill behind the camera', async () => {
  const { imagePicker } = phone.parts;
  const { unmount } = render(<App />);
  await tap('To-dos', 'tab');
  await tap('Add a to-do');
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Sign the form');
  Object.assign(imagePicker, { allowsCamera: true, chosen: [await photoAsset(64, 48)] });
  await tap('Add photos');
  await screen.findByText('Photos · 1 of 4');

  await waitFor(() => expect(screen.getByRole('button', { name: 'Take a photo' })).toBeEnabled());
  imagePicker.onCamera = jest.fn(() => new Promise(() => {}));
  fireEvent.press(screen.getByRole('button', { name: 'Take a photo' }));
  await waitFor(() => expect(imagePicker.onCamera).toHaveBeenCalled());
  await waitFor(() => expect([...phone.parts.disk.items.values()].join()).toMatch(/pickingSince/));
  unmount();
  forgetDrafts();
  Object.assign(imagePicker, { onCamera: undefined, pending: imagePicker.chosen });

  render(<App />);
  await screen.findByText('Photos · 2 of 4');
  expect(screen.getByLabelText('Title').props.value).toBe('Sign the form');
  await tap('Save');
  await waitFor(async () => {
    const { entries } = (await kid.api.get('/entries/changes')).data;
    expect(entries).toMatchObject([{ title: 'Sign the form', imageKeys: [expect.any(String), expect.any(String)] }]);
  });
  expect([...phone.parts.disk.items.keys()].filter((key) => key.includes('drafts/'))).toEqual([]);
});
