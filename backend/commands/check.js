import { readConfig } from '../config.js';
import { fault } from '../operations/check/findings.js';
import * as outside from '../operations/check/fromOutside.js';
import * as machine from '../operations/check/onTheMachine.js';
import { countOf, runCommand } from './runCommand.js';

const usage = `Checks a running installation through its public address, and names the cure for each fault.

  npm run check                 in the server's folder, with its settings
  npm run check -- <address>    from any computer, without mail, disk and backups`;

const FROM_OUTSIDE = {
  HTTPS: outside.checkHttps,
  Sockets: outside.checkSockets,
  Uploads: outside.checkUploads,
  Addresses: outside.checkAddresses,
  Clock: outside.checkClock,
};
const ON_THE_MACHINE = {
  Accounts: machine.checkSignUp,
  Mail: machine.checkMail,
  Disk: machine.checkDisk,
  Backups: machine.checkBackups,
};

const couldNotRun = (error) => fault(`Could not be checked: ${error.cause?.code ?? error.message}`, 'Check again');

/** Prints each finding as it comes. Returns how many are faults. */
async function runChecks(checks, subject) {
  let faults = 0;
  for (const [name, check] of Object.entries(checks)) {
    const { level, text, cure } = await check(subject).catch(couldNotRun);
    console.log(`${level.padEnd(6)}${name.padEnd(11)}${text}${cure ? `\n${' '.repeat(17)}${cure}` : ''}`);
    if (level === 'FAULT') faults += 1;
  }
  return faults;
}

function toUrl(address) {
  const written = address.includes('://') ? address.trim() : `https://${address.trim()}`;
  if (!/^https?:/i.test(written) || !URL.canParse(written)) throw new Error(usage);
  return new URL(written).origin;
}

await runCommand({ usage, argumentCount: 1, optionalCount: 1 }, async (address) => {
  const config = readConfig();
  const url = toUrl(address ?? config.publicUrl);
  let faults = await runChecks({ Server: outside.checkAnswer }, url);
  if (faults === 0) faults += await runChecks(FROM_OUTSIDE, url);
  if (!address) faults += await runChecks(ON_THE_MACHINE, config);
  if (faults > 0) throw new Error(`\n${countOf(faults, 'fault')} to mend.`);
  console.log('\nNo faults.');
});
