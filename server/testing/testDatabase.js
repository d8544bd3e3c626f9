import { randomUUID } from 'node:crypto';
import pg from 'pg';

const { TEST_DATABASE_URL } = process.env;

export const isTestingPostgres = Boolean(TEST_DATABASE_URL);

export async function administer(statement, parameters) {
  const client = new pg.Client(TEST_DATABASE_URL);
  await client.connect();
  return client.query(statement, parameters).finally(() => client.end());
}

/** The address of a new, empty PostgreSQL database, or undefined when the tests run on SQLite. */
export async function createTestDatabase() {
  if (!isTestingPostgres) return undefined;
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  return new URL(name, TEST_DATABASE_URL).href;
}
