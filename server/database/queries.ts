import { getTableColumns, sql, type SQL } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";

/** For a statement that always returns a row, such as `INSERT … RETURNING`. */
export function getFirstRow<Row>(rows: readonly Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error("Expected at least 1 row, got 0");
  return row;
}

/** Like `inArray`, with one array parameter instead of one parameter per value. */
export function equalsAny(column: PgColumn, values: readonly (string | number)[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}

/** The `set` of an upsert that takes every column named in `row` from the inserted values. */
export function buildUpsertSet(row: object): Record<string, SQL> {
  return Object.fromEntries(
    Object.keys(row).map((key) => [key, sql`excluded.${sql.identifier(toSnakeCase(key))}`]),
  );
}

/**
 * The source for `insert(table).select(…)`. It sends `rows` as one JSON parameter, which is several
 * times faster than one parameter per value. Column defaults do not apply.
 */
export function selectFromJson<Table extends PgTable>(
  table: Table,
  rows: readonly Table["$inferSelect"][],
): SQL {
  const columns = Object.entries(getTableColumns(table)).map(
    ([key, column]) => sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`,
  );
  return sql`select * from json_to_recordset(${JSON.stringify(rows)}) as row(${sql.join(columns, sql`, `)})`;
}

/** PostgreSQL takes at most 65,535 parameters in a statement. */
export function splitIntoBatches<Row>(rows: readonly Row[], batchSize = 1000): Row[][] {
  return Array.from({ length: Math.ceil(rows.length / batchSize) }, (_, index) =>
    rows.slice(index * batchSize, (index + 1) * batchSize),
  );
}
