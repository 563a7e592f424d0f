#!/usr/bin/env node
// The packaged command. In a clone, each of these is an npm script of the same name.
import { loadSettingsFile } from './config/settingsFile.js';

const COMMANDS = new Map([
  ['start', './server.js'],
  ['setup', './commands/setup.js'],
  ['check', './commands/check.js'],
  ['backup', './commands/backup.js'],
  ['restore', './commands/restore.js'],
  ['move-to-postgres', './commands/moveToPostgres.js'],
  ['import-places', './commands/importPlaces.js'],
  ['grant-plan', './commands/grantPlan.js'],
]);

const [name = 'start'] = process.argv.splice(2, 1);

if (COMMANDS.has(name)) {
  loadSettingsFile();
  await import(COMMANDS.get(name));
} else {
  console.log(`Usage: family-location-planner [${[...COMMANDS.keys()].join(' | ')}]

With no command it starts the server, whose settings come from the environment and from .env.
The other commands explain themselves with --help.`);
  process.exitCode = ['--help', '-h'].includes(name) ? 0 : 2;
}
