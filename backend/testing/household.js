import { HOUR, MINUTE } from '@family/rules/time/durations';
import { checkIn } from './checkIns.js';
import { createFamily } from './client.js';
import { addEntry, picture, tick, uploadImage } from './entries.js';
import { fromNow, say, speak } from './messages.js';
import { HOME, fixAt, routePath } from './walking.js';

async function addEntries({ organiser, child }) {
  const image = await picture().jpeg().toBuffer();
  const [imageKey, looseKey] = [await uploadImage(child, image), await uploadImage(child, image)];
  const fields = { type: 'todo', title: 'Feed the axolotl', points: 50, assigneeIds: [child.id] };
  const entry = await addEntry(child, { ...fields, imageKeys: [imageKey], due: fromNow(child.server, HOUR) });
  await tick(child, entry);
  const [{ badgeCode }] = (await child.ok('GET', '/leaderboard')).members.find(({ id }) => id === child.id).badges;
  await organiser.ok('POST', `/members/${child.id}/badges/${badgeCode}/praise`, {});
  return { image, entry, imageKey, looseKey, badgeCode };
}

async function addMessages({ organiser, child }) {
  const recipientId = organiser.id;
  return {
    announcement: await say(child, 'Pancakes on Sunday'),
    direct: await say(child, 'I broke the vase', { recipientId }),
    voice: await speak(child, { recipientId }),
    checkIn: await checkIn(child, 'pickUp', { point: HOME }),
    scheduled: await say(child, 'Surprise party', { sendAt: fromNow(child.server, 12 * HOUR) }),
  };
}

/**
 * A family on the regular plan with one of everything. Most of it is the `child`'s, and the direct messages are between
 * the child and the `organiser`. There is also a `third` member, a `removed` one, a `paired` one who has no address, and
 * a `stranger` from another family.
 */
export async function createHousehold(server) {
  const nicknames = ['Marguerite', 'Ottoline', 'Thaddeus', 'Rosalind'];
  const [organiser, child, third, removed] = await createFamily(server, nicknames, { name: 'The Quillfeathers' });
  const [stranger] = await server.family('Stranger');
  for (const buyer of [child, stranger]) await buyer.ok('POST', '/billing/purchase', {});
  const spot = await child.addSpot({ name: 'Quillfeather Towers', ...HOME });
  const points = [fixAt(900, server.now() + MINUTE), { ...fixAt(10, server.now() + 2 * MINUTE), batteryPct: 5 }];
  await child.upload(points);

  const members = { organiser, child, third, removed, stranger, nobody: server.nobody };
  const things = { ...(await addEntries(members)), ...(await addMessages(members)) };
  // So that the child's inbox holds nothing that would go with the removed member's account.
  await child.ok('PATCH', '/me', { notify: { family: false } });
  await organiser.ok('DELETE', `/members/${removed.id}`);
  members.paired = await organiser.pair(await organiser.addMember('Peregrine'));
  const { code: inviteCode } = await organiser.ok('GET', '/family/invite');
  const readable = [
    ...['/me', '/status', '/spots', '/notifications', '/entries/changes', '/leaderboard', '/threads', '/check-ins'],
    ...['/messages?with=everyone', `/messages?with=${organiser.id}`, `/members/${child.id}/spot-events`],
    routePath(child).replace(/&to=.*/, '&to=2999-01-01T00:00:00Z'),
    ...[things.imageKey, `${things.imageKey}/thumbnail`, things.voice.audioKey].map((key) => `/media/${key}`),
  ];

  return {
    ...{ server, ...members, ...things, spot, points, inviteCode, readable },

    /** All that the child can read, to compare with another time or another server. */
    async read(reader = child) {
      const replies = await Promise.all(readable.map((path) => reader.ok('GET', path)));
      // Both move by themselves.
      const settle = ({ serverTime, ...reply }) =>
        JSON.parse(JSON.stringify(reply, (key, value) => (key.startsWith('month') ? undefined : value)));
      return Object.fromEntries(
        replies.map((reply, at) => [readable[at], Buffer.isBuffer(reply) ? reply : settle(reply)]),
      );
    },
  };
}
