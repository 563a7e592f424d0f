import { linkRequestSchema, linkSchema, redeemSchema } from '@family/rules/accounts/signInLinkSchemas';
import { LinkPreview, LinkRequested, SignedIn } from '../replies/accounts.js';
import { requestLink } from '../services/accounts/linkMail.js';
import { previewLink, redeemLink } from '../services/accounts/signInLinks.js';
import { bearerToken } from '../services/accounts/tokens.js';

const config = { access: 'public', perMinute: 20 };

const callerOf = ({ ip, headers }) => ({ address: ip, heldToken: bearerToken(headers) });

export default async function signInLinkRoutes(api, { context }) {
  api.post(
    '/auth/link',
    {
      config,
      schema: {
        summary: 'Send a sign-in link to an address',
        body: linkRequestSchema,
        response: { 200: LinkRequested },
      },
    },
    (request) => requestLink(context, request.body, callerOf(request)),
  );

  api.post(
    '/auth/link/preview',
    {
      config,
      schema: {
        summary: 'See whose a sign-in link is, without using it',
        body: linkSchema,
        response: { 200: LinkPreview },
      },
    },
    ({ body, headers }) => previewLink(context, body, bearerToken(headers)),
  );

  api.post(
    '/auth/link/redeem',
    {
      config,
      schema: {
        summary: 'Sign in by link, and optionally set a password',
        body: redeemSchema,
        response: { 200: SignedIn },
      },
    },
    (request) => redeemLink(context, request.body, callerOf(request)),
  );
}
