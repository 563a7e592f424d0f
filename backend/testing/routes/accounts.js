import { randomUUID } from 'node:crypto';
import { readFile, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { ANYONE, NAMES_A_MEMBER, OWN_ACCOUNT, OWN_FAMILY, THIS_FAMILY, WITHOUT_A_FAMILY } from '../answers.js';
import { linkIn } from '../mailbox.js';

const newCredentials = () => ({ email: `${randomUUID()}@example.com`, password: 'correct horse battery' });
const profile = { nickname: 'Newcomer', character: 3 };

async function newLinkToken({ server, nobody }) {
  const { email } = newCredentials();
  await nobody.ok('POST', '/auth/link', { email });
  const folder = join(server.env?.DATA_DIR ?? server.context.config.dataDir, 'mail');
  const mails = await Promise.all((await readdir(folder)).map((file) => readFile(join(folder, file), 'utf8')));
  return linkIn(mails.find((mail) => mail.includes(email))).searchParams.get('token');
}

export const routes = {
  'GET /health': [ANYONE],
  'POST /auth/sign-up': [ANYONE, () => ({ body: newCredentials() })],
  'POST /auth/sign-in': [ANYONE, ({ stranger }) => ({ body: stranger.credentials })],
  'POST /auth/link': [ANYONE, ({ child }) => ({ body: { email: child.credentials.email } })],
  'POST /auth/link/preview': [ANYONE, async (home) => ({ body: { token: await newLinkToken(home) } })],
  'POST /auth/link/redeem': [ANYONE, async (home) => ({ body: { token: await newLinkToken(home) } })],
  'POST /auth/sign-out': [OWN_ACCOUNT],
  'GET /me': [OWN_ACCOUNT],
  'PATCH /me': [OWN_FAMILY, () => ({ body: { character: 9, shareLocation: true } })],
  'DELETE /me': [OWN_ACCOUNT],
  'PUT /me/device': [OWN_FAMILY, () => ({ body: { issue: 'permission' } })],
  'PUT /me/push-token': [OWN_ACCOUNT, () => ({ body: { token: randomUUID() } })],
  'POST /families': [
    WITHOUT_A_FAMILY,
    () => ({ body: { name: 'New', timeZone: 'Europe/Paris', ...profile } }),
    'removed',
  ],
  'POST /families/preview': [OWN_ACCOUNT, ({ stranger }) => ({ body: { inviteCode: stranger.inviteCode } })],
  'POST /families/join': [
    WITHOUT_A_FAMILY,
    ({ stranger }) => ({ body: { inviteCode: stranger.inviteCode, ...profile } }),
    'removed',
  ],
  'PATCH /family': [
    { ...NAMES_A_MEMBER, third: 403 },
    ({ third }) => ({ body: { organiserId: third.id } }),
    'organiser',
  ],
  'GET /family/invite': [OWN_FAMILY],
  'POST /family/invite': [OWN_FAMILY],
  'DELETE /members/:id': [{ ...THIS_FAMILY, third: 403 }, ({ child }) => ({ params: { id: child.id } }), 'organiser'],
};
