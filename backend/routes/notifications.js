import { cursor } from '@family/rules/fields';
import { object } from 'yup';
import { AlertList, InboxPage } from '../replies/alerts.js';
import { NoContent } from '../replies/common.js';
import { readInbox, readUnacknowledged } from '../services/alerts/inbox.js';
import { receiveAcknowledgement } from '../services/uploads/index.js';

const config = { access: 'user' };
const page = object({ cursor: cursor() });
const acknowledgement = object({ throughId: cursor('throughId').required() });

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
      await receiveAcknowledgement(context, sessionId, body.throughId);
      return reply.code(204).send();
    },
  );
}
