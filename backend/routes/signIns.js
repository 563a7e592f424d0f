import { deviceNameSchema } from '@family/rules/accounts/accountSchemas';
import { SignInList } from '../replies/accounts.js';
import { NoContent } from '../replies/common.js';
import { endSignIn, listSignIns, nameDevice } from '../services/accounts/signIns.js';

const config = { access: 'user' };

export default async function signInRoutes(api, { context }) {
  api.get(
    '/me/sign-ins',
    { config, schema: { summary: 'List the signed-in devices', response: { 200: SignInList } } },
    ({ user }) => listSignIns(context, user),
  );

  api.put(
    '/me/device-name',
    { config, schema: { summary: "Name this sign-in's device", body: deviceNameSchema, response: { 204: NoContent } } },
    async ({ user, body }, reply) => {
      await nameDevice(context, user, body.deviceName);
      return reply.code(204).send();
    },
  );

  api.delete(
    '/me/sign-ins/:id',
    { config, schema: { summary: 'Sign one device out', response: { 204: NoContent } } },
    async ({ user, params }, reply) => {
      await endSignIn(context, user, params.id);
      return reply.code(204).send();
    },
  );
}
