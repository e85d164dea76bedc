import type { TestProject } from 'vitest/node';

import { createTestDatabase } from '../../server/src/testing/postgres.ts';
import { startPublishedApi } from '../server/startPublishedApi.ts';

declare module 'vitest' {
  export interface ProvidedContext {
    apiUrl: string;
  }
}

/** Vitest's global setup: publishes all content, and returns the teardown. */
export async function setup(project: TestProject) {
  const testDatabase = await createTestDatabase();
  try {
    const api = await startPublishedApi(testDatabase, () => null);
    project.provide('apiUrl', api.url);
    return async () => {
      await api.stop();
      await testDatabase.drop();
    };
  } catch (error) {
    await testDatabase.drop();
    throw error;
  }
}
