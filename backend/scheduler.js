import { Cron } from 'croner';
import { jobs as billingJobs } from './services/billing/billing.js';
import { cleanUp } from './services/upkeep/cleanup.js';
import { jobs as entryJobs } from './services/entries/jobs.js';
import { jobs as messageJobs } from './services/messages/jobs.js';
import { jobs as linkJobs } from './services/accounts/signInLinks.js';

// Every process runs every job, so each job claims its work in a transaction.
const JOBS = [
  { name: 'cleanup', pattern: '0 3 * * *', run: cleanUp },
  ...entryJobs,
  ...messageJobs,
  ...billingJobs,
  ...linkJobs,
];

/** Runs each job now and then by its pattern. Returns a function that stops them and waits for those under way. */
export function startScheduler(context) {
  const running = new Map();
  function launch({ name, run }) {
    if (running.has(name)) return;
    const report = (error) => context.log.error({ err: error, job: name }, 'a job failed');
    running.set(
      name,
      run(context)
        .catch(report)
        .finally(() => running.delete(name)),
    );
  }

  JOBS.forEach(launch);
  const timers = JOBS.map((job) => new Cron(job.pattern, () => launch(job)));
  return async () => {
    timers.forEach((timer) => timer.stop());
    await Promise.all(running.values());
  };
}
