import { uuid } from '@family/rules/entries/entrySchemas';
import { LIMITS } from '@family/rules/limits';
import multipart from '@fastify/multipart';
import fastifyStatic from '@fastify/static';
import { object } from 'yup';
import { invalid } from '../errors.js';
import { Binary } from '../replies/common.js';
import { StoredMedia } from '../replies/messages.js';
import { withDiskRoom } from '../services/media/diskRoom.js';
import { locateMedia } from '../services/media/download.js';
import { fileTooLarge, storeUpload } from '../services/media/upload.js';

const NO_FILE = 'Send the file as multipart form data, in the field "file"';
const FORM_OVERHEAD_BYTES = 64 * 1024;

function declaredBytes({ headers }) {
  const bytes = Number(headers['content-length'] ?? LIMITS.imageBytes);
  if (bytes > LIMITS.imageBytes + FORM_OVERHEAD_BYTES) throw fileTooLarge();
  return bytes;
}

async function readFilePart(request) {
  const part = await request.file().catch(() => undefined);
  if (part?.fieldname !== 'file') throw invalid(NO_FILE, 'file');
  return part.file;
}

export default async function mediaRoutes(api, { context }) {
  await api.register(multipart, { limits: { fileSize: LIMITS.imageBytes, parts: 8, fieldSize: 1024 } });
  // Only for `sendFile`, which answers the range requests that audio players make.
  await api.register(fastifyStatic, { serve: false, cacheControl: false, contentType: false });

  api.post(
    '/media',
    {
      config: { perMinute: 120 },
      schema: {
        summary: 'Upload an image or a voice clip, as the multipart field `file`',
        querystring: object({ key: uuid('key') }),
        response: { 201: StoredMedia },
      },
      // The rest of a refused upload is read and dropped, or its sender would never get to read the refusal.
      onError: async ({ raw }) => void raw.unpipe().resume(),
    },
    async (request, reply) => {
      const store = async () => storeUpload(context, request.user, await readFilePart(request), request.query.key);
      return reply.code(201).send({ key: await withDiskRoom(context, declaredBytes(request), store) });
    },
  );

  const send =
    (form) =>
    async ({ user, params }, reply) => {
      const { folder, file, contentType } = await locateMedia(context, user, params.key, form);
      return reply.type(contentType).header('x-content-type-options', 'nosniff').sendFile(file, folder);
    };

  api.get(
    '/media/:key',
    { schema: { summary: 'Download an image or a voice clip', response: { 200: Binary('image/*', 'audio/*') } } },
    send('original'),
  );

  api.get(
    '/media/:key/thumbnail',
    {
      config: { perMinute: 2400 },
      schema: { summary: "Download an image's thumbnail", response: { 200: Binary('image/*') } },
    },
    send('thumbnail'),
  );

  // iOS tells a sound's format by its address.
  api.get(
    '/media/:key/clip.m4a',
    {
      schema: {
        summary: 'Download a voice clip as MP4, which every platform plays',
        response: { 200: Binary('audio/*') },
      },
    },
    send('portableClip'),
  );
}
