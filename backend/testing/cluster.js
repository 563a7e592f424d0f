import { Client } from './client.js';
import { startServerProcess } from './serverProcess.js';
import { createStorage } from './storage.js';

export function requirePostgres() {
  if (!process.env.TEST_DATABASE_URL) throw new Error('This test needs PostgreSQL. Run `npm run test:postgres`');
}

/** Two processes that start together on one empty database and one data folder. */
export async function startCluster(env = {}) {
  const storage = await createStorage();
  const shared = { ...storage.env, ...env };
  const starts = await Promise.allSettled([startServerProcess(shared), startServerProcess(shared)]);
  const servers = starts.map(({ value }) => value).filter(Boolean);
  async function close() {
    await Promise.all(servers.map((server) => server.close()));
    await storage.remove();
  }
  if (servers.length === starts.length) return { servers, close };
  await close();
  throw starts.find(({ reason }) => reason).reason;
}

/** The same sign-in, calling another process. */
export const through = (server, { id, token, credentials, familyId }) =>
  new Client(server, { id, token, credentials, familyId });
