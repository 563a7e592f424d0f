import { restartTrack } from '@family/rules/location/track';
import { CLOCK_TOLERANCE_MS } from '@family/rules/stamps';
import { DAY, SECOND } from '@family/rules/time/durations';
import { iso } from '@family/rules/time/iso';
import { invalid } from '../../errors.js';
import { findTrack, saveTracks } from '../../models/location/tracks.js';

// A switch is never stored with a time past the server's own, so beyond what two processes may differ by, a later one
// was made by a clock that has since gone back.
const PROCESS_SKEW_MS = 5 * SECOND;

export const isSwitchedInFuture = ({ sharingChangedAt }, now) => sharingChangedAt > now + PROCESS_SKEW_MS;

/** When a pause that is still running ends, or null. */
export const pausedUntil = ({ shareLocation, hiddenUntil }, now) =>
  !shareLocation && hiddenUntil > now ? hiddenUntil : null;

/** Whether this is the sign-in that shares again when the member's pause ends. */
const resumesOn = (member, sessionId) => member.hiddenUntil !== null && member.sharingSessionId === sessionId;

function turnOn(member, sessionId, { changedAt, resume }, { lastAt, now }) {
  if (member.shareLocation && member.sharingSessionId === sessionId) return null;
  // An "on" that was delayed on its way must not undo a later choice, whichever sign-in made it.
  const mayBeOutranked = changedAt > now + PROCESS_SKEW_MS ? member.sharingChangedAt : lastAt;
  if (member.sharingSessionId && changedAt <= mayBeOutranked) return null;
  if (resume && !(resumesOn(member, sessionId) && member.hiddenUntil <= now + CLOCK_TOLERANCE_MS)) return null;
  const from = Math.max(changedAt ?? now, resume ? member.hiddenUntil : 0);
  return { shareLocation: true, sharingSessionId: sessionId, hiddenUntil: null, from };
}

/** "Off" always counts, but a delayed pause promises no return that a later "off" has cancelled. */
function turnOff(member, sessionId, { changedAt, hiddenUntil = null }, { lastAt, now }) {
  const from = changedAt ?? now;
  if (hiddenUntil === null) return { shareLocation: false, sharingSessionId: sessionId, hiddenUntil, from };
  if (!member.shareLocation && from <= lastAt) return null;
  const hasReporter = member.shareLocation || member.hiddenUntil !== null;
  const sharingSessionId = hasReporter ? member.sharingSessionId : sessionId;
  return { shareLocation: false, sharingSessionId, hiddenUntil, from };
}

function checkPause({ shareLocation, changedAt, hiddenUntil }, now) {
  if (hiddenUntil == null) return;
  if (shareLocation !== false) throw invalid('A pause needs sharing to be switched off', 'hiddenUntil');
  const from = changedAt ?? now;
  if (hiddenUntil <= from || hiddenUntil > from + DAY) throw invalid('A pause can last up to 24 hours', 'hiddenUntil');
}

/**
 * Applies `{ shareLocation?, changedAt?, hiddenUntil?, resume? }` and returns the user's fields to change. Turning
 * sharing on makes this sign-in the one that reports.
 */
export async function switchSharing({ tx, now, member }, sessionId, request) {
  checkPause(request, now);
  if (request.shareLocation === undefined) return {};
  const lastAt = isSwitchedInFuture(member, now) ? 0 : member.sharingChangedAt;
  const decided = (request.shareLocation ? turnOn : turnOff)(member, sessionId, request, { lastAt, now });
  if (!decided) return {};

  const track = await findTrack(tx, member.id);
  await saveTracks(tx, [{ ...track, state: restartTrack(track.state) }]);
  const { from, ...fields } = decided;
  return { ...fields, sharingChangedAt: Math.max(Math.min(from, now), lastAt) };
}

export const viewPause = (user) => ({
  hiddenUntil: iso(user.hiddenUntil),
  resumesHere: resumesOn(user, user.session.id),
});
