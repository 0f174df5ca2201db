import { userInfo } from 'node:os';
import { SetupError } from '@eightcount/server/src/config/settings';
import pg from 'pg';

const LOCAL_SERVER = `postgres://${encodeURIComponent(userInfo().username)}@localhost:5432/postgres`;

/** The address of a database on the PostgreSQL that `DATABASE_URL` names, or else on the local one. */
export function databaseUrl(name: string): string {
  const url = new URL(process.env.DATABASE_URL || LOCAL_SERVER);
  url.pathname = name;
  return url.href;
}

async function administer(statement: string, values: unknown[] = []): Promise<pg.QueryResult> {
  const client = new pg.Client(databaseUrl('postgres'));
  try {
    await client.connect();
  } catch (error) {
    const cause = (error as Error).message || 'no answer';
    throw new SetupError(
      `Can't use PostgreSQL at ${client.host}:${client.port} as ${client.user} (${cause}): start it, or set DATABASE_URL.`,
    );
  }
  return client.query(statement, values).finally(() => client.end());
}

export async function createDatabaseIfMissing(name: string, template = 'template1'): Promise<void> {
  const { rowCount } = await administer('select from pg_database where datname = $1', [name]);
  if (rowCount === 0) {
    await administer(`create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(template)}`);
  }
}

export async function dropDatabasesStartingWith(prefix: string): Promise<void> {
  const { rows } = await administer('select datname from pg_database where starts_with(datname, $1)', [prefix]);
  for (const { datname } of rows) await administer(`drop database ${pg.escapeIdentifier(datname)} with (force)`);
}
