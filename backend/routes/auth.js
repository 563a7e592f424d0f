import { signInSchema, signUpSchema } from '@family/rules/accounts/accountSchemas';
import { signIn, signUp } from '../services/accounts/accounts.js';
import { signOut } from '../services/accounts/sessions.js';

const config = { access: 'public', perMinute: 20 };

export default async function authRoutes(api, { context }) {
  api.post(
    '/auth/sign-up',
    { config, schema: { summary: 'Create an account', body: signUpSchema } },
    async ({ body }, reply) => reply.code(201).send(await signUp(context, body)),
  );

  api.post(
    '/auth/sign-in',
    { config, schema: { summary: 'Sign in by password', body: signInSchema } },
    ({ body, ip }) => signIn(context, body, ip),
  );

  api.post(
    '/auth/sign-out',
    { config: { access: 'user' }, schema: { summary: 'End this sign-in' } },
    async ({ user }, reply) => {
      await signOut(context, user);
      return reply.code(204).send();
    },
  );
}
