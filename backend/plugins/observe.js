/** Stamps each reply with the server's time, by which phones correct their clocks, and logs it. */
export function observeRequests(app, { log }) {
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('x-server-time', Date.now()).header('cache-control', 'no-store');
    done();
  });

  // The route's pattern, not the URL: a query can hold coordinates or a token.
  app.addHook('onResponse', (request, reply, done) => {
    const route = `${request.method} ${request.routeOptions.url ?? '(no route)'}`;
    log.info({ route, status: reply.statusCode, ms: Math.round(reply.elapsedTime) });
    done();
  });
}
