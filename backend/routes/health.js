import { Health } from '../replies/common.js';
import { createHealthCheck } from '../services/upkeep/health.js';

export default async function healthRoutes(api, { context }) {
  const checkHealth = createHealthCheck(context);
  api.get(
    '/health',
    {
      config: { access: 'public', perMinute: 6000 },
      schema: { summary: 'Check the server and its database', response: { 200: Health } },
    },
    async () => {
      await checkHealth();
      return { status: 'ok' };
    },
  );
}
