import { email } from '@family/rules/accountSchemas';
import { wholeBetween } from '@family/rules/fields';
import { planAt } from '@family/rules/plans';
import { readConfig } from '../config.js';
import { openDatabase } from '../database/index.js';
import { migrate } from '../database/migrate.js';
import { createLog } from '../log.js';
import { createMemoryRealtime } from '../realtime/memory.js';
import { grantPlan } from '../services/billing.js';
import { iso } from '../services/views.js';

const USAGE = "Usage: grant-plan <a member's e-mail address> [days: 365 by default, 0 to end a grant]";

async function grant([address, days = 365]) {
  if (!address) throw new Error(USAGE);
  const given = [email.validateSync(address), wholeBetween('Days', 0, 36_500).validateSync(days)];
  const config = readConfig();
  const db = openDatabase(config, createLog(config));
  try {
    await migrate(db);
    const family = await grantPlan({ db, realtime: createMemoryRealtime() }, ...given);
    const isRegular = planAt(family, Date.now()).tier === 'regular';
    console.log(`${family.name}: ${isRegular ? `regular plan until ${iso(family.planExpiresAt)}` : 'free plan'}`);
  } finally {
    await db.close();
  }
}

await grant(process.argv.slice(2)).catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
