// These need the server's own settings and folders.
import { existsSync } from 'node:fs';
import { stat } from 'node:fs/promises';
import { HOUR } from '@family/rules/time/durations';
import { iso } from '@family/rules/time/iso';
import { createMailer } from '../../adapters/mail.js';
import { createMediaStore } from '../../adapters/media.js';
import { findLastBackupTime } from '../backupShelf.js';
import { fault, fine, note } from './findings.js';

const GB = 2 ** 30;
// A family's media may come to this much.
const LEAST_FREE_BYTES = 2 * GB;
const OLDEST_BACKUP_MS = 36 * HOUR;

export const checkSignUp = async ({ signUp }) =>
  signUp === 'invite'
    ? fine('After the first family, accounts need an invite')
    : note('Anyone who finds the server can make an account', 'Set SIGN_UP=invite');

export async function checkMail(config) {
  if (!config.mail.smtpUrl) {
    return note('None is set up, so sign-in links and urgent alerts are not mailed', 'Set SMTP_URL and MAIL_FROM');
  }
  return createMailer(config)
    .verify()
    .then(
      () => fine('The mail server takes the login'),
      ({ code }) =>
        code === 'EAUTH'
          ? fault('The mail server refuses the login', 'Correct the name and password in SMTP_URL. Write @ as %40')
          : fault(`The mail server cannot be reached (${code})`, 'Correct the host and port in SMTP_URL'),
    );
}

export function judgeDisk({ freeBytes }) {
  const free = `${(freeBytes / GB).toFixed(1)} GB is free`;
  if (freeBytes >= LEAST_FREE_BYTES) return fine(free);
  return fault(`Only ${free}`, 'Free some space, or move DATA_DIR to a larger disk. Photos stop first, then alerts');
}

export const checkDisk = async (config) =>
  existsSync(config.dataDir)
    ? judgeDisk(await createMediaStore(config).measureDisk())
    : fault(`There is no ${config.dataDir}`, "Run this in the server's folder, once the server has started");

export async function checkBackups({ backupDir, dataDir }) {
  if (!backupDir) return fault('BACKUP_DIR is not set, so none can be found', 'Run: npm run setup');
  const madeAt = await findLastBackupTime(backupDir);
  const cure = 'Run: npm run backup. For the nightly one: sudo systemctl enable --now family-backup.timer';
  if (!madeAt) return fault(`There is none in ${backupDir}`, cure);
  if (Date.now() - madeAt > OLDEST_BACKUP_MS) return fault(`The last is from ${iso(madeAt)}`, cure);
  const [data, backups] = await Promise.all([dataDir, backupDir].map((folder) => stat(folder)));
  return data.dev === backups.dev
    ? note(`The last is from ${iso(madeAt)}, on the same disk as the data`, 'Put BACKUP_DIR on another disk')
    : fine(`The last is from ${iso(madeAt)}`);
}
