import { MINUTE } from '@family/rules/time/durations';
import { metresBetween, offsetBy } from '@family/rules/location/geo';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { App } from '../../../App';
import { thisPhone } from '../../../testing/phone';
import { startServer } from '../../../testing/server';
import { formatClock } from '../../utils/time';

const HOME = { lat: 35.0216, lng: 135.7556 };
const SCHOOL = offsetBy(HOME, 1500, 30);

let server;
let phone;
let mum;
let kid;

jest.mock('expo-constants', () => ({ __esModule: true, ...jest.requireActual('expo-constants'), default: {} }));

const buildWithKey = (hasKey) =>
  Object.assign(Constants, {
    expoConfig: { scheme: 'familyplanner', extra: { hasGoogleMapsKey: { [Platform.OS]: hasKey } } },
  });
const tap = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));
const pointOf = ({ latitude, longitude }) => ({ lat: latitude, lng: longitude });
const googleMap = () => screen.getByTestId('google-map');

function report(member, place, at = Date.now()) {
  return member.api.post('/locations', {
    points: [{ ...place, accuracyM: 30, recordedAt: new Date(at).toISOString() }],
  });
}

async function layOutMap() {
  fireEvent(await screen.findByTestId('map'), 'layout', { nativeEvent: { layout: { width: 390, height: 800 } } });
}

async function openMap() {
  await phone.signIn(mum);
  render(<App />);
  await tap('Map', 'tab');
  await layOutMap();
}

beforeAll(async () => {
  // A real server answers when it likes, so its updates cannot be wrapped in `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  server = await startServer();
  phone = await thisPhone(server);
});
beforeEach(async () => {
  buildWithKey(true);
  [mum, kid] = await server.createFamily('Mum', 'Kid');
  await kid.api.patch('/me', { shareLocation: true });
  await mum.api.post('/spots', { name: 'Home', ...HOME, radiusM: 300 });
});
afterEach(() => phone.app.endSession());
afterAll(() => {
  phone.close();
  return server.stop();
});

test("a build with no key says so, and never mounts Google's map", async () => {
  buildWithKey(false);
  await report(kid, SCHOOL);
  await openMap();

  await screen.findByText('This build has no map');
  expect(screen.queryByTestId('google-map')).toBeNull();
  await tap(/^Kid/);
  await screen.findByRole('button', { name: 'Make a spot here' });
});

test('a member has a marker and an accuracy circle that move live, and go when they hide', async () => {
  await report(kid, SCHOOL);
  await openMap();

  const marker = () => screen.getByLabelText(/^Kid on the map, (Just now|\d min ago)$/);
  await waitFor(marker);
  expect(googleMap().props.provider).toBe('google');
  expect(metresBetween(pointOf(marker().props.coordinate), SCHOOL)).toBeLessThan(1);
  expect(screen.getByTestId('accuracy-circle').props.radius).toBe(30);
  expect((await screen.findByTestId('spot-circle')).props.radius).toBe(300);
  await waitFor(() => expect(marker().props.tracksViewChanges).toBe(false));

  await report(kid, HOME);
  await waitFor(() => expect(metresBetween(pointOf(marker().props.coordinate), HOME)).toBeLessThan(1));
  await waitFor(() => expect(metresBetween(pointOf(googleMap().props.camera.center), HOME)).toBeLessThan(100));

  const { zIndex } = marker().props;
  fireEvent.press(marker());
  await screen.findByRole('button', { name: 'Details' });
  expect(screen.getByTestId('member-pin', { hidden: true }).props.zIndex).toBeGreaterThan(zIndex);

  await kid.api.patch('/me', { shareLocation: false });
  await screen.findByText('Nobody is on the map yet', { hidden: true });
  expect(screen.queryByTestId('member-pin', { hidden: true })).toBeNull();
});

test('"Update now" waits for the phone to answer, and gives way to the end of a pause', async () => {
  await report(kid, SCHOOL);
  await openMap();
  fireEvent.press(await screen.findByLabelText(/^Kid on the map/));

  await tap('Update now');
  await screen.findByText('Asking Kid’s phone…');
  await report(kid, SCHOOL);
  await screen.findByText(/^Kid’s phone answered at /);

  await kid.api.patch('/me', { shareLocation: false, hiddenUntil: new Date(Date.now() + 60 * MINUTE).toISOString() });
  await screen.findAllByText(/^Location hidden until /);
  expect(screen.queryByRole('button', { name: 'Update now' })).toBeNull();
});

test('members cluster when the user zooms out, and the camera then stays where they left it', async () => {
  const dad = await server.signUp();
  await dad.api.post('/families/join', { inviteCode: mum.family.inviteCode, nickname: 'Dad', character: 1 });
  await dad.api.patch('/me', { shareLocation: true });
  await report(dad, HOME);
  await report(kid, SCHOOL);
  await openMap();
  await waitFor(() => expect(screen.getAllByTestId('member-pin')).toHaveLength(2));
  const { camera } = googleMap().props;

  const region = { latitude: HOME.lat, longitude: HOME.lng, latitudeDelta: 1, longitudeDelta: 0.6 };
  fireEvent(googleMap(), 'regionChangeStart', region, { isGesture: true });
  fireEvent(googleMap(), 'regionChangeComplete', region, { isGesture: true });
  await screen.findByLabelText('Kid, Dad on the map, close together');

  await report(kid, offsetBy(HOME, 30_000));
  await screen.findByLabelText(/^Kid on the map/);
  expect(googleMap().props.camera).toEqual(camera);

  await tap('Show the whole family');
  await waitFor(() => expect(googleMap().props.camera.zoom).toBeLessThan(camera.zoom - 3));
});

test('a tap on the map places a spot, and a tap on a marker does not', async () => {
  await openMap();
  await tap('Manage spots');
  await tap('Add a spot');
  await screen.findByText('New spot');
  await layOutMap();
  const press = ({ lat, lng }, action) =>
    fireEvent(googleMap(), 'press', { nativeEvent: { action, coordinate: { latitude: lat, longitude: lng } } });

  press(SCHOOL);
  press(HOME, 'marker-press');
  fireEvent.changeText(screen.getByLabelText('Name'), 'School');
  fireEvent(screen.getByLabelText('Radius'), 'valueChange', 450);
  await waitFor(() => expect(screen.getByTestId('edited-circle').props.radius).toBe(450));
  await tap('Save spot');

  await screen.findByText('2 / 3');
  const school = (await mum.api.get('/spots')).data.spots.at(-1);
  expect(school).toMatchObject({ name: 'School', radiusM: 450 });
  expect(metresBetween(school, SCHOOL)).toBeLessThan(1);
});

test("a route is a polyline in the member's colour, which the slider cuts by touch or screen reader", async () => {
  const walkStart = new Date().setHours(24 + 12, 0, 0, 0);
  await server.shiftClock(walkStart + 60 * MINUTE - Date.now());
  await mum.api.post('/billing/purchase', {});
  for (let minute = 0; minute <= 20; minute++)
    await report(kid, offsetBy(HOME, 80 * minute), walkStart + minute * MINUTE);
  await openMap();
  await tap('Route');
  await screen.findByText('Time of day');
  await layOutMap();

  const line = await screen.findByTestId('route-line');
  expect(line.props.strokeColor).toBe(kid.user.color);
  expect(line.props.coordinates).toHaveLength(21);

  // One point of width for each five minutes of the day, and half a thumb at either end.
  const [slider, until] = [screen.getByTestId('range-slider'), screen.getByRole('slider', { name: 'Until' })];
  fireEvent(slider, 'layout', { nativeEvent: { layout: { width: until.props['aria-valuemax'] + 44 } } });
  const x = 22 + (walkStart + 10 * MINUTE - new Date(walkStart).setHours(0, 0, 0, 0)) / (5 * MINUTE);
  await act(() => slider.props.onResponderGrant({ nativeEvent: { locationX: 300, pageX: 308 } }));
  await act(() => slider.props.onResponderMove({ nativeEvent: { pageX: x + 8 } }));
  await waitFor(() => expect(line.props.coordinates).toHaveLength(11));
  expect(metresBetween(pointOf(screen.getByTestId('route-head').props.coordinate), offsetBy(HOME, 800))).toBeLessThan(
    1,
  );
  expect(screen.queryByTestId('route-stamp')).toBeNull();
  await act(() => slider.props.onResponderRelease());
  await screen.findByLabelText(`Kid at ${formatClock(walkStart + 10 * MINUTE)}`);

  fireEvent(until, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
  await screen.findByLabelText(`Kid at ${formatClock(walkStart + 5 * MINUTE)}`);
});
