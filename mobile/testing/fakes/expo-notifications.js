import { Platform } from 'react-native';
import { nativeCalls, nativeListeners, phonePart } from '../hardware';

const IOS_PENDING_LIMIT = 64;

export const AndroidImportance = { DEFAULT: 5, HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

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

export const setNotificationChannelAsync = native(
  (id, channel) => void (isAndroid && centre.channels.set(id, channel)),
);

async function present({ identifier, content, trigger }) {
  const isAllowedInFront = app.state !== 'active' || (await handler?.handleNotification())?.shouldShowBanner;
  if (centre.status !== 'granted' || !isAllowedInFront) return;
  const channelId = centre.channels.has(trigger?.channelId) ? trigger.channelId : undefined;
  centre.shown.push({ identifier, ...content, channelId });
  centre.tray.set(identifier, content);
}

export const scheduleNotificationAsync = native(async (request) => {
  if (request.trigger === undefined) throw new TypeError('Encountered an `undefined` notification trigger.');
  if (request.trigger?.type !== 'date') await present(request);
  else if (isAndroid || centre.scheduled.size < IOS_PENDING_LIMIT) centre.scheduled.set(request.identifier, request);
  return request.identifier;
});

export const getAllScheduledNotificationsAsync = native(() => [...centre.scheduled.values()]);
export const cancelScheduledNotificationAsync = native((id) => void centre.scheduled.delete(id));
export const dismissAllNotificationsAsync = native(() => centre.tray.clear());

export const getLastNotificationResponse = () => centre.lastResponse;
export const clearLastNotificationResponse = () => void (centre.lastResponse = null);
export const addNotificationResponseReceivedListener = nativeListeners(centre.tapListeners);
