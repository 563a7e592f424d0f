import { existsSync } from 'node:fs';

export const SETTINGS_FILE = '.env';

/** Adds the settings in the current folder's file, if it has one. What the environment already holds comes first. */
export function loadSettingsFile() {
  if (existsSync(SETTINGS_FILE)) process.loadEnvFile(SETTINGS_FILE);
}
