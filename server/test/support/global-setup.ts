import type { TestProject } from 'vitest/node';
import { createDatabaseIfMissing, dropDatabase, getSiblingDatabaseUrl } from '../../dev/databases';
import { migrateDatabase } from '../../src/core/database/migrate';
import { createTestDatabaseName } from './test-database';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseName: string;
  }
}

/** Migrates one database, which each test file clones. */
export default async function createTemplateDatabase(project: TestProject) {
  const databaseName = createTestDatabaseName();
  const databaseUrl = getSiblingDatabaseUrl(databaseName);
  await createDatabaseIfMissing(databaseUrl);
  await migrateDatabase(databaseUrl);
  project.provide('templateDatabaseName', databaseName);
  return () => dropDatabase(databaseUrl);
}
