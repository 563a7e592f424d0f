import { Platform } from 'react-native';
import { bench, nativeCalls, nativeListeners, phonePart } from '../hardware';

const IOS_PENDING_LIMIT = 64;
const ANDROID_TRAY_LIMIT = 50;

export const AndroidImportance = { NONE: 2, LOW: 4, DEFAULT: 5, HIGH: 6, MAX: 7 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

const { parts } = bench.phone;

// `answer` is what the user says to the prompt; `shown` is every notification that has ever appeared.
const centre = phonePart('notifications', () => ({
  status: 'granted',
  answer: 'granted',
  channels: new Map(),
  scheduled: new Map(),
  shown: [],
  tray: new Map(),
  lastResponse: null,
  tapListeners: new Set(),
}));
const app = phonePart('app', () => ({ state: 'active', listeners: new Set() }));
const location = () => parts.location ?? {};
const native = nativeCalls();
const isAndroid = Platform.OS === 'android';
let handler;

const permission = ({ status, isSwitchedOff } = centre) => ({
  status: isSwitchedOff ? 'denied' : status,
  granted: status === 'granted',
  canAskAgain: status !== 'denied',
});

export const setNotificationHandler = (given) => void (handler = given);
export const getPermissionsAsync = native(permission);

export const requestPermissionsAsync = native(() => {
  if (centre.status === 'undetermined' && (!isAndroid || centre.channels.size > 0)) centre.status = centre.answer;
  return permission();
});

// A channel keeps the settings that it was made with.
export const setNotificationChannelAsync = native((id, channel) => {
  if (isAndroid && !centre.channels.has(id)) centre.channels.set(id, { id, enableVibrate: false, ...channel });
});
export const getNotificationChannelsAsync = native(() => [...centre.channels.values()]);
export const deleteNotificationChannelAsync = native((id) => void centre.channels.delete(id));

async function present(request) {
  const { identifier, content, trigger } = request;
  const isAllowedInFront = app.state !== 'active' || (await handler?.handleNotification({ request }))?.shouldShowList;
  // Android drops what does not fit, and tells nobody.
  const isFull = isAndroid && centre.tray.size >= ANDROID_TRAY_LIMIT && !centre.tray.has(identifier);
  if (centre.status !== 'granted' || !isAllowedInFront || isFull) return;
  const channelId = centre.channels.has(trigger?.channelId) ? trigger.channelId : undefined;
  centre.shown.push({ identifier, ...content, channelId, at: Date.now() });
  centre.tray.set(identifier, { ...content, at: Date.now() });
}

/** What the system does with the app's code running or not. */
centre.showDue = async () => {
  for (const request of [...centre.scheduled.values()].filter(({ trigger }) => trigger.date <= Date.now())) {
    centre.scheduled.delete(request.identifier);
    await present(request);
  }
};

export const getPresentedNotificationsAsync = native(() => {
  const service = centre.status === 'granted' && location().foregroundService;
  const foreign = service
    ? [['expo-notifications://foreign_notifications?id=481756', { title: service.notificationTitle }]]
    : [];
  return [...foreign, ...centre.tray].map(([identifier, { at, ...content }]) => ({
    date: isAndroid ? at : at / 1000,
    request: { identifier, content },
  }));
});

export const scheduleNotificationAsync = native(async (request) => {
  if (request.trigger === undefined) throw new TypeError('Encountered an `undefined` notification trigger.');
  if (request.trigger?.type !== 'date') await present(request);
  else if (isAndroid || centre.scheduled.size < IOS_PENDING_LIMIT) centre.scheduled.set(request.identifier, request);
  return request.identifier;
});

export const getAllScheduledNotificationsAsync = native(() => [...centre.scheduled.values()]);
export const cancelScheduledNotificationAsync = native((id) => void centre.scheduled.delete(id));
export const cancelAllScheduledNotificationsAsync = native(() => centre.scheduled.clear());
export const dismissNotificationAsync = native((id) => void centre.tray.delete(id));
export const dismissAllNotificationsAsync = native(() => centre.tray.clear());

export const getLastNotificationResponse = () => centre.lastResponse;
export const clearLastNotificationResponse = () => void (centre.lastResponse = null);
export const addNotificationResponseReceivedListener = nativeListeners(centre.tapListeners);
