import { userInfo } from 'node:os';
import pg from 'pg';
import { parseIntoClientConfig } from 'pg-connection-string';
import { SetupError } from '../config';

const CONNECTION_TIMEOUT_MS = 3000;

export function getConnectionOptions(databaseUrl: string): pg.ClientConfig {
  const options = parseIntoClientConfig(databaseUrl);
  return {
    ...options,
    // pg falls back on $USER, which containers leave unset.
    user: options.user || process.env.PGUSER || userInfo().username,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  };
}

/** Runs `operation` on a connection of its own, for setup work outside the pool. */
export async function withConnection<Result>(
  options: pg.ClientConfig,
  operation: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client(options);
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new SetupError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} as "${client.user}": ${error.message || error.code}\n` +
        'Start PostgreSQL, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/DATABASE.\n' +
        `If the role is missing: sudo -u postgres createuser --createdb ${client.user}`,
    );
  });
  try {
    return await operation(client);
  } finally {
    await client.end();
  }
}
