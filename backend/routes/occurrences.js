import { day, dayRangeSchema, exceptionSchema } from '@family/rules/entries/entrySchemas';
import { verbatim } from '@family/rules/fields';
import { sendLongList } from '../plugins/longReplies.js';
import { OccurrenceList, OneOccurrence } from '../replies/entries.js';
import { listOccurrences } from '../services/entries/occurrences.js';
import { putOccurrence } from '../services/entries/putOccurrence.js';
import { stamped } from './entries.js';

const saysWhat = (body) => ['status', ...Object.keys(exceptionSchema.fields)].some((field) => field in body);

const change = exceptionSchema
  .shape({ ...stamped, status: verbatim('status').oneOf(['done', 'open', 'skipped']), date: day('date').nullable() })
  .test(
    'change',
    (body, { createError }) =>
      saysWhat(body) || createError({ path: 'status', message: 'Send a status, or a field to change' }),
  );

export default async function occurrenceRoutes(api, { context }) {
  api.get(
    '/occurrences',
    {
      config: { perMinute: 120 },
      schema: {
        summary: 'List the occurrences between two dates',
        querystring: dayRangeSchema,
        response: { 200: OccurrenceList },
      },
    },
    async ({ user, query }, reply) => sendLongList(reply, 'occurrences', await listOccurrences(context, user, query)),
  );

  api.put(
    '/occurrences/:entryId',
    {
      schema: {
        summary: 'Tick, skip, restore or change one occurrence',
        body: change,
        response: { 200: OneOccurrence },
      },
    },
    async ({ user, params, body }) => ({ occurrence: await putOccurrence(context, user, params.entryId, body) }),
  );
}
