import { metresBetween } from '@family/rules/location/geo';
import { Platform } from 'react-native';

// What the operating system does to a phone from `createPhone`: it runs registered tasks, loading the app if need be.

export const taskOf = (phone, type) => [...phone.parts.tasks.registered.values()].find((task) => task.type === type);

export async function runTask(phone, type, body = {}) {
  const { tasks } = phone.parts;
  const [name] = [...tasks.registered].find(([, task]) => task.type === type) ?? [];
  if (!name) return;
  if (tasks.run.isKilled) phone.load();
  await tasks.defined.get(name)({ data: null, error: null, ...body, executionInfo: { taskName: name } });
}

/** Android joins its two filters with AND. iOS has only the distance filter, and expo-location's own deferral. */
function passesFilters(task, place) {
  if (!task.lastFix) return true;
  const interval = Math.max(Platform.OS === 'android' ? task.timeInterval : 0, task.deferredUpdatesInterval ?? 0);
  return Date.now() - task.lastFix.at >= interval && metresBetween(task.lastFix, place) >= task.distanceInterval;
}

async function fireFences(phone, place) {
  const { regions = [], sides } = taskOf(phone, 'geofencing') ?? {};
  const crossed = regions.filter(({ identifier, latitude, longitude, radius }) => {
    const isInside = metresBetween(place, { lat: latitude, lng: longitude }) <= radius;
    return sides.get(identifier) !== isInside && sides.set(identifier, isInside);
  });
  await Promise.all(crossed.map((region) => runTask(phone, 'geofencing', { data: { region } })));
}

/** Puts the phone at a place, and resolves when every task that this sets off has ended. */
export async function carryTo(phone, place) {
  const { location } = phone.parts;
  location.place = place;
  if (!location.hasServices || location.foreground !== 'granted') return;
  location.watchers.forEach((watcher) => watcher(location.position()));

  const task = taskOf(phone, 'location');
  if (task && !task.isDead && passesFilters(task, place)) {
    task.lastFix = { ...place, at: Date.now() };
    await runTask(phone, 'location', { data: { locations: [location.position()] } });
  }
  await fireFences(phone, place);
}

export function tapNotification(phone, { identifier, data }) {
  const { notifications } = phone.parts;
  notifications.lastResponse = { notification: { request: { identifier, content: { data } } } };
  notifications.tapListeners.forEach((listener) => listener(notifications.lastResponse));
}
