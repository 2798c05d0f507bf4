import { execFileSync } from 'node:child_process';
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

export default async function setUpTestRun(project: TestProject) {
  // Tests that start a server process run the production build, so it must match the source.
  execFileSync('npm', ['run', '--silent', 'build:server'], { stdio: 'inherit' });

  const templateUrl = await createTestDatabase();
  project.vitest.onClose(() => dropDatabase(templateUrl));
  await migrate(templateUrl);
  project.provide('templateName', getDatabaseName(templateUrl));
}
