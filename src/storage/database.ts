import { createQueue } from '../core/async';
import type { SqlConnection } from '../services/sql';
import { MIGRATIONS } from './migrations';

/** The connection, lent to one piece of work at a time. Every query in this folder takes one. */
export interface Sql extends SqlConnection {
  newId(): string;
}

export interface Database {
  read<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result>;
  /** Runs the work as one transaction. */
  write<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result>;
}

/** The database was written by a later version of the app. It is left as it is. */
export class NewerDatabaseError extends Error {}

/** Overlapping transactions on one connection would roll each other back, so all work waits in one queue. */
function queued(sql: Sql): Database {
  const inTurn = createQueue();
  const read: Database['read'] = (work) => inTurn(() => work(sql));
  const write: Database['write'] = (work) =>
    read(async () => {
      await sql.exec('BEGIN IMMEDIATE');
      try {
        const result = await work(sql);
        await sql.exec('COMMIT');
        return result;
      } catch (error) {
        // On a full disk SQLite has rolled back already, and says so.
        await sql.exec('ROLLBACK').catch(() => undefined);
        throw error;
      }
    });
  return { read, write };
}

/** Brings a database up to the current format. */
export async function openDatabase(connection: SqlConnection, newId: () => string): Promise<Database> {
  const [row] = await connection.all<{ user_version: number }>('PRAGMA user_version');
  const format = row?.user_version ?? 0;
  if (format > MIGRATIONS.length) throw new NewerDatabaseError(`Database format ${format}`);

  await connection.exec('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON');
  const database = queued({ ...connection, newId });
  for (const [from, migration] of MIGRATIONS.entries()) {
    if (from >= format)
      await database.write((sql) => sql.exec(`${migration}; PRAGMA user_version = ${from + 1}`));
  }
  return database;
}
