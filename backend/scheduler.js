import { Cron } from 'croner';
import { pause } from './pause.js';
import { jobs as billingJobs } from './services/billing/billing.js';
import { cleanUp } from './services/upkeep/cleanup.js';
import { jobs as entryJobs } from './services/entries/jobs.js';
import { jobs as linkJobs } from './services/accounts/linkMail.js';
import { rewindTimers, runDueTimers } from './services/timers/runner.js';

// Every process runs every job, so each job claims its work in a transaction.
const JOBS = [{ name: 'cleanup', pattern: '0 3 * * *', run: cleanUp }, ...entryJobs, ...billingJobs, ...linkJobs];

const TICK_MS = 250;
const TICK_AFTER_FAILURE_MS = 5000;

/** Runs each job now and then by its pattern, one run of it at a time. */
function createJobs(context) {
  const running = new Map();
  let crons = [];
  function launch({ name, run }) {
    if (running.has(name) || context.clock.isOnHold()) return;
    const report = (error) => context.log.error({ err: error, job: name }, 'a job failed');
    running.set(
      name,
      run(context)
        .catch(report)
        .finally(() => running.delete(name)),
    );
  }

  const cancel = () => crons.forEach((cron) => cron.stop());
  return {
    launchAll: () => JOBS.forEach(launch),
    schedule() {
      cancel();
      crons = JOBS.map((job) => new Cron(job.pattern, () => launch(job)));
    },
    async stop() {
      cancel();
      await Promise.all(running.values());
    },
  };
}

/** Starts the timers and the jobs. Returns a function that waits, once the context is stopping, for those under way. */
export function startScheduler(context) {
  const { clock, log, stopping } = context;
  const jobs = createJobs(context);
  let hasLaunched = false;
  // A start is like a jump back: what is stored may have been timed by a clock that was ahead.
  let lastTickAt = Infinity;

  async function tick() {
    const now = Date.now();
    if (now < lastTickAt) {
      jobs.schedule();
      await rewindTimers(context);
    }
    lastTickAt = now;
    if (!hasLaunched && !clock.isOnHold()) {
      hasLaunched = true;
      jobs.launchAll();
    }
    await clock.record();
    await runDueTimers(context);
  }

  // It polls, rather than sleeping until the next due time: the clock can jump, and other processes set timers too.
  async function keepTicking() {
    while (!stopping.aborted) {
      const failure = await tick().catch((error) => error);
      if (failure) log.error({ err: failure }, 'could not run the timers');
      await pause(failure ? TICK_AFTER_FAILURE_MS : TICK_MS, stopping);
    }
  }

  const ticking = keepTicking();
  return async () => {
    await ticking;
    await jobs.stop();
    await clock
      .record({ everyMs: 0 })
      .catch((error) => log.warn({ err: error }, 'could not record the end of the run'));
  };
}
