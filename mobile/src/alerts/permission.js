import { onForeground } from '../device/appState';
import { openAppSettings } from '../device/locationAccess';
import { askForNotifications, readNotificationPermission } from '../device/notifications';
import { useSharingState } from '../stores/sharing';
import { logFailure } from '../utils/logFailure';

export async function checkNotifications() {
  useSharingState.setState({ notifications: await readNotificationPermission() });
}

/** Shows the system's prompt if it still can, and otherwise the app's page in the settings. */
export async function allowNotifications() {
  if ((await readNotificationPermission()) === 'askable') await askForNotifications();
  else await openAppSettings?.();
  await checkNotifications();
}

/** Keeps the permission current, until the returned function is called. */
export function watchNotificationPermission() {
  const check = () => void checkNotifications().catch(logFailure('read the notification permission'));
  check();
  return onForeground(check);
}
