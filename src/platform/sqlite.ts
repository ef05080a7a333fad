import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection } from '../services/sql';

export async function openExpoSql(name: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(name);
  return {
    exec: (sql) => database.execAsync(sql),
    run: async (sql, params = []) => void (await database.runAsync(sql, [...params])),
    all: (sql, params = []) => database.getAllAsync(sql, [...params]),
  };
}
