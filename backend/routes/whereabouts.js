import { cursor, idList, instant } from '@family/rules/fields';
import { LIMITS } from '@family/rules/limits';
import { object, ref } from 'yup';
import { sendLongList } from '../plugins/longReplies.js';
import { FixRequests, Route, SpotEventPage, Status } from '../replies/location.js';
import { askForFixes } from '../services/location/fixRequests.js';
import { readRoute, readSpotEvents } from '../services/location/history.js';
import { readStatus } from '../services/location/status.js';

const page = object({ cursor: cursor() });
const whom = object({ memberIds: idList('Member').max(LIMITS.membersPerFamily) });
const span = object({
  from: instant('from').required(),
  to: instant('to').required().min(ref('from'), 'to must not be before from'),
});

export default async function whereaboutsRoutes(api, { context }) {
  api.get('/status', { schema: { summary: 'Read where each member is', response: { 200: Status } } }, ({ user }) =>
    readStatus(context, user),
  );

  api.post(
    '/location-requests',
    { schema: { summary: "Ask members' phones for a fresh position", body: whom, response: { 200: FixRequests } } },
    async ({ user, body }) => ({ requests: await askForFixes(context, user, body.memberIds) }),
  );

  api.get(
    '/members/:id/spot-events',
    {
      schema: {
        summary: "Read a member's arrivals and departures",
        querystring: page,
        response: { 200: SpotEventPage },
      },
    },
    ({ user, params, query }) => readSpotEvents(context, user, params.id, query.cursor),
  );

  api.get(
    '/members/:id/route',
    { schema: { summary: "Read a member's route", querystring: span, response: { 200: Route } } },
    async ({ user, params, query }, reply) =>
      sendLongList(reply, 'points', await readRoute(context, user, params.id, query)),
  );
}
