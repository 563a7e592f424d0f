import { Readable } from 'node:stream';
import { day, dayRangeSchema, exceptionSchema } from '@family/rules/entries/entrySchemas';
import { verbatim } from '@family/rules/fields';
import { OccurrenceList, OneOccurrence } from '../replies/entries.js';
import { listOccurrences } from '../services/entries/occurrences.js';
import { putOccurrence } from '../services/entries/putOccurrence.js';
import { stamped } from './entries.js';

const CHARACTERS_PER_WRITE = 64 * 1024;

const saysWhat = (body) => ['status', ...Object.keys(exceptionSchema.fields)].some((field) => field in body);

const change = exceptionSchema
  .shape({ ...stamped, status: verbatim('status').oneOf(['done', 'open', 'skipped']), date: day('date').nullable() })
  .test(
    'change',
    (body, { createError }) =>
      saysWhat(body) || createError({ path: 'status', message: 'Send a status, or a field to change' }),
  );

/** Writing a year of a full calendar at once would hold up every other request. */
async function* asJson(lists) {
  let [text, separator] = ['{"occurrences":[', ''];
  for await (const list of lists) {
    text += separator + JSON.stringify(list).slice(1, -1);
    separator = ',';
    if (text.length < CHARACTERS_PER_WRITE) continue;
    yield text;
    text = '';
  }
  yield `${text}]}`;
}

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
    async ({ user, query }, reply) => {
      const lists = await listOccurrences(context, user, query);
      return reply.type('application/json; charset=utf-8').send(Readable.from(asJson(lists), { objectMode: false }));
    },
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
