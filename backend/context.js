import { createBilling } from './adapters/billing/index.js';
import { openGazetteer } from './adapters/gazetteer/index.js';
import { createMailer } from './adapters/mail.js';
import { createMediaStore } from './adapters/media.js';
import { createLocalPushSender } from './adapters/push.js';
import { claimDataFolder } from './database/dataFolder.js';
import { openDatabase } from './database/index.js';
import { migrate } from './database/migrate.js';
import { createLog } from './log.js';
import { createSockets } from './realtime/sockets.js';
import { openClock } from './services/upkeep/clock.js';
import { createWriterThread } from './services/uploads/writerThread.js';

/** Opens all that the services work with. A test may pass its own `parts`, such as the in-memory realtime. */
export async function openContext(config, parts = {}) {
  const log = parts.log ?? createLog(config);
  const releaseDataFolder = await claimDataFolder(config);
  const db = await openDatabase(config, log);
  await migrate(db);
  await db.startUpkeep?.();
  const clock = await openClock({ db, log });
  const realtime = parts.realtime ?? createSockets({ db, log });
  const uploads = createWriterThread({ config, db, clock, log });
  const gazetteer = await openGazetteer(config, log);
  const shutdown = new AbortController();

  return {
    config,
    log,
    db,
    clock,
    realtime,
    uploads,
    gazetteer,
    pushSender: createLocalPushSender({ db, log, realtime }),
    billing: createBilling(config),
    mailer: createMailer(config),
    media: createMediaStore(config),
    ...parts,
    // Long jobs watch this, and end early.
    stopping: shutdown.signal,
    stop: () => shutdown.abort(),
    async close() {
      await uploads.close();
      await gazetteer.close();
      await db.close();
      releaseDataFolder();
    },
  };
}
