import { dayIn } from '../time/days.js';
import { HOUR, MINUTE } from '../time/durations.js';
import { advanceTrack, settleTrack, settlesAt } from '../location/advance.js';
import { metresBetween } from '../location/geo.js';
import { PLACE_RADIUS_M, errorOf, excludes, isStale, isTrustworthy } from '../location/position.js';
import { EMPTY_TRACK } from '../location/track.js';
import { nextOccurrence } from './repeats.js';

export const SHOWN_BEFORE_MS = 30 * MINUTE;
const LATE_AFTER_MS = 10 * MINUTE;
// A still phone reports only now and then, so a fresh position is worth a wait. Any later, and it is no longer news.
const LATE_UNTIL_MS = 30 * MINUTE;
const USUAL_LENGTH_MS = HOUR;
const SAME_PLACE_M = 25;

export const hasAttendance = ({ type, allDay, start, place }) => type === 'plan' && !allDay && Boolean(start && place);

const endOf = ({ start, end }) => (end ? Date.parse(end) : Date.parse(start) + USUAL_LENGTH_MS);

export const isAttendanceShown = (occurrence, now) =>
  hasAttendance(occurrence.entry) && now >= Date.parse(occurrence.start) - SHOWN_BEFORE_MS && now <= endOf(occurrence);

function lateWindowOf(occurrence) {
  const start = Date.parse(occurrence.start);
  const end = endOf(occurrence) > start ? endOf(occurrence) : Infinity;
  return { date: occurrence.date, start, from: start + LATE_AFTER_MS, until: Math.min(end, start + LATE_UNTIL_MS) };
}

/** The present or next time, `from` and `until`, in which an assignee can be reported late for a plan's `start`. */
export function nextLateWindow(entry, now) {
  if (!entry.lateAlert || !hasAttendance(entry)) return undefined;
  const isAhead = ({ from, until }) => until >= Math.max(from, now);
  const occurrence = nextOccurrence(entry, dayIn(entry.timeZone, now - HOUR), (it) => isAhead(lateWindowOf(it)));
  return occurrence && lateWindowOf(occurrence);
}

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

/**
 * Whether a member is known not to have arrived: a sharp position taken since the start is elsewhere, and none of their
 * recent `points` was at the place, as it would be for a parent who dropped a child off and left.
 */
export function isKnownLate({ member, points, place, start, spots }, now) {
  const wasThere = (location) =>
    attendanceOf({ shareLocation: true, location }, place, location.recordedAt, spots).state === 'there';
  return (
    attendanceOf(member, place, now, spots).state === 'notThere' &&
    member.location.recordedAt >= start &&
    !points.some(wasThere)
  );
}
