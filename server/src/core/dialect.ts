import {
  PostgresDialect,
  PostgresQueryCompiler,
  type IdentifierNode,
  type PostgresPoolClient,
  type QueryCompiler,
} from 'kysely';
import type pg from 'pg';
import { remembered } from './remembered';

// Kysely's CamelCasePlugin does the same, but copies each query's tree and each row to do it.
const toSnakeCase = remembered((name) => name.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`));
const toCamelCase = remembered((name) => name.replace(/_([a-z])/g, (_, letter: string) => letter.toUpperCase()));

class SnakeCaseCompiler extends PostgresQueryCompiler {
  protected override visitIdentifier(node: IdentifierNode): void {
    super.visitIdentifier({ ...node, name: toSnakeCase(node.name) });
  }
}

function toRows({ fields, rows }: pg.QueryArrayResult): object[] {
  const names = fields.map((field) => toCamelCase(field.name));
  // Copies of one blank row share its shape, which keeps reading them quick.
  const blank = Object.fromEntries<unknown>(names.map((name) => [name, null]));

  return rows.map((values) => {
    const row = { ...blank };
    names.forEach((name, index) => (row[name] = values[index]));
    return row;
  });
}

const MAX_NAMED_STATEMENTS = 500;
const MAX_NAMED_PARAMETERS = 60;
const statementNames = new Map<string, string>();

/** PostgreSQL plans a named statement once a connection. Bulk inserts vary too much to earn a name. */
function nameOf(text: string, parameterCount: number): string | undefined {
  const hasRoom = statementNames.size < MAX_NAMED_STATEMENTS && parameterCount <= MAX_NAMED_PARAMETERS;
  if (hasRoom && !statementNames.has(text)) statementNames.set(text, `s${statementNames.size}`);
  return statementNames.get(text);
}

async function connect(pool: pg.Pool): Promise<PostgresPoolClient> {
  const client = await pool.connect();

  async function query(text: string, values: unknown[]): Promise<object> {
    const result = await client.query({ name: nameOf(text, values.length), text, values, rowMode: 'array' });
    return { command: result.command, rowCount: result.rowCount, rows: toRows(result) };
  }

  // Kysely's other overload is for cursors, which we don't use.
  return { query: query as unknown as PostgresPoolClient['query'], release: () => client.release() };
}

/** PostgreSQL with named statements, and with names in camelCase on our side and snake_case on its own. */
export class Dialect extends PostgresDialect {
  constructor(pool: pg.Pool) {
    super({ pool: { connect: () => connect(pool), end: () => pool.end() } });
  }

  override createQueryCompiler(): QueryCompiler {
    return new SnakeCaseCompiler();
  }
}
