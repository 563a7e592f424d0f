import { setTimeout as sleep } from 'node:timers/promises';
import { viewNotification } from './views.js';

const RETRY_DELAYS_MS = [200, 1000, 5000];

/** Pushes an inbox row, with three retries. It never throws: a dropped push is still in the inbox. */
async function push({ pushSender, log }, notification) {
  const { id, title, body, data, createdAt } = viewNotification(notification);
  for (const delay of [...RETRY_DELAYS_MS, null]) {
    try {
      return await pushSender.send([notification.userId], title, body, { ...data, notificationId: id, createdAt });
    } catch (error) {
      log.warn({ notificationId: id, code: error.code }, delay ? 'a push failed' : 'a push was dropped');
      if (delay) await sleep(delay, undefined, { ref: false });
    }
  }
}

/** Call it once the rows are on disk. Nobody waits for it. */
export function deliverAlerts(context, notifications) {
  for (const notification of notifications) push(context, notification);
}
