import { createDatabase, dropDatabase, uniqueDatabaseName } from '@askyonder/dev/database/index';
import type { TestProject } from 'vitest/node';
import { migrate } from '../../src/migrate';
import { SetupError } from '../../src/setupError';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabase: string;
  }
}

/** Migrates one database for the run. Each test file works in a copy of its own. */
export default async function setup(project: TestProject) {
  const name = uniqueDatabaseName('template');
  try {
    await migrate(await createDatabase(name)).catch(async error => {
      await dropDatabase(name);
      throw error;
    });
  } catch (error) {
    if (!(error instanceof SetupError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
  project.provide('templateDatabase', name);
  return () => dropDatabase(name);
}
