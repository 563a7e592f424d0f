import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard, Linking, Share } from 'react-native';
import { App } from './App';
import { tabs } from './src/navigation/routes';
import { t } from './src/i18n';
import { thisPhone } from './testing/phone';
import { PASSWORD, startServer } from './testing/server';

let server;
let phone;
let logged;

beforeAll(async () => {
  server = await startServer();
  phone = await thisPhone(server);
});
beforeEach(() => {
  logged = jest.spyOn(console, 'error').mockImplementation(() => undefined);
});
afterEach(async () => {
  await phone.app.endSession();
  // A real server answers when it likes, so its updates cannot be wrapped in `act`. Any other complaint is a fault.
  const faults = logged.mock.calls.filter(([message]) => !String(message).includes('act(...)'));
  logged.mockRestore();
  expect(faults).toEqual([]);
});
afterAll(() => {
  phone.close();
  return server.stop();
});

const tap = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const openLink = (url) => act(() => Linking.addEventListener.mock.lastCall[1]({ url }));

test('a newcomer signs up, creates a family, shares its invite and opens every tab', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await phone.app.setServerUrl(server.url);
  render(<App />);

  await tap('Create an account');
  await type('E-mail', ' Mum@Example.org ');
  await type('Password', PASSWORD);
  await tap('Create account');
  await tap(/Create a family/);
  await type('Family name', 'The Parks');
  await type('Nickname', 'Mum');
  await tap('Jade', 'radio');
  await tap('Create family');
  await tap('Not now');

  await screen.findByText('Location hidden');
  await tap('Share invite');
  const { user, family } = phone.app.cachedMe();
  expect(user).toMatchObject({ email: 'mum@example.org', nickname: 'Mum', color: '#1A9F6D' });
  expect(share.mock.calls[0][0].message).toContain(`${server.url}/join?code=${family.inviteCode}`);

  for (const { labelKey } of tabs) {
    await tap(t(labelKey), 'tab');
    await screen.findByRole('tab', { name: t(labelKey), selected: true });
  }
});

test('an invite to another server asks first, and that server never sees the token', async () => {
  const other = await startServer();
  const requests = [];
  const watcher = phone.app.http.interceptors.response.use((response) => {
    requests.push(response.config);
    return response;
  });
  try {
    const [mum] = await server.createFamily('Mum');
    const [host] = await other.createFamily('Host');
    await phone.signIn(mum);
    render(<App />);
    await screen.findByText('Invite your family');

    await openLink(`familyplanner://join?code=${host.family.inviteCode}&server=${encodeURIComponent(other.url)}`);
    await screen.findByText(other.url);
    await tap('Accept invite');
    await tap('Cancel');
    expect(phone.app.useSession.getState()).toMatchObject({ userId: mum.id, serverUrl: phone.radio.url });

    await tap('Accept invite');
    await tap('Sign out and switch');
    await screen.findByLabelText('E-mail');
    await tap('Back');
    await tap('Create an account');
    await type('E-mail', 'guest@example.org');
    await type('Password', PASSWORD);
    await tap('Create account');
    await screen.findByText('You are joining');

    const sentThere = requests.filter(({ baseURL }) => baseURL.startsWith(other.url));
    expect(sentThere.map(({ url }) => url)).toContain('/families/preview');
    expect(sentThere.filter(({ headers }) => headers.Authorization?.includes(mum.token))).toEqual([]);
  } finally {
    phone.app.http.interceptors.response.eject(watcher);
    await other.stop();
  }
});

test('the tab bar makes way for the keyboard, and the invite opens in a sheet', async () => {
  const [mum] = await server.createFamily('Mum', 'Sam');
  await phone.signIn(mum);
  render(<App />);
  await screen.findByRole('tab', { name: 'Status' });

  const endCoordinates = { screenX: 0, screenY: 500, width: 390, height: 344 };
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates }));
  expect(screen.queryByRole('tab')).toBeNull();
  act(() => DeviceEventEmitter.emit('keyboardDidHide', { endCoordinates }));
  expect(screen.getByRole('tab', { name: 'Status' })).toBeOnTheScreen();

  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await tap('Invite someone');
  await screen.findByText(mum.family.inviteCode);
  expect(dismissKeyboard).toHaveBeenCalled();
  expect(screen.queryByRole('tab')).toBeNull();

  await tap('Close');
  expect(screen.queryByText(mum.family.inviteCode)).toBeNull();
  expect(screen.getByRole('tab', { name: 'Status' })).toBeOnTheScreen();
});
