import type {Compilable, CompiledQuery} from 'kysely';
import type {Db} from './schema';

class Placeholder {
  constructor(readonly name: string) {}
}

/**
 * For the busiest queries, where building the SQL costs as much as running it.
 * `build` runs once, on placeholders, so it may only pass its values along.
 */
export function precompiled<Values extends object, Row>(
  build: (db: Db, values: Values) => Compilable<Row>,
): (db: Db, values: Values) => Promise<Row[]> {
  let query: CompiledQuery<Row> | undefined;
  return async (db, values) => {
    query ??= build(
      db,
      Object.fromEntries(
        Object.keys(values).map(name => [name, new Placeholder(name)]),
      ) as Values,
    ).compile();
    const parameters = query.parameters.map(parameter =>
      parameter instanceof Placeholder
        ? values[parameter.name as keyof Values]
        : parameter,
    );
    return (await db.executeQuery<Row>({...query, parameters})).rows;
  };
}
