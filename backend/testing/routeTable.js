// Every route, with who may call it and a request that works for the household's child.
import { randomUUID } from 'node:crypto';
import { readFile, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY, MINUTE } from '@family/rules/time/durations';
import { formWith } from './entries.js';
import { linkIn } from './mailbox.js';
import { fromNow } from './messages.js';
import { HOME, fixAt } from './walking.js';

const OK = 'ok';
const ANYONE = { nobody: OK, removed: OK, stranger: OK, third: OK };
const OWN_ACCOUNT = { ...ANYONE, nobody: 401 };
const OWN_FAMILY = { ...OWN_ACCOUNT, removed: 403 };
const THIS_FAMILY = { ...OWN_FAMILY, stranger: 404 };
const PRIVATE = { ...THIS_FAMILY, third: 404 };
// An id from another family is invalid in a body.
const NAMES_A_MEMBER = { ...OWN_FAMILY, stranger: 400 };
const WITHOUT_A_FAMILY = { ...OWN_ACCOUNT, stranger: 409, third: 409 };

const newCredentials = () => ({ email: `${randomUUID()}@example.com`, password: 'correct horse battery' });
const profile = { nickname: 'Newcomer', character: 3 };
const dayFrom = (server, days) => fromNow(server, days * DAY).slice(0, 10);
const withId = (pick) => (home) => ({ params: { id: pick(home).id } });

async function newLinkToken({ server, nobody }) {
  const { email } = newCredentials();
  await nobody.ok('POST', '/auth/link', { email });
  const folder = join(server.env?.DATA_DIR ?? server.context.config.dataDir, 'mail');
  const mails = await Promise.all((await readdir(folder)).map((file) => readFile(join(folder, file), 'utf8')));
  return linkIn(mails.find((mail) => mail.includes(email))).searchParams.get('token');
}

/** `'METHOD /path': [answers, (household) => ({ params, query, body }), who it works for if not the child]`. */
export const ROUTES = {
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
  'DELETE /members/:id': [{ ...THIS_FAMILY, third: 403 }, withId(({ child }) => child), 'organiser'],

  // With no family, as with sharing off, an upload is answered and nothing is kept.
  'POST /locations': [OWN_ACCOUNT, ({ server }) => ({ body: { points: [fixAt(5000, server.now() + 3 * MINUTE)] } })],
  'GET /status': [OWN_FAMILY],
  'GET /members/:id/spot-events': [THIS_FAMILY, withId(({ child }) => child)],
  'GET /members/:id/route': [
    THIS_FAMILY,
    ({ child }) => ({ params: { id: child.id }, query: { from: '2000-01-01T00:00:00Z', to: '2999-01-01T00:00:00Z' } }),
  ],
  'GET /spots': [OWN_FAMILY],
  'POST /spots': [NAMES_A_MEMBER, ({ child }) => ({ body: { name: 'Pool', ...HOME, watchedUserIds: [child.id] } })],
  'PATCH /spots/:id': [THIS_FAMILY, ({ spot }) => ({ params: { id: spot.id }, body: { radiusM: 300 } })],
  'DELETE /spots/:id': [THIS_FAMILY, withId(({ spot }) => spot)],
  'GET /places': [OWN_FAMILY, () => ({ query: { q: 'quillf', lat: 35, lng: 139 } })],
  'GET /places/nearest': [OWN_FAMILY, () => ({ query: HOME })],
  'GET /map/labels': [OWN_FAMILY, () => ({ query: { south: 48, west: 2, north: 49, east: 3 } })],
  'GET /map/tiles': [OWN_FAMILY],

  'GET /notifications': [OWN_ACCOUNT],
  'GET /notifications/unacknowledged': [OWN_ACCOUNT],
  'POST /notifications/acknowledge': [OWN_ACCOUNT, () => ({ body: { throughId: '1000000' } })],

  'GET /billing/status': [OWN_FAMILY],
  'POST /billing/purchase': [OWN_FAMILY, () => ({ body: {} })],
  'POST /billing/restore': [OWN_FAMILY, () => ({ body: {} })],

  'GET /entries/changes': [OWN_FAMILY],
  'GET /entries/:id': [THIS_FAMILY, withId(({ entry }) => entry)],
  'PUT /entries/:id': [
    THIS_FAMILY,
    ({ entry }) => ({ params: { id: entry.id }, body: { type: 'todo', title: 'Changed' } }),
  ],
  'DELETE /entries/:id': [THIS_FAMILY, withId(({ entry }) => entry)],
  'PUT /entries/:id/images/:key': [
    { ...THIS_FAMILY, third: 400 },
    ({ entry, looseKey }) => ({ params: { id: entry.id, key: looseKey } }),
  ],
  'DELETE /entries/:id/images/:key': [
    THIS_FAMILY,
    ({ entry, imageKey }) => ({ params: { id: entry.id, key: imageKey } }),
  ],
  'GET /occurrences': [OWN_FAMILY, ({ server }) => ({ query: { from: dayFrom(server, -5), to: dayFrom(server, 5) } })],
  'PUT /occurrences/:entryId': [
    THIS_FAMILY,
    ({ entry }) => ({ params: { entryId: entry.id }, body: { status: 'open' } }),
  ],
  'GET /leaderboard': [OWN_FAMILY],
  'POST /members/:id/badges/:badgeCode/praise': [
    THIS_FAMILY,
    ({ child, badgeCode }) => ({ params: { id: child.id, badgeCode }, body: {} }),
    'organiser',
  ],

  'POST /media': [
    { ...OWN_FAMILY, stranger: 409, third: 409 },
    ({ image, looseKey }) => ({ query: { key: looseKey }, body: formWith(image) }),
  ],
  'GET /media/:key': [PRIVATE, ({ voice }) => ({ params: { key: voice.audioKey } })],
  'GET /media/:key/thumbnail': [THIS_FAMILY, ({ imageKey }) => ({ params: { key: imageKey } })],

  'GET /threads': [OWN_FAMILY],
  'GET /messages': [THIS_FAMILY, ({ organiser }) => ({ query: { with: organiser.id } })],
  'PUT /messages/:id': [
    PRIVATE,
    ({ direct }) => ({ params: { id: direct.id }, body: { kind: 'text', text: 'Changed' } }),
  ],
  'DELETE /messages/:id': [PRIVATE, withId(({ scheduled }) => scheduled)],
  'POST /messages/:id/read': [PRIVATE, withId(({ direct }) => direct), 'organiser'],
};

export const nameOf = ({ method, url }) => `${method} ${url.replace(/^\/api/, '')}`;

/** The arguments for `Client.call`. */
export function toCall(name, { params, query, body } = {}) {
  const [method, pattern] = name.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_, key) => params[key]);
  return [method, query ? `${path}?${new URLSearchParams(query)}` : path, body];
}

export const exampleOf = async (name, household) => (await ROUTES[name][1]?.(household)) ?? {};
