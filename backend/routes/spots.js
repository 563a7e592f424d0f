import { newSpotSchema, spotChangeSchema } from '@family/rules/location/spotSchemas';
import { NoContent } from '../replies/common.js';
import { OneSpot, SpotList } from '../replies/location.js';
import { addSpot, editSpot, readSpots, removeSpot } from '../services/location/spots.js';

export default async function spotRoutes(api, { context }) {
  api.get('/spots', { schema: { summary: "List the family's spots", response: { 200: SpotList } } }, ({ user }) =>
    readSpots(context, user),
  );

  api.post(
    '/spots',
    { schema: { summary: 'Add a spot', body: newSpotSchema, response: { 201: OneSpot } } },
    async ({ user, body }, reply) => reply.code(201).send({ spot: await addSpot(context, user, body) }),
  );

  api.patch(
    '/spots/:id',
    { schema: { summary: 'Change a spot', body: spotChangeSchema, response: { 200: OneSpot } } },
    async ({ user, params, body }) => ({
      spot: await editSpot(context, user, params.id, body),
    }),
  );

  api.delete(
    '/spots/:id',
    { schema: { summary: 'Delete a spot', response: { 204: NoContent } } },
    async ({ user, params }, reply) => {
      await removeSpot(context, user, params.id);
      return reply.code(204).send();
    },
  );
}
