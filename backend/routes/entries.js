import { day, dayRangeSchema, entryChangeSchema, seenTimesSchema, uuid } from '@family/rules/entries/entrySchemas';
import { cursor, flag, identifier, instant } from '@family/rules/fields';
import { object } from 'yup';
import { EntryChanges, OneEntry } from '../replies/entries.js';
import { removeEntry, putEntry, readEntry } from '../services/entries/entries.js';
import { skipRange } from '../services/entries/exceptions.js';
import { readChanges } from '../services/entries/feed.js';
import { addImage, removeImage } from '../services/entries/images.js';

export const stamped = { changedAt: instant('changedAt').nullable(), changeId: identifier('changeId') };

const change = entryChangeSchema.shape({
  ...stamped,
  fromDate: day('fromDate').nullable(),
  seenTimes: seenTimesSchema,
});

const range = dayRangeSchema.shape({
  ...stamped,
  isSkipped: flag('isSkipped').default(true),
  memberId: identifier('memberId').nullable(),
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
    '/entries/:id/skips',
    {
      schema: {
        summary: "Skip or restore an entry's dates in a range of days",
        body: range,
        response: { 200: OneEntry },
      },
    },
    async ({ user, params, body }) => ({ entry: await skipRange(context, user, params.id, body) }),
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
