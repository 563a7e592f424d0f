import { email } from '@family/rules/accounts/accountSchemas';
import { wholeBetween } from '@family/rules/fields';
import { planAt } from '@family/rules/billing/tiers';
import { iso } from '@family/rules/time/iso';
import { readConfig } from '../config.js';
import { refuseDamagedData } from '../database/dataFolder.js';
import { openDatabase } from '../database/index.js';
import { migrate } from '../database/migrate.js';
import { createLog } from '../log.js';
import { createMemoryRealtime } from '../realtime/memory.js';
import { grantPlan } from '../services/billing/billing.js';
import { runCommand } from './runCommand.js';

const usage = `Gives a member's family the regular plan for some days from now. 0 days ends an earlier grant.

  npm run grant-plan -- <e-mail address> <days>

Give it the same DATA_DIR and DATABASE_URL as the server, which can keep running.`;

await runCommand({ usage, argumentCount: 2 }, async (address, days) => {
  const given = [email.validateSync(address), wholeBetween('Days', 0, 36_500).validateSync(days)];
  const config = readConfig();
  await refuseDamagedData(config);
  const db = await openDatabase(config, createLog(config));
  try {
    await migrate(db);
    const family = await grantPlan({ db, realtime: createMemoryRealtime() }, ...given);
    const isRegular = planAt(family, Date.now()).tier === 'regular';
    console.log(`${family.name}: ${isRegular ? `regular plan until ${iso(family.planExpiresAt)}` : 'free plan'}`);
  } finally {
    await db.close();
  }
});
