import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { CompiledQuery, Kysely, SqliteDialect, SqliteDriver } from 'kysely';
import { LruMap } from 'toad-cache';
import { startCheckpoints } from './checkpoints.js';
import { createWriteTurns } from './writeTurns.js';

export const sqliteFile = (dataDir) => join(dataDir, 'family.db');

const PRAGMAS = [
  // A commit writes each page that it touched, and an upload changes a few hundred bytes.
  'page_size = 2048',
  'journal_mode = WAL',
  // Not stored in the file, and better-sqlite3 lowers it in WAL mode. Without it a commit is not yet on disk.
  'synchronous = FULL',
  // Only a backstop: the server checkpoints on another thread.
  'wal_autocheckpoint = 100000',
  'journal_size_limit = 64000000',
  // In kilobytes, for each connection. The system caches the file too.
  'cache_size = -8000',
  'foreign_keys = ON',
  'secure_delete = FAST',
  'temp_store = MEMORY',
];

const bindable = (parameters) => parameters.map((value) => (typeof value === 'boolean' ? Number(value) : value));

/** A prepared statement as Kysely wants it. Naming the columns here is twice as fast as having the binding do it. */
function adapt(statement) {
  if (!statement.reader) return { reader: false, run: (parameters) => statement.run(bindable(parameters)) };
  statement.raw();
  const names = statement.columns().map(({ name }) => name);
  const blank = Object.fromEntries(names.map((name) => [name, null]));
  function toRow(values) {
    const row = { ...blank };
    for (let column = 0; column < names.length; column++) row[names[column]] = values[column];
    return row;
  }
  return {
    reader: true,
    all: (parameters) => statement.all(bindable(parameters)).map(toRow),
    *iterate(parameters) {
      for (const values of statement.iterate(bindable(parameters))) yield toRow(values);
    },
  };
}

function connect(file) {
  const connection = new Sqlite(file);
  for (const pragma of PRAGMAS) connection.pragma(pragma);
  const statements = new LruMap(400);
  function prepare(sql) {
    if (!statements.get(sql)) statements.set(sql, adapt(connection.prepare(sql)));
    return statements.get(sql);
  }
  return { prepare, close: () => connection.close(), isInTransaction: () => connection.inTransaction };
}

function toKysely(database) {
  class Driver extends SqliteDriver {
    // A deferred transaction that reads first fails, rather than waits, when another process writes.
    async beginTransaction(connection) {
      await connection.executeQuery(CompiledQuery.raw('begin immediate'));
    }

    // SQLite rolls back by itself on a full disk, and a second rollback would hide that cause.
    async rollbackTransaction(connection) {
      if (database.isInTransaction()) await super.rollbackTransaction(connection);
    }
  }

  class Dialect extends SqliteDialect {
    createDriver = () => new Driver({ database });
  }

  return new Kysely({ dialect: new Dialect({ database }) });
}

/** Reads have a connection of their own, so they never wait for a commit or see half of one. */
export function openSqlite(dataDir, log) {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const file = sqliteFile(dataDir);
  const connections = [connect(file), connect(file)];
  const [writer, reader] = connections.map(toKysely);
  const turns = createWriteTurns();
  const closeConnections = async () => connections.forEach((connection) => connection.close());
  let checkpoints;
  return {
    read: reader,
    write: (work) => turns.take(() => writer.transaction().execute(work)),
    lendWriteTurn: turns.lend,
    schemaOwner: writer,
    async startUpkeep() {
      checkpoints = await startCheckpoints({ file, takeWriteTurn: turns.take, log });
    },
    close: () => (checkpoints ? checkpoints.stop(closeConnections) : closeConnections()),
  };
}
