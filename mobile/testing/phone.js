import { bench } from './hardware';
import { startRadio } from './radio';

function pinNativeParts() {
  const reactNative = require('react-native');
  // React Native loads its parts on first use, which could be after another phone has launched.
  for (const part of ['AppState', 'Linking']) Object.defineProperty(reactNative, part, { value: reactNative[part] });
}

function loadCore() {
  require('../src/app/tasks');
  const { queryClient, ME_KEY } = require('../src/api/queryClient');
  return {
    cachedMe: () => queryClient.getQueryData(ME_KEY),
    ...require('../src/api/client'),
    ...require('../src/api/me'),
    ...require('../src/api/queryClient'),
    ...require('../src/app/running'),
    ...require('../src/app/start'),
    ...require('../src/device/backgroundTasks'),
    ...require('../src/stores/connection'),
    ...require('../src/stores/session'),
    ...require('../src/stores/sharing'),
    ...require('../src/sync/clock'),
    ...require('../src/sync/location/pause'),
    ...require('../src/sync/location/sharingSwitch'),
    ...require('../src/sync/queue'),
    ...require('../src/api/signOut'),
  };
}

async function control(hardware, server) {
  const radio = await startRadio(server.port);
  let stopSyncing;

  const phone = {
    /** The state of each fake, by the name that it gave to `phonePart`. */
    parts: hardware.parts,
    radio,

    async signIn({ token, user }) {
      await phone.app.setServerUrl(radio.url);
      await phone.app.startSession({ token, user });
      await phone.app.refreshMe();
    },
    /** Opens the socket and keeps the queue moving, as the app does while its code stays alive. Resolves once connected. */
    goLive() {
      stopSyncing = phone.app.stayLive('test');
      return new Promise((resolve) => phone.app.useConnection.subscribe(({ isLive }) => isLive && resolve()));
    },
    stopLive() {
      stopSyncing?.();
      stopSyncing = undefined;
    },
    setSignal(hasSignal) {
      radio.hasSignal = hasSignal;
      hardware.parts.network.isConnected = hasSignal;
      if (!hasSignal) radio.dropConnections();
      hardware.parts.networkListeners.forEach((listener) => listener({ isConnected: hasSignal }));
    },
    setAppState(state) {
      hardware.parts.app.state = state;
      hardware.parts.app.listeners.forEach((listener) => listener(state));
    },
    close() {
      phone.stopLive();
      radio.close();
    },
  };
  return phone;
}

/** The phone that a test file's own imports run on. Use it to render screens. */
export async function thisPhone(server) {
  pinNativeParts();
  const phone = Object.assign(await control(bench.phone, server), { app: loadCore() });
  await phone.app.startApp();
  return phone;
}

/**
 * Another phone, with its own storage and its own copy of every module. `load` requires what the test needs beyond the
 * `core`, and its result joins `phone.app`. `launch` after `kill` starts the app again from what reached the disk.
 */
export async function createPhone(server, load = () => ({}), core = loadCore) {
  const hardware = { parts: { network: { isConnected: true } } };
  const phone = await control(hardware, server);
  const { close } = phone;
  let run;

  Object.assign(phone, {
    /** A phone that wakes the app for a background task only loads it, and leaves the restoring to the task. */
    load() {
      const outer = { phone: bench.phone, run: bench.run };
      run = { isKilled: false };
      Object.assign(bench, { phone: hardware, run });
      try {
        jest.isolateModules(() => {
          pinNativeParts();
          phone.app = { ...core(), ...load() };
        });
      } finally {
        Object.assign(bench, outer);
      }
    },
    async launch() {
      phone.load();
      await phone.app.startApp();
    },
    kill() {
      run.isKilled = true;
      phone.stopLive();
      phone.app.http.interceptors.request.use(() => new Promise(() => {}));
      // A socket that the dead app still held must not come back.
      phone.app.useSession.setState({ status: 'signedOut', userId: null, token: null });
      phone.radio.dropConnections();
    },
    close() {
      phone.kill();
      close();
    },
  });
  await phone.launch();
  return phone;
}
