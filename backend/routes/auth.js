import { signInSchema, signUpSchema } from '@family/rules/accounts/accountSchemas';
import { SignedIn } from '../replies/accounts.js';
import { NoContent } from '../replies/common.js';
import { signIn, signUp } from '../services/accounts/accounts.js';
import { signOut } from '../services/accounts/sessions.js';

const config = { access: 'public', perMinute: 20 };

export default async function authRoutes(api, { context }) {
  api.post(
    '/auth/sign-up',
    { config, schema: { summary: 'Create an account', body: signUpSchema, response: { 201: SignedIn } } },
    async ({ body }, reply) => reply.code(201).send(await signUp(context, body)),
  );

  api.post(
    '/auth/sign-in',
    { config, schema: { summary: 'Sign in by password', body: signInSchema, response: { 200: SignedIn } } },
    ({ body, ip }) => signIn(context, body, ip),
  );

  api.post(
    '/auth/sign-out',
    { config: { access: 'user' }, schema: { summary: 'End this sign-in', response: { 204: NoContent } } },
    async ({ user }, reply) => {
      await signOut(context, user);
      return reply.code(204).send();
    },
  );
}
