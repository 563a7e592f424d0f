import { readdir } from 'node:fs/promises';
import { Migrator } from 'kysely';
import { listMigrationsRun } from './catalog.js';

const FOLDER = new URL('../migrations/', import.meta.url);

async function getMigrations() {
  const files = (await readdir(FOLDER)).filter((file) => /^\d+-[\w-]+\.js$/.test(file));
  const load = async (file) => [file.replace('.js', ''), await import(new URL(file, FOLDER))];
  return Object.fromEntries(await Promise.all(files.map(load)));
}

/** Throws if the database has had a migration that this release does not know. */
export async function refuseNewerSchema(db) {
  const known = await getMigrations();
  if ((await listMigrationsRun(db)).every((name) => name in known)) return;
  throw new Error(
    'The database is from a newer release, and is left as it is. Install that release again, or restore a backup made by this one.',
  );
}

/** Brings the schema up to date, or only as far as the migration named `upTo`. */
export async function migrate({ schemaOwner }, upTo) {
  // Kysely assumes that SQLite cannot roll a schema change back, but it can, and a cut must not leave half of one.
  const inTransaction = ({ up }) => ({ up: (db) => (db.isTransaction ? up(db) : db.transaction().execute(up)) });
  const provider = {
    getMigrations: async () =>
      Object.fromEntries(Object.entries(await getMigrations()).map(([name, steps]) => [name, inTransaction(steps)])),
  };
  const migrator = new Migrator({ db: schemaOwner, provider });
  await refuseNewerSchema(schemaOwner);
  const { error } = await (upTo ? migrator.migrateTo(upTo) : migrator.migrateToLatest());
  if (error) throw error;
}
