import Sqlite from 'libsql';
import type { SqlConnection, SqlValue } from '../../src/services/sql';

/** SQLite for Node, in a file or in `:memory:`. */
export function openNodeSql(file: string): SqlConnection & { close(): void } {
  const database = new Sqlite(file);
  return {
    exec: async (sql) => void database.exec(sql),
    run: async (sql, params = []) => void database.prepare(sql).run([...params]),
    all: async <Row>(sql: string, params: readonly SqlValue[] = []) =>
      database.prepare(sql).all([...params]) as Row[],
    close: () => void database.close(),
  };
}
