import cors from '@fastify/cors';

/** Lets a page on any site call the API. Tokens travel in a header, never a cookie, so it gains nothing by calling. */
export async function allowOtherOrigins(api) {
  // In a scope of its own, the plugin answers preflights and does no work for other requests.
  await api.register(async (preflights) => {
    await preflights.register(cors, { methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'], maxAge: 86_400 });
  });

  // Phones send no origin.
  api.addHook('onRequest', (request, reply, done) => {
    if (request.headers.origin) {
      reply.header('access-control-allow-origin', '*');
      reply.header('access-control-expose-headers', 'x-server-time, retry-after');
    }
    done();
  });
}
