import { buildApp } from './app.js';
import { addressOf, readConfig } from './config.js';
import { openContext } from './context.js';

const SHUTDOWN_GRACE_MS = 10_000;

async function serve() {
  const config = readConfig();
  const context = await openContext(config);
  const app = await buildApp(context);
  await app.listen({ host: config.host, port: config.port });
  console.log(`Family Location Planner is running at ${addressOf(config.host, app.server.address().port)}`);

  async function shutDown() {
    setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS).unref();
    await app.close();
    process.exit(0);
  }
  process.once('SIGINT', shutDown).once('SIGTERM', shutDown);
}

serve().catch((error) => {
  console.error(`The server could not start: ${error.message || error.code}`);
  process.exit(1);
});
