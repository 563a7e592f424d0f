import { join, resolve } from 'node:path';
import { object, string } from 'yup';
import { amount, webAddress } from './config/fields.js';
import { readMailConfig } from './config/mail.js';
import { readStoresConfig } from './config/stores.js';

const ROOT = resolve(import.meta.dirname, '..');

const settings = object({
  HOST: string().trim().default('127.0.0.1'),
  PORT: amount().integer().min(0).max(65_535).default(3000),
  PUBLIC_URL: webAddress(),
  DATA_DIR: string().default('./data'),
  BACKUP_DIR: string(),
  DATABASE_URL: string()
    .trim()
    .matches(/^postgres(ql)?:\/\//, '${path} must start with postgres://'),
  BILLING: string().trim().lowercase().oneOf(['stores', 'local']).default('stores'),
  SIGN_UP: string().trim().lowercase().oneOf(['open', 'invite']).default('open'),
  RATE_LIMIT_FACTOR: amount().positive().default(1),
  TRUSTED_PROXIES: string().trim(),
  MAP_TILE_URL: webAddress(),
  MAP_TILE_CREDIT: string().trim(),
  LOG_LEVEL: string().trim().lowercase().oneOf(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export const addressOf = (host, port) => `http://${host.includes(':') ? `[${host}]` : host}:${port}`;

/** Reads the settings from an environment, where an empty value counts as unset. Throws on a wrong one. */
export function readConfig(environment = process.env) {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
  const env = settings.validateSync(given, { stripUnknown: true });
  return {
    host: env.HOST,
    port: env.PORT,
    publicUrl: (env.PUBLIC_URL ?? addressOf(env.HOST, env.PORT)).replace(/\/+$/, ''),
    dataDir: resolve(env.DATA_DIR),
    backupDir: env.BACKUP_DIR && resolve(env.BACKUP_DIR),
    databaseUrl: env.DATABASE_URL,
    billing: env.BILLING,
    signUp: env.SIGN_UP,
    stores: readStoresConfig(given),
    mail: readMailConfig(given),
    rateLimitFactor: env.RATE_LIMIT_FACTOR,
    trustedProxies: env.TRUSTED_PROXIES,
    mapTileUrl: env.MAP_TILE_URL,
    mapTileCredit: env.MAP_TILE_CREDIT,
    placesFile: resolve(env.DATA_DIR, 'places.db'),
    regionsFolder: resolve(env.DATA_DIR, 'regions'),
    logLevel: env.LOG_LEVEL,
    webDir: join(ROOT, 'mobile', 'dist'),
  };
}
