import { bench } from '../../testing/hardware';
import { findMyPosition } from './whereAmI';

const { location } = bench.phone.parts;
const PLACE = { lat: 35, lng: 135, accuracyM: 8 };

beforeEach(() => {
  Object.assign(location, { hasServices: true, foreground: 'undetermined', background: 'undetermined', place: PLACE });
});

test('it asks only for permission while in use, and gives the position', async () => {
  expect(await findMyPosition()).toEqual(PLACE);
  expect(location.background).toBe('undetermined');
});

test.each([
  ['permission', { foreground: 'denied' }],
  ['servicesOff', { hasServices: false }],
  ['unavailable', { place: null }],
])('it fails with "%s" and says what to do', async (code, state) => {
  Object.assign(location, state);
  await expect(findMyPosition()).rejects.toMatchObject({ code, message: expect.stringMatching(/pick the place/) });
});
