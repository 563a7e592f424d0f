import { checkHealth } from '../services/health.js';

export default async function healthRoutes(api, { context }) {
  api.get(
    '/health',
    { config: { access: 'public', perMinute: 6000 }, schema: { summary: 'Check the server and its database' } },
    async () => {
      await checkHealth(context);
      return { status: 'ok' };
    },
  );
}
