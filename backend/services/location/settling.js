import { SILENCE_SETTLES_MS, settleTrack, settlesAt } from '@family/rules/location/advance';
import { LIMITS } from '@family/rules/limits';
import { SECOND } from '@family/rules/time/durations';
import { listSpots } from '../../models/location/spots.js';
import { findTrack, saveTracks } from '../../models/location/tracks.js';
import { cancelTimer, setTimer } from '../timers/timers.js';
import { listDowntime } from '../upkeep/serverRuns.js';
import { announceEvents, announceMove, recordEvents } from './events.js';
import { currentTrack, whereaboutsOf } from './tracks.js';

const NEXT_UPLOAD_MS = 3 * SECOND;

const settleAt = (transaction, userId, dueAt) => setTimer(transaction, { kind: 'settle', key: userId, userId, dueAt });

/** Has the server settle what a track holds back if no further point comes. */
export async function settleAfterSilence(transaction, userId, { before, track, points }) {
  const dueAt = settlesAt(track);
  if (dueAt === null) {
    // Left to run, it would find nothing to do, in a transaction of its own.
    if (settlesAt(before) !== null) await cancelTimer(transaction, { kind: 'settle', key: userId });
    return;
  }
  // A backlog may come in several uploads, and the break between two of them is no silence.
  const waitMs = points.length === LIMITS.pointsPerUpload ? SILENCE_SETTLES_MS : NEXT_UPLOAD_MS;
  await settleAt(transaction, userId, Math.max(dueAt, transaction.now + waitMs));
}

export async function settleSilence(transaction, { userId }) {
  const { context, tx, now, family, afterCommit } = transaction;
  const stored = await findTrack(tx, userId);
  const before = currentTrack(stored.state, family, now);
  const silentUntil = settlesAt(before);
  if (silentUntil === null) return;

  // A phone that could not reach the server gets its two minutes again.
  const backAt = (await listDowntime(tx, silentUntil, now)).at(-1)?.to;
  const dueAt = backAt === undefined ? silentUntil : backAt + SILENCE_SETTLES_MS;
  if (dueAt > now) return settleAt(transaction, userId, dueAt);

  const spots = await listSpots(tx, family.id);
  const { track, confirmations } = settleTrack(before, spots);
  await saveTracks(tx, [{ ...stored, state: track }]);
  const logged = await recordEvents(transaction, userId, { events: [], confirmations });
  afterCommit(() => {
    announceMove(context, family.id, userId, whereaboutsOf(track, spots));
    announceEvents(context, family.id, logged);
  });
}
