import { OWN_FAMILY } from '../answers.js';

export const routes = {
  'POST /billing/purchase': [OWN_FAMILY, () => ({ body: {} })],
  'POST /billing/restore': [OWN_FAMILY, () => ({ body: {} })],
};
