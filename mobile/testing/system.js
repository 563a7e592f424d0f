import { ANDROID_QUOTA_MS } from '@family/rules/location/captureBudget';
import { metresBetween } from '@family/rules/location/geo';
import { DAY, MINUTE, SECOND } from '@family/rules/time/durations';
import sumBy from 'lodash/sumBy';
import { Platform } from 'react-native';

// What the operating system does to a phone from `createPhone`: it runs registered tasks, loading the app if need be.

const isAndroid = Platform.OS === 'android';
const SATELLITES = 4;
const [ENTER, EXIT] = [1, 2];
// Assumed, not measured: what a job costs before and after the app's own code, with that code loaded or not.
const OVERHEAD_MS = { loaded: 200, unloaded: 1500 };
const TORN_DOWN_AFTER_MS = 2 * SECOND;
const UNSERVED_FIX_EVERY_MS = 15 * MINUTE;

export const taskOf = (phone, type) => [...phone.parts.tasks.registered.values()].find((task) => task.type === type);

/** Every task that the system has run on this phone, as `{type, at, ms}`. */
export const runsOf = (phone) => (phone.parts.tasks.runs ??= []);

const isExpedited = (type) => isAndroid && type !== 'periodic';

/** The time that Android's expedited jobs have taken in the last day. */
export const quotaSpent = (phone) =>
  sumBy(runsOf(phone), ({ type, at, ms = 0 }) => (isExpedited(type) && at > Date.now() - DAY ? ms : 0));

/** Android ends code that it loaded for a task soon after the last one. Here that is seen to when the next begins. */
function loadIfNeeded(phone) {
  const { tasks } = phone.parts;
  const { isForTask, running, idleSince } = tasks.run;
  if (isAndroid && isForTask && !running && Date.now() - idleSince > TORN_DOWN_AFTER_MS) phone.kill();
  if (!tasks.run.isKilled) return false;
  phone.load();
  tasks.run.isForTask = true;
  return true;
}

/** Out of its quota, Android drops a job without a word. */
export async function runTask(phone, type, body = {}) {
  const { tasks } = phone.parts;
  const [name] = [...tasks.registered].find(([, task]) => task.type === type) ?? [];
  if (!name || (isExpedited(type) && quotaSpent(phone) >= ANDROID_QUOTA_MS)) return;
  const overheadMs = OVERHEAD_MS[loadIfNeeded(phone) ? 'unloaded' : 'loaded'];
  const { run } = tasks;
  const record = { type, at: Date.now() };
  runsOf(phone).push(record);
  run.running = (run.running ?? 0) + 1;
  await tasks.defined.get(name)({ data: null, error: null, ...body, executionInfo: { taskName: name } });
  Object.assign(run, { running: run.running - 1, idleSince: Date.now() });
  record.ms = Date.now() - record.at + overheadMs;
}

/** iOS grants an app-refresh task. */
export function refreshApp(phone) {
  loadIfNeeded(phone);
  return phone.parts.appRefresh.run();
}

/** The phone is restarted, or the app updated. Its tasks stay registered, but Android's service does not come back. */
export function restart(phone) {
  phone.kill();
  phone.setAppState('background');
  phone.parts.location.foregroundService = null;
  Object.assign(taskOf(phone, 'location') ?? {}, { isRestored: true, gathered: [] });
}

/** Android finds its place by Wi-Fi and masts only with the internet. Its geofences rely on that too. */
const canLocateByNetwork = (phone) => !isAndroid || phone.parts.network.isConnected;

/** Android joins its two filters with AND, and gives an app with no service a few fixes an hour. iOS has one filter. */
function getsFix(phone, task, place) {
  if (task.isDead || (task.accuracy < SATELLITES && !canLocateByNetwork(phone))) return false;
  if (!task.lastFix) return true;
  const isUnserved = phone.parts.app.state !== 'active' && !phone.parts.location.foregroundService;
  const interval = isAndroid ? Math.max(task.timeInterval, isUnserved ? UNSERVED_FIX_EVERY_MS : 0) : 0;
  return Date.now() - task.lastFix.at >= interval && metresBetween(task.lastFix, place) >= task.distanceInterval;
}

/** In the background, expo-location gathers fixes until its deferral has passed. */
async function handOver(phone, task, position) {
  task.gathered.push(position);
  const isDeferred = Date.now() - task.handedOverAt < task.deferredUpdatesInterval;
  if (isDeferred && phone.parts.app.state !== 'active') return;
  task.handedOverAt = Date.now();
  await runTask(phone, 'location', { data: { locations: task.gathered.splice(0) } });
}

async function fireFences(phone, place) {
  const { regions = [], sides } = taskOf(phone, 'geofencing') ?? {};
  const crossed = regions.filter(({ identifier, latitude, longitude, radius }) => {
    const isInside = metresBetween(place, { lat: latitude, lng: longitude }) <= radius;
    return sides.get(identifier) !== isInside && sides.set(identifier, isInside);
  });
  const eventOf = (region) => ({ region, eventType: sides.get(region.identifier) ? ENTER : EXIT });
  await Promise.all(crossed.map((region) => runTask(phone, 'geofencing', { data: eventOf(region) })));
}

/** Puts the phone at a place, and resolves when every task that this sets off has ended. */
export async function carryTo(phone, place) {
  const { location } = phone.parts;
  location.place = place;
  if (!location.hasServices || location.foreground !== 'granted') return;
  location.watchers.forEach((watcher) => watcher(location.position()));

  const task = taskOf(phone, 'location');
  if (task && getsFix(phone, task, place)) {
    task.lastFix = { ...place, at: Date.now() };
    await handOver(phone, task, location.position());
  }
  if (canLocateByNetwork(phone) || task?.accuracy >= SATELLITES) await fireFences(phone, place);
}

export function tapNotification(phone, { identifier, data }) {
  const { notifications } = phone.parts;
  notifications.lastResponse = { notification: { request: { identifier, content: { data } } } };
  notifications.tapListeners.forEach((listener) => listener(notifications.lastResponse));
}
