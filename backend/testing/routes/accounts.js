import { randomUUID } from 'node:crypto';
import { readFile, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { hashToken } from '../../services/accounts/tokens.js';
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

async function newPairing({ stranger }) {
  const { code } = await stranger.ok('POST', `/members/${stranger.id}/pairing`, {});
  return { body: { code } };
}

const ofAddedMember =
  (request) =>
  ({ paired }) => ({ params: { id: paired.id }, ...request });
const ORGANISERS = { ...THIS_FAMILY, third: 403 };

export const routes = {
  'GET /health': [ANYONE],
  'POST /auth/sign-up': [ANYONE, () => ({ body: newCredentials() })],
  'POST /auth/sign-in': [ANYONE, ({ stranger }) => ({ body: stranger.credentials })],
  'POST /auth/link': [ANYONE, ({ child }) => ({ body: { email: child.credentials.email } })],
  'POST /auth/link/preview': [ANYONE, async (home) => ({ body: { token: await newLinkToken(home) } })],
  'POST /auth/link/redeem': [ANYONE, async (home) => ({ body: { token: await newLinkToken(home) } })],
  'POST /auth/invite': [ANYONE, ({ stranger }) => ({ body: { inviteCode: stranger.inviteCode } })],
  'POST /auth/pair/preview': [ANYONE, newPairing],
  'POST /auth/pair': [ANYONE, newPairing],
  'POST /auth/sign-out': [OWN_ACCOUNT],
  'GET /me': [OWN_ACCOUNT],
  'PATCH /me': [OWN_FAMILY, () => ({ body: { character: 9, shareLocation: true } })],
  'DELETE /me': [OWN_ACCOUNT],
  'GET /me/sign-ins': [OWN_ACCOUNT],
  'DELETE /me/sign-ins/:id': [
    { nobody: 401, removed: 404, stranger: 404, third: 404 },
    ({ child }) => ({ params: { id: hashToken(child.token) } }),
  ],
  'PUT /me/address': [{ ...OWN_FAMILY, stranger: 409, third: 409 }, () => ({ body: newCredentials() }), 'paired'],
  'PUT /me/device-name': [OWN_ACCOUNT, () => ({ body: { deviceName: 'Pixel 8' } })],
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
  'POST /members': [{ ...OWN_FAMILY, third: 403 }, () => ({ body: profile }), 'organiser'],
  'PATCH /members/:id': [ORGANISERS, ofAddedMember({ body: { character: 7 } }), 'organiser'],
  'POST /members/:id/pairing': [ORGANISERS, ofAddedMember(), 'organiser'],
  'DELETE /members/:id': [ORGANISERS, ({ child }) => ({ params: { id: child.id } }), 'organiser'],
};
