import { SECOND } from '@family/rules/time/durations';
import axios, { AxiosError } from 'axios';
import { Platform } from 'react-native';
import { withLock } from '../../src/utils/withLock';
import { createPhone } from '../phone';
import { taskOf } from '../system';

// Assumed, not measured.
const REQUEST_MS = 500;
const FIX_MS = { receiverOn: SECOND, receiverOff: 8 * SECOND };

/** The parts of the app at `FIRST_RELEASE`, a copy of release 1.0's `src`, that a day in a pocket needs. */
function loadFirstRelease() {
  const files = ['sync/tasks', 'api/client', 'api/me', 'device/background', 'stores/session', 'sync/queue'];
  const location = ['arming', 'fences', 'sharingSwitch'].map((name) => `sync/location/${name}`);
  const load = (file) => require(`${process.env.FIRST_RELEASE}/${file}`);
  return Object.assign({ startApp: load('sync/restore').restorePhone }, ...[...files, ...location].map(load));
}

const loadMore = () => ({ ...require('../../src/sync/location/arming'), ...require('../../src/sync/location/fences') });

export const usesSatellites = (phone) => taskOf(phone, 'location')?.accuracy === 4;

/** Each request takes virtual time. While the phone's radio has no signal, it is swallowed until its timeout. */
function meterRequests(phone, { server, time }) {
  const send = axios.getAdapter('http');
  phone.app.http.defaults.adapter = async (config) => {
    phone.meter.requests += 1;
    const isSilent = !phone.radio.hasSignal;
    await time.pause(isSilent ? config.timeout : REQUEST_MS);
    if (isSilent) throw new AxiosError('timeout', AxiosError.ECONNABORTED, config);
    return time.hold(async () => {
      await withLock('server clock', () => server.shiftClock(Date.now() - time.machineNow()));
      const response = await send(config);
      // By the end of another round trip, whatever the request made the server emit has arrived.
      await axios.get(`${server.url}/api/health`);
      return response;
    });
  };
}

/** A member's phone, on which they have turned sharing on and then swiped the app away. */
export async function pocketedPhone(member, world, release) {
  const phone = await (release === '1.0'
    ? createPhone(world.server, undefined, loadFirstRelease)
    : createPhone(world.server, loadMore));
  await phone.signIn(member);
  await phone.app.startPeriodicCheck();
  await phone.app.setSharing(true);
  await phone.app.flushQueue();
  await phone.app.refreshSpotFences();
  await phone.app.armCapture();
  phone.setAppState('background');

  Object.assign(phone, {
    meter: { requests: 0, satelliteMs: 0 },
    // Android runs a backgrounded app's timers only during a task.
    isAwake: () => Platform.OS === 'ios' || phone.parts.tasks.run.running > 0,
  });
  Object.assign(phone.parts.location, {
    fixTakesMs: FIX_MS.receiverOff,
    pause(ms) {
      if (usesSatellites(phone)) return world.time.pause(FIX_MS.receiverOn);
      phone.meter.satelliteMs += ms;
      return world.time.pause(ms);
    },
  });
  phone.radio.bytes = 0;
  meterRequests(phone, world);
  return phone;
}
