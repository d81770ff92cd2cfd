import { sql, type CompiledQuery, type RawBuilder } from 'kysely';
import type { Database } from './database';

/** A value, or the SQL expression that stands for it. */
export type Operand<Value> = Value | RawBuilder<Value>;

export type GetParameter<Values> = <Name extends keyof Values>(
  name: Name,
) => RawBuilder<Values[Name]>;

type BuildQuery<Values, Row> = (
  getParameter: GetParameter<Values>,
  db: Database,
) => { compile(db: Database): CompiledQuery<Row> };

class Placeholder<Values> {
  constructor(readonly name: keyof Values) {}
}

/**
 * Returns a function that runs a query with named values. `buildQuery` runs only once, which suits
 * a hot path: building and compiling a large query costs more CPU than sending it.
 */
export function defineCompiledQuery<Values, Row>(
  buildQuery: BuildQuery<Values, Row>,
): (db: Database, values: Values) => Promise<Row[]> {
  const getParameter: GetParameter<Values> = (name) => sql`${new Placeholder<Values>(name)}`;
  let template: CompiledQuery<Row> | undefined;

  return async (db, values) => {
    template ??= buildQuery(getParameter, db).compile(db);
    const parameters = template.parameters.map((parameter) =>
      parameter instanceof Placeholder ? values[parameter.name as keyof Values] : parameter,
    );
    const { rows } = await db.executeQuery<Row>({ ...template, parameters });
    return rows;
  };
}
