import { setTimeout as sleep } from 'node:timers/promises';

/** Tries `send` again after each of `delaysMs`, and then drops it. It never rejects: the alert is still in the inbox. */
export async function sendWithRetries(log, { what, notificationId, delaysMs }, send) {
  for (const delay of [...delaysMs, null]) {
    try {
      return await send();
    } catch (error) {
      log.warn({ notificationId, code: error.code }, delay ? `${what} failed` : `${what} was dropped`);
      if (delay) await sleep(delay, undefined, { ref: false });
    }
  }
}
