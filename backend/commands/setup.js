import { mkdir, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { readConfig } from '../config.js';
import { SETTINGS_FILE } from '../config/settingsFile.js';
import { readAddress } from '../operations/setup/address.js';
import { deployFiles } from '../operations/setup/deployFiles.js';
import { writeSettings } from '../operations/setup/settings.js';
import { givenPath, runCommand } from './runCommand.js';

const FOLDER = 'deploy';

const usage = `Writes the settings for a server on the internet to ${SETTINGS_FILE}, and the files that run it to ${FOLDER}/.
It installs nothing, and can be run again.

  npm run setup
  npm run setup -- <address> --backups <folder>

  --backups   Where the nightly backups go, best on another disk. By default, ./backups`;

const nextSteps = `Next, on this computer:

  sudo cp ${FOLDER}/family* /etc/systemd/system/
  sudo systemctl daemon-reload
  sudo systemctl enable --now family.service family-backup.timer
  sudo cp ${FOLDER}/Caddyfile /etc/caddy/Caddyfile    # or add its lines, if Caddy serves other sites
  sudo systemctl reload caddy

Then open the address and create your family at once: after the first, accounts need an invite. Last:

  npm run backup
  npm run check`;

async function askForAddress() {
  const terminal = createInterface({ input: process.stdin, output: process.stdout });
  const ask = () => console.log('At which address will phones reach the server? For example family.example.org');
  ask();
  try {
    for await (const line of terminal) {
      try {
        return readAddress(line);
      } catch (error) {
        console.log(error.message);
      }
    }
  } finally {
    terminal.close();
  }
  throw new Error('No address was given, and nothing was written.');
}

// So that the service keeps to the data of a server that has been run with these in its environment.
const CARRIED_OVER = ['PORT', 'DATA_DIR', 'DATABASE_URL', 'SMTP_URL', 'MAIL_FROM'];
const carriedOver = () => CARRIED_OVER.filter((name) => process.env[name]).map((name) => [name, process.env[name]]);

const options = { backups: { type: 'string' } };

await runCommand({ usage, argumentCount: 1, optionalCount: 1, options }, async (address, { backups }) => {
  // A wrong setting stops it before anything is written.
  readConfig();
  const settings = await writeSettings(
    SETTINGS_FILE,
    {
      PUBLIC_URL: address ? readAddress(address) : await askForAddress(),
      ...(backups && { BACKUP_DIR: givenPath(backups) }),
    },
    {
      ...{ TRUSTED_PROXIES: '127.0.0.1', SIGN_UP: 'invite', DATA_DIR: resolve('data') },
      ...(!backups && { BACKUP_DIR: resolve('backups') }),
      ...Object.fromEntries(carriedOver()),
    },
  );
  await mkdir(FOLDER, { recursive: true });
  for (const [name, text] of Object.entries(deployFiles(process.cwd(), readConfig(settings)))) {
    await writeFile(join(FOLDER, name), text);
    console.log(`--- ${join(FOLDER, name)}\n${text}`);
  }
  console.log(`The settings are in ${resolve(SETTINGS_FILE)}.\n\n${nextSteps}`);
});
