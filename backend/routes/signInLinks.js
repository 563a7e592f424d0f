import { linkRequestSchema, linkSchema, redeemSchema } from '@family/rules/accounts/signInLinkSchemas';
import { LinkPreview, LinkRequested, SignedIn } from '../replies/accounts.js';
import { previewLink, redeemLink, requestLink } from '../services/accounts/signInLinks.js';

const config = { access: 'public', perMinute: 20 };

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
    ({ body, ip }) => requestLink(context, body, ip),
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
    ({ body }) => previewLink(context, body),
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
    ({ body, ip }) => redeemLink(context, body, ip),
  );
}
