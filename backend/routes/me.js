import {
  deviceSchema,
  meChangeSchema,
  newCredentialsSchema,
  pushTokenSchema,
} from '@family/rules/accounts/accountSchemas';
import { Me } from '../replies/accounts.js';
import { NoContent } from '../replies/common.js';
import { addAddress } from '../services/accounts/accounts.js';
import { deleteAccount } from '../services/families/leaving.js';
import { readMe } from '../services/accounts/me.js';
import { changeProfile, reportDeviceIssue } from '../services/accounts/profile.js';

const config = { access: 'user' };

export default async function meRoutes(api, { context }) {
  api.get(
    '/me',
    { config, schema: { summary: 'Read the signed-in user and their family', response: { 200: Me } } },
    ({ user }) => readMe(context, user),
  );

  api.patch(
    '/me',
    {
      schema: {
        summary: 'Change the profile, the alert toggles or sharing',
        body: meChangeSchema,
        response: { 200: Me },
      },
    },
    ({ user, body }) => changeProfile(context, user, body),
  );

  api.delete(
    '/me',
    { config, schema: { summary: 'Delete the account', response: { 204: NoContent } } },
    async ({ user }, reply) => {
      await deleteAccount(context, user);
      return reply.code(204).send();
    },
  );

  api.put(
    '/me/address',
    {
      config: { perMinute: 10 },
      schema: {
        summary: 'Give a paired member an address and a password',
        body: newCredentialsSchema,
        response: { 200: Me },
      },
    },
    ({ user, body, ip }) => addAddress(context, user, body, ip),
  );

  api.put(
    '/me/device',
    { schema: { summary: 'Say why this phone cannot report well', body: deviceSchema, response: { 204: NoContent } } },
    async ({ user, body }, reply) => {
      await reportDeviceIssue(context, user, body.issue);
      return reply.code(204).send();
    },
  );

  api.put(
    '/me/push-token',
    {
      config: { ...config, perMinute: 5 },
      schema: { summary: 'Register a device with the PushSender', body: pushTokenSchema, response: { 204: NoContent } },
    },
    async ({ user, body }, reply) => {
      await context.pushSender.registerToken(user.id, body.token, user.session.id);
      return reply.code(204).send();
    },
  );
}
