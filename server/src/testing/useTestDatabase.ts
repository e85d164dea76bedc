import { afterAll, beforeEach } from 'vitest';

import { clearDatabase, createTestDatabase, type TestDatabase } from './postgres.ts';

/**
 * Gives a test file its own database, emptied before each test and dropped after the last:
 * `const { database, databaseUrl } = await useTestDatabase();` at the top of the file.
 */
export async function useTestDatabase(): Promise<TestDatabase> {
  const testDatabase = await createTestDatabase();
  beforeEach(() => clearDatabase(testDatabase.database));
  afterAll(testDatabase.drop);
  return testDatabase;
}
