import type { SqlValue } from '../services/sql';
import type { Sql } from './database';

type Row = Record<string, SqlValue>;

/** SQLite's limit on the bound parameters of one statement. */
const MAX_PARAMETER_COUNT = 32_766;

/** Reads and writes a table whose columns are named like the record's fields. Values are always bound. */
export function table<Item extends object>(
  name: string,
  types: { [Field in keyof Item]?: 'flag' | 'json' } = {},
) {
  const encode = (value: unknown) => {
    if (typeof value === 'boolean') return Number(value);
    return Array.isArray(value) ? JSON.stringify(value) : (value as SqlValue);
  };
  const coded = Object.entries(types);
  const decode = (row: Row) => {
    const item: Record<string, unknown> = row;
    for (const [field, type] of coded) {
      if (field in row) item[field] = type === 'flag' ? row[field] === 1 : JSON.parse(String(row[field]));
    }
    return item;
  };

  async function select<Field extends keyof Item & string = keyof Item & string>(
    sql: Sql,
    clauses: string,
    params: readonly SqlValue[] = [],
    fields?: readonly Field[],
  ): Promise<Pick<Item, Field>[]> {
    const rows = await sql.all<Row>(`SELECT ${fields?.join() ?? '*'} FROM ${name} ${clauses}`, params);
    return rows.map(decode) as Pick<Item, Field>[];
  }

  /** Inserts `items`, which must all have the same fields, in as few statements as SQLite allows. */
  async function insertAll(sql: Sql, items: readonly Item[]): Promise<void> {
    if (!items[0]) return;
    const fields = Object.keys(items[0]) as (keyof Item & string)[];
    const placeholders = `(${fields.map(() => '?').join()})`;
    const chunkSize = Math.floor(MAX_PARAMETER_COUNT / fields.length);
    for (let offset = 0; offset < items.length; offset += chunkSize) {
      const chunk = items.slice(offset, offset + chunkSize);
      await sql.run(
        `INSERT INTO ${name} (${fields.join()}) VALUES ${chunk.map(() => placeholders).join()}`,
        chunk.flatMap((item) => fields.map((field) => encode(item[field]))),
      );
    }
  }

  return {
    select,

    first: async (sql: Sql, clauses: string, params?: readonly SqlValue[]) =>
      ((await select(sql, `${clauses} LIMIT 1`, params))[0] ?? null) as Item | null,

    insertAll,

    insert: (sql: Sql, item: Item) => insertAll(sql, [item]),

    update(sql: Sql, id: string, changes: Partial<Item>): Promise<void> {
      const assignments = Object.keys(changes).map((field) => `${field} = ?`);
      return sql.run(`UPDATE ${name} SET ${assignments.join()} WHERE id = ?`, [
        ...Object.values(changes).map(encode),
        id,
      ]);
    },

    remove: (sql: Sql, id: string) => sql.run(`DELETE FROM ${name} WHERE id = ?`, [id]),
  };
}
