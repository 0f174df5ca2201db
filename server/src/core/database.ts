import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Tables } from './tables';

export type Database = Kysely<Tables>;

const MAX_NAMED_STATEMENTS = 500;
const MAX_NAMED_PARAMETERS = 60;
const statementNames = new Map<string, string>();

/** PostgreSQL plans a named statement once a connection. Bulk inserts vary too much to earn a name. */
function nameOf(text: string, parameterCount: number): string | undefined {
  const hasRoom = statementNames.size < MAX_NAMED_STATEMENTS && parameterCount <= MAX_NAMED_PARAMETERS;
  if (hasRoom && !statementNames.has(text)) statementNames.set(text, `s${statementNames.size}`);
  return statementNames.get(text);
}

export function openPool(url: string, size: number, log: Logger): pg.Pool {
  const pool = new pg.Pool({ connectionString: url, max: size, connectionTimeoutMillis: 10_000 });
  // Without listeners, a cut connection would end the process. The pool opens a new one by itself.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', (err) => log.warn({ err }, 'database connection lost')));
  return pool;
}

export function openDatabase(pool: pg.Pool): Database {
  async function connect(): Promise<PostgresPoolClient> {
    const client = await pool.connect();
    const query = (text: string, values: unknown[]): Promise<pg.QueryResult> =>
      client.query({ name: nameOf(text, values.length), text, values });
    // Kysely's other overload is for cursors, which we don't use.
    return { query: query as unknown as PostgresPoolClient['query'], release: () => client.release() };
  }

  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: { connect, end: () => pool.end() } }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

export function sqlStateOf(error: unknown): string | undefined {
  return error instanceof pg.DatabaseError ? error.code : undefined;
}
