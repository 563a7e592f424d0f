import { isOverBudget, spend } from '@family/rules/location/captureBudget';
import { SECOND } from '@family/rules/time/durations';
import { HAS_JOB_QUOTA } from '../../device/backgroundTasks';
import { readStored, writeStored } from '../../device/storage';
import { useConnection } from '../../stores/connection';
import { familyKey, isInFamily } from '../../stores/session';
import { logFailure } from '../../utils/logFailure';
import { endsWithin } from '../../utils/withDeadline';
import { withLock } from '../../utils/withLock';

// What Android's jobs have spent of their quota, and whether the server last kept one waiting. It is on disk, as each
// job may load the app afresh.
const KEY = 'jobBudget';

// Starting and ending a job takes time that the app's code does not see.
const JOB_OVERHEAD_MS = 200;
const LONGEST_WAIT_MS = { underQuota: 4 * SECOND, otherwise: 9 * SECOND };

const readBudget = async () => (await readStored(familyKey(KEY))) ?? {};

const changeBudget = (change) =>
  withLock(KEY, async () => {
    const before = await readBudget();
    if (isInFamily()) await writeStored(familyKey(KEY), { ...before, ...change(before) });
  }).catch(logFailure("note a job's cost"));

export const mustSpareJobs = async () => HAS_JOB_QUOTA && isOverBudget(await readBudget(), Date.now());

/** Gives `job` as a function whose running time is charged to the budget. */
export const charged =
  (job) =>
  async (...details) => {
    const startedAt = Date.now();
    await job(...details);
    if (!HAS_JOB_QUOTA) return;
    await changeBudget((budget) => spend(budget, Date.now() - startedAt + JOB_OVERHEAD_MS, Date.now()));
  };

/** Holds a job open for `work` a short while, and resolves with whether it ended. The work itself carries on. */
export const waitBriefly = (work) =>
  endsWithin(work, HAS_JOB_QUOTA ? LONGEST_WAIT_MS.underQuota : LONGEST_WAIT_MS.otherwise);

/** The same for an `exchange` with the server. One that has kept a job waiting gets no wait until it has answered. */
export async function waitForServer(exchange) {
  const budget = await readBudget();
  const isHopeless = budget.isServerSilent || isOverBudget(budget, Date.now());
  if (!isHopeless && (await waitBriefly(exchange))) return;
  if (!isHopeless) await changeBudget(() => ({ isServerSilent: true }));
  exchange.then(() => useConnection.getState().offline || changeBudget(() => ({ isServerSilent: false })));
}
