import { SHOWN_BEFORE_MS } from '@family/rules/entries/attendance';
import { HOUR, MINUTE } from '@family/rules/time/durations';
import { iso } from '@family/rules/time/iso';
import { SAVED_IN_TIME_MS, isEverWatched, lateCheckFor, nextLateCheck } from '@family/rules/warnings/lateChecks';
import { findUser } from '../../models/accounts/users.js';
import { findRecord } from '../../models/entries/entries.js';
import { listWarningsAbout, listWarningsIn } from '../../models/warnings/warnings.js';
import { findAttendance } from '../location/attendance.js';
import { cancelTimer, setTimer } from '../timers/timers.js';
import { describePlan } from './lateChecks.js';
import { closeWarning } from './warnings.js';

// Any later, an arrival at the place is another visit.
const AWAITED_MS = 12 * HOUR;

/** The check that a warning came from, unless the plan no longer expects that member at that time. */
function checkBehind({ userId, start }, entry) {
  const check = lateCheckFor(entry, start);
  return check?.plan.assigneeIds.includes(userId) ? check : undefined;
}

/** For entries that have just been saved or deleted: sets their checks, and withdraws warnings that no longer hold. */
export async function watchPlans(transaction, records) {
  const { tx, now, family } = transaction;
  for (const { id, entry } of records) {
    const check = nextLateCheck(entry, now - SAVED_IN_TIME_MS);
    if (check) await setTimer(transaction, { kind: 'lateCheck', key: id, dueAt: check.askAt });
    // The timer of a plan that is deleted or no longer watched finds nothing to do.
    else if (isEverWatched(entry)) await cancelTimer(transaction, { kind: 'lateCheck', key: id });
  }
  for (const warning of await listWarningsIn(tx, family.id, now)) {
    const record = records.find(({ id }) => id === warning.entryId);
    if (record && !checkBehind(warning, record.entry)) await closeWarning(transaction, warning);
  }
}

/** Runs after each upload of a member who is late, and gives the all-clear once they are there. */
export async function reviewLateness(transaction, { userId }) {
  const { tx, now } = transaction;
  const member = await findUser(tx, userId);
  const warnings = await listWarningsAbout(tx, userId, now);
  for (const warning of warnings.filter(({ kind, start }) => kind === 'late' && now - start < AWAITED_MS)) {
    const check = checkBehind(warning, (await findRecord(tx, warning.entryId))?.entry);
    if (!check) continue;
    const found = await findAttendance(transaction, member, check.plan.place, check.start - SHOWN_BEFORE_MS);
    if (found.state === 'there') {
      await closeWarning(transaction, warning, { type: 'arrived', ...describePlan(check), at: iso(found.arrivedAt) });
    } else if (found.reason === 'riding') {
      // A ride that ends here may be followed by no further point.
      await setTimer(transaction, { kind: 'lateReview', key: userId, userId, dueAt: now + MINUTE });
    }
  }
}
