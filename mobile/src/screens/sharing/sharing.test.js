import { randomUUID } from 'node:crypto';
import { HOUR, MINUTE } from '@family/rules/time/durations';
import { offsetBy } from '@family/rules/location/geo';
import { act, cleanup, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { App } from '../../../App';
import { thisPhone } from '../../../testing/phone';
import { startServer } from '../../../testing/server';
import { carryTo, tapNotification, taskOf } from '../../../testing/system';
import { controlTime } from '../../../testing/time';
import { until } from '../../../testing/until';
import { t } from '../../i18n';

const SCHOOL = { lat: 35, lng: 135 };
const ALLOWED = { hasServices: true, foreground: 'granted', background: 'granted', isPrecise: true, place: SCHOOL };

let server, time, phone, mum, kid;

const tap = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));
const kidsCard = async () => (await mum.api.get('/status')).data.members.find(({ id }) => id === kid.id);
// A failing `toBeNull` would print the element's whole tree on each try, which takes seconds.
const gone = (text) => waitFor(() => expect(screen.queryByText(text)).not.toBeOnTheScreen());

function returnToApp() {
  act(() => phone.setAppState('background'));
  act(() => phone.setAppState('active'));
}

async function openSharing(location = {}) {
  await kid.api.patch('/me', { shareLocation: true });
  Object.assign(phone.parts.location, location);
  await phone.signIn(kid);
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
  Object.assign(phone.parts.location, ALLOWED);
  Object.assign(phone.parts.notifications, { status: 'granted', shown: [] });
  jest.clearAllMocks();
});
afterEach(() => {
  cleanup();
  return phone.app.endSession();
});
afterAll(() => {
  time.release();
  phone.close();
  return server.stop();
});

async function joinAsNewcomer() {
  Object.assign(phone.parts.location, { foreground: 'undetermined', background: 'undetermined' });
  phone.parts.notifications.status = 'undetermined';
  await phone.signIn(await server.signUp());
  const profile = { inviteCode: mum.family.inviteCode, nickname: 'Gran', character: 2 };
  const { data } = await phone.app.http.post('/families/join', profile);
  phone.app.storeMe(data);
  kid = data.user;
  render(<App />);
  await screen.findByText('Let your family see where you are');
}

test('"Not now" leaves sharing off, even after an agreement whose prompt was never answered', async () => {
  await joinAsNewcomer();
  await phone.app.setSharing(true);
  await until(async () => expect((await kidsCard()).shareLocation).toBe(true));
  expect(screen.getByText(/alerts about others can be/)).toBeTruthy();
  await tap('Not now');
  await until(async () => expect((await kidsCard()).shareLocation).toBe(false));
  await screen.findByRole('tab', { name: 'Status' });
});

test('agreeing at the permission step asks the system, starts the task and shares a first point', async () => {
  await joinAsNewcomer();
  expect(phone.parts.location.foreground).toBe('undetermined');
  await tap('Share my location');
  await screen.findByRole('tab', { name: 'Status' });
  await until(async () => expect(await kidsCard()).toMatchObject({ location: SCHOOL, issue: null }));
  expect([taskOf(phone, 'location'), taskOf(phone, 'periodic')]).not.toContain(undefined);
  expect(phone.parts.notifications.status).toBe('granted');
});

test.each([
  ['Location is blocked', { foreground: 'denied', background: 'denied' }],
  ['Sharing only while the app is open', { background: 'denied' }],
  ['Your location is only approximate', { isPrecise: false }],
  ['Location services are off', { hasServices: false }],
])('"%s" opens the settings, and goes once it is cured', async (title, state) => {
  await openSharing(state);
  await screen.findByText(title);
  expect(screen.queryByText(/sharing\.problems/)).toBeNull();
  await tap('Open settings');
  const isSystemWide = Platform.OS === 'android' && state.hasServices === false;
  await waitFor(() => expect(isSystemWide ? Linking.sendIntent : Linking.openSettings).toHaveBeenCalled());

  Object.assign(phone.parts.location, ALLOWED);
  returnToApp();
  await gone(title);
  await until(() => expect(taskOf(phone, 'location')).toBeDefined());
});

test('without background permission, it captures only while the app is open', async () => {
  await openSharing({ background: 'denied' });
  await until(async () => expect((await kidsCard()).location).toMatchObject(SCHOOL));
  expect(taskOf(phone, 'location')).toBeUndefined();

  await time.pass(1000);
  act(() => phone.setAppState('background'));
  await carryTo(phone, offsetBy(SCHOOL, 500));
  act(() => phone.setAppState('active'));
  await carryTo(phone, { lat: 35.01, lng: 135 });
  await until(async () => expect((await kidsCard()).location.lat).toBe(35.01));
  await mum.api.post('/billing/purchase', {});
  const params = { from: new Date(time.now() - HOUR).toISOString(), to: new Date(time.now() + HOUR).toISOString() };
  const { points } = (await kid.api.get(`/members/${kid.id}/route`, { params })).data;
  expect(points.map(({ lat }) => lat)).toEqual([35, 35.01]);
});

test('a second phone says that another reports, and can take over', async () => {
  await kid.api.patch('/me', { shareLocation: true });
  await phone.signIn(await server.signInAgain(kid));
  render(<App />);
  await screen.findByText('Another device shares your location');
  await tap('Share from this phone');
  await gone('Another device shares your location');
  await until(async () => expect((await kid.api.get('/me')).data.user.reporting).toBe('elsewhere'));
});

test('a pause works offline, says that alerts will be late, and is ended by the switch', async () => {
  await openSharing();
  await tap('Pause sharing');
  phone.setSignal(false);
  await tap(/For an hour/);
  await screen.findByText(/Stopped\. Your last position/);
  expect(screen.getByText(Platform.OS === 'android' ? /15 minutes late or more/ : /hours late/)).toBeTruthy();

  phone.setSignal(true);
  await until(async () => expect((await kidsCard()).hiddenUntil).toBeTruthy());
  await tap(/Share my location/, 'switch');
  await until(async () => expect(await kidsCard()).toMatchObject({ shareLocation: true, hiddenUntil: null }));
});

test('a task that went quiet is reported on opening', async () => {
  await openSharing();
  await until(async () => expect((await kidsCard()).location).not.toBeNull());
  act(() => phone.setAppState('background'));
  await time.pass(2 * HOUR);
  act(() => phone.setAppState('active'));
  await screen.findByText('Sharing went quiet, and has been restarted');
  expect(screen.getByText(Platform.OS === 'android' ? /Samsung's "Sleeping apps"/ : /App Refresh/)).toBeTruthy();
});

test('with notifications off there is a banner, and alerts are drawn in the app', async () => {
  phone.parts.notifications.status = 'denied';
  await openSharing();
  await screen.findByText('Notifications are off');
  await (
    await server.signUp()
  ).api.post('/families/join', { inviteCode: mum.family.inviteCode, nickname: 'Gran', character: 2 });
  await screen.findByText(/Gran joined/);
});

test('tapping an alert opens its member, even when the tap launches the app', async () => {
  await mum.api.patch('/me', { shareLocation: true });
  await mum.api.post('/spots', { name: 'Office', ...SCHOOL });
  await time.pass(HOUR);
  const at = (place, ago) => ({ ...place, accuracyM: 10, recordedAt: new Date(time.now() - ago) });
  await mum.api.post('/locations', { points: [at(offsetBy(SCHOOL, 900), HOUR / 2), at(SCHOOL, 0)] });
  const [alert] = (await kid.api.get('/notifications')).data.notifications;

  tapNotification(phone, alert);
  await openSharing();
  await screen.findByRole('heading', { name: 'Mum' });
  expect(screen.getByRole('button', { name: 'Back' })).toBeTruthy();
  expect(phone.parts.notifications.lastResponse).toBeNull();
});

describe('tapping the notification', () => {
  const shownOfKind = (kind) =>
    until(() => {
      const shown = phone.parts.notifications.shown.find(({ data }) => data.kind === kind);
      expect(shown).toBeDefined();
      return shown;
    });

  async function completeTodo(member = mum) {
    const id = randomUUID();
    await mum.api.put(`/entries/${id}`, { type: 'todo', title: 'Mow', note: 'Front lawn', points: 50 });
    await member.api.put(`/occurrences/${id}`, { status: 'done' });
  }

  async function praiseKid() {
    await completeTodo(kid);
    const { members } = (await mum.api.get('/leaderboard')).data;
    const [{ badgeCode }] = members.find(({ id }) => id === kid.id).badges;
    await mum.api.post(`/members/${kid.id}/badges/${badgeCode}/praise`, {});
  }

  async function writeToKid() {
    await mum.api.put(`/messages/${randomUUID()}`, { recipientId: kid.id, kind: 'text', text: 'Come home' });
  }

  test.each([
    ['message', writeToKid, () => screen.findByRole('heading', { name: 'Mum' })],
    ['todo', completeTodo, () => screen.findByText('Front lawn')],
    ['badge', praiseKid, () => screen.findByRole('heading', { name: t('badges.title') })],
  ])('of a %s opens what it is about', async (kind, cause, findPage) => {
    await openSharing();
    await screen.findByRole('tab', { name: 'Status' });
    await cause();
    tapNotification(phone, await shownOfKind(kind));
    await findPage();
    await tap('Back');
    await screen.findByRole('tab', { name: 'Status', selected: true });
  });

  test('of a late arrival opens the plan, even when the tap launches a phone that has not yet synced it', async () => {
    const entryId = randomUUID();
    const start = new Date(time.now() - 10 * MINUTE).toISOString();
    await mum.api.put(`/entries/${entryId}`, { type: 'plan', title: 'Swimming', note: 'Bring a towel', start });
    tapNotification(phone, { data: { kind: 'late', entryId, date: start.slice(0, 10), userId: mum.id } });
    await openSharing();
    await screen.findByText('Bring a towel');
  });

  test('of a kind that only a newer server knows opens the inbox', async () => {
    tapNotification(phone, { data: { kind: 'unheard of' } });
    await openSharing();
    await screen.findByRole('heading', { name: 'Inbox' });
  });
});
