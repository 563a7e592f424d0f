import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

async function administer(statement) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/**
 * An empty data folder, as settings for a server. With `TEST_DATABASE_URL` set, it comes with an empty database
 * on that PostgreSQL server, so the same tests run on both databases.
 */
export async function createStorage() {
  const env = { DATA_DIR: await mkdtemp(join(tmpdir(), 'family-test-')), DATABASE_URL: '' };
  const database = process.env.TEST_DATABASE_URL && `test_${randomUUID().replaceAll('-', '')}`;
  if (database) {
    await administer(`create database ${database}`);
    env.DATABASE_URL = Object.assign(new URL(process.env.TEST_DATABASE_URL), { pathname: database }).href;
  }
  async function remove() {
    if (database) await administer(`drop database ${database} with (force)`);
    await rm(env.DATA_DIR, { recursive: true, force: true });
  }
  return { env, remove };
}

export const TEST_SETTINGS = { HOST: '127.0.0.1', BILLING: 'local', RATE_LIMIT_FACTOR: '100000' };
