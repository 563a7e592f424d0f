import { LIMITS } from '@family/rules/limits';
import { iso } from '@family/rules/time/iso';
import { tooLarge } from '../errors.js';
import { Health } from '../replies/common.js';
import { Connection, TrialUpload } from '../replies/health.js';
import { createHealthCheck } from '../services/upkeep/health.js';

const LARGEST_TRIAL_BYTES = LIMITS.imageBytes + 2 ** 20;

async function countBytes(_request, body) {
  let bytes = 0;
  for await (const chunk of body) {
    bytes += chunk.length;
    if (bytes > LARGEST_TRIAL_BYTES) throw tooLarge('The request is too large');
  }
  return { bytes };
}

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

  api.get(
    '/health/connection',
    {
      config: { access: 'public', perMinute: 60 },
      schema: {
        summary: "Show the caller's address and the time as the server sees them",
        response: { 200: Connection },
      },
    },
    async ({ ip, ips, headers }) => ({
      address: ip,
      forwardedFor: headers['x-forwarded-for']?.split(',').at(-1).trim() ?? null,
      isProxyTrusted: ips?.length > 1,
      serverTime: iso(Date.now()),
      clock: context.clock.verdict(),
    }),
  );

  api.addContentTypeParser('application/octet-stream', countBytes);
  api.post(
    '/health/upload',
    {
      config: { access: 'public', perMinute: 5 },
      schema: { summary: 'Count and discard a body, to try what a proxy lets through', response: { 200: TrialUpload } },
    },
    async ({ body, headers }) => (headers['content-type'] === 'application/octet-stream' ? body : { bytes: 0 }),
  );
}
