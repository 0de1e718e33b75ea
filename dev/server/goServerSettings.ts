import path from 'node:path';

export const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');

/** Without a host and a user, the driver connects to the local socket as the current OS user. */
const DEFAULT_DATABASE_URL = 'postgres:///kithbook_dev';

export function getDevelopmentDatabaseUrl(): string {
  return process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
}

/** Returns the URL of the PostgreSQL server on which tests create databases of their own. */
export function getTestDatabaseUrl(): string {
  return process.env.TEST_DATABASE_URL ?? getDevelopmentDatabaseUrl();
}
