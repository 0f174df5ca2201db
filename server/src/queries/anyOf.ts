import { sql, type RawBuilder } from 'kysely';

/** For `where('id', '=', anyOf(ids))`. Unlike `in`, it is one statement for lists of any length, empty ones too. */
export function anyOf<Value>(values: readonly Value[]): RawBuilder<Value> {
  return sql<Value>`any(${values})`;
}

/** Constants written into the statement, for `in`. Only so can PostgreSQL match a partial index to them. */
export function literals<const Value extends string>(values: readonly Value[]): RawBuilder<Value>[] {
  return values.map((value) => sql.lit(value));
}
