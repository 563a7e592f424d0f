import { HOUR } from '@family/rules/time/durations';
import { FIX_ASKED_BEFORE_MS, SILENT_AFTER_MS, wasTravelling } from '@family/rules/warnings/silence';
import { findUser } from '../../models/accounts/users.js';
import { listReaders } from '../../models/alerts/readers.js';
import { requestFixes } from '../location/fixRequests.js';
import { setTimer } from '../timers/timers.js';
import { downtimeBetween } from '../upkeep/serverRuns.js';
import { findSighting } from './sighting.js';
import { openWarning } from './warnings.js';

/** How long the server has been listening for a member in vain, or undefined for one who is hidden. */
async function findSilence(transaction, userId) {
  const { tx, now } = transaction;
  const member = await findUser(tx, userId);
  if (!member.shareLocation) return undefined;
  const sighting = await findSighting(transaction, userId);
  const { newestAt, warnings } = sighting.track;
  // A backlog's points are old, but the phone that sent them was alive just now. A fast clock's times count for nothing.
  const times = [newestAt, warnings?.heardAt, member.sharingChangedAt].filter((time) => time > 0 && time <= now);
  const since = times.length > 0 ? Math.max(...times) : now;
  return { ...sighting, userId, since, lastedMs: now - since - (await downtimeBetween(tx, since, now)) };
}

/** One silence has one key, so a reader whom both rules concern is warned once. */
const warnOfSilence = (transaction, { userId, since, lastSeen }, to) =>
  openWarning(transaction, {
    key: [userId, since].join(),
    to,
    data: { kind: 'silence', type: 'silent', userId, lastSeen },
  });

/** Asks for a fix shortly before the warning is due, as a phone that is only resting will answer. */
async function lookAgain(transaction, kind, userId, leftMs) {
  const isNear = leftMs <= FIX_ASKED_BEFORE_MS;
  if (isNear) await requestFixes(transaction, [userId]);
  const dueAt = transaction.now + leftMs - (isNear ? 0 : FIX_ASKED_BEFORE_MS);
  await setTimer(transaction, { kind, key: userId, userId, dueAt });
}

/** Warns the family of a member who was on their way, outside every spot, and has not been heard from since. */
export async function checkSilence(transaction, { userId }) {
  const silence = await findSilence(transaction, userId);
  if (!silence?.lastSeen || silence.lastSeen.isSpot) return;
  if (!wasTravelling(silence.track.newestAt, silence.track.warnings?.travelledAt)) return;
  const leftMs = SILENT_AFTER_MS - silence.lastedMs;
  await (leftMs > 0 ? lookAgain(transaction, 'silence', userId, leftMs) : warnOfSilence(transaction, silence));
}

/** Warns the readers who asked for "no sign for N hours" about a member. It keeps running for as long as any does. */
export async function checkLongSilence(transaction, { userId }) {
  const readers = await listReaders(transaction.tx, transaction.family.id);
  const watchers = readers.filter(({ silenceHours }) => silenceHours[userId]);
  if (watchers.length === 0) return;
  const silence = await findSilence(transaction, userId);
  const limitOf = ({ silenceHours }) => silenceHours[userId] * HOUR;
  const leftFor = (watcher) => limitOf(watcher) - (silence?.lastedMs ?? 0);

  const dueIds = watchers.filter((watcher) => leftFor(watcher) <= 0).map(({ id }) => id);
  if (dueIds.length > 0) await warnOfSilence(transaction, silence, dueIds);
  const waits = watchers.map((watcher) => (leftFor(watcher) > 0 ? leftFor(watcher) : limitOf(watcher)));
  await lookAgain(transaction, 'longSilence', userId, Math.min(...waits));
}
