import { signInSchema, signUpSchema } from '@family/rules/accounts/accountSchemas';
import { inviteSchema } from '@family/rules/accounts/familySchemas';
import { FamilyPreview, SignedIn } from '../replies/accounts.js';
import { NoContent } from '../replies/common.js';
import { signIn, signUp } from '../services/accounts/accounts.js';
import { endSignIn } from '../services/accounts/signIns.js';
import { previewFamily } from '../services/families/invites.js';

const config = { access: 'public', perMinute: 20 };

export default async function authRoutes(api, { context }) {
  api.post(
    '/auth/sign-up',
    { config, schema: { summary: 'Create an account', body: signUpSchema, response: { 201: SignedIn } } },
    async ({ body, ip }, reply) => reply.code(201).send(await signUp(context, body, ip)),
  );

  api.post(
    '/auth/sign-in',
    { config, schema: { summary: 'Sign in by password', body: signInSchema, response: { 200: SignedIn } } },
    ({ body, ip }) => signIn(context, body, ip),
  );

  api.post(
    '/auth/invite',
    {
      config,
      schema: {
        summary: 'Check an invite before making an account',
        body: inviteSchema,
        response: { 200: FamilyPreview },
      },
    },
    ({ body, ip }) => previewFamily(context, body, { address: ip }),
  );

  api.post(
    '/auth/sign-out',
    { config: { access: 'user' }, schema: { summary: 'End this sign-in', response: { 204: NoContent } } },
    async ({ user }, reply) => {
      await endSignIn(context, user, user.session.id);
      return reply.code(204).send();
    },
  );
}
