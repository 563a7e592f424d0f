import { resumeAligning } from '../billing/tiers.js';
import { repeatCallForHelp } from '../checkIns/repeating.js';
import { tellOfChanges } from '../entries/changeAlerts.js';
import { resumeDeparture } from '../families/leaving.js';
import { settleSilence } from '../location/settling.js';
import { releaseScheduled } from '../messages/release.js';
import { WARNING_TIMERS } from '../warnings/timers.js';

/**
 * Each kind of timer. `run(transaction, { key, userId, dueAt })` is called once, in the family's transaction, which
 * also deletes the timer. It decides from what is stored, and may set the timer again.
 *
 * A timer that was set while the clock was ahead is run as soon as the clock is put right, so that `run` can work its
 * time out afresh. `isFixed` is for a time that a person chose, which stands whatever the clock said.
 */
export const TIMER_KINDS = {
  alignHistory: { run: resumeAligning },
  departure: { run: resumeDeparture },
  entryChanges: { run: tellOfChanges },
  settle: { run: settleSilence },
  message: { run: releaseScheduled, isFixed: true },
  ...WARNING_TIMERS,
  help: { run: repeatCallForHelp },
};
