/** Stamps each reply with the server's time, by which phones correct their clocks, and logs it. */
export function observeRequests(app, { log }) {
  app.decorateRequest('receivedAt', 0);
  app.addHook('onRequest', (request, reply, done) => {
    request.receivedAt = Date.now();
    reply.header('x-server-time', request.receivedAt);
    // Nothing caches the reply to a POST.
    if (request.method !== 'POST') reply.header('cache-control', 'no-store');
    done();
  });

  // The route's pattern, not the URL: a query can hold coordinates or a token.
  app.addHook('onSend', (request, reply, payload, done) => {
    const { url = '(no route)', config } = request.routeOptions;
    // Uploads outnumber all other requests, and their lines would say when each family is on the move.
    const level = config.isQuiet && reply.statusCode < 400 ? 'debug' : 'info';
    log[level]({ route: `${request.method} ${url}`, status: reply.statusCode, ms: Date.now() - request.receivedAt });
    done(null, payload);
  });
}
