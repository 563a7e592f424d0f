import { MINUTE } from '@family/rules/time/durations';
import { NAMES_A_MEMBER, OWN_ACCOUNT, OWN_FAMILY, THIS_FAMILY } from '../answers.js';
import { HOME, fixAt } from '../walking.js';

export const routes = {
  // With no family, as with sharing off, an upload is answered and nothing is kept.
  'POST /locations': [OWN_ACCOUNT, ({ server }) => ({ body: { points: [fixAt(5000, server.now() + 3 * MINUTE)] } })],
  'GET /status': [OWN_FAMILY],
  'POST /location-requests': [NAMES_A_MEMBER, ({ child }) => ({ body: { memberIds: [child.id] } })],
  'GET /members/:id/spot-events': [THIS_FAMILY, ({ child }) => ({ params: { id: child.id } })],
  'GET /members/:id/route': [
    THIS_FAMILY,
    ({ child }) => ({ params: { id: child.id }, query: { from: '2000-01-01T00:00:00Z', to: '2999-01-01T00:00:00Z' } }),
  ],
  'GET /spots': [OWN_FAMILY],
  'POST /spots': [NAMES_A_MEMBER, ({ child }) => ({ body: { name: 'Pool', ...HOME, watchedUserIds: [child.id] } })],
  'PATCH /spots/:id': [THIS_FAMILY, ({ spot }) => ({ params: { id: spot.id }, body: { radiusM: 300 } })],
  'DELETE /spots/:id': [THIS_FAMILY, ({ spot }) => ({ params: { id: spot.id } })],
  'GET /billing/status': [OWN_FAMILY],
};
