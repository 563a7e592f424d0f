import { until } from './until.js';

export function untilHealthIs({ nobody }, status) {
  const probe = async () => (await nobody.call('GET', '/health').catch(() => undefined))?.status === status;
  return until(probe, `health to be ${status}`, 120_000);
}
