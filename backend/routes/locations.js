import { UploadReceipt } from '../replies/location.js';
import { receiveUpload } from '../services/uploads/index.js';

export default async function locationRoutes(api, { context }) {
  // No body schema: a bad point is dropped by itself, and must not fail the upload.
  api.post(
    '/locations',
    {
      config: { access: 'token', isQuiet: true },
      schema: { summary: 'Upload points', response: { 200: UploadReceipt } },
    },
    ({ sessionId, body }) => receiveUpload(context, sessionId, body?.points),
  );
}
