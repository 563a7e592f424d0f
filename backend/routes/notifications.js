import { cursor, identifier } from '@family/rules/fields';
import { array, object } from 'yup';
import { AlertList, InboxPage, Unread } from '../replies/alerts.js';
import { NoContent } from '../replies/common.js';
import { readInbox, readUnacknowledged } from '../services/alerts/inbox.js';
import { readAlerts, readUnread } from '../services/alerts/reading.js';
import { acknowledgeAlerts } from '../services/alerts/receipts.js';
import { sendTestAlert } from '../services/alerts/testAlert.js';

const config = { access: 'user' };
const page = object({ cursor: cursor() });
const acknowledgement = object({ throughId: cursor('throughId').required() });
const reading = object({
  throughId: cursor('throughId'),
  ids: array(cursor('id').required()).typeError('ids must be a list').max(200, 'At most 200 ids'),
});
const test = object({ id: identifier('id').required() });

export default async function notificationRoutes(api, { context }) {
  api.get(
    '/notifications',
    { config, schema: { summary: 'Read the inbox, newest first', querystring: page, response: { 200: InboxPage } } },
    ({ user, query }) => readInbox(context, user, query.cursor),
  );

  api.get(
    '/notifications/unacknowledged',
    { config, schema: { summary: 'Read the oldest 20 that this sign-in has not shown', response: { 200: AlertList } } },
    async ({ user }) => ({
      notifications: await readUnacknowledged(context, user),
    }),
  );

  api.post(
    '/notifications/acknowledge',
    {
      config: { access: 'token' },
      schema: {
        summary: 'Mark all up to an id as shown by this sign-in',
        body: acknowledgement,
        response: { 204: NoContent },
      },
    },
    async ({ sessionId, body }, reply) => {
      await acknowledgeAlerts(context, sessionId, body.throughId);
      return reply.code(204).send();
    },
  );

  api.get(
    '/notifications/unread',
    { config, schema: { summary: 'Count and list unread alerts, up to the newest 200', response: { 200: Unread } } },
    ({ user }) => readUnread(context, user),
  );

  api.post(
    '/notifications/read',
    {
      config,
      schema: { summary: 'Mark some alerts, or all up to an id, as read', body: reading, response: { 200: Unread } },
    },
    ({ user, body }) => readAlerts(context, user, body),
  );

  api.post(
    '/notifications/test',
    { schema: { summary: 'Send oneself a test alert', body: test, response: { 204: NoContent } } },
    async ({ user, body }, reply) => {
      await sendTestAlert(context, user, body.id);
      return reply.code(204).send();
    },
  );
}
