import { offsetBy } from '@family/rules/location/geo';
import { MINUTE } from '@family/rules/time/durations';
import { act, cleanup, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '../../../App';
import { thisPhone } from '../../../testing/phone';
import { startServer } from '../../../testing/server';
import { controlTime } from '../../../testing/time';
import { until } from '../../../testing/until';

const SCHOOL = { lat: 35, lng: 135 };

let server, time, phone, mum, kid;

const press = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));
const read = async (path) => (await mum.api.get(path)).data;
const expectChoices = (choices) =>
  until(async () => expect((await read('/alert-choices')).choices).toMatchObject(choices));

async function kidReports(metres, fields) {
  await time.pass(15 * MINUTE);
  const point = { ...offsetBy(SCHOOL, metres), accuracyM: 10, recordedAt: new Date(time.now()), ...fields };
  await kid.api.post('/locations', { points: [point] });
}

async function openApp() {
  await phone.signIn(mum);
  render(<App />);
}

beforeAll(async () => {
  // A real server answers when it likes, so its updates cannot be wrapped in `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  jest.spyOn(console, 'warn').mockImplementation();
  server = await startServer();
  time = controlTime(server);
  phone = await thisPhone(server);
});
beforeEach(async () => {
  [mum, kid] = await server.createFamily('Mum', 'Kid');
  await mum.api.post('/spots', { name: 'School', ...SCHOOL });
  await kid.api.patch('/me', { shareLocation: true, phoneNumber: '+81 90 1234 5678' });
  await kidReports(600);
});
afterEach(() => {
  cleanup();
  phone.setSignal(true);
  return phone.app.endSession();
});
afterAll(() => {
  time.release();
  phone.close();
  return server.stop();
});

test('the bell counts what is new, the inbox marks and clears it, and an alert leads to its choices', async () => {
  await kidReports(0);
  await kid.api.patch('/me', { nickname: 'Mia' });
  await openApp();
  await until(() => expect(phone.parts.notifications.tray.size).toBe(1));
  await press('button', 'Inbox, 2 new');
  await screen.findByText(/^Mia arrived at School/);
  await until(async () =>
    expect([(await read('/notifications/unread')).count, phone.parts.notifications.tray.size]).toEqual([0, 0]),
  );
  expect(screen.getAllByText('New')).toHaveLength(2);

  await press('button', 'Choose alerts like this about Mia');
  await press('switch', /Mia arrives at School/);
  await expectChoices({ crossings: [{ memberId: kid.id, type: 'arrive', wanted: false }] });
  await press('button', /All alerts about Mia/);
  await press('checkbox', 'Everything');
  await press('radio', '6 h');
  await expectChoices({ crossings: [{ memberId: kid.id, wanted: true }], silenceHours: { [kid.id]: 6 } });
});

test('Settings has quiet hours and a test alert', async () => {
  await openApp();
  await press('button', /^Inbox/);
  await press('button', 'Choose alerts');
  await press('switch', /Quiet hours/);
  await expectChoices({ quietHours: { from: '22:00', until: '07:00' } });
  await press('button', /Send me a test alert/);
  await until(() => expect(phone.parts.notifications.shown.at(-1)).toMatchObject({ title: 'Test alert' }));
});

test('a warning offers Call and Directions, and "I\'m on it" says so if it cannot be sent', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await kidReports(600, { batteryPct: 7 });
  await openApp();
  await screen.findByText("Kid's battery is at 7%");
  await press('button', 'Call Kid');
  expect(openURL.mock.lastCall[0]).toBe('tel:+819012345678');
  await screen.findByRole('button', { name: 'Directions' });

  act(() => phone.setSignal(false));
  await press('button', "I'm on it");
  await screen.findByRole('button', { name: 'Dismiss' });
  act(() => phone.setSignal(true));
  await press('button', "I'm on it");
  await screen.findByText(/^You are on it/);
  expect((await read('/warnings')).warnings).toMatchObject([{ answeredBy: mum.id }]);
});
