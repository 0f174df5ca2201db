import { sql, type RawBuilder } from 'kysely';

/** Whether any of the columns contains what was typed, whatever its case and accents. No character is a wildcard. */
export function anyContains(columns: string[], typed: string): RawBuilder<boolean> {
  const tests = columns.map(
    (column) => sql`strpos(lower(unaccent(${sql.ref(column)})), lower(unaccent(${typed}))) > 0`,
  );
  return sql<boolean>`(${sql.join(tests, sql` or `)})`;
}
