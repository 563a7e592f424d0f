import { SHOWN_BEFORE_MS } from '@family/rules/entries/attendance';
import { HOUR, MINUTE } from '@family/rules/time/durations';
import { iso } from '@family/rules/time/iso';
import { CHECKED_IN_TIME_MS, nextLateCheck, outcomeOf } from '@family/rules/warnings/lateChecks';
import { listMembers } from '../../models/accounts/users.js';
import { findRecord } from '../../models/entries/entries.js';
import { listJudgedIds, saveJudged } from '../../models/warnings/lateChecks.js';
import { listWarningsAbout } from '../../models/warnings/warnings.js';
import { findAttendance } from '../location/attendance.js';
import { requestFixes } from '../location/fixRequests.js';
import { setTimer } from '../timers/timers.js';
import { listDowntime } from '../upkeep/serverRuns.js';
import { findSighting } from './sighting.js';
import { closeWarning, openWarning } from './warnings.js';

// A still phone reports this often, so by then it has had its chance to reach a server that was down.
const REPORTS_EVERY_MS = 10 * MINUTE;
const RIDE_WAITED_MS = 3 * MINUTE;
const LOOK_AGAIN_MS = MINUTE;
const STAYS_PUT_MS = 3 * HOUR;

export const describePlan = ({ plan, date, start }) => ({
  entryId: plan.id,
  date,
  entryTitle: plan.title,
  placeName: plan.place.name,
  start: iso(start),
});

/** Someone who came and then hid did come. So did someone who came early with a phone that has lain still since. */
async function findLateAttendance(transaction, member, { plan, start }) {
  const lookFrom = (since) => findAttendance(transaction, { ...member, shareLocation: true }, plan.place, since);
  const attendance = await lookFrom(start - SHOWN_BEFORE_MS);
  const seenAt = attendance.lastSeen?.recordedAt;
  const isResting = attendance.reason === 'stale' && seenAt >= start - STAYS_PUT_MS;
  return isResting && (await lookFrom(seenAt)).state === 'there' ? { state: 'there' } : attendance;
}

/** The time until which "can't tell" is not yet worth a warning. */
async function patienceFor({ tx, now }, { reason }, { start, dueAt }) {
  const outages = await listDowntime(tx, start - SHOWN_BEFORE_MS, now);
  const caughtUpAt = outages.map(({ from, to }) => to + Math.min(to - from, REPORTS_EVERY_MS));
  return Math.max(dueAt + (reason === 'riding' ? RIDE_WAITED_MS : 0), ...caughtUpAt);
}

async function warnOfLateness(transaction, member, type, check) {
  const { plan, start } = check;
  const hidden = !member.shareLocation;
  const lastSeen = hidden ? null : (await findSighting(transaction, member.id)).lastSeen;
  const data = { kind: 'late', type, userId: member.id, ...describePlan(check), hidden, lastSeen };
  await openWarning(transaction, { key: [plan.id, member.id, start].join(), data }, { entryId: plan.id, start });
}

/** Returns when to look again, if it is too early to say. */
async function judge(transaction, member, check) {
  const { tx, now } = transaction;
  const attendance = await findLateAttendance(transaction, member, check);
  const outcome = outcomeOf(attendance, check);
  if (outcome !== 'came') {
    const isInDoubt = outcome === 'noSign' && member.shareLocation;
    const judgedAt = isInDoubt ? await patienceFor(transaction, attendance, check) : check.dueAt;
    if (now < judgedAt) {
      await requestFixes(transaction, [member.id]);
      return now < check.dueAt ? check.dueAt : Math.min(judgedAt, now + LOOK_AGAIN_MS);
    }
  }

  const { plan, start } = check;
  await saveJudged(tx, { entryId: plan.id, userId: member.id, start });
  const earlier = (await listWarningsAbout(tx, member.id, now)).filter(({ entryId }) => entryId === plan.id);
  for (const warning of earlier) await closeWarning(transaction, warning);
  if (outcome !== 'came') await warnOfLateness(transaction, member, outcome, check);
  return undefined;
}

/** Judges each assignee once. Returns when to look again, if any is left. */
async function runCheck(transaction, check) {
  const { tx, family } = transaction;
  const judgedIds = await listJudgedIds(tx, check.plan.id, check.start);
  const waiting = (await listMembers(tx, family.id)).filter(
    ({ id, hasPhone }) => hasPhone && check.plan.assigneeIds.includes(id) && !judgedIds.includes(id),
  );
  const times = [];
  for (const member of waiting) times.push(await judge(transaction, member, check));
  return times.filter(Boolean).sort((a, b) => a - b)[0];
}

/** The timer of a watched plan, whose key is the entry's id. */
export async function checkLateness(transaction, { key }) {
  const { tx, now } = transaction;
  const entry = (await findRecord(tx, key))?.entry;
  let check = nextLateCheck(entry, now - CHECKED_IN_TIME_MS);
  let againAt;
  while (check?.askAt <= now && !(againAt = await runCheck(transaction, check))) {
    check = nextLateCheck(entry, check.dueAt + 1);
  }
  if (check) await setTimer(transaction, { kind: 'lateCheck', key, dueAt: againAt ?? check.askAt });
}
