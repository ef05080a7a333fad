import type { SqlValue } from '../services/sql';
import type { Sql } from './database';

type ColumnType = 'text' | 'number' | 'boolean' | 'json';

/** SQLite's limit on the bound parameters of one statement. */
const MAX_PARAMETER_COUNT = 32_766;

function encodeValue(value: unknown): SqlValue {
  if (typeof value === 'boolean') return Number(value);
  return Array.isArray(value) ? JSON.stringify(value) : (value as SqlValue);
}

/** Returns the SQL expression that converts `column` to a JSON value. */
function createJsonExpression(column: string, type: ColumnType): string {
  if (type === 'boolean') return `json(iif(${column}, 'true', 'false'))`;
  return type === 'json' ? `json(${column})` : column;
}

/** Reads and writes a table whose columns are named like the record's fields. Values are always bound. */
export function table<Item extends object>(name: string, columnTypes: Record<keyof Item, ColumnType>) {
  /** SQLite returns all rows as one JSON string, which is faster than converting each cell to a JavaScript value. */
  async function select<Field extends keyof Item & string = keyof Item & string>(
    sql: Sql,
    clauses: string,
    params: readonly SqlValue[] = [],
    fields: readonly Field[] = Object.keys(columnTypes) as Field[],
  ): Promise<Pick<Item, Field>[]> {
    const properties = fields.map(
      (field) => `'${field}', ${createJsonExpression(field, columnTypes[field])}`,
    );
    const [result] = await sql.all<{ rowsJson: string }>(
      `SELECT json_group_array(json_object(${properties.join()})) AS rowsJson
       FROM (SELECT ${fields.join()} FROM ${name} ${clauses})`,
      params,
    );
    return JSON.parse(result?.rowsJson ?? '[]') as Pick<Item, Field>[];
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
        chunk.flatMap((item) => fields.map((field) => encodeValue(item[field]))),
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
        ...Object.values(changes).map(encodeValue),
        id,
      ]);
    },

    remove: (sql: Sql, id: string) => sql.run(`DELETE FROM ${name} WHERE id = ?`, [id]),
  };
}
