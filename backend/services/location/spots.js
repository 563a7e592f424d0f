import { randomUUID } from 'node:crypto';
import { planAt } from '@family/rules/billing/tiers';
import { watches } from '@family/rules/location/spots';
import { rebaseSpot } from '@family/rules/location/track';
import { invalid, needsPlan, noFamily, notFound } from '../../errors.js';
import { findFamily } from '../../models/families/families.js';
import { deleteSpot, isSpotIdTaken, listSpots, saveSpot } from '../../models/location/spots.js';
import { listTracks, saveTracks } from '../../models/location/tracks.js';
import { inMemberTransaction } from '../transactions.js';
import { requireMembers } from '../families/members.js';

const viewSpot = ({ position, ...spot }, readOnly) => ({ ...spot, readOnly });

function requireSpot(spots, id) {
  const spot = spots.find((candidate) => candidate.id === id);
  if (!spot) throw notFound('Spot not found');
  return spot;
}

async function store({ tx, family, announce }, spot, before) {
  if (spot.watchedUserIds) await requireMembers(tx, family.id, spot.watchedUserIds, 'watchedUserIds');
  await saveSpot(tx, spot);

  const isRedrawn = !before || ['lat', 'lng', 'radiusM'].some((field) => spot[field] !== before[field]);
  const isNewTo = ({ userId }) => isRedrawn || (watches(spot, userId) && !watches(before, userId));
  const tracks = (await listTracks(tx, family.id)).filter(isNewTo);
  await saveTracks(
    tx,
    tracks.map((track) => ({ ...track, state: rebaseSpot(track.state, spot) })),
  );
  announce('spots', 'members');
  return viewSpot(spot, false);
}

/** After a downgrade, the spots past the limit keep alerting but cannot be edited. */
export async function readSpots({ db }, user) {
  const family = await findFamily(db.read, user.familyId);
  if (!family) throw noFamily();
  const limit = planAt(family, Date.now()).spotLimit;
  return { spots: (await listSpots(db.read, family.id)).map((spot, index) => viewSpot(spot, index >= limit)), limit };
}

function change(transaction, spots, before, fields) {
  if (spots.indexOf(before) >= planAt(transaction.family, transaction.now).spotLimit) {
    throw needsPlan('spot_read_only', 'Upgrade, or delete older spots, to edit this one');
  }
  return store(transaction, { ...before, ...fields }, before);
}

/** Sent again with the same `id`, as after a lost reply, it changes the spot that it made. */
export const addSpot = (context, user, { id = randomUUID(), ...fields }) =>
  inMemberTransaction(context, user, async (transaction) => {
    const { tx, now, family } = transaction;
    const spots = await listSpots(tx, family.id);
    const made = spots.find((spot) => spot.id === id);
    if (made) return change(transaction, spots, made, fields);
    if (await isSpotIdTaken(tx, id)) throw invalid('That id is in use', 'id');

    const { spotLimit } = planAt(family, now);
    if (spots.length >= spotLimit) throw needsPlan('spot_limit', `Your plan has room for ${spotLimit} spots`);
    const position = (spots.at(-1)?.position ?? 0) + 1;
    return store(transaction, { id, familyId: family.id, position, createdBy: user.id, ...fields });
  });

export const editSpot = (context, user, id, fields) =>
  inMemberTransaction(context, user, async (transaction) => {
    const spots = await listSpots(transaction.tx, transaction.family.id);
    return change(transaction, spots, requireSpot(spots, id), fields);
  });

export const removeSpot = (context, user, id) =>
  inMemberTransaction(context, user, async ({ tx, family, announce }) => {
    await deleteSpot(tx, requireSpot(await listSpots(tx, family.id), id));
    announce('spots', 'members');
  });

export async function stopWatching({ tx, family }, userId) {
  for (const spot of await listSpots(tx, family.id)) {
    if (!spot.watchedUserIds?.includes(userId)) continue;
    await saveSpot(tx, { ...spot, watchedUserIds: spot.watchedUserIds.filter((id) => id !== userId) });
  }
}
