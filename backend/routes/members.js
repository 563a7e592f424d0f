import { cursor, instant } from '@family/rules/fields';
import { object, ref } from 'yup';
import { readRoute, readSpotEvents } from '../services/location/history.js';
import { removeMember } from '../services/families/leaving.js';
import { readStatus } from '../services/location/status.js';

const page = object({ cursor: cursor() });
const span = object({
  from: instant('from').required(),
  to: instant('to').required().min(ref('from'), 'to must not be before from'),
});

export default async function memberRoutes(api, { context }) {
  api.get('/status', { schema: { summary: 'Read where each member is' } }, ({ user }) => readStatus(context, user));

  api.get(
    '/members/:id/spot-events',
    { schema: { summary: "Read a member's arrivals and departures", querystring: page } },
    ({ user, params, query }) => readSpotEvents(context, user, params.id, query.cursor),
  );

  api.get(
    '/members/:id/route',
    { schema: { summary: "Read a member's route", querystring: span } },
    async ({ user, params, query }) => ({
      points: await readRoute(context, user, params.id, query),
    }),
  );

  api.delete('/members/:id', { schema: { summary: 'Remove a member, or leave' } }, async ({ user, params }, reply) => {
    await removeMember(context, user, params.id);
    return reply.code(204).send();
  });
}
