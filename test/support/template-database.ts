import { migrate } from '@relevo/server/db/migrate';
import type { TestProject } from 'vitest/node';
import { dropDatabase, getDatabaseName } from '../../dev/database';
import { createTestDatabase } from './test-database';

declare module 'vitest' {
  interface ProvidedContext {
    /** A migrated database, which each test file copies. */
    templateName: string;
  }
}

export default async function createTemplateDatabase(project: TestProject) {
  const templateUrl = await createTestDatabase();
  project.vitest.onClose(() => dropDatabase(templateUrl));
  await migrate(templateUrl);
  project.provide('templateName', getDatabaseName(templateUrl));
}
