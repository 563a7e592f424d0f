import { uuid } from '@family/rules/entries/entrySchemas';
import { cursor, identifier } from '@family/rules/fields';
import { EVERYONE, messageSchema } from '@family/rules/messages/messageSchemas';
import { object } from 'yup';
import { NoContent } from '../replies/common.js';
import { MessagePage, OneMessage, ThreadList } from '../replies/messages.js';
import { markReadThrough, readThread, readThreads } from '../services/messages/reading.js';
import { cancelMessage, acceptMessage } from '../services/messages/sending.js';

const newId = object({ id: uuid('The id') });
const page = object({ with: identifier('Thread').default(EVERYONE), cursor: cursor() });

export default async function messageRoutes(api, { context }) {
  api.get(
    '/threads',
    { schema: { summary: 'List threads with their last message and unread count', response: { 200: ThreadList } } },
    ({ user }) => readThreads(context, user),
  );

  api.get(
    '/messages',
    { schema: { summary: 'Read a thread, newest first', querystring: page, response: { 200: MessagePage } } },
    ({ user, query }) => readThread(context, user, query),
  );

  api.put(
    '/messages/:id',
    {
      schema: {
        summary: 'Send or schedule a message',
        params: newId,
        body: messageSchema,
        response: { 200: OneMessage },
      },
    },
    async ({ user, params, body }) => ({ message: await acceptMessage(context, user, params.id, body) }),
  );

  api.delete(
    '/messages/:id',
    { schema: { summary: 'Cancel a scheduled message', response: { 204: NoContent } } },
    async ({ user, params }, reply) => {
      await cancelMessage(context, user, params.id);
      return reply.code(204).send();
    },
  );

  api.post(
    '/messages/:id/cancel',
    {
      schema: {
        summary: 'Cancel a scheduled message that may still be on its way',
        params: newId,
        response: { 204: NoContent },
      },
    },
    async ({ user, params }, reply) => {
      await cancelMessage(context, user, params.id, { evenIfUnknown: true });
      return reply.code(204).send();
    },
  );

  api.post(
    '/messages/:id/read',
    { schema: { summary: 'Mark a thread as read up to this message', response: { 204: NoContent } } },
    async ({ user, params }, reply) => {
      await markReadThrough(context, user, params.id);
      return reply.code(204).send();
    },
  );
}
