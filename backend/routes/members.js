import { NoContent } from '../replies/common.js';
import { removeMember } from '../services/families/leaving.js';

export default async function memberRoutes(api, { context }) {
  api.delete(
    '/members/:id',
    { schema: { summary: 'Remove a member, or leave', response: { 204: NoContent } } },
    async ({ user, params }, reply) => {
      await removeMember(context, user, params.id);
      return reply.code(204).send();
    },
  );
}
