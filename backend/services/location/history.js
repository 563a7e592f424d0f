import { setImmediate as letRequestsIn } from 'node:timers/promises';
import { planAt } from '@family/rules/billing/tiers';
import { needsPlan, tooLarge } from '../../errors.js';
import { findFamily } from '../../models/families/families.js';
import { listPoints } from '../../models/location/points.js';
import { findLastConfirmedEvent, listSpotEvents } from '../../models/location/spotEvents.js';
import { findTrack } from '../../models/location/tracks.js';
import { requireMember } from '../families/members.js';
import { viewPoint, viewSpotEvent } from './views.js';

// More than a family's spots, so a page always gets past the events of one instant.
const PAGE_SIZE = 100;
const MAX_ROUTE_POINTS = 50_000;
const POINTS_PER_READ = 500;

const isHiddenFrom = (user, member) => !member.shareLocation && member.id !== user.id;

/** The cursor is the time of the next page's newest event. A page never ends inside an instant. */
export async function readSpotEvents({ db: { read } }, user, memberId, cursor = Number.MAX_SAFE_INTEGER) {
  const now = Date.now();
  const member = await requireMember(read, user.familyId, memberId);
  if (isHiddenFrom(user, member)) {
    const last = await findLastConfirmedEvent(read, member.id, now);
    return { events: last?.at <= cursor ? [viewSpotEvent(last)] : [], nextCursor: null };
  }
  const rows = await listSpotEvents(read, member.id, { until: cursor, now, limit: PAGE_SIZE + 1 });
  const next = rows[PAGE_SIZE]?.at;
  return { events: rows.filter(({ at }) => at !== next).map(viewSpotEvent), nextCursor: next ? String(next) : null };
}

/** Gives the points in pages, read one at a time so that a long route holds up nobody's alert. */
async function readPoints(db, trackId, { from, to, now }) {
  const pages = [];
  for (let next = from; ; await letRequestsIn()) {
    const page = await listPoints(db, trackId, { from: next, to, now, limit: POINTS_PER_READ });
    if (pages.length * POINTS_PER_READ + page.length > MAX_ROUTE_POINTS) {
      throw tooLarge(`A route can have at most ${MAX_ROUTE_POINTS} points. Ask for a shorter time`);
    }
    pages.push(page.map(viewPoint));
    if (page.length < POINTS_PER_READ) return pages;
    next = page.at(-1).recordedAt + 1;
  }
}

export async function readRoute({ db: { read } }, user, memberId, { from, to }) {
  const now = Date.now();
  const member = await requireMember(read, user.familyId, memberId);
  const family = await findFamily(read, user.familyId);
  if (!family || !planAt(family, now).hasRoute) throw needsPlan('route_needs_plan', 'Routes need the regular plan');
  const track = isHiddenFrom(user, member) ? undefined : await findTrack(read, member.id);
  return track ? readPoints(read, track.id, { from, to, now }) : [];
}
