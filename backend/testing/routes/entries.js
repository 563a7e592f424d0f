import { DAY } from '@family/rules/time/durations';
import { OWN_FAMILY, THIS_FAMILY } from '../answers.js';
import { fromNow } from '../messages.js';

const dayFrom = (server, days) => fromNow(server, days * DAY).slice(0, 10);

export const routes = {
  'GET /entries/changes': [OWN_FAMILY],
  'GET /entries/:id': [THIS_FAMILY, ({ entry }) => ({ params: { id: entry.id } })],
  'PUT /entries/:id': [
    THIS_FAMILY,
    ({ entry }) => ({ params: { id: entry.id }, body: { type: 'todo', title: 'Changed' } }),
  ],
  'DELETE /entries/:id': [THIS_FAMILY, ({ entry }) => ({ params: { id: entry.id } })],
  'PUT /entries/:id/skips': [
    THIS_FAMILY,
    ({ entry, server }) => ({ params: { id: entry.id }, body: { from: dayFrom(server, 2), to: dayFrom(server, 5) } }),
  ],
  'PUT /entries/:id/images/:key': [
    { ...THIS_FAMILY, third: 400 },
    ({ entry, looseKey }) => ({ params: { id: entry.id, key: looseKey } }),
  ],
  'DELETE /entries/:id/images/:key': [
    THIS_FAMILY,
    ({ entry, imageKey }) => ({ params: { id: entry.id, key: imageKey } }),
  ],
  'GET /occurrences': [OWN_FAMILY, ({ server }) => ({ query: { from: dayFrom(server, -5), to: dayFrom(server, 5) } })],
  'PUT /occurrences/:entryId': [
    THIS_FAMILY,
    ({ entry }) => ({ params: { entryId: entry.id }, body: { status: 'open' } }),
  ],
  'GET /leaderboard': [OWN_FAMILY],
  'POST /members/:id/badges/:badgeCode/praise': [
    THIS_FAMILY,
    ({ child, badgeCode }) => ({ params: { id: child.id, badgeCode }, body: {} }),
    'organiser',
  ],
};
