import { conflict, noFamily, signedOut } from '../errors.js';
import { authenticate } from '../services/accounts/sessions.js';
import { bearerToken, hashToken } from '../services/accounts/tokens.js';
import { createRateLimit } from './rateLimit.js';

export const DEFAULT_PER_MINUTE = 600;
const BAD_TOKENS_PER_MINUTE = 100;

export const identifyByToken = async (context, token) =>
  typeof token === 'string' ? authenticate(context, hashToken(token)) : undefined;

function readSessionId(request, _reply, done) {
  const token = bearerToken(request.headers);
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

  // A household shares an address, so this limit never stops a good token.
  const badTokens = createRateLimit(context.config, BAD_TOKENS_PER_MINUTE);
  function countBadTokens(error, request) {
    const isBadToken = error.status === 401 && !request.user;
    throw (isBadToken && badTokens.count(request.ip)) || error;
  }

  // Spares the upload thread the bodies from an address that keeps sending bad tokens.
  function checkSuspects(request, _reply, done) {
    if (badTokens.isExceeded(request.ip)) requireUser(request).then(() => done(), done);
    else done();
  }

  api.decorateRequest('sessionId', null).decorateRequest('user', null);
  api.addHook('onRoute', (route) => {
    const { access = 'member', perMinute = DEFAULT_PER_MINUTE } = route.config ?? {};
    const requests = createRateLimit(context.config, perMinute);
    const limit = (request, _reply, done) => done(requests.count(request.sessionId ?? request.ip));
    const guards = {
      public: [limit],
      token: [readSessionId, checkSuspects, limit],
      user: [readSessionId, requireUser, limit],
      member: [readSessionId, requireUser, limit, requireFamily],
    };
    route.onRequest = [...guards[access], route.onRequest ?? []].flat();
    if (access !== 'public') route.errorHandler ??= countBadTokens;
  });
}
