import { existsSync } from 'node:fs';
import pg from 'pg';
import { SetupError } from '../src/core/config';
import { getConnectionOptions, withConnection } from '../src/core/database/connection';

const DEBIAN_SOCKET_DIRECTORY = '/var/run/postgresql';
const INSUFFICIENT_PRIVILEGE = '42501';

/** Defaults to the local socket, because a stock Debian server asks for a password over TCP. */
export function getDevelopmentDatabaseUrl(): string {
  const socketDirectory = existsSync(DEBIAN_SOCKET_DIRECTORY) ? DEBIAN_SOCKET_DIRECTORY : '/tmp';
  return process.env.DATABASE_URL || `postgres:///atobanashi_dev?host=${socketDirectory}`;
}

/** Returns the URL of `databaseName` on the same server as the development database. */
export function getSiblingDatabaseUrl(databaseName: string): string {
  // `URL` rejects a user without a host, as in postgres://user@/name?host=/tmp.
  return getDevelopmentDatabaseUrl().replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${databaseName}`);
}

/** Connects to `postgres`, the one database that every installation has. */
function withMaintenanceConnection(
  databaseUrl: string,
  operation: (client: pg.Client, databaseName: string) => Promise<void>,
): Promise<void> {
  const options = getConnectionOptions(databaseUrl);
  const databaseName = options.database;
  if (!databaseName) throw new SetupError('DATABASE_URL must name a database.');
  return withConnection({ ...options, database: 'postgres' }, (client) =>
    operation(client, databaseName),
  );
}

export function createDatabaseIfMissing(
  databaseUrl: string,
  templateName = 'template0',
): Promise<void> {
  return withMaintenanceConnection(databaseUrl, async (client, databaseName) => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [
      databaseName,
    ]);
    if (rowCount === 1) return;
    const statement = `CREATE DATABASE ${pg.escapeIdentifier(databaseName)} TEMPLATE ${pg.escapeIdentifier(templateName)} ENCODING 'UTF8'`;
    await client.query(statement).catch((error: pg.DatabaseError) => {
      if (error.code !== INSUFFICIENT_PRIVILEGE) throw error;
      throw new SetupError(
        `Role "${client.user}" may not create database "${databaseName}". Grant it CREATEDB, or set DATABASE_URL to a role that has it.`,
      );
    });
  });
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return withMaintenanceConnection(databaseUrl, async (client, databaseName) => {
    await client.query(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)} WITH (FORCE)`);
  });
}
