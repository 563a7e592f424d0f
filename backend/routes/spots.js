import { spotChangeSchema, spotSchema } from '@family/rules/location/spotSchemas';
import { addSpot, editSpot, readSpots, removeSpot } from '../services/location/spots.js';

export default async function spotRoutes(api, { context }) {
  api.get('/spots', { schema: { summary: "List the family's spots" } }, ({ user }) => readSpots(context, user));

  api.post('/spots', { schema: { summary: 'Add a spot', body: spotSchema } }, async ({ user, body }, reply) =>
    reply.code(201).send({ spot: await addSpot(context, user, body) }),
  );

  api.patch(
    '/spots/:id',
    { schema: { summary: 'Change a spot', body: spotChangeSchema } },
    async ({ user, params, body }) => ({
      spot: await editSpot(context, user, params.id, body),
    }),
  );

  api.delete('/spots/:id', { schema: { summary: 'Delete a spot' } }, async ({ user, params }, reply) => {
    await removeSpot(context, user, params.id);
    return reply.code(204).send();
  });
}
