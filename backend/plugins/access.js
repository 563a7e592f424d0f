import rateLimit from '@fastify/rate-limit';
import { conflict, noFamily, signedOut, tooFast } from '../errors.js';
import { authenticate } from '../services/accounts/sessions.js';
import { hashToken } from '../services/accounts/tokens.js';

const DEFAULT_PER_MINUTE = 600;
const QUIET = { 'x-ratelimit-limit': false, 'x-ratelimit-remaining': false, 'x-ratelimit-reset': false };

export const identifyByToken = async (context, token) =>
  typeof token === 'string' ? authenticate(context, hashToken(token)) : undefined;

function readSessionId(request, _reply, done) {
  const [, token] = /^Bearer +(\S+)/i.exec(request.headers.authorization) ?? [];
  if (!token) return done(signedOut());
  request.sessionId = hashToken(token);
  return done();
}

/**
 * A route is for family members unless its `config.access` says otherwise: `user` needs only a sign-in, `public`
 * needs nothing, and `token` leaves the check of `request.sessionId` to the service.
 * `config.perMinute` sets its rate limit, which counts for each sign-in, or for each address if it is public.
 */
export async function guardRoutes(api, context) {
  async function requireUser(request) {
    request.user = await authenticate(context, request.sessionId);
    if (!request.user) throw signedOut();
  }

  async function requireFamily({ user, headers }) {
    if (!user.familyId) throw noFamily();
    // A phone that was offline may still hold writes for a family that its member has since left.
    if ((headers['x-family-id'] ?? user.familyId) !== user.familyId) {
      throw conflict('other_family', 'You are no longer in that family');
    }
  }

  await api.register(rateLimit, {
    global: false,
    cache: 20_000,
    timeWindow: 60_000,
    keyGenerator: (request) => request.sessionId ?? request.ip,
    errorResponseBuilder: () => tooFast(),
    addHeadersOnExceeding: QUIET,
  });
  api.decorateRequest('sessionId', null).decorateRequest('user', null);

  api.addHook('onRoute', (route) => {
    const { access = 'member', perMinute = DEFAULT_PER_MINUTE } = route.config ?? {};
    const limit = api.rateLimit({ max: Math.ceil(perMinute * context.config.rateLimitFactor), cache: 20_000 });
    const guards = {
      public: [limit],
      token: [readSessionId, limit],
      user: [readSessionId, requireUser, limit],
      member: [readSessionId, requireUser, limit, requireFamily],
    };
    route.onRequest = [...guards[access], route.onRequest ?? []].flat();
  });
}
