import type { SqlValue } from '../services/sql';
import type { Sql } from './database';

type Row = Record<string, SqlValue>;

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

  return {
    select,

    first: async (sql: Sql, clauses: string, params?: readonly SqlValue[]) =>
      ((await select(sql, `${clauses} LIMIT 1`, params))[0] ?? null) as Item | null,

    async insert(sql: Sql, ...items: Item[]): Promise<void> {
      if (!items[0]) return;
      const fields = Object.keys(items[0]) as (keyof Item & string)[];
      const slots = `(${fields.map(() => '?').join()})`;
      await sql.run(
        `INSERT INTO ${name} (${fields.join()}) VALUES ${items.map(() => slots).join()}`,
        items.flatMap((item) => fields.map((field) => encode(item[field]))),
      );
    },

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
