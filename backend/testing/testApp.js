import pino from 'pino';
import { buildApp } from '../app.js';
import { readConfig } from '../config.js';
import { openContext } from '../context.js';
import { createMemoryRealtime } from '../realtime/memory.js';
import { Client, createFamily, signUp } from './client.js';
import { advanceClock } from './clock.js';
import { TEST_SETTINGS, createStorage } from './storage.js';

const EVENTS = [
  'message:new',
  'message:released',
  'location:update',
  'location:request',
  'spot:event',
  'todo:done',
  'changed',
  'push',
];

/**
 * The real app and database in this process, with the in-memory realtime, for tests that also call services or read
 * tables through `context`. `parts` replaces adapters.
 */
export async function startTestApp(env = {}, parts = {}) {
  const storage = await createStorage();
  const config = readConfig({ ...TEST_SETTINGS, ...storage.env, ...env });
  const log = pino({ level: 'error' }, process.stderr);
  const context = await openContext(config, { log, realtime: createMemoryRealtime(), ...parts });
  const app = await buildApp(context);
  const server = {
    app,
    context,
    url: await app.listen({ host: config.host, port: 0 }),
    now: () => Date.now(),
    advance: advanceClock,
    signUp: (email) => signUp(server, email),
    family: (...nicknames) => createFamily(server, nicknames),
    /** Returns the list that collects all that the member hears from now on. */
    async listen({ token }) {
      const emitter = await context.realtime.connect(token);
      const heard = [];
      for (const event of EVENTS) emitter.on(event, (payload) => heard.push({ event, payload }));
      return heard;
    },
    async close() {
      await app.close();
      await storage.remove();
    },
  };
  server.nobody = new Client(server);
  return server;
}
