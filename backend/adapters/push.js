import { savePushToken } from '../models/accounts/pushTokens.js';

/** The `PushSender` that needs no vendor: it logs ids and sends the notification down the readers' sockets. */
export const createLocalPushSender = ({ db, log, realtime }) => ({
  async send(userIds, title, body, { notificationId, createdAt, ...data }) {
    log.info({ userIds, notificationId, kind: data.kind }, 'push');
    realtime.toUsers(userIds, 'push', { id: notificationId, title, body, data, createdAt, read: false });
  },
  registerToken: (userId, token, sessionId) => db.write((tx) => savePushToken(tx, { token, userId, sessionId })),
});
