import { HOUR, MINUTE } from '../time/durations.js';
import { advanceTrack, settleTrack, settlesAt } from '../location/advance.js';
import { metresBetween } from '../location/geo.js';
import { PLACE_RADIUS_M, errorOf, excludes, isStale, isTrustworthy } from '../location/position.js';
import { EMPTY_TRACK } from '../location/track.js';

export const SHOWN_BEFORE_MS = 30 * MINUTE;
const USUAL_LENGTH_MS = HOUR;
const SAME_PLACE_M = 25;

export const hasAttendance = ({ type, allDay, start, place }) => type === 'plan' && !allDay && Boolean(start && place);

const endOf = ({ start, end }) => (end ? Date.parse(end) : Date.parse(start) + USUAL_LENGTH_MS);

export const isAttendanceShown = (occurrence, now) =>
  hasAttendance(occurrence.entry) && now >= Date.parse(occurrence.start) - SHOWN_BEFORE_MS && now <= endOf(occurrence);

/** A place that is one of the family's spots is as large as that spot. */
function circleOf(place, spots) {
  const spot = spots.find((candidate) => metresBetween(candidate, place) <= SAME_PLACE_M);
  return { ...place, radiusM: spot?.radiusM ?? PLACE_RADIUS_M };
}

/** Whether a member is `there`, `notThere` and how many `metres` away, or `unknown` and for what `reason`. */
export function attendanceOf({ shareLocation, location }, place, now, spots = []) {
  if (!shareLocation) return { state: 'unknown', reason: 'hidden' };
  if (!location || isStale(location, now)) return { state: 'unknown', reason: 'stale' };
  if (!isTrustworthy(location, now)) return { state: 'unknown', reason: 'vague' };
  const circle = circleOf(place, spots);
  const metres = metresBetween(location, place);
  const isPassing = now < new Date(location.ridingUntil ?? 0).getTime();
  if (metres <= circle.radiusM) return isPassing ? { state: 'unknown', reason: 'riding' } : { state: 'there' };
  return excludes(location, circle) ? { state: 'notThere', metres } : { state: 'unknown', reason: 'vague' };
}

/**
 * When, from `since` on, a member's points first show them at a place, or null. The place is treated as a spot, so a
 * ride past it does not count. Points before `since` only show how the member was moving.
 */
export function firstArrival(points, place, { since, now, spots }) {
  const circles = [{ ...circleOf(place, spots), id: 'place' }];
  const sharp = points.filter((point) => errorOf(point) <= PLACE_RADIUS_M);
  const leadIn = sharp.filter(({ recordedAt }) => recordedAt < since);
  const start = advanceTrack({ ...EMPTY_TRACK, presences: {} }, leadIn, []).track;
  const { track, confirmations } = advanceTrack(start, sharp.slice(leadIn.length), circles);
  const settled = (settlesAt(track) ?? Infinity) <= now ? settleTrack(track, circles).confirmations : [];
  return [...confirmations, ...settled][0]?.at ?? null;
}
