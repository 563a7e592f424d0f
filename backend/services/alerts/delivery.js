import { sendWithRetries } from './retries.js';
import { viewNotification } from './views.js';

const RETRY_DELAYS_MS = [200, 1000, 5000];

/** Call it once the rows are on disk. Nobody waits for it. */
export function deliverAlerts({ pushSender, log }, notifications) {
  for (const notification of notifications) {
    const { id: notificationId, title, body, data, createdAt } = viewNotification(notification);
    sendWithRetries(log, { what: 'a push', notificationId, delaysMs: RETRY_DELAYS_MS }, () =>
      pushSender.send([notification.userId], title, body, { ...data, notificationId, createdAt }),
    );
  }
}
