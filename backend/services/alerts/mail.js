import { kindOf } from '@family/rules/alerts/kinds';
import { wordMail } from '@family/rules/alerts/wording';
import { MINUTE, SECOND } from '@family/rules/time/durations';
import { findUser } from '../../models/accounts/users.js';
import { findNotification } from '../../models/alerts/notifications.js';
import { findWarningByKey } from '../../models/warnings/warnings.js';
import { setTimer } from '../timers/timers.js';
import { sendWithRetries } from './retries.js';

const MAILED_AFTER_MS = { warning: 2 * MINUTE, emergency: 0 };
const RETRY_DELAYS_MS = [5 * SECOND, MINUTE, 5 * MINUTE];

export async function scheduleMail(transaction, notifications) {
  for (const { id, userId, data } of notifications) {
    const waitMs = MAILED_AFTER_MS[kindOf(data).urgency];
    if (waitMs === undefined) continue;
    await setTimer(transaction, { kind: 'alertMail', key: String(id), userId, dueAt: transaction.now + waitMs });
  }
}

async function isStillUntold({ tx, now }, { key, data, receivedAt, readAt }) {
  if (kindOf(data).urgency === 'emergency') return true;
  const warning = await findWarningByKey(tx, key, now);
  return Boolean(warning) && receivedAt === null && readAt === null;
}

/** The second road to a reader whose app may be closed. It needs the operator's SMTP server and a proven address. */
export async function mailAlert(transaction, { key, userId }) {
  const { context, tx, afterCommit } = transaction;
  const { mailer, config, log } = context;
  if (mailer.delivery !== 'mail') return;
  const [notification, reader] = [await findNotification(tx, Number(key)), await findUser(tx, userId)];
  if (!notification || !reader.emailProvenAt || !(await isStillUntold(transaction, notification))) return;

  const mail = { to: reader.email, ...wordMail(notification.data, config.publicUrl) };
  const retries = { what: 'a mail', notificationId: key, delaysMs: RETRY_DELAYS_MS };
  // A slow mail server must not hold up the other timers.
  afterCommit(() => void sendWithRetries(log, retries, () => mailer.send(mail)));
}
