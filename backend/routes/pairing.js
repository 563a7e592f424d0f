import { pairingCodeSchema, pairSchema } from '@family/rules/accounts/pairingSchemas';
import { PairingPreview, ShownCode, SignedIn } from '../replies/accounts.js';
import { pair, previewPairing, showPairingCode } from '../services/accounts/pairing.js';

const config = { access: 'public', perMinute: 60 };

export default async function pairingRoutes(api, { context }) {
  api.post(
    '/members/:id/pairing',
    {
      config: { perMinute: 20 },
      schema: {
        summary: 'Make a pairing code, for oneself or for a member with no address',
        response: { 200: ShownCode },
      },
    },
    ({ user, params }) => showPairingCode(context, user, params.id),
  );

  api.post(
    '/auth/pair/preview',
    {
      config,
      schema: {
        summary: 'See whose a pairing code is, without using it',
        body: pairingCodeSchema,
        response: { 200: PairingPreview },
      },
    },
    ({ body, ip }) => previewPairing(context, body, ip),
  );

  api.post(
    '/auth/pair',
    { config, schema: { summary: 'Sign in by pairing code', body: pairSchema, response: { 200: SignedIn } } },
    ({ body, ip }) => pair(context, body, ip),
  );
}
