import { checkInSchema } from '@family/rules/checkIns/checkInSchemas';
import { uuid } from '@family/rules/entries/entrySchemas';
import { object } from 'yup';
import { CheckInList, OneCheckIn } from '../replies/checkIns.js';
import { answerCheckIn, endCheckIn } from '../services/checkIns/answering.js';
import { acceptCheckIn } from '../services/checkIns/sending.js';
import { readCheckIns } from '../services/checkIns/views.js';

const newId = object({ id: uuid('The id') });
const response = { 200: OneCheckIn };

export default async function checkInRoutes(api, { context }) {
  api.get(
    '/check-ins',
    { schema: { summary: 'List the check-ins and calls for help that are open', response: { 200: CheckInList } } },
    ({ user }) => readCheckIns(context, user),
  );

  api.put(
    '/check-ins/:id',
    {
      // A limit of its own, which no other traffic can use up.
      config: { perMinute: 120 },
      schema: {
        summary: 'Check in, call for help, or ask a member to check in',
        params: newId,
        body: checkInSchema,
        response,
      },
    },
    async ({ user, params, body }) => ({ checkIn: await acceptCheckIn(context, user, params.id, body) }),
  );

  api.post(
    '/check-ins/:id/answer',
    { schema: { summary: 'Say "I\'m on it" to a call for help or a pick-up', response } },
    async ({ user, params }) => ({ checkIn: await answerCheckIn(context, user, params.id) }),
  );

  api.post(
    '/check-ins/:id/end',
    { schema: { summary: 'End one\'s own check-in. For a call for help, say "I\'m safe"', response } },
    async ({ user, params }) => ({ checkIn: await endCheckIn(context, user, params.id) }),
  );
}
