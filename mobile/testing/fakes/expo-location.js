import { Platform } from 'react-native';
import { nativeCalls, nativeListeners, phonePart } from '../hardware';

export const Accuracy = { Balanced: 3, High: 4 };
export const GeofencingEventType = { Enter: 1, Exit: 2 };

const IOS_REGION_LIMIT = 20;

// `answers` are what the user says to each prompt. `place` is null where the phone can find no position, and a fix
// that is asked for takes `fixTakesMs`. `foregroundService` is the options of Android's, while it runs.
const location = phonePart('location', () => ({
  hasServices: true,
  foreground: 'granted',
  background: 'granted',
  isPrecise: true,
  answers: { foreground: 'granted', background: 'granted' },
  place: null,
  watchers: new Set(),
  fixTakesMs: 0,
  foregroundService: null,
  registrations: 0,
}));
const tasks = phonePart('tasks', () => ({ registered: new Map() }));
const app = phonePart('app', () => ({ state: 'active', listeners: new Set() }));
const native = nativeCalls();
const watch = nativeListeners(location.watchers);
const isAndroid = Platform.OS === 'android';

location.pause ??= (ms) => new Promise((resolve) => setTimeout(resolve, ms));

location.position = () => {
  const { lat, lng, accuracyM = 10, speedMps = isAndroid ? 0 : -1 } = location.place;
  // iOS gives fractions of a millisecond.
  return {
    coords: { latitude: lat, longitude: lng, accuracy: accuracyM, speed: speedMps },
    timestamp: Date.now() + (isAndroid ? 0 : 0.25),
  };
};

function permission(which) {
  const status = location[which];
  const precision = isAndroid
    ? { android: { accuracy: location.isPrecise ? 'fine' : 'coarse' } }
    : { ios: { accuracy: location.isPrecise ? 'full' : 'reduced' } };
  return {
    status,
    granted: status === 'granted',
    canAskAgain: status !== 'denied',
    ...(which === 'foreground' && precision),
  };
}

function request(which) {
  const mayAsk = which === 'foreground' || location.foreground === 'granted';
  if (location[which] === 'undetermined' && mayAsk) location[which] = location.answers[which];
  return permission(which);
}

function need(which) {
  if (location[which] !== 'granted') throw new Error(`Not authorized to use ${which} location services`);
}

export const hasServicesEnabledAsync = native(() => location.hasServices);
export const getForegroundPermissionsAsync = native(() => permission('foreground'));
export const getBackgroundPermissionsAsync = native(() => permission('background'));
export const requestForegroundPermissionsAsync = native(() => request('foreground'));
export const requestBackgroundPermissionsAsync = native(() => request('background'));

export const getCurrentPositionAsync = native(async () => {
  need('foreground');
  if (location.fixTakesMs > 0) await location.pause(location.fixTakesMs);
  if (!location.hasServices || !location.place) throw new Error('Current location is unavailable');
  return location.position();
});

export const watchPositionAsync = native((options, listener) => {
  need('foreground');
  return watch(listener);
});

export const startLocationUpdatesAsync = native((name, options) => {
  need('foreground');
  if (!isAndroid && !location.hasServices) throw new Error('Location services are disabled');
  if (isAndroid && !options.foregroundService) need('background');
  if (isAndroid && options.foregroundService && app.state !== 'active') {
    throw new Error('Foreground service cannot be started when the application is in the background');
  }
  // From the background, Android leaves the service as it is.
  if (isAndroid && app.state === 'active') location.foregroundService = options.foregroundService ?? null;
  location.registrations += 1;
  // What Android has gathered, and when it last handed any over, outlast a change of options.
  const { gathered = [], handedOverAt } = tasks.registered.get(name) ?? {};
  tasks.registered.set(name, {
    type: 'location',
    gathered,
    handedOverAt,
    pausesUpdatesAutomatically: true,
    ...options,
  });
});

export const startGeofencingAsync = native((name, regions) => {
  if (regions.length === 0) throw new Error('Regions array cannot be empty.');
  need('background');
  location.registrations += 1;
  // No region has a known side yet, so each fires once.
  const monitored = isAndroid
    ? regions.map((region) => ({ ...region, notifyOnEnter: true, notifyOnExit: true }))
    : regions.slice(0, IOS_REGION_LIMIT);
  tasks.registered.set(name, { type: 'geofencing', regions: monitored, sides: new Map() });
});
