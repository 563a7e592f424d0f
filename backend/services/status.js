import { currentSpot } from '@family/rules/track';
import { findLastConfirmedEvent } from '../models/spotEvents.js';
import { listSpots } from '../models/spots.js';
import { listTracks } from '../models/tracks.js';
import { listMembers } from '../models/users.js';
import { findReporter } from './me.js';
import { iso, viewSpotEvent, viewWhereabouts } from './views.js';

async function findIssue(db, member, now) {
  if (!member.shareLocation) return null;
  const reporter = await findReporter(db, member, now);
  return reporter ? reporter.deviceIssue : 'signedOut';
}

export async function readStatus({ db: { read }, gazetteer }, user) {
  const now = Date.now();
  const [members, tracks, spots] = await Promise.all([
    listMembers(read, user.familyId),
    listTracks(read, [user.familyId]),
    listSpots(read, user.familyId),
  ]);

  async function card(member) {
    const { id, nickname, color, character, shareLocation } = member;
    const track = shareLocation ? tracks.find(({ userId }) => userId === id)?.state : undefined;
    const lastSpotEvent = await findLastConfirmedEvent(read, id, now);
    return {
      ...{ id, nickname, color, character, shareLocation },
      ...viewWhereabouts(gazetteer, track?.marker, track && currentSpot(track, spots)),
      lastSpotEvent: lastSpotEvent ? viewSpotEvent(lastSpotEvent) : null,
      issue: await findIssue(read, member, now),
    };
  }
  return { serverTime: iso(now), members: await Promise.all(members.map(card)) };
}
