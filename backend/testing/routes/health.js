import { ANYONE } from '../answers.js';

export const routes = {
  'GET /health/connection': [ANYONE],
  'POST /health/upload': [ANYONE],
};
