import { memberChangeSchema, newMemberSchema } from '@family/rules/accounts/familySchemas';
import { OneProfile } from '../replies/accounts.js';
import { NoContent } from '../replies/common.js';
import { addMember, editMember } from '../services/families/addedMembers.js';
import { removeMember } from '../services/families/leaving.js';

export default async function memberRoutes(api, { context }) {
  api.post(
    '/members',
    { schema: { summary: 'Add a member who has no address', body: newMemberSchema, response: { 201: OneProfile } } },
    async ({ user, body }, reply) => reply.code(201).send(await addMember(context, user, body)),
  );

  api.patch(
    '/members/:id',
    {
      schema: { summary: 'Edit a member who has no address', body: memberChangeSchema, response: { 200: OneProfile } },
    },
    ({ user, params, body }) => editMember(context, user, params.id, body),
  );

  api.delete(
    '/members/:id',
    { schema: { summary: 'Remove a member, or leave', response: { 204: NoContent } } },
    async ({ user, params }, reply) => {
      await removeMember(context, user, params.id);
      return reply.code(204).send();
    },
  );
}
