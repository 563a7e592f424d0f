import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { CompiledQuery, Kysely, SqliteDialect, SqliteDriver } from 'kysely';
import { LruMap } from 'toad-cache';

export const sqliteFile = (dataDir) => join(dataDir, 'family.db');

const bindable = (parameters) => parameters.map((value) => (typeof value === 'boolean' ? Number(value) : value));

/** A connection as Kysely wants it, which also keeps its prepared statements and takes booleans. */
function connect(file) {
  const connection = new Sqlite(file);
  connection.pragma('journal_mode = WAL');
  // Not stored in the file, and better-sqlite3 lowers it in WAL mode. Without it a commit is not yet on disk.
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  connection.pragma('secure_delete = FAST');

  const statements = new LruMap(500);
  function prepare(sql) {
    if (!statements.get(sql)) statements.set(sql, connection.prepare(sql));
    const statement = statements.get(sql);
    return {
      reader: statement.reader,
      all: (parameters) => statement.all(bindable(parameters)),
      run: (parameters) => statement.run(bindable(parameters)),
      iterate: (parameters) => statement.iterate(bindable(parameters)),
    };
  }
  return { prepare, close: () => connection.close(), isInTransaction: () => connection.inTransaction };
}

function openKysely(file) {
  const database = connect(file);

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
export function openSqlite(dataDir) {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const writer = openKysely(sqliteFile(dataDir));
  const reader = openKysely(sqliteFile(dataDir));
  return {
    read: reader,
    write: (work) => writer.transaction().execute(work),
    // SQLite has one writer at a time. Queueing for it here keeps the main thread from blocking on another thread.
    takeWriteTurn: (work) => writer.connection().execute(() => work()),
    schemaOwner: writer,
    close: () => Promise.all([reader.destroy(), writer.destroy()]),
  };
}
