import type { Compilable, CompiledQuery } from 'kysely';
import { LruMap } from 'toad-cache';
import type { Queries } from './database';

/** Stands in a query for one field of one row. */
class Placeholder<Row> {
  read: (rows: Row[]) => unknown;

  constructor(index: number, field: keyof Row) {
    this.read = (rows) => rows[index]?.[field];
  }
}

function placeholdersFor<Row extends object>(row: Row, index: number): Row {
  const fields = Object.keys(row) as (keyof Row)[];
  return Object.fromEntries(fields.map((field) => [field, new Placeholder(index, field)])) as Row;
}

/**
 * A query that is built once for each number of rows, since building costs more than running it.
 * `build` sees placeholders, so it may only put the rows' fields into the query.
 */
export function prepared<Row extends object, Result>(
  build: (queries: Queries, rows: [Row, ...Row[]]) => Compilable<Result>,
) {
  const built = new LruMap<CompiledQuery<Result>>(16);

  return async (queries: Queries, rows: Row[]): Promise<Result[]> => {
    if (rows.length === 0) return [];
    const engine = queries.introspection.constructor.name;
    const shape = `${engine} ${rows.length}`;
    let query = built.get(shape);
    if (!query) {
      query = build(queries, rows.map(placeholdersFor) as [Row, ...Row[]]).compile();
      built.set(shape, query);
    }
    const parameters = query.parameters.map((value) =>
      value instanceof Placeholder ? value.read(rows) : value,
    );
    return (await queries.executeQuery<Result>({ ...query, parameters })).rows;
  };
}
