import { join } from 'node:path';
import { LIMITS } from '@family/rules/limits';
import autoload from '@fastify/autoload';
import Fastify from 'fastify';
import { guardRoutes, identifyByToken } from './plugins/access.js';
import { allowOtherOrigins } from './plugins/crossOrigin.js';
import { answerErrors, answerFrameworkError } from './plugins/errors.js';
import { observeRequests } from './plugins/observe.js';
import { compilersFactory, readInput } from './plugins/validation.js';
import { serveWebApp } from './plugins/web.js';
import { startScheduler } from './scheduler.js';

/** Builds the server around an open context, and closes that context when it closes. */
export async function buildApp(context) {
  const app = Fastify({
    bodyLimit: LIMITS.jsonBytes,
    trustProxy: context.config.trustedProxies,
    requestTimeout: 120_000,
    schemaController: { compilersFactory },
    frameworkErrors: answerFrameworkError,
    // Requests on kept connections are served until the listener has closed, in the API's own error format.
    return503OnClosing: false,
  });

  // The OpenAPI document and the tests that call every route start from this list.
  app.decorate('apiRoutes', []);
  answerErrors(app, context);
  readInput(app);
  observeRequests(app, context);
  await app.register(
    async (api) => {
      api.addHook('onRoute', (route) => !['HEAD', 'OPTIONS'].includes(route.method) && app.apiRoutes.push(route));
      await allowOtherOrigins(api);
      await guardRoutes(api, context);
      await api.register(autoload, {
        dir: join(import.meta.dirname, 'routes'),
        ignorePattern: /\.test\.js$/,
        options: { context },
      });
    },
    { prefix: '/api' },
  );
  await serveWebApp(app, context);
  context.realtime.attach(app.server, (token) => identifyByToken(context, token));

  let stopScheduler;
  app.addHook('onListen', async () => {
    stopScheduler = startScheduler(context);
  });
  app.addHook('preClose', async () => {
    context.stop();
    await context.realtime.close();
  });
  app.addHook('onClose', async () => {
    await stopScheduler?.();
    await context.close();
  });
  return app;
}
