import { iso } from '@family/rules/time/iso';
import { noFamily } from '../../errors.js';
import { findFamily } from '../../models/families/families.js';
import { findLastConfirmedEvent } from '../../models/location/spotEvents.js';
import { listSpots } from '../../models/location/spots.js';
import { listTracks } from '../../models/location/tracks.js';
import { listMembers } from '../../models/accounts/users.js';
import { findReporter } from '../accounts/me.js';
import { viewProfile } from '../families/profiles.js';
import { pausedUntil } from './sharing.js';
import { currentTrack, whereaboutsOf } from './tracks.js';
import { viewSpotEvent, viewWhereabouts } from './views.js';

async function findIssue(db, member, now) {
  if (!member.shareLocation) return null;
  const reporter = await findReporter(db, member, now);
  return reporter ? reporter.deviceIssue : 'signedOut';
}

export async function readStatus({ db: { read }, gazetteer }, user) {
  const now = Date.now();
  const [family, members, tracks, spots] = await Promise.all([
    findFamily(read, user.familyId),
    listMembers(read, user.familyId),
    listTracks(read, user.familyId),
    listSpots(read, user.familyId),
  ]);

  if (!family) throw noFamily();

  async function card(member) {
    const { id, shareLocation } = member;
    const stored = shareLocation ? tracks.find(({ userId }) => userId === id) : undefined;
    const track = stored && currentTrack(stored.state, family, now);
    const lastSpotEvent = await findLastConfirmedEvent(read, id, now);
    return {
      ...viewProfile(member),
      shareLocation,
      hiddenUntil: iso(pausedUntil(member, now)),
      ...viewWhereabouts(gazetteer, track && whereaboutsOf(track, spots)),
      lastSpotEvent: lastSpotEvent ? viewSpotEvent(lastSpotEvent) : null,
      issue: await findIssue(read, member, now),
    };
  }
  return { serverTime: iso(now), members: await Promise.all(members.map(card)) };
}
