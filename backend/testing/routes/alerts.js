import { OWN_ACCOUNT, OWN_FAMILY } from '../answers.js';

export const routes = {
  'GET /notifications': [OWN_ACCOUNT],
  'GET /notifications/unacknowledged': [OWN_ACCOUNT],
  'POST /notifications/acknowledge': [OWN_ACCOUNT, () => ({ body: { throughId: '1000000' } })],
  'GET /notifications/unread': [OWN_ACCOUNT],
  'POST /notifications/read': [OWN_ACCOUNT, () => ({ body: { throughId: '1', ids: ['2'] } })],
  'POST /notifications/test': [OWN_FAMILY, () => ({ body: { id: 'once' } })],
};
