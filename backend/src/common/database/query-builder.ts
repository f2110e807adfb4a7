import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPoolClient } from 'kysely';
import pg from 'pg';

import { Refusal } from '../refusal';
import type { Database } from './tables';

const { builtins } = pg.types;
const types = new pg.TypeOverrides();
types.setTypeParser(builtins.INT8, Number);
types.setTypeParser(builtins.NUMERIC, Number);
types.setTypeParser(builtins.DATE, String);
const parseInstant: (text: string) => Date = pg.types.getTypeParser(builtins.TIMESTAMPTZ);
types.setTypeParser(builtins.TIMESTAMPTZ, (text) => parseInstant(text).toISOString());

const MAX_PREPARED_STATEMENTS = 400;
const statementNames = new Map<string, string>();

/** A named statement is parsed and planned once for each connection. */
function statementName(text: string): string | undefined {
  if (!statementNames.has(text) && statementNames.size < MAX_PREPARED_STATEMENTS) {
    statementNames.set(text, `s${statementNames.size}`);
  }
  return statementNames.get(text);
}

const unreachable = (cause: unknown): Refusal =>
  new Refusal(
    503,
    'unavailable',
    'We cannot reach our records just now. Try again in a moment.',
    {},
    { cause },
  );

function explain(error: pg.DatabaseError): Error {
  const { code = '', detail = '', message, severity } = error;
  if (severity !== 'ERROR') return unreachable(error);
  // The SQL function refuse() puts the HTTP status in the error code.
  return code.startsWith('PC') ? new Refusal(Number(code.slice(2)), detail, message) : error;
}

async function checkOut(pool: pg.Pool): Promise<PostgresPoolClient> {
  const client = await pool.connect().catch((error: unknown) => Promise.reject(unreachable(error)));
  const query = (text: string, values: unknown[]): Promise<pg.QueryResult> =>
    client
      .query({ text, values, name: values.length > 0 ? statementName(text) : undefined })
      .catch((error: pg.DatabaseError) => Promise.reject(explain(error)));
  return { query, release: () => client.release() } as unknown as PostgresPoolClient;
}

/** Both databases are reached through node-postgres, so they parse values and report errors alike. */
export function connectWith(config: pg.PoolConfig, afterEnd?: () => Promise<void>): Database {
  const pool = new pg.Pool({ ...config, types });
  // A lost connection fails its own query. Unheard, its error event would end the process too.
  pool.on('error', () => {}).on('connect', (client) => client.on('error', () => {}));
  return new Kysely({
    dialect: new PostgresDialect({
      pool: { connect: () => checkOut(pool), end: () => pool.end().then(afterEnd) },
    }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
