import { step } from './run.js';

/** The server would build it by itself, but in silence, and once for each server that a test run starts together. */
export async function ensureGazetteer() {
  // Imported late: on a fresh clone this module loads before anything is installed.
  const { openGazetteer } = await import('../../backend/adapters/gazetteer/index.js');
  await step('Preparing place names', async () => (await openGazetteer({})).close());
}
