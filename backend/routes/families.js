import {
  createFamilySchema,
  familyChangeSchema,
  inviteSchema,
  joinFamilySchema,
} from '@family/rules/accounts/familySchemas';
import { FamilyPreview, Me, ShownCode } from '../replies/accounts.js';
import { createFamily, editFamily, joinFamily } from '../services/families/families.js';
import { previewFamily, readInvite, renewInvite } from '../services/families/invites.js';

const config = { access: 'user' };

export default async function familyRoutes(api, { context }) {
  api.post(
    '/families',
    { config, schema: { summary: 'Create a family', body: createFamilySchema, response: { 201: Me } } },
    async ({ user, body }, reply) => reply.code(201).send(await createFamily(context, user, body)),
  );

  api.post(
    '/families/preview',
    { config, schema: { summary: 'See whose invite a code is', body: inviteSchema, response: { 200: FamilyPreview } } },
    ({ user, body, ip }) => previewFamily(context, body, { userId: user.id, address: ip }),
  );

  api.post(
    '/families/join',
    { config, schema: { summary: 'Join a family', body: joinFamilySchema, response: { 200: Me } } },
    ({ user, body, ip }) => joinFamily(context, user, body, ip),
  );

  api.patch(
    '/family',
    { schema: { summary: 'Change the name, time zone or organiser', body: familyChangeSchema, response: { 200: Me } } },
    ({ user, body }) => editFamily(context, user, body),
  );

  api.get(
    '/family/invite',
    { schema: { summary: 'Read the invite, renewed if it has expired', response: { 200: ShownCode } } },
    ({ user }) => readInvite(context, user),
  );

  api.post(
    '/family/invite',
    { schema: { summary: 'Replace the invite code', response: { 200: ShownCode } } },
    ({ user }) => renewInvite(context, user),
  );
}
