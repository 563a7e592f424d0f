import { OWN_ACCOUNT } from '../answers.js';

export const routes = {
  'GET /notifications': [OWN_ACCOUNT],
  'GET /notifications/unacknowledged': [OWN_ACCOUNT],
  'POST /notifications/acknowledge': [OWN_ACCOUNT, () => ({ body: { throughId: '1000000' } })],
};
