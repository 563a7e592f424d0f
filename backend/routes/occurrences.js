import { daysBetween } from '@family/rules/time/days';
import { day } from '@family/rules/entries/entrySchemas';
import { identifier, instant, verbatim } from '@family/rules/fields';
import { LIMITS } from '@family/rules/limits';
import { object } from 'yup';
import { OccurrenceList, OneOccurrence } from '../replies/entries.js';
import { listOccurrences } from '../services/entries/occurrences.js';
import { setStatus } from '../services/entries/ticks.js';

const countDays = (to, { parent: { from } }) => (typeof from === 'string' ? daysBetween(from, to) + 1 : NaN);

const days = object({
  from: day('from').required(),
  to: day('to')
    .required()
    .test('order', 'to must not be before from', (...given) => !(countDays(...given) < 1))
    .test(
      'span',
      `Ask for at most ${LIMITS.calendarDays} days`,
      (...given) => !(countDays(...given) > LIMITS.calendarDays),
    ),
});

const tick = object({
  status: verbatim('status').required().oneOf(['done', 'open']),
  date: day('date').nullable(),
  changedAt: instant('changedAt').nullable(),
  changeId: identifier('changeId'),
});

export default async function occurrenceRoutes(api, { context }) {
  api.get(
    '/occurrences',
    {
      config: { perMinute: 120 },
      schema: {
        summary: 'List the occurrences between two dates',
        querystring: days,
        response: { 200: OccurrenceList },
      },
    },
    async ({ user, query }) => ({ occurrences: await listOccurrences(context, user, query) }),
  );

  api.put(
    '/occurrences/:entryId',
    { schema: { summary: 'Tick or un-tick a to-do', body: tick, response: { 200: OneOccurrence } } },
    async ({ user, params, body }) => ({ occurrence: await setStatus(context, user, params.entryId, body) }),
  );
}
