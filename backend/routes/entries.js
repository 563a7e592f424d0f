import { entryChangeSchema, uuid } from '@family/rules/entries/entrySchemas';
import { cursor, identifier, instant } from '@family/rules/fields';
import { object } from 'yup';
import { EntryChanges, OneEntry } from '../replies/entries.js';
import { removeEntry, putEntry, readEntry } from '../services/entries/entries.js';
import { readChanges } from '../services/entries/feed.js';
import { addImage, removeImage } from '../services/entries/images.js';

const change = entryChangeSchema.shape({
  changedAt: instant('changedAt').nullable(),
  changeId: identifier('changeId'),
});

export default async function entryRoutes(api, { context }) {
  api.get(
    '/entries/changes',
    {
      schema: {
        summary: 'Read what changed after a cursor',
        querystring: object({ cursor: cursor() }),
        response: { 200: EntryChanges },
      },
    },
    ({ user, query }) => readChanges(context, user, query.cursor),
  );

  api.get(
    '/entries/:id',
    { schema: { summary: 'Read an entry', response: { 200: OneEntry } } },
    async ({ user, params }) => ({
      entry: await readEntry(context, user, params.id),
    }),
  );

  api.put(
    '/entries/:id',
    {
      schema: {
        summary: 'Create an entry, or merge changes into it',
        params: object({ id: uuid('id') }),
        body: change,
        response: { 200: OneEntry },
      },
    },
    async ({ user, params, body }) => ({ entry: await putEntry(context, user, params.id, body) }),
  );

  api.delete(
    '/entries/:id',
    { schema: { summary: 'Delete an entry', response: { 200: OneEntry } } },
    async ({ user, params }) => ({
      entry: await removeEntry(context, user, params.id),
    }),
  );

  api.put(
    '/entries/:id/images/:key',
    { schema: { summary: 'Add an uploaded image to an entry', response: { 200: OneEntry } } },
    async ({ user, params }) => ({ entry: await addImage(context, user, params.id, params.key) }),
  );

  api.delete(
    '/entries/:id/images/:key',
    { schema: { summary: 'Remove an image from an entry', response: { 200: OneEntry } } },
    async ({ user, params }) => ({ entry: await removeImage(context, user, params.id, params.key) }),
  );
}
